import { buildChangeContext, buildProjectEntry } from '../../../test/support/changeContext';
import { buildProject, buildRate } from '../../../test/support/documents';
import { getRateFormValues } from './rateForm';

const FORMAT = { currency: 'EUR', decimalSeparator: '.' };
const PROJECT = { type: 'project', id: 'project1' };
const CLIENT = { type: 'client', id: 'client1' };
const USER = { type: 'user', id: 'user1' };
const DOCUMENTS = {
  projects: [buildProject({ client_id: 'client1' })],
  timeEntries: [buildProjectEntry('2027-01-04T09:00', 2)],
};

test.each([
  ['allTime', "a project's first rate", PROJECT, []],
  ['today', "a project's rate in use", PROJECT, [buildRate('project1', 80)]],
  ['today', 'a rate of zero in use', PROJECT, [buildRate('project1', 0)]],
  ['today', 'a project that inherits a rate', PROJECT, [buildRate('client1', 90)]],
  ['today', "a client's inherited rate", CLIENT, [buildRate('client1', 90)]],
  [
    'allTime',
    "a client's overridden rate",
    CLIENT,
    [buildRate('client1', 90), buildRate('project1', 80)],
  ],
  ['allTime', 'a first cost', USER, []],
  ['today', 'a cost in use', USER, [buildRate('user1', 30)]],
])('getRateFormValues starts with the scope %s for %s', (expected, _, subject, rates) => {
  const context = buildChangeContext({ ...DOCUMENTS, rates });

  expect(getRateFormValues(subject, context, FORMAT).rateScope).toBe(expected);
});

test('getRateFormValues starts with the scope today while history is loading', () => {
  const context = {
    ...buildChangeContext({ rates: [buildRate('user1', 30)] }),
    isHistoryLoaded: false,
  };

  expect(getRateFormValues(USER, context, FORMAT).rateScope).toBe('today');
});
