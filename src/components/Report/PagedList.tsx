import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../UI/Button';

const PAGE_SIZE = 20;

interface PagedListProps<Item> {
  items: readonly Item[];
  /** Returns an element with a key. */
  renderItem: (item: Item) => ReactElement;
}

/** Bounds the rows of a list that shares a ScrollView with other content. */
export function PagedList<Item>({ items, renderItem }: PagedListProps<Item>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          label={t('report.showMore', { remaining: items.length - visibleCount })}
          variant="text"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
