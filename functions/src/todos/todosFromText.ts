import { TODOS_FROM_TEXT } from '../../../src/domain/callables/todosFromText';
import type { AiProvider } from '../ai/aiProvider';
import { createAiCallable } from '../ai/createAiCallable';
import { proposeTodos } from './proposeTodos';

export function createTodosFromText(getAiProvider: () => AiProvider) {
  return createAiCallable(TODOS_FROM_TEXT, 'ai', ({ text }, { signal }) =>
    proposeTodos(getAiProvider(), text, signal),
  );
}
