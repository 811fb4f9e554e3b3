import type { ExternalEvent } from '../../domain/documents/externalEvent';
import type { Project } from '../../domain/documents/project';
import { formatClockTime } from '../../locales/dateFormats';
import { translator } from '../../locales/translator';

export function getEventTitle(event: ExternalEvent): string {
  return event.title || translator.t('externalEvent.untitled');
}

/** Returns the label that a screen reader speaks for the block of `event`. */
export function describeEvent(event: ExternalEvent, project: Project | undefined): string {
  const times = { start: formatClockTime(event.start), end: formatClockTime(event.end) };
  const parts = [
    translator.t('externalEvent.blockLabel'),
    getEventTitle(event),
    project?.name,
    translator.t('timeline.block.times', times),
  ];
  return parts.filter(Boolean).join(', ');
}
