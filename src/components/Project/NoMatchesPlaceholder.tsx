import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '../UI/EmptyPlaceholder';

interface NoMatchesPlaceholderProps {
  isStatusFiltered: boolean;
  onShowAll: () => void;
}

export function NoMatchesPlaceholder({ isStatusFiltered, onShowAll }: NoMatchesPlaceholderProps) {
  const { t } = useTranslation();
  const action = { label: t('catalog.searchAllStatuses'), onPress: onShowAll };
  return (
    <EmptyPlaceholder
      icon="search-outline"
      title={t('catalog.noMatches')}
      message={t('catalog.noMatchesMessage')}
      action={isStatusFiltered ? action : undefined}
    />
  );
}
