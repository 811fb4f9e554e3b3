import { z } from 'zod';

import { AiError } from './AiError';
import { callModelServer, type ModelSettings } from './modelServer';

export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface StructuredPrompt<Reply> {
  name: string;
  replySchema: z.ZodType<Reply>;
  /** The schema that the server receives, when it is stricter than `replySchema`. */
  requestedSchema?: z.ZodType;
  /** They must describe the reply's shape too, because a server can ignore the schema. */
  messages: PromptMessage[];
}

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.array(choiceSchema) });

/** Limits can break llama.cpp's grammar, so they are checked only on the reply. */
const OMITTED_KEYWORDS = [
  'minLength',
  'maxLength',
  'minimum',
  'exclusiveMinimum',
  'maximum',
  'pattern',
  'format',
  'default',
];

function buildJsonSchema(schema: z.ZodType) {
  const { $schema: _dialect, ...jsonSchema } = z.toJSONSchema(schema, {
    override: ({ jsonSchema: node }) => OMITTED_KEYWORDS.forEach((keyword) => delete node[keyword]),
  });
  return jsonSchema;
}

function parseContent(completion: unknown): unknown {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  if (!choice) throw new AiError('invalidReply', 'The response body is not a chat completion');
  if (choice.message.refusal || choice.finish_reason === 'content_filter') {
    throw new AiError('refused', 'The model refused the request');
  }
  if (choice.finish_reason === 'length')
    throw new AiError('truncated', 'The reply has finish_reason "length"');
  try {
    return JSON.parse(choice.message.content ?? '');
  } catch {
    throw new AiError('invalidReply', 'message.content is not JSON');
  }
}

/** Sends `prompt` to an OpenAI-compatible server, and returns the reply that passed its schema. */
export async function requestStructuredReply<Reply>(
  settings: ModelSettings,
  { name, replySchema, requestedSchema = replySchema, messages }: StructuredPrompt<Reply>,
  signal: AbortSignal,
): Promise<Reply> {
  const schema = buildJsonSchema(requestedSchema);
  // No optional parameter is sent, because some servers reject those that they do not know.
  const completion = await callModelServer(settings, signal, (client) =>
    client.chat.completions.create(
      {
        model: settings.model,
        messages,
        response_format: { type: 'json_schema', json_schema: { name, schema } },
      },
      { signal },
    ),
  );
  const reply = replySchema.safeParse(parseContent(completion));
  if (!reply.success)
    throw new AiError('invalidReply', `message.content does not match schema ${name}`);
  return reply.data;
}
