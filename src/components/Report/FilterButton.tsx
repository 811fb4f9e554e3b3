import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { usePrompt } from '../../hooks/usePrompt';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import type { ReportParams } from '../../types/mainTabRoutes';
import type { FilterName } from '../../types/reportRoutes';
import { Icon } from '../UI/Icon';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';
import { getFilterLabel } from './filterOptions';

interface FilterButtonProps {
  filterName: FilterName;
  params: ReportParams;
  onChange: (id: string | undefined) => void;
}

export function FilterButton({ filterName, params, onChange }: FilterButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openPrompt = usePrompt();
  const selectedId = params[filterName];
  const label = useAppStore((state) => getFilterLabel(state, filterName, selectedId));
  const color = selectedId ? 'onPrimary' : 'text';

  async function handlePress() {
    const reply = await openPrompt('ReportFilter', {
      filterName,
      selectedId,
      clientId: params.clientId,
    });
    if (reply && reply.id !== selectedId) onChange(reply.id);
  }

  return (
    <Touchable
      aria-label={`${t(`reportFilter.title.${filterName}`)}, ${label}`}
      onPress={handlePress}
      style={[styles.button, Boolean(selectedId) && styles.active]}
    >
      <Typography
        variant="caption"
        weight="medium"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Typography>
      <Icon name="chevron-down" size={14} color={color} />
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.pill,
  },
  active: { borderColor: palette.primary, backgroundColor: palette.primary },
  label: { flexShrink: 1 },
}));
