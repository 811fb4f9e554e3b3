import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

/** A string `body` is sent as it is, and any other as JSON. `isUnfinished` leaves the response open. */
export interface ModelResponse {
  status?: number;
  body?: unknown;
  isUnfinished?: boolean;
}

interface RecordedRequest {
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export function buildCompletion(message: object, finishReason = 'stop'): ModelResponse {
  return {
    body: {
      choices: [
        { index: 0, finish_reason: finishReason, message: { role: 'assistant', ...message } },
      ],
    },
  };
}

export function buildStructuredCompletion(reply: object): ModelResponse {
  return buildCompletion({ content: JSON.stringify(reply) });
}

/** Starts an OpenAI-compatible server on the loopback interface. Port 0 selects a free port. */
export async function startLoopbackModelServer(port = 0) {
  const requests: RecordedRequest[] = [];
  let responses: ModelResponse[] = [];

  const server = createServer(async (request, response) => {
    requests.push({ path: request.url, headers: request.headers, body: await buffer(request) });
    const {
      status = 200,
      body,
      isUnfinished,
    } = responses[requests.length - 1] ?? responses.at(-1) ?? {};
    response.writeHead(status, { 'content-type': 'application/json' });
    if (body !== undefined) response.write(typeof body === 'string' ? body : JSON.stringify(body));
    if (!isUnfinished) response.end();
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;

  return {
    baseUrl,
    environment: { LLM_BASE_URL: baseUrl, LLM_MODEL: 'test-model' },
    requests,
    /** Clears `requests` and sets the next responses in order. The last one repeats. */
    respondWith(...nextResponses: ModelResponse[]) {
      requests.length = 0;
      responses = nextResponses;
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
