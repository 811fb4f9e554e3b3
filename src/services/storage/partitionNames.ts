import type { CollectionName, DocumentRecord } from '../../domain/documents/collections';
import { getUtcWeekIndex } from '../../domain/time/utcWeeks';

// A partition is one stored value. Its name starts with the collection of its documents.

/** Returns the partition for `record`, chosen so that none nears Android's 2 MB value limit. */
export function getPartitionName({ collection, document }: DocumentRecord): string {
  switch (collection) {
    case 'timeEntries':
      return document.end === null
        ? `${collection}/${document.user_id}/running`
        : `${collection}/${document.user_id}/week:${getUtcWeekIndex(document.start)}`;
    case 'externalEvents':
      return `${collection}/week:${getUtcWeekIndex(document.start)}`;
    case 'voiceCommands':
      return `${collection}/week:${getUtcWeekIndex(document.created_at)}`;
    default:
      // Ids end in a random character, which spreads a collection over 16 or more partitions.
      return `${collection}/bucket:${document.id.slice(-1)}`;
  }
}

/** Returns the partition that takes the writes for `partitionName` while that one is unreadable. */
export function getOverflowName(partitionName: string): string {
  return `${partitionName}+`;
}

export function getPartitionCollection(partitionName: string): CollectionName {
  return partitionName.slice(0, partitionName.indexOf('/')) as CollectionName;
}

/** Returns the UTC week of `partitionName`, or null for a partition that is not tied to a week. */
export function getPartitionWeekIndex(partitionName: string): number | null {
  const match = /week:(-?\d+)/.exec(partitionName);
  return match ? Number(match[1]) : null;
}
