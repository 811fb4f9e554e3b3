import { buildChangeContext } from '../../../test/support/changeContext';
import {
  TEST_DATE,
  buildClient,
  buildEntry,
  buildMember,
  buildProject,
  buildTodo,
  buildWorkspace,
  parseTime,
} from '../../../test/support/documents';
import { planProposals } from './planProposals';

const YESTERDAY = '2027-01-12';
const NO_NAMES = { projectName: null, clientName: null };
const LOG_TIME = {
  type: 'logTime',
  description: 'Design',
  date: TEST_DATE,
  startTime: null,
  endTime: null,
  durationMinutes: 120,
};
const START_TIMER = { type: 'startTimer', description: '' };

function planActions(actions, { answers = {}, role = 'owner', ...documents } = {}) {
  const proposals = actions.map((action, index) => ({
    id: `p${index}`,
    action: { ...NO_NAMES, ...action },
    answers,
  }));
  return planProposals(proposals, {
    ...buildChangeContext({
      clients: [buildClient()],
      projects: [buildProject({ client_id: 'client1' })],
      todos: [buildTodo()],
      ...documents,
    }),
    workspace: buildWorkspace({ plan: 'team' }),
    member: buildMember({ role }),
    now: parseTime('15:00'),
    pickProjectColor: () => '#3b82f6',
  });
}

function buildTimes(start, end, isoDate = TEST_DATE) {
  return { start: parseTime(start, isoDate), end: end && parseTime(end, isoDate) };
}

describe('each action type', () => {
  test.each([
    [
      { type: 'createClient', clientName: 'Acme' },
      { collection: 'clients', fields: { name: 'Acme' } },
    ],
    [
      { type: 'createProject', projectName: 'Logo', clientName: 'northwind' },
      { collection: 'projects', fields: { name: 'Logo', client_id: 'client1' } },
    ],
    [
      { ...LOG_TIME, projectName: 'Website', startTime: '09:00' },
      {
        id: 'user1_p0',
        fields: { ...buildTimes('09:00', '11:00'), project_id: 'project1', source: 'voice' },
      },
    ],
    [
      { ...START_TIMER, projectName: 'Website' },
      { fields: { ...buildTimes('15:00', null), project_id: 'project1' } },
    ],
    [
      { type: 'addTodo', projectName: 'Website', title: 'Footer', estimateMinutes: 30 },
      {
        collection: 'todos',
        fields: { project_id: 'project1', title: 'Footer', estimate_min: 30 },
      },
    ],
    [
      { type: 'completeTodo', title: 'checkout' },
      { id: 'todo1', fields: { status: 'done' } },
    ],
    [
      { type: 'setProjectStatus', projectName: 'Website', status: 'done' },
      { id: 'project1', fields: { status: 'done' } },
    ],
  ])('planProposals builds one change for %j', (action, change) => {
    const [plan] = planActions([action]);

    expect(plan.error).toBeUndefined();
    expect(plan.changes).toMatchObject([change]);
  });

  test('stopTimer ends the running entry now', () => {
    const timeEntries = [buildEntry(buildTimes('14:00', null))];

    const [plan] = planActions([{ type: 'stopTimer' }], { timeEntries });

    expect(plan.changes).toMatchObject([{ type: 'stop', end: parseTime('15:00') }]);
  });

  test('showReport resolves its period and client', () => {
    const [plan] = planActions([
      { type: 'showReport', period: 'lastWeek', clientName: 'Northwind' },
    ]);

    expect(plan.report).toEqual({ from: '2027-01-04', to: '2027-01-10', clientId: 'client1' });
  });
});

describe('timers', () => {
  test('startTimer stops the running timer first', () => {
    const [plan] = planActions([START_TIMER], {
      timeEntries: [buildEntry(buildTimes('14:00', null))],
    });

    expect(plan.changes).toMatchObject([{ type: 'stop' }, { type: 'create' }]);
  });

  test("stopTimer is blocked when only another member's timer runs", () => {
    const timeEntries = [buildEntry({ ...buildTimes('14:00', null), user_id: 'user2' })];

    const [plan] = planActions([{ type: 'stopTimer' }], { timeEntries });

    expect(plan.error).toEqual({ status: 'noRunningTimer' });
  });

  test.each([{ type: 'stopTimer' }, START_TIMER])(
    '$type does not shorten a timer of over 24 hours',
    (action) => {
      const timeEntries = [buildEntry(buildTimes('09:00', null, YESTERDAY))];

      expect(planActions([action], { timeEntries })[0].error).toEqual({ status: 'timerTooLong' });
    },
  );

  test.each([{ type: 'stopTimer' }, START_TIMER])(
    '$type does not stop a timer that started after the command was sent',
    (action) => {
      const timeEntries = [buildEntry(buildTimes('15:05', null))];

      const [plan] = planActions([action], { timeEntries });

      expect(plan).toMatchObject({ changes: [], error: { status: 'timerStartedLater' } });
    },
  );
});

