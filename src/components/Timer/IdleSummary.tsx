import { useTranslation } from 'react-i18next';

import type { TimeEntry } from '../../domain/documents/timeEntry';
import { formatIsoDate } from '../../domain/time/days';
import { MS_PER_MINUTE } from '../../domain/time/units';
import { useClockValue } from '../../hooks/useClock';
import { formatClockTime, formatDate } from '../../locales/dateFormats';
import { joinDetails } from '../../locales/joinDetails';
import { getProjectShades } from '../../theme/projectColors';
import { useTheme } from '../../theme/useTheme';
import { formatDurationWithUnits } from '../Entry/entryText';
import { useProjectLabel } from '../Entry/useProjectLabel';
import { Card } from '../UI/Card';
import { Typography } from '../UI/Typography';

interface IdleSummaryProps {
  entry: TimeEntry;
  idleStart: number;
}

/** Without seconds, the duration shown is the difference of the two clock times shown. */
const floorToMinute = (timestamp: number) => timestamp - (timestamp % MS_PER_MINUTE);

/** Names the idle span, which grows until the prompt is answered, and the timer that it is in. */
export function IdleSummary({ entry, idleStart }: IdleSummaryProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { project } = useProjectLabel(entry.project_id);
  const now = useClockValue(MS_PER_MINUTE, floorToMinute);

  const startText =
    formatIsoDate(idleStart) === formatIsoDate(now)
      ? formatClockTime(idleStart)
      : `${formatDate(idleStart, 'dayMonth')} ${formatClockTime(idleStart)}`;
  const name = joinDetails([entry.description.trim(), project?.name]);
  return (
    <Card stripeColor={getProjectShades(project?.color, scheme).solid}>
      <Typography variant="subtitle" weight="semibold" isTabular>
        {t('inactivity.span', {
          start: startText,
          end: formatClockTime(now),
          duration: formatDurationWithUnits(now - floorToMinute(idleStart)),
        })}
      </Typography>
      {name !== '' && <Typography numberOfLines={2}>{name}</Typography>}
      <Typography variant="caption" color="textSecondary">
        {t('inactivity.hint', { time: startText })}
      </Typography>
    </Card>
  );
}
