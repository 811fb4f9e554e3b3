import { buildRewritePrompt } from '../rewrite/rewritePrompt';
import { buildTodosPrompt } from '../todos/todosPrompt';
import { buildCommandPrompt } from '../voice/commandPrompt';
import type { AiProvider } from './aiProvider';
import { readModelSettings } from './modelServer';
import { requestStructuredReply } from './requestStructuredReply';

/** Returns the provider for the `LLM_*` variables of `environment`. Throws when one is missing. */
export function createModelProvider(environment: Record<string, string | undefined>): AiProvider {
  const settings = readModelSettings(environment, 'LLM');
  return {
    async rewriteDescription(request, signal) {
      const reply = await requestStructuredReply(settings, buildRewritePrompt(request), signal);
      return reply.description;
    },
    async parseCommand(input, signal) {
      const reply = await requestStructuredReply(settings, buildCommandPrompt(input), signal);
      return reply.actions;
    },
    async extractTodos(text, signal) {
      const reply = await requestStructuredReply(settings, buildTodosPrompt(text), signal);
      return reply.todos;
    },
  };
}
