import type { DirectoryItem } from '../../domain/teams/workspaceDirectory';
import { translator } from '../../locales/translator';

const { t } = translator;

export function describeDirectoryItem({ workspace, member, pendingCount }: DirectoryItem): string {
  const summary = t('workspaces.summary', {
    role: t(`roles.names.${member.role}`),
    plan: t(`plans.names.${workspace.plan}`),
  });
  if (pendingCount === 0) return summary;
  return `${summary}\n${t('workspaces.pending', { count: pendingCount })}`;
}

/** Adds to `message`, which reports an ended membership, how many changes never uploaded. */
export function appendPendingNote(message: string, pendingCount: number): string {
  if (pendingCount === 0) return message;
  return `${message} ${t('endedMembership.pending', { count: pendingCount })}`;
}
