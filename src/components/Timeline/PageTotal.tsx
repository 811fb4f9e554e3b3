import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TimelinePage } from '../../domain/timeline/pages';
import { joinDetails } from '../../locales/joinDetails';
import { TEXT_STYLES } from '../../theme/tokens';
import { Typography } from '../UI/Typography';
import { MAX_GRID_FONT_SCALE } from './gridDimensions';
import { ZERO_TOTAL, useRangeTotals } from './useRangeTotals';

interface PageTotalProps {
  page: TimelinePage;
}

function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/** The worked time of the open day or week, with its breaks beside it. */
export function PageTotal({ page }: PageTotalProps) {
  const { t } = useTranslation();
  const { workTotal, breakTotal } = useRangeTotals(page.range);
  if (workTotal === null || breakTotal === null) return null;

  const workLabel = t(page.dayCount > 1 ? 'timeline.weekTotal' : 'timeline.dayTotal', {
    duration: workTotal,
  });
  const breakLabels =
    breakTotal === ZERO_TOTAL ? [] : [t('timeline.breakTotal', { duration: breakTotal })];
  return (
    <Typography
      role="heading"
      aria-label={[workLabel, ...breakLabels].join(', ')}
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      style={styles.line}
    >
      <Typography weight="semibold" isTabular>
        {workTotal}
      </Typography>{' '}
      {joinDetails([t('timeline.tracked'), ...breakLabels.map(preventWrapping)])}
    </Typography>
  );
}

const styles = StyleSheet.create({
  line: { lineHeight: TEXT_STYLES.body.lineHeight },
});
