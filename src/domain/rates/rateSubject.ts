import { getMemberId } from '../documents/member';
import type { TimeEntry } from '../documents/timeEntry';
import { getRateAt } from '../revenue/getRateAt';
import { findPricedProject, getRateFields, resolveRate, type Pricing } from '../revenue/pricing';
import type { DocumentTables } from '../tables/documentTables';

/** What a rate history belongs to. A user's is an hourly cost. */
export interface RateSubject {
  type: 'client' | 'project' | 'user';
  id: string;
}

/** Returns the client, project or user `id` with its name, or undefined when it does not exist. */
export function findRateSubject(
  tables: DocumentTables,
  workspaceId: string,
  id: string,
): (RateSubject & { name: string }) | undefined {
  const client = tables.clients.get(id);
  if (client) return { type: 'client', id, name: client.name };
  const project = tables.projects.get(id);
  if (project) return { type: 'project', id, name: project.name };
  const member = tables.members.get(getMemberId(workspaceId, id));
  return member && { type: 'user', id, name: member.invite_email };
}

/** Returns whether `entry` is valued at a rate that a new rate of `subject` would replace. */
export function usesRateOf(subject: RateSubject, entry: TimeEntry, pricing: Pricing): boolean {
  if (entry.is_break) return false;
  const getSource = () => resolveRate(pricing, entry.project_id, entry.start).source;
  switch (subject.type) {
    case 'project':
      return entry.billable && entry.project_id === subject.id && getSource() !== 'none';
    case 'client':
      return (
        entry.billable &&
        findPricedProject(pricing, entry.project_id)?.client_id === subject.id &&
        getSource() === 'client'
      );
    case 'user':
      return (
        entry.user_id === subject.id &&
        getRateAt(getRateFields(pricing, subject.id).hourly_rate, entry.start) !== null
      );
  }
}
