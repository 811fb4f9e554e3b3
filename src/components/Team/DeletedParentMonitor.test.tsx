import { act } from '@testing-library/react-native';

import {
  buildClient,
  buildEntry,
  buildProject,
  buildRate,
  buildTodo,
} from '../../../test/support/documents';
import { advanceTime, renderApp } from '../../../test/support/renderApp';

const DELETED = { deleted_at: 5 };
const ENTRY = buildEntry({ project_id: 'project1' });

async function receiveDocuments({ services }, documents) {
  act(() => services.database.pushDocuments(documents));
  await advanceTime(1000);
}

async function receiveTombstones() {
  const app = await renderApp({ plan: 'team' });
  await receiveDocuments(app, {
    clients: [buildClient(DELETED)],
    projects: [buildProject({ ...DELETED, client_id: 'client1' })],
    rates: [buildRate('project1', 90, DELETED), buildRate('client1', 80, DELETED)],
    todos: [
      buildTodo({ ...DELETED, title: 'With the project' }),
      buildTodo({ id: 'todo2', deleted_at: 2 }),
    ],
  });
  return app;
}

describe('a deleted project that receives an entry', () => {
  let tables;

  beforeEach(async () => {
    const app = await receiveTombstones();
    await receiveDocuments(app, { timeEntries: [ENTRY] });
    await advanceTime(10_000);
    tables = app.tables;
  });

  test('is restored as archived', () => {
    expect(tables.projects.list()).toMatchObject([{ status: 'archived' }]);
  });

  test('gets its client back', () => {
    expect(tables.clients.list()).toMatchObject([{ id: 'client1' }]);
  });

  test("gets its own and its client's rate back", () => {
    expect(tables.rates.list()).toHaveLength(2);
  });

  test('gets back only the todos that were deleted with it', () => {
    expect(tables.todos.list()).toMatchObject([{ title: 'With the project' }]);
  });
});

test('a deleted client that receives a project is restored', async () => {
  const app = await receiveTombstones();

  await receiveDocuments(app, {
    projects: [buildProject({ id: 'project2', client_id: 'client1' })],
  });
  await advanceTime(10_000);

  expect(app.tables.clients.list()).toMatchObject([{ id: 'client1' }]);
});

test('a project stays deleted when its moved entry arrives after the tombstone', async () => {
  const app = await receiveTombstones();
  await receiveDocuments(app, { timeEntries: [ENTRY] });

  await receiveDocuments(app, { timeEntries: [{ ...ENTRY, project_id: null, updated_at: 5 }] });
  await advanceTime(10_000);

  expect(app.tables.projects.list()).toEqual([]);
});
