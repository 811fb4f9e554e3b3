import type { RewriteInput } from '../domain/callables/rewriteDescription';
import { DEFAULT_CLIENT_FIELDS, type Client, type RewriteStyle } from '../domain/documents/client';
import type { AppState } from './appState';
import { selectPreference, type Preference } from './preferences';
import { selectIsAdmin } from './selectors';

export function selectProjectClient(
  { tables }: AppState,
  projectId: string | null,
): Client | undefined {
  return tables.clients.get(tables.projects.get(projectId)?.client_id ?? null);
}

/** Holds the style where no client document can: for a member, and for work without a client. */
function getStylePreference(client: Client | undefined): Preference<RewriteStyle> {
  return {
    key: `rewriteStyle.${client?.id ?? 'noClient'}`,
    defaultValue: (client ?? DEFAULT_CLIENT_FIELDS).rewrite_style,
  };
}

function selectRewriteStyle(state: AppState, projectId: string | null): RewriteStyle {
  const client = selectProjectClient(state, projectId);
  return client && selectIsAdmin(state)
    ? client.rewrite_style
    : selectPreference(state, getStylePreference(client));
}

export function saveRewriteStyle(
  state: AppState,
  projectId: string | null,
  style: RewriteStyle,
): void {
  const client = selectProjectClient(state, projectId);
  if (client && selectIsAdmin(state)) {
    state.applyChanges([
      { type: 'update', collection: 'clients', id: client.id, fields: { rewrite_style: style } },
    ]);
  } else {
    void state.setPreference(getStylePreference(client), style);
  }
}

/** Returns what is sent to the model server, in the style that the project's client uses. */
export function buildRewriteInput(
  state: AppState,
  text: string,
  projectId: string | null,
  taskId: string | null,
): RewriteInput {
  return {
    text,
    style: selectRewriteStyle(state, projectId),
    projectName: state.tables.projects.get(projectId)?.name ?? null,
    taskName: state.tables.todos.get(taskId)?.title ?? null,
  };
}
