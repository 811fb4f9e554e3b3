import { MAX_DRAFT_TODO_COUNT, type DraftTodo } from '../../../src/domain/callables/todosFromText';
import { extractFacts } from '../../../src/domain/rewrite/facts/extractFacts';
import type { AiProvider } from '../ai/aiProvider';

/** Asks `provider` for the todos in `text`, and removes each estimate that `text` does not state. */
export async function proposeTodos(
  provider: AiProvider,
  text: string,
  signal: AbortSignal,
): Promise<{ todos: DraftTodo[]; isTruncated: boolean }> {
  const drafts = (await provider.extractTodos(text, signal)).filter(({ title }) => title !== '');
  const factKeys = new Set(extractFacts(text).flatMap((fact) => fact.keys));
  const todos = drafts.slice(0, MAX_DRAFT_TODO_COUNT).map(({ title, estimateMinutes }) => ({
    title,
    estimateMinutes: factKeys.has(`duration ${estimateMinutes}`) ? estimateMinutes : null,
  }));
  return { todos, isTruncated: drafts.length > todos.length };
}
