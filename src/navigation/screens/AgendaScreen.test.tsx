import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useKeyboardState } from 'react-native-keyboard-controller';

import {
  TEST_NOW,
  buildEntry,
  buildProject,
  listRecords,
  parseTime,
} from '../../../test/support/documents';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';

const CALL = buildEntry({ description: 'Call' });
const DESIGN = buildEntry({
  description: 'Design',
  start: parseTime('10:00'),
  end: parseTime('10:30'),
});

async function openAgenda(timeEntries = [CALL, DESIGN]) {
  const { tables } = await renderApp({ timeEntries, projects: [buildProject()] });
  await openTab('Agenda');
  return tables.timeEntries;
}

async function swipeRow(entry, translationX, finalState = State.END) {
  act(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${entry.id}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: finalState, translationX },
    ]),
  );
  await advanceTime(300);
}

test('Agenda offers to add an entry when nothing is tracked', async () => {
  await openAgenda([]);

  expect(screen.getByRole('button', { name: 'Add your first entry' })).toBeOnTheScreen();
});

describe('day totals', () => {
  test('a total leaves out breaks', async () => {
    await openAgenda([CALL, { ...DESIGN, is_break: true }]);

    expect(screen.getByRole('heading', { name: 'Today, total 1:00' })).toBeOnTheScreen();
  });

  test('a total grows with the running timer', async () => {
    await openAgenda([CALL, buildEntry({ start: parseTime('14:30'), end: null })]);

    await advanceTime(60_000);

    expect(screen.getByRole('heading', { name: 'Today, total 1:31' })).toBeOnTheScreen();
  });

  test('Monday 22:30 to Tuesday 06:30 totals 1:30 and 6:30', async () => {
    await openAgenda([
      buildEntry({
        start: parseTime('22:30', '2027-01-04'),
        end: parseTime('06:30', '2027-01-05'),
      }),
    ]);

    expect(screen.getByRole('heading', { name: 'Mon, 4 Jan, total 1:30' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Tue, 5 Jan, total 6:30' })).toBeOnTheScreen();
  });

  test('a total counts only the matches of a search', async () => {
    await openAgenda();

    await typeText('Search entries', 'des');

    expect(screen.getByRole('heading', { name: 'Today, total 0:30' })).toBeOnTheScreen();
  });
});

describe('rows', () => {
  test('a swipe to the left deletes the entry', async () => {
    const table = await openAgenda();

    await swipeRow(CALL, -150);

    expect(table.get(CALL.id)).toBeUndefined();
  });

  test('Undo restores a swiped entry', async () => {
    const table = await openAgenda();

    await swipeRow(CALL, -150);
    await pressButton('Undo');

    expect(table.get(CALL.id)).toBeDefined();
  });

  test('Undo shows above an open keyboard', async () => {
    const keyboardState = useKeyboardState();
    const isVisible = jest.replaceProperty(keyboardState, 'isVisible', true);
    jest.replaceProperty(keyboardState, 'height', 300);
    await openAgenda();

    await swipeRow(CALL, -150);
    isVisible.restore();

    expect(screen.getByTestId('toasts')).toHaveStyle({ bottom: 320 });
  });

  test('a swipe deletes nothing when its row is reused for another entry', async () => {
    const { store, tables } = await renderApp({ timeEntries: [CALL] });
    await openTab('Agenda');
    getByGestureTestId(`swipe-${CALL.id}`).handlers.onStart();
    const records = listRecords({ timeEntries: [{ ...CALL, deleted_at: 2 }, DESIGN] });
    await act(() => store.getState().putDocuments(records));
    await advanceTime();

    getByGestureTestId(`swipe-${DESIGN.id}`).handlers.onEnd({ translationX: -150 }, true);
    await advanceTime(300);

    expect(tables.timeEntries.get(DESIGN.id)).toBeDefined();
  });

  test('a short swipe keeps the entry', async () => {
    const table = await openAgenda();

    await swipeRow(CALL, -60);

    expect(table.get(CALL.id)).toBeDefined();
  });

  test('only the swiped row mounts its Delete label', async () => {
    await openAgenda([CALL, DESIGN]);

    await swipeRow(CALL, -60);

    expect(screen.getAllByText('Delete', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('a cancelled swipe keeps the entry', async () => {
    const table = await openAgenda();

    await swipeRow(CALL, -150, State.CANCELLED);

    expect(table.get(CALL.id)).toBeDefined();
  });

  test('the screen-reader action deletes the entry', async () => {
    const table = await openAgenda();

    fireEvent(screen.getByRole('button', { name: /^Call,/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await advanceTime();

    expect(table.get(CALL.id)).toBeUndefined();
  });

  test("Continue starts a timer with the entry's description and project", async () => {
    const table = await openAgenda([{ ...CALL, project_id: 'project1' }]);

    await pressButton('Continue Call');

    expect(table.listRunning()).toMatchObject([
      { description: 'Call', project_id: 'project1', start: TEST_NOW },
    ]);
  });

  test('a double tap on Continue adds one entry', async () => {
    const table = await openAgenda([CALL]);

    await pressButton('Continue Call');
    await pressButton('Continue Call');

    expect(table.list()).toHaveLength(2);
  });
});

describe('selection', () => {
  async function selectToday() {
    await pressButton('Select entries');
    await pressControl('checkbox', 'Select all of Today');
  }

  test('a long press selects only that row', async () => {
    await openAgenda();

    fireEvent(screen.getByRole('button', { name: /^Call,/ }), 'longPress');

    expect(
      screen.getByRole('button', { name: /^(Call|Design),/, selected: true }),
    ).toHaveAccessibleName(/^Call,/);
  });

  test('Project moves the selected entries', async () => {
    const table = await openAgenda();

    await selectToday();
    await pressButton('Project');
    await pressControl('radio', 'Website');

    expect(table.list()).toMatchObject([{ project_id: 'project1' }, { project_id: 'project1' }]);
  });

  test('Billable sets the flag of the selected entries', async () => {
    const table = await openAgenda();

    await selectToday();
    await pressButton('Billable');
    await pressButton('Not billable');

    expect(table.list()).toMatchObject([{ billable: false }, { billable: false }]);
  });

  test('Delete removes the selected entries', async () => {
    const table = await openAgenda();

    await selectToday();
    await pressButton('Delete');

    expect(table.list()).toEqual([]);
  });
});