describe('names', () => {
  test('a close match is suggested and not selected', () => {
    const [plan] = planActions([{ ...LOG_TIME, clientName: 'Southwind' }]);

    expect(plan).toMatchObject({
      error: { status: 'unanswered' },
      questions: [
        {
          selectedId: null,
          options: [
            { kind: 'existing', name: 'Northwind' },
            { kind: 'new', name: 'Southwind' },
          ],
        },
      ],
    });
  });

  test('an answer selects the suggested project', () => {
    const [plan] = planActions([{ ...LOG_TIME, projectName: 'Web site' }], {
      answers: { project: 'project1' },
    });

    expect(plan.changes).toMatchObject([{ fields: { project_id: 'project1' } }]);
  });

  test('a name that two projects share selects neither', () => {
    const projects = [buildProject(), buildProject({ id: 'project2', client_id: 'client1' })];

    const [plan] = planActions([{ ...LOG_TIME, projectName: 'Website' }], { projects });

    expect(plan.questions).toMatchObject([
      { selectedId: null, options: [{ id: 'project1' }, { id: 'project2' }, { kind: 'none' }] },
    ]);
  });

  test('an archived project is offered and not selected', () => {
    const projects = [buildProject({ status: 'archived' })];

    const [plan] = planActions([{ ...LOG_TIME, projectName: 'Website' }], { projects });

    expect(plan.questions).toMatchObject([
      { selectedId: null, options: [{ isArchived: true }, { kind: 'none' }] },
    ]);
  });

  test('creating a client that exists changes nothing', () => {
    const [plan] = planActions([{ type: 'createClient', clientName: 'NORTHWIND' }]);

    expect(plan).toMatchObject({ changes: [], note: 'alreadyExists' });
  });

  test('two actions with one unknown project create it once', () => {
    const plans = planActions([
      { ...LOG_TIME, projectName: 'Logo' },
      { ...START_TIMER, projectName: 'Logo' },
    ]);

    expect(plans.flatMap((plan) => plan.changes)).toMatchObject([
      { collection: 'projects', id: 'p0-project' },
      { fields: { project_id: 'p0-project' } },
      { fields: { project_id: 'p0-project' } },
    ]);
  });

  test('a member is offered neither an unassigned project nor a new one', () => {
    const [plan] = planActions([{ ...LOG_TIME, projectName: 'Website' }], { role: 'member' });

    expect(plan.questions).toMatchObject([{ selectedId: null, options: [{ kind: 'none' }] }]);
  });

  test('an entry takes the billable setting of its project', () => {
    const projects = [buildProject({ billable: false })];

    const [plan] = planActions([{ ...LOG_TIME, projectName: 'Website' }], { projects });

    expect(plan.changes).toMatchObject([{ fields: { billable: false } }]);
  });
});

describe('a duration without a clock time', () => {
  test.each([
    ['ends now on an empty day', [], ['13:00', '15:00']],
    [
      'takes the latest gap that is long enough',
      [
        ['11:00', '12:00'],
        ['13:00', '14:30'],
      ],
      ['09:00', '11:00'],
    ],
    ['ends where the running timer starts', [['14:00', null]], ['12:00', '14:00']],
    ['passes now when no earlier gap fits', [['01:00', '14:00']], ['14:00', '16:00']],
  ])('today it %s', (_title, busyTimes, expectedTimes) => {
    const timeEntries = busyTimes.map((times) => buildEntry(buildTimes(...times)));

    expect(planActions([LOG_TIME], { timeEntries })[0].times).toEqual(buildTimes(...expectedTimes));
  });

  test('on another day, successive entries run on from 09:00', () => {
    const action = { ...LOG_TIME, date: YESTERDAY };

    expect(planActions([action, action, action]).map((plan) => plan.times)).toEqual([
      buildTimes('09:00', '11:00', YESTERDAY),
      buildTimes('11:00', '13:00', YESTERDAY),
      buildTimes('13:00', '15:00', YESTERDAY),
    ]);
  });

  test('it avoids the clock time of a later proposal', () => {
    const [plan] = planActions([LOG_TIME, { ...LOG_TIME, startTime: '13:00' }]);

    expect(plan.times).toEqual(buildTimes('11:00', '13:00'));
  });

  test('it reports an overlap when no gap fits', () => {
    const [plan] = planActions([LOG_TIME], {
      timeEntries: [buildEntry(buildTimes('01:00', '23:00'))],
    });

    expect(plan.note).toBe('overlaps');
  });
});

test.each([
  ['2026-03-28', '2026-03-29T04:00:00+02:00'],
  ['2026-10-24', '2026-10-25T04:00:00+01:00'],
])('22:00 to 04:00 from %s ends at the spoken time after the clock change', (date, expectedEnd) => {
  setProcessTimeZone('Europe/Berlin');

  const [plan] = planActions([
    { ...LOG_TIME, date, startTime: '22:00', endTime: '04:00', durationMinutes: 360 },
  ]);

  expect(plan.times.end).toBe(Date.parse(expectedEnd));
});
