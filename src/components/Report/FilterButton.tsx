import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { usePrompt } from '../../hooks/usePrompt';
import type { ReportParams } from '../../types/mainTabRoutes';
import type { FilterName } from '../../types/reportRoutes';
import { DropdownChip } from '../UI/DropdownChip';
import { getFilterLabel } from './filterOptions';

interface FilterButtonProps {
  filterName: FilterName;
  params: ReportParams;
  onChange: (id: string | undefined) => void;
}

export function FilterButton({ filterName, params, onChange }: FilterButtonProps) {
  const { t } = useTranslation();
  const openPrompt = usePrompt();
  const selectedId = params[filterName];
  const label = useAppStore((state) => getFilterLabel(state, filterName, selectedId));

  async function handlePress() {
    const reply = await openPrompt('ReportFilter', {
      filterName,
      selectedId,
      clientId: params.clientId,
    });
    if (reply && reply.id !== selectedId) onChange(reply.id);
  }

  return (
    <DropdownChip
      label={t(`reportFilter.title.${filterName}`)}
      valueText={label}
      isHighlighted={Boolean(selectedId)}
      onPress={handlePress}
    />
  );
}
