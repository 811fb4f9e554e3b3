import { useTranslation } from 'react-i18next';

import { getMemberId } from '../../domain/documents/member';
import type { FinishedEntry } from '../../domain/documents/timeEntry';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { useAppStore } from '../../hooks/useAppStore';
import { formatDate } from '../../locales/dateFormats';
import { EntryRow } from '../Entry/EntryRow';
import { formatEntryTimes } from '../Entry/entryText';
import { ListRow } from '../UI/ListRow';

interface ProjectEntryRowProps {
  entry: FinishedEntry;
}

/** The user's own entry opens the editor. Another member's is read-only, and names that member. */
export function ProjectEntryRow({ entry }: ProjectEntryRowProps) {
  const { t } = useTranslation();
  const isOwn = useAppStore((state) => state.user.id === entry.user_id);
  const author = useAppStore(({ tables }) =>
    tables.members.get(getMemberId(entry.workspace_id, entry.user_id)),
  );
  if (isOwn) return <EntryRow entry={entry} />;

  const times = `${formatDate(entry.start, 'dayMonthYear')}, ${formatEntryTimes(entry)}`;
  return (
    <ListRow
      title={entry.description.trim() || t('project.noDescription')}
      subtitle={[author?.invite_email, times, entry.is_break && t('common.break')]
        .filter(Boolean)
        .join(' · ')}
      value={formatHoursMinutes(entry.end - entry.start)}
    />
  );
}
