import { parseTime } from '../../../test/support/documents';
import { actionFormSchema, getActionFormValues, reviseProposal } from './actionForm';

const NAMES = { projectName: 'Website', clientName: null };
const PERIOD = { from: '2027-01-04', to: '2027-01-10' };
const START_TIMER = { type: 'startTimer', ...NAMES, description: 'Design' };

test.each([
  { type: 'createClient', clientName: 'Acme' },
  { type: 'createProject', ...NAMES },
  {
    type: 'logTime',
    ...NAMES,
    description: '',
    date: '2027-01-13',
    startTime: '09:00',
    endTime: null,
    durationMinutes: 5,
  },
  START_TIMER,
  { type: 'addTodo', ...NAMES, title: 'Footer', estimateMinutes: null },
  { type: 'completeTodo', ...NAMES, title: 'Footer' },
  { type: 'setProjectStatus', ...NAMES, status: 'done' },
  { type: 'showReport', ...NAMES, period: PERIOD },
])('an unedited $type form parses to the same action', (action) => {
  const values = getActionFormValues({
    action,
    times: { start: parseTime('09:00'), end: parseTime('09:05') },
    report: PERIOD,
  });

  expect(actionFormSchema.parse(values)).toEqual(action);
});

test.each([
  [{ type: 'createClient', clientName: ' ' }, 'clientName', 'nameRequired'],
  [
    { type: 'addTodo', title: 'Footer', estimateMinutes: 'soon' },
    'estimateMinutes',
    'estimateInvalid',
  ],
])('actionFormSchema refuses %j at %s', (values, field, message) => {
  expect(actionFormSchema.safeParse(values).error.issues).toMatchObject([
    { path: [field], message },
  ]);
});

test.each([
  [{ description: 'Review' }, { project: 'project1' }],
  [{ projectName: 'Logo' }, {}],
])('after the edit %j, reviseProposal leaves the answers %j', (fields, answers) => {
  const proposal = { id: 'p0', action: START_TIMER, answers: { project: 'project1' } };

  expect(reviseProposal(proposal, { ...START_TIMER, ...fields }).answers).toEqual(answers);
});
