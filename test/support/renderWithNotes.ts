import { act } from '@testing-library/react-native';

import { buildClient, buildEntry, buildProject, buildTodo, parseTime } from './documents';
import { renderApp } from './renderApp';

export const PROPOSAL = 'Fixed the navigation bug and joined a call.';
export const FAILURE = { status: 'failed', reason: 'unavailable' };

function buildReply(text) {
  return { status: 'ok', data: { text } };
}

export function delayReply(text, delayMs) {
  return () => new Promise((resolve) => setTimeout(() => resolve(buildReply(text)), delayMs));
}

/** Launches a Pro workspace whose entries `user1_0`, `user1_1`, ... have `notes` as descriptions. */
export async function renderWithNotes(notes, options = {}) {
  const app = await renderApp({
    plan: 'solo_pro',
    preferences: { aiConsent: true },
    clients: [buildClient()],
    projects: [buildProject({ client_id: 'client1', member_ids: ['user1'] })],
    todos: [buildTodo()],
    timeEntries: notes.map((description, index) =>
      buildEntry({
        id: `user1_${index}`,
        description,
        project_id: 'project1',
        task_id: 'todo1',
        start: parseTime(`1${index}:00`),
        end: parseTime(`1${index}:30`),
      }),
    ),
    ...options,
  });
  const handleRequest = jest.fn(() => buildReply(PROPOSAL));
  app.services.functions.handlers.rewriteDescription = handleRequest;
  return {
    ...app,
    handleRequest,
    listDescriptions: () =>
      notes.map((_, index) => app.tables.timeEntries.get(`user1_${index}`).description),
    editDescription: (id, description) =>
      act(async () =>
        app.store
          .getState()
          .applyChanges([
            { type: 'update', collection: 'timeEntries', id, fields: { description } },
          ]),
      ),
  };
}
