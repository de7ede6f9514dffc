import { text } from 'node:stream/consumers';
import { serveOnLoopback } from '../../../dev/host/loopback';
import { cleanUpLater } from '../../support/scratch';

const MODELS = { object: 'list', data: [{ id: 'qwen3:4b' }, { id: 'gemma3' }] };

const completion = message => ({
  object: 'chat.completion',
  choices: [{ index: 0, finish_reason: 'stop', message }],
});

/** What each server answers at each path, and at any other. */
const SERVERS = {
  Ollama: {
    '/api/version': () => [200, { version: '0.12.6' }],
    '/api/chat': message => [200, { message, done: true, done_reason: 'stop' }],
    other: () => [404, '404 page not found'],
  },
  'LM Studio': {
    '/v1/chat/completions': message => [200, completion(message)],
    other: () => [
      200,
      { error: 'Unexpected endpoint or method. (GET /api/version)' },
    ],
  },
  'llama.cpp': {
    '/v1/chat/completions': message => [200, completion(message)],
    other: () => [
      404,
      {
        error: {
          code: 404,
          message: 'File Not Found',
          type: 'not_found_error',
        },
      },
    ],
  },
};

export const SERVER_NAMES = Object.keys(SERVERS);

/**
 * A model server on loopback. Each chat takes the next of `replies`: a query,
 * a whole message, a `[status, body]` pair, or null to stall.
 */
export async function startModelServer(replies, name = 'llama.cpp') {
  const requests = [];
  const paths = { '/v1/models': () => [200, MODELS], ...SERVERS[name] };

  const server = await serveOnLoopback(async (request, response) => {
    const { url, method, headers } = request;
    requests.push({ url, headers, body: await text(request) });

    const next = method === 'POST' ? replies.shift() : {};
    if (next === null) {
      return;
    }

    const message =
      typeof next === 'string'
        ? { content: JSON.stringify({ sql: next }) }
        : next;
    const [status, body] = Array.isArray(next)
      ? next
      : (paths[url] ?? paths.other)({ role: 'assistant', ...message });

    response
      .writeHead(status)
      .end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  cleanUpLater(server.close);

  return {
    url: server.url,
    requests,
    chats: () =>
      requests.filter(({ body }) => body).map(({ body }) => JSON.parse(body)),

    async connect({ models }, key = '') {
      await models.saveServer({
        serverUrl: server.url,
        modelName: 'qwen3:4b',
        key,
      });
      await models.agreeTo(server.url);
    },
  };
}
