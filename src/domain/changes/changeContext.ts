import type { Member } from '../documents/member';
import type { Workspace } from '../documents/workspace';
import type { DocumentTables } from '../tables/documentTables';

/** Who makes a list of changes, when, and the documents before them. */
export interface ChangeContext {
  workspace: Workspace;
  member: Member;
  tables: DocumentTables;
  isHistoryLoaded: boolean;
  now: number;
}
