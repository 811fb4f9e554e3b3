import { buildEntry } from '../../../test/support/documents';
import { listRewritableEntryIds } from './rewritableEntries';

test.each([
  ['a break', { description: 'lunch', is_break: true }],
  ['a blank description', { description: ' ' }],
  ["another member's entry", { description: 'call', user_id: 'user2' }],
])('listRewritableEntryIds skips %s', (_description, fields) => {
  expect(listRewritableEntryIds([buildEntry(fields)], 'user1')).toEqual([]);
});

test('listRewritableEntryIds lists a repeated entry once', () => {
  const entry = buildEntry({ id: 'user1_night', description: 'deploy' });

  expect(listRewritableEntryIds([entry, entry], 'user1')).toEqual(['user1_night']);
});
