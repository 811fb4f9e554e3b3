import { buildChangeContext, buildProjectEntry } from '../../../test/support/changeContext';
import { MS_PER_HOUR } from '../time/units';
import { getLifetimeMsByProject } from './projectEntries';

test('getLifetimeMsByProject follows a deletion in a week that it has cached', () => {
  const entry = buildProjectEntry('2027-01-05T09:00', 1);
  const { tables } = buildChangeContext({
    timeEntries: [buildProjectEntry('2027-01-04T09:00', 2), entry],
  });
  getLifetimeMsByProject(tables);

  tables.timeEntries.put({ ...entry, deleted_at: 1 });

  expect(getLifetimeMsByProject(tables).get('project1')).toBe(2 * MS_PER_HOUR);
});
