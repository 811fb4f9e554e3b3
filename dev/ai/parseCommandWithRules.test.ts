import { parseCommandWithRules } from './parseCommandWithRules';

function parseCommand(transcript) {
  return parseCommandWithRules({
    transcript,
    localDate: '2027-01-13',
    localTime: '15:00',
    clientNames: ['Northwind'],
    projectNames: ['Website'],
  });
}

test.each([
  [
    'Add a new client called Smith and Sons.',
    { type: 'createClient', clientName: 'Smith and Sons' },
  ],
  [
    'create project Brochure for Northwind',
    { type: 'createProject', projectName: 'Brochure', clientName: 'Northwind' },
  ],
  [
    'Log two hours of design on Website yesterday',
    { description: 'Design', projectName: 'Website', date: '2027-01-12', durationMinutes: 120 },
  ],
  [
    'I spent an hour and a half on invoices on Monday',
    { description: 'Invoices', date: '2027-01-11', durationMinutes: 90 },
  ],
  [
    'log forty-five minutes for Southwind at 2pm',
    { clientName: 'Southwind', startTime: '14:00', durationMinutes: 45 },
  ],
  ['log a call from 11:30 to 1', { startTime: '11:30', durationMinutes: 90 }],
  ['track 1h30 website', { projectName: 'website', description: '', durationMinutes: 90 }],
  ['log a call from 7 to 9pm', { startTime: '19:00', endTime: '21:00', durationMinutes: 120 }],
  ['log a call from 5 to 7', { startTime: '17:00', endTime: '19:00', durationMinutes: 120 }],
  ['log support from 1 to 4am', { startTime: '01:00', endTime: '04:00' }],
  ['log support from 10pm to midnight', { endTime: '00:00', durationMinutes: 120 }],
  ['log 25 minutes of review at 3 p.m.', { description: 'Review', startTime: '15:00' }],
  ['Yesterday I spent three hours on Website', { date: '2027-01-12', projectName: 'Website' }],
  ['Spent an hour on Website two days ago', { date: '2027-01-11', projectName: 'Website' }],
  ['log 2 hours on 4 January', { date: '2027-01-04', description: '' }],
  ['log 2 hours on December 30th', { date: '2026-12-30' }],
  ['log 1 hour and 30 minutes', { durationMinutes: 90 }],
  ['Switch to Website', { type: 'startTimer', projectName: 'Website' }],
  ['start one on it', { type: 'startTimer', description: '' }],
  ['Stop', { type: 'stopTimer' }],
  ['Remind me to send the invoice', { type: 'addTodo', title: 'Send the invoice' }],
  ['mark fix the footer as done', { type: 'completeTodo', title: 'Fix the footer' }],
  ['archive the Website project', { type: 'setProjectStatus', projectName: 'Website' }],
  ['please log half an hour', { durationMinutes: 30 }],
  [
    'start a timer for code review on Website',
    { type: 'startTimer', description: 'Code review', projectName: 'Website' },
  ],
  ['Stop my timer', { type: 'stopTimer' }],
  [
    'add a todo to fix the footer to Website, about 2 hours',
    { type: 'addTodo', title: 'Fix the footer', projectName: 'Website', estimateMinutes: 120 },
  ],
  ['mark the task checkout as done', { type: 'completeTodo', title: 'Checkout' }],
  ['mark Website as done', { type: 'setProjectStatus', projectName: 'Website', status: 'done' }],
  ['archive project Website', { type: 'setProjectStatus', status: 'archived' }],
  [
    "show last month's report for Northwind",
    { type: 'showReport', clientName: 'Northwind', period: 'lastMonth' },
  ],
])('parseCommandWithRules reads one action from %j', (transcript, action) => {
  expect(parseCommand(transcript)).toMatchObject([action]);
});

test('parseCommandWithRules reads two entries that share a verb and a date', () => {
  expect(parseCommand('Log 2 hours on Website and 1 hour on Logo yesterday')).toMatchObject([
    { projectName: 'Website', date: '2027-01-12', durationMinutes: 120 },
    { projectName: 'Logo', date: '2027-01-12', durationMinutes: 60 },
  ]);
});

test('parseCommandWithRules passes a created client and project on to later actions', () => {
  expect(parseCommand('New client Acme, create project Logo and then start the timer')).toEqual([
    { type: 'createClient', clientName: 'Acme' },
    { type: 'createProject', projectName: 'Logo', clientName: 'Acme' },
    { type: 'startTimer', projectName: 'Logo', clientName: 'Acme', description: '' },
  ]);
});

test.each(['What is the weather like?', 'The film lasted two hours', 'add some milk'])(
  'parseCommandWithRules reads no action from %j',
  (transcript) => {
    expect(parseCommand(transcript)).toEqual([]);
  },
);
