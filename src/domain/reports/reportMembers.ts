import { getMemberId, type Member } from '../documents/member';
import type { DocumentTables } from '../tables/documentTables';

/** Returns everyone who can have tracked time, by name. A removed member's time stays in reports. */
export function listReportMembers(tables: DocumentTables): Member[] {
  return tables.members
    .list()
    .filter((member) => member.status !== 'invited')
    .sort((first, second) => first.invite_email.localeCompare(second.invite_email));
}

export function findMemberName(
  { tables, workspace }: { tables: DocumentTables; workspace: { id: string } },
  userId: string,
): string | undefined {
  return tables.members.getIncludingTombstone(getMemberId(workspace.id, userId))?.invite_email;
}
