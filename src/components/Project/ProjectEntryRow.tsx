import { getMemberId } from '../../domain/documents/member';
import type { FinishedEntry } from '../../domain/documents/timeEntry';
import { useAppStore } from '../../hooks/useAppStore';
import { joinDetails } from '../../locales/joinDetails';
import { EntryRow } from '../Entry/EntryRow';

interface ProjectEntryRowProps {
  entry: FinishedEntry;
}

/** An entry in its project's own list, which names its todo and any other author instead. */
export function ProjectEntryRow({ entry }: ProjectEntryRowProps) {
  const todo = useAppStore(({ tables }) => tables.todos.get(entry.task_id));
  const otherAuthor = useAppStore(({ tables, user }) =>
    entry.user_id === user.id
      ? undefined
      : tables.members.get(getMemberId(entry.workspace_id, entry.user_id)),
  );
  const caption = joinDetails([todo?.title, otherAuthor?.invite_email]);
  return <EntryRow entry={entry} caption={caption} />;
}
