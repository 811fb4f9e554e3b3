import type { Project } from '../../domain/documents/project';
import type { TimeEntry } from '../../domain/documents/timeEntry';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import type { TimeRange } from '../../domain/time/ranges';
import type { Block } from '../../domain/timeline/layoutBlocks';
import { formatClockTime } from '../../locales/dateFormats';
import { translator } from '../../locales/translator';
import type { ColorScheme } from '../../theme/palettes';
import { getProjectShades, type ProjectShades } from '../../theme/projectColors';
import { formatEntryTimes } from '../Entry/entryText';

// Translated once: a look-up costs more than the rest of a block's label.
const WORDS = {
  break: translator.t('common.break'),
  noProject: translator.t('common.noProject'),
  to: translator.t('timeline.block.to'),
  now: translator.t('timeline.block.now'),
  overlaps: translator.t('timeline.block.overlaps'),
  notSynced: translator.t('timeline.block.notSynced'),
};

export interface BlockAppearance {
  title: string;
  shades: ProjectShades;
}

export function formatRangeWithDuration(range: TimeRange): string {
  return `${formatEntryTimes(range)} · ${formatHoursMinutes(range.end - range.start)}`;
}

function getCategoryLabel(entry: TimeEntry, project: Project | undefined): string {
  if (entry.is_break) return WORDS.break;
  return project?.name ?? WORDS.noProject;
}

export function getBlockAppearance(
  entry: TimeEntry,
  project: Project | undefined,
  scheme: ColorScheme,
): BlockAppearance {
  return {
    title: entry.description.trim() || getCategoryLabel(entry, project),
    shades: getProjectShades(entry.is_break ? null : project?.color, scheme),
  };
}

/** Returns the lines under a block's title, and the label that a screen reader speaks. */
export function describeBlock(block: Block, project: Project | undefined) {
  const { entry } = block;
  const category = getCategoryLabel(entry, project);
  const start = formatClockTime(block.start);
  const end = block.isRunning ? WORDS.now : formatClockTime(block.end);
  const duration = formatHoursMinutes(block.end - block.start);
  const labelParts = [
    entry.description.trim(),
    category,
    `${start} ${WORDS.to} ${end}`,
    duration,
    block.isOverlapping && WORDS.overlaps,
    entry.sync_error !== null && WORDS.notSynced,
  ];
  return {
    category,
    duration,
    times: `${start} – ${end} · ${duration}`,
    label: labelParts.filter(Boolean).join(', '),
  };
}
