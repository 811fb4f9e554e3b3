import { fireEvent, screen } from '@testing-library/react-native';

import { buildProjectEntry } from '../../../test/support/changeContext';
import { buildProject, buildTodo } from '../../../test/support/documents';
import {
  advanceTime,
  navigateTo,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';

async function openProject() {
  const app = await renderApp({
    projects: [buildProject()],
    todos: [buildTodo({ estimate_min: 120 })],
    timeEntries: [buildProjectEntry('2027-01-12T09:00', 3, { task_id: 'todo1' })],
  });
  await navigateTo('ProjectDetail', { projectId: 'project1' });
  return app;
}

test('a typed title becomes a todo', async () => {
  await openProject();

  await typeText('New todo', 'Filters');
  await pressButton('Add todo');

  expect(screen.getByRole('checkbox', { name: 'Filters' })).not.toBeChecked();
});

test('the return key adds a todo', async () => {
  await openProject();
  await typeText('New todo', 'Filters');

  fireEvent(screen.getByLabelText('New todo'), 'submitEditing');
  await advanceTime();

  expect(screen.getByRole('checkbox', { name: 'Filters' })).toBeOnTheScreen();
});

test('the return key clears the field for the next todo', async () => {
  await openProject();
  await typeText('New todo', 'Filters');

  fireEvent(screen.getByLabelText('New todo'), 'submitEditing');
  await advanceTime();

  expect(screen.getByLabelText('New todo')).toHaveDisplayValue('');
});

test('a row compares tracked time with the estimate', async () => {
  await openProject();

  expect(screen.getByText('3:00 tracked · 2:00 estimated · 1:00 over')).toBeOnTheScreen();
});

test('the checkbox completes a todo', async () => {
  const { tables } = await openProject();

  await pressControl('checkbox', 'Checkout');

  expect(tables.todos.get('todo1').status).toBe('done');
});

test('the editor saves a typed estimate in minutes', async () => {
  const { tables } = await openProject();

  await pressButton(/^Edit Checkout/);
  await typeText('Estimate', '4h30');
  await pressButton('Save');

  expect(tables.todos.get('todo1').estimate_min).toBe(270);
});

test('deleting a todo keeps its time', async () => {
  const { tables } = await openProject();

  await pressButton(/^Edit Checkout/);
  await pressButton('Delete todo');

  expect(tables.todos.list()).toEqual([]);
  expect(screen.getByLabelText('Tracked, 3:00')).toBeOnTheScreen();
});

test('a timer started from a todo has its project, task and title', async () => {
  const { tables } = await openProject();

  await pressButton('Start timer for Checkout');

  expect(tables.timeEntries.listRunning()).toMatchObject([
    { project_id: 'project1', task_id: 'todo1', description: 'Checkout' },
  ]);
});
