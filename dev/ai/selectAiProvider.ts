import type { AiProvider } from '../../functions/src/ai/aiProvider';
import { createModelProvider } from '../../functions/src/ai/createModelProvider';
import { readModelSettings } from '../../functions/src/ai/modelServer';
import { fakeAiProvider } from './fakeAiProvider';

type Environment = Record<string, string | undefined>;

/** One variable is enough, so that an incomplete configuration fails instead of selecting the fake. */
function hasModelSettings(environment: Environment): boolean {
  return Boolean(environment.LLM_BASE_URL || environment.LLM_MODEL);
}

export function selectAiProvider(environment: Environment): AiProvider {
  return hasModelSettings(environment) ? createModelProvider(environment) : fakeAiProvider;
}

/** Names the provider that `selectAiProvider` returns for `environment`. */
export function describeAiProvider(environment: Environment): string {
  if (!hasModelSettings(environment))
    return 'rule-based fake, not a model (set LLM_BASE_URL and LLM_MODEL to use one)';
  const { model, baseUrl } = readModelSettings(environment, 'LLM');
  return `model ${model} at ${baseUrl}`;
}
