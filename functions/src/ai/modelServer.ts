import { APIError, OpenAI } from 'openai';
import { z } from 'zod';

import { AiError } from './AiError';

/** The time for all model requests of one call. The app stops waiting after 15 s. */
export const MODEL_TIMEOUT_MS = 13_000;

export interface ModelSettings {
  baseUrl: string;
  model: string;
  apiKey: string | null;
}

const baseUrlSchema = z.url({ protocol: /^https?$/ });

/** Reads `<prefix>_BASE_URL`, `<prefix>_MODEL` and the optional `<prefix>_API_KEY` from `environment`. */
export function readModelSettings(
  environment: Record<string, string | undefined>,
  prefix: string,
): ModelSettings {
  const baseUrl = baseUrlSchema.safeParse(environment[`${prefix}_BASE_URL`]).data;
  const model = environment[`${prefix}_MODEL`];
  if (!baseUrl)
    throw new AiError('notConfigured', `${prefix}_BASE_URL must be set to an HTTP or HTTPS URL`);
  if (!model) throw new AiError('notConfigured', `${prefix}_MODEL must be set`);
  return { baseUrl, model, apiKey: environment[`${prefix}_API_KEY`] || null };
}

function createClient({ baseUrl, apiKey }: ModelSettings): OpenAI {
  return new OpenAI({
    baseURL: baseUrl,
    // The SDK requires a key; a null header keeps the placeholder from being sent.
    apiKey: apiKey ?? 'unused',
    defaultHeaders: apiKey === null ? { Authorization: null } : {},
    maxRetries: 0,
    // The SDK's debug log contains request bodies.
    logLevel: 'off',
  });
}

/** Runs `sendRequest` with a client for `settings`, and rejects only with an `AiError`. */
export async function callModelServer<Reply>(
  settings: ModelSettings,
  signal: AbortSignal,
  sendRequest: (client: OpenAI) => Promise<Reply>,
): Promise<Reply> {
  try {
    return await sendRequest(createClient(settings));
  } catch (error) {
    if (signal.aborted)
      throw new AiError('timeout', 'The model server did not reply before the timeout');
    // The SDK's message quotes the response body, which can repeat the user's text.
    const status = (error instanceof APIError && error.status) || 'none';
    throw new AiError('requestFailed', `The model request failed, HTTP error status: ${status}`);
  }
}
