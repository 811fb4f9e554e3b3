import { screen } from '@testing-library/react-native';

import { buildProject } from '../../../test/support/documents';
import { navigateTo, pressButton, typeText } from '../../../test/support/renderApp';
import { renderWithFakeAi } from '../../../test/support/renderWithFakeAi';
import { navigationRef } from '../navigationRef';

const EMAIL = 'Hi Sam,\ncould you fix the footer?\n- new hero image (2h)\nThanks, Mia';

async function openSheet(options = {}) {
  const app = await renderWithFakeAi({ projects: [buildProject()], ...options });
  await navigateTo('ProjectDetail', { projectId: 'project1' });
  await pressButton('Paste text');
  return app;
}

async function findTodos(text = EMAIL) {
  await typeText('E-mail or notes', text);
  await pressButton('Find todos');
}

test('accepted drafts become todos, with an estimate only where the text states one', async () => {
  const { tables } = await openSheet();
  await findTodos();

  await pressButton('Add 2 todos');

  expect(tables.todos.list()).toMatchObject([
    { project_id: 'project1', source: 'ai', title: 'Fix the footer', estimate_min: null },
    { project_id: 'project1', source: 'ai', title: 'New hero image', estimate_min: 120 },
  ]);
});

test('an edited draft is saved as edited', async () => {
  const { tables } = await openSheet();
  await findTodos('- footer');
  await pressButton('Edit: Footer');

  await typeText('Title', 'Fix the header');
  await pressButton('Add 1 todo');

  expect(tables.todos.list()).toMatchObject([{ title: 'Fix the header' }]);
});

test('returning to the text asks before discarding an edited draft', async () => {
  await openSheet();
  await findTodos('- footer');
  await pressButton('Edit: Footer');
  await typeText('Title', 'Fix the header');

  await pressButton('Back to the text');

  expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});

test('a removed draft is not saved', async () => {
  const { tables } = await openSheet();
  await findTodos();

  await pressButton('Remove: Fix the footer');
  await pressButton('Add 1 todo');

  expect(tables.todos.list()).toMatchObject([{ title: 'New hero image' }]);
});

test('one Undo removes all the accepted todos', async () => {
  const { tables } = await openSheet();
  await findTodos();
  await pressButton('Add 2 todos');

  await pressButton('Undo');

  expect(tables.todos.list()).toEqual([]);
});

test('a failure keeps the pasted text', async () => {
  const { handlers } = await openSheet();
  handlers.todosFromText = () => ({ status: 'failed', reason: 'unavailable' });

  await findTodos();

  expect(screen.getByText("Couldn't process, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail or notes').props.value).toBe(EMAIL);
});

test('a text without todos says so', async () => {
  await openSheet();

  await findTodos('Thanks, it looks great.');

  expect(screen.getByText(/^No todos found/)).toBeOnTheScreen();
});

test('a text of 20,001 characters is refused with the limit named', async () => {
  await openSheet();

  await typeText('E-mail or notes', 'a'.repeat(20_001));

  expect(screen.getByText('The text can have up to 20,000 characters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Find todos' })).toBeDisabled();
});

test('Paste text opens the Paywall below Pro', async () => {
  await openSheet({ plan: 'solo_plus' });

  expect(navigationRef.getCurrentRoute().name).toBe('Paywall');
});
