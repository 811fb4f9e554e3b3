import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type PressableProps } from 'react-native';

import type { TimeEntry } from '../../domain/documents/timeEntry';
import { getSegment } from '../../domain/entries/segments';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import type { TimeRange } from '../../domain/time/ranges';
import { MS_PER_SECOND } from '../../domain/time/units';
import { useClockValue } from '../../hooks/useClock';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { formatDate } from '../../locales/dateFormats';
import { joinDetails } from '../../locales/joinDetails';
import { translator } from '../../locales/translator';
import type { Tone } from '../../theme/palettes';
import { getProjectShades } from '../../theme/projectColors';
import { RADII, SPACING } from '../../theme/tokens';
import { defineStyles, useTheme } from '../../theme/useTheme';
import { LabelValueLayout } from '../UI/LabelValueLayout';
import { StatusTag } from '../UI/StatusTag';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';
import { formatEntryTimes } from './entryText';
import { useOverlappingEntry } from './useOverlappingEntry';
import { useProjectLabel } from './useProjectLabel';

const UNBOUNDED_RANGE = { start: -Infinity, end: Infinity };

interface EntryRowProps extends Omit<PressableProps, 'style' | 'children'> {
  entry: TimeEntry;
  /** The day that the row is listed under: only its segment counts. Otherwise the date is shown. */
  dayRange?: TimeRange;
  /** Replaces the project's name under the description. */
  caption?: string;
  leading?: ReactNode;
  /** A control beside the pressable part of the row. */
  trailing?: ReactNode;
}

/** One entry in a list. A press opens the editor, unless `onPress` is given. */
export function EntryRow({
  entry,
  dayRange,
  caption,
  leading,
  trailing,
  ...pressableProps
}: EntryRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const navigation = useRootNavigation();
  const { project, label: projectLabel } = useProjectLabel(entry.project_id);
  const tags = listEntryTags(entry, useOverlappingEntry(entry) !== undefined);
  const duration = useClockValue(entry.end === null ? MS_PER_SECOND : null, (now) => {
    const segment = getSegment(entry, dayRange ?? UNBOUNDED_RANGE, now);
    return formatHoursMinutes(segment ? segment.end - segment.start : 0);
  });

  const category = entry.is_break ? t('common.break') : projectLabel || t('common.noProject');
  const description = entry.description.trim();
  const title = description || category;
  // A break says so even in a list that replaces the category.
  const showsCategory = description !== '' && (caption === undefined || entry.is_break);
  const subtitle = joinDetails([showsCategory && category, caption]);
  const startsOnListedDay = dayRange !== undefined && entry.start >= dayRange.start;
  const times = startsOnListedDay
    ? formatEntryTimes(entry)
    : `${formatDate(entry.start, 'dayMonthYear')}, ${formatEntryTimes(entry)}`;
  const shades = getProjectShades(entry.is_break ? null : project?.color, scheme);
  const durationText = (
    <Typography weight="medium" color={entry.is_break ? 'textTertiary' : 'text'} isTabular>
      {duration}
    </Typography>
  );

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[title, subtitle, times, duration, ...tags.map((tag) => tag.label)]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
        {...pressableProps}
        style={styles.content}
      >
        {leading}
        <View style={[styles.stripe, { backgroundColor: shades.solid }]} />
        <LabelValueLayout value={durationText}>
          <View style={styles.texts}>
            <Typography weight="medium" numberOfLines={2}>
              {title}
            </Typography>
            {subtitle ? (
              <Typography variant="caption" numberOfLines={1} style={{ color: shades.text }}>
                {subtitle}
              </Typography>
            ) : null}
            <View style={styles.details}>
              <Typography variant="caption" color="textSecondary" isTabular>
                {times}
              </Typography>
              {tags.map((tag) => (
                <StatusTag key={tag.label} {...tag} />
              ))}
            </View>
          </View>
        </LabelValueLayout>
      </Touchable>
      {trailing}
    </View>
  );
}

function listEntryTags(entry: TimeEntry, isOverlapping: boolean) {
  const tags: { label: string; tone: Tone }[] = [];
  if (entry.end === null) tags.push({ label: translator.t('entry.running'), tone: 'success' });
  if (entry.sync_error) tags.push({ label: translator.t('entry.notSynced'), tone: 'danger' });
  if (isOverlapping) tags.push({ label: translator.t('entry.overlap'), tone: 'warning' });
  if (!entry.billable && !entry.is_break)
    tags.push({ label: translator.t('entry.notBillable'), tone: 'neutral' });
  return tags;
}

const useStyles = defineStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.borderSoft,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  stripe: { alignSelf: 'stretch', width: 4, borderRadius: RADII.pill },
  texts: { gap: SPACING.xxs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
}));
