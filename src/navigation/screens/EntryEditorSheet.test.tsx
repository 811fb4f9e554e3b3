import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildEntry,
  buildMember,
  buildProject,
  buildTodo,
  parseTime,
} from '../../../test/support/documents';
import { openEditor } from '../../../test/support/openEditor';
import { pickDateTime } from '../../../test/support/pickDateTime';
import {
  advanceTime,
  listRouteNames,
  navigateTo,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';
import { setTimeZone } from '../../../test/support/timeZone';

describe('saving', () => {
  test('Save stores the description, project and task', async () => {
    const { getEntry } = await openEditor({}, { projects: [buildProject()], todos: [buildTodo()] });

    await typeText('Description', 'Fix the cart');
    await pressButton('Project, No project');
    await pressControl('radio', 'Website');
    await pressButton('Task, No task');
    await pressControl('radio', 'Checkout');
    await pressButton('Save');

    expect(getEntry()).toMatchObject({
      description: 'Fix the cart',
      project_id: 'project1',
      task_id: 'todo1',
    });
  });

  test('Save keeps a field that another device changed meanwhile', async () => {
    const { getEntry, editRemotely } = await openEditor();

    await typeText('Description', 'Call');
    await editRemotely({ end: parseTime('11:00') });
    await pressButton('Save');

    expect(getEntry()).toMatchObject({ description: 'Call', end: parseTime('11:00') });
  });

  test('Save restores an entry that another device deleted, with the typed text', async () => {
    const { getEntry, editRemotely } = await openEditor();

    await typeText('Description', 'Call');
    await editRemotely({ deleted_at: 2 });
    await pressButton('Save');

    expect(getEntry()).toMatchObject({ description: 'Call', deleted_at: null });
  });

  test('opening another entry keeps the typed text', async () => {
    const otherEntry = buildEntry();
    await openEditor({}, { timeEntries: [otherEntry] });
    await typeText('Description', 'Call');

    await navigateTo('EntryEditor', { entryId: otherEntry.id });
    await pressButton('Close');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Call');
  });

  test('a double tap on Close asks once', async () => {
    await openEditor();
    await typeText('Description', 'Call');
    const closeButton = screen.getByRole('button', { name: 'Close' });

    await act(async () => {
      fireEvent.press(closeButton);
      fireEvent.press(closeButton);
    });

    expect(listRouteNames()).toEqual(['Main', 'EntryEditor', 'Choice']);
  });

  test('a double tap on Save creates one entry', async () => {
    const { tables } = await renderApp();
    await navigateTo('EntryEditor', { start: parseTime('09:00'), end: parseTime('10:00') });

    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(tables.timeEntries.list()).toHaveLength(1);
  });

  test('saving a break over work offers to cut it out', async () => {
    await openEditor({}, { timeEntries: [buildEntry({ end: parseTime('12:00') })] });

    fireEvent(screen.getByLabelText('Break'), 'valueChange', true);
    await pressButton('Save');

    expect(screen.getByText('Cut this break out of your work?')).toBeOnTheScreen();
  });

  test('Close asks before discarding an edit', async () => {
    await openEditor();

    await typeText('Description', 'Call');
    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('Delete removes the entry', async () => {
    const { getEntry } = await openEditor();

    await pressButton('Delete');

    expect(getEntry()).toBeUndefined();
  });
});

describe('times', () => {
  test('an end of 00:50 after a start of 21:20 is on the next day and lasts 3:30', async () => {
    await openEditor({ start: parseTime('21:20'), end: parseTime('22:00') });

    await pickDateTime('End', parseTime('00:50'));

    expect(screen.getByText('+1 day')).toBeOnTheScreen();
    expect(screen.getByLabelText('Duration')).toHaveDisplayValue('3:30');
  });

  test('a January entry set to 15:00 to 17:00 in July keeps those times in Europe/Berlin', async () => {
    setTimeZone('Europe/Berlin');
    jest.setSystemTime(parseTime('12:00', '2027-07-14'));
    const { getEntry } = await openEditor();

    await pickDateTime('Start', parseTime('15:00', '2027-07-14'));
    await pickDateTime('End', parseTime('17:00', '2027-07-14'));
    await pressButton('Save');

    expect(getEntry()).toMatchObject({
      start: Date.parse('2027-01-13T15:00+01:00'),
      end: Date.parse('2027-01-13T17:00+01:00'),
    });
  });

  test('a start that passes the end and returns leaves the end unchanged', async () => {
    const { getEntry } = await openEditor();

    await pickDateTime('Start', parseTime('21:00'));
    await pickDateTime('Start', parseTime('09:15'));
    await pressButton('Save');

    expect(getEntry()).toMatchObject({ start: parseTime('09:15'), end: parseTime('10:00') });
  });

  test('a start past the end keeps the duration when its hour and minute are picked separately', async () => {
    const { getEntry } = await openEditor();

    await pickDateTime('Start', parseTime('14:00'));
    await pickDateTime('Start', parseTime('14:30'));
    await pressButton('Save');

    expect(getEntry()).toMatchObject({ start: parseTime('14:30'), end: parseTime('15:30') });
  });

  test('picking a date moves both the start and the end', async () => {
    const { getEntry } = await openEditor();

    await pickDateTime('Date', parseTime('00:00', '2027-01-04'));
    await pressButton('Save');

    expect(getEntry()).toMatchObject({
      start: parseTime('09:00', '2027-01-04'),
      end: parseTime('10:00', '2027-01-04'),
    });
  });

  test('a typed duration shows its interpretation', async () => {
    await openEditor();

    await typeText('Duration', '1,5');

    expect(screen.getByText('1 h 30 min')).toBeOnTheScreen();
  });

  test('a typed duration moves the end', async () => {
    const { getEntry } = await openEditor();

    await typeText('Duration', '90m');
    await pressButton('Save');

    expect(getEntry().end).toBe(parseTime('10:30'));
  });

  test('an end equal to the start is refused at the field', async () => {
    await openEditor();

    await pickDateTime('End', parseTime('09:00'));
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('End must be after start');
  });
});

test.each([
  ['Duration', 'Try 1:30, 90m or 1.5', 'soon'],
  ['Duration', 'An entry lasts at least 1 minute', '0'],
  ['Duration', 'An entry lasts at most 24 hours', '25h'],
  ['Description', 'A description can have up to 2,000 characters', 'a'.repeat(2001)],
])('an invalid %s keeps its text and shows "%s"', async (label, message, text) => {
  await openEditor();

  await typeText(label, text);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('a description suggestion also fills in its project', async () => {
  const timeEntries = [buildEntry({ description: 'Weekly call', project_id: 'project1' })];
  const { getEntry } = await openEditor({}, { projects: [buildProject()], timeEntries });

  await typeText('Description', 'wee');
  await pressButton('Use Weekly call, Website');
  await pressButton('Save');

  expect(getEntry()).toMatchObject({ description: 'Weekly call', project_id: 'project1' });
});

describe('states', () => {
  test('an edit that overlaps another entry is flagged before saving', async () => {
    await openEditor(
      {},
      { timeEntries: [buildEntry({ start: parseTime('10:00'), end: parseTime('11:00') })] },
    );

    await typeText('Duration', '1:15');

    expect(screen.getByText(/^Overlaps another entry \(10:00 – 11:00\)/)).toBeOnTheScreen();
  });

  test('an entry with a sync_error shows "Not synced"', async () => {
    await openEditor({ sync_error: 'role' });

    expect(screen.getByRole('alert')).toHaveTextContent(/^Not synced/);
  });

  test("another member's entry is read-only", async () => {
    await openEditor(
      { user_id: 'user2' },
      { members: [buildMember({ user_id: 'user2', role: 'member' })] },
    );

    expect(screen.getByText('Only user2@example.com can change this entry.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Save|Delete)$/ })).not.toBeOnTheScreen();
  });

  test('an entry that was deleted before opening shows a message', async () => {
    await openEditor({ deleted_at: 2 });

    expect(screen.getByText('This entry has been deleted')).toBeOnTheScreen();
  });

  test('a deletion on another device is shown above the open form', async () => {
    const { editRemotely } = await openEditor();

    await editRemotely({ deleted_at: 2 });

    expect(screen.getByText(/^This entry was deleted on another device/)).toBeOnTheScreen();
  });
});
