import type { ExternalEvent } from '../../domain/documents/externalEvent';
import { translator } from '../../locales/translator';

export function getEventTitle(event: ExternalEvent): string {
  return event.title.trim() || translator.t('externalEvent.untitled');
}
