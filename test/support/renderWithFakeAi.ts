import { fakeAiProvider } from '../../dev/ai/fakeAiProvider';
import { proposeTodos } from '../../functions/src/todos/proposeTodos';
import { proposeActions } from '../../functions/src/voice/proposeActions';
import { TEST_USER, buildSyncFields } from './documents';
import { renderApp } from './renderApp';

/** Launches a Pro workspace whose voice and todo functions use the rule-based provider. */
export async function renderWithFakeAi({ hasTranscriber = true, ...options } = {}) {
  const app = await renderApp({ plan: 'solo_pro', preferences: { aiConsent: true }, ...options });
  const { handlers } = app.services.functions;
  handlers.getTranscriberStatus = () => ({ status: 'ok', data: { isConfigured: hasTranscriber } });
  handlers.todosFromText = async ({ text }) => ({
    status: 'ok',
    data: await proposeTodos(fakeAiProvider, text),
  });
  handlers.parseVoice = async (input) => {
    const { actions, discardReasons } = await proposeActions(fakeAiProvider, input);
    const command = {
      ...buildSyncFields(app.services.createId()),
      user_id: TEST_USER.id,
      created_at: Date.now(),
      transcript: input.transcript,
      actions,
      status: 'proposed',
    };
    return { status: 'ok', data: { command: actions.length > 0 ? command : null, discardReasons } };
  };
  return { ...app, handlers };
}
