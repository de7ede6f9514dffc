import { readdirSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import { serveOnLoopback } from '../../../dev/host/loopback';
import { startModelRegistry } from '../../../dev/standIns/modelRegistry';
import {
  createStandInModels,
  standInModels,
} from '../../../dev/standIns/models';
import { serverAddressSchema } from '../../../src/core/ask/models/serverSettings';
import { openCore, testPorts, until } from '../../support/core';
import { cleanUpLater } from '../../support/scratch';
import { SERVER_NAMES, startModelServer } from './modelServer';
import { openFolder, SHOP } from './support';

const QUERY = 'SELECT count(*) FROM orders';
const REPLY = JSON.stringify({ sql: QUERY });

describe('a custom server', () => {
  let shop;

  beforeAll(async () => {
    shop = await openFolder(SHOP);
  });

  async function askServer(replies, name?, key?) {
    const server = await startModelServer(replies, name);
    await server.connect(shop.core, key);
    return { server, request: await shop.ask('how many orders?') };
  }

  test.each(SERVER_NAMES)(
    '%s lists its models and writes a constrained query',
    async name => {
      const { server, request } = await askServer([QUERY], name);
      const [chat] = server.chats();

      expect(request).toMatchObject({
        state: 'awaiting_approval',
        originalQuery: QUERY,
      });
      expect(chat).toMatchObject(
        name === 'Ollama'
          ? { format: { required: ['sql'] }, options: { num_ctx: 8192 } }
          : {
              response_format: {
                json_schema: { schema: { required: ['sql'] } },
              },
            },
      );

      const address = { serverUrl: server.url, key: '' };
      expect(await shop.core.models.listServerModels(address)).toEqual([
        'qwen3:4b',
        'gemma3',
      ]);
    },
  );

  test.each([
    { content: REPLY, reasoning_content: 'SELECT 0?' },
    { content: REPLY, reasoning: 'SELECT 0?' },
    { content: `<think>\`\`\`sql\nSELECT 0\`\`\`</think>\n${REPLY}` },
    { content: `Here it is:\n\`\`\`sql\n${QUERY}\n\`\`\`\nEnjoy.` },
    { content: `\`\`\`json\n${REPLY}\n\`\`\`` },
  ])('the query is found in %j', async message => {
    expect((await askServer([message])).request.originalQuery).toBe(QUERY);
  });

  test.each([
    [
      'llama.cpp',
      401,
      { code: 401, message: 'Invalid API Key', type: 'authentication_error' },
      'refused the key',
    ],
    [
      'llama.cpp',
      503,
      { code: 503, message: 'Loading model', type: 'unavailable_error' },
      'still loading',
    ],
    [
      'llama.cpp',
      400,
      { code: 400, type: 'exceed_context_size_error', n_ctx: 512 },
      'context is too small',
    ],
    ['Ollama', 404, "model 'qwen3:4b' not found", 'no model of that name'],
    ['Ollama', 500, 'llama runner process has terminated', 'an error (500)'],
    [
      'LM Studio',
      400,
      { message: 'No models loaded. Please load a model.' },
      'no model of that name',
    ],
    [
      'LM Studio',
      200,
      'Unexpected endpoint or method.',
      'not as a model server does',
    ],
  ])(
    '%s replying %d %j fails with the cause',
    async (name, status, error, reason) => {
      const { request } = await askServer([[status, { error }]], name);

      expect(request.state).toBe('failed');
      expect(request.failure.reason).toContain(reason);
    },
  );

  test('one that cannot constrain its model is asked again without', async () => {
    const refusal = [400, { error: 'response_format is not supported' }];
    const { server, request } = await askServer([refusal, QUERY]);

    expect(request.originalQuery).toBe(QUERY);
    expect(server.chats()[1].response_format).toBeUndefined();
  });

  test('the model gets one try at repair', async () => {
    const repaired = await askServer(['SELECT price FROM orders', QUERY]);
    expect(repaired.request.state).toBe('awaiting_approval');
    expect(repaired.server.chats()[1].messages[1].content).toMatch(
      /SELECT price FROM orders\n.*no column called “price”/,
    );

    const hopeless = await askServer([
      'DROP VIEW orders',
      { content: 'Sorry!' },
      QUERY,
    ]);
    expect(hopeless.request).toMatchObject({
      state: 'failed',
      proposedQuery: '',
    });
    expect(hopeless.server.chats()).toHaveLength(2);
  });

  test('a stall ends in failure', async () => {
    const server = await startModelServer([null]);
    await server.connect(shop.core);
    jest.useFakeTimers({ advanceTimers: true });

    const asked = shop.ask('how many orders?');
    while (server.chats().length === 0) {
      await delay(5);
    }
    jest.advanceTimersByTime(180_000);
    jest.useRealTimers();

    expect((await asked).failure).toEqual({
      stage: 'drafting',
      reason: 'The model took too long to reply.',
    });
  });

  test('one that hangs up is reported by its address', async () => {
    const server = await serveOnLoopback(request => request.destroy());
    cleanUpLater(server.close);

    const listing = shop.core.models.listServerModels({
      serverUrl: server.url,
      key: '',
    });
    await expect(listing).rejects.toThrow(`No connection to ${server.url}`);
  });

  test('the key goes to the keychain and to its own server only', async () => {
    const first = await askServer([QUERY], 'llama.cpp', 's3cret');
    expect(first.server.requests[0].headers.authorization).toBe(
      'Bearer s3cret',
    );
    expect(
      JSON.stringify(await shop.core.ports.store.list('modelConfig')),
    ).not.toContain('s3cret');

    const second = await askServer([QUERY]);
    expect(JSON.stringify(second.server.requests)).not.toContain('s3cret');
  });

  test.each([
    [' studio.test:1234/v1/ ', 'http://studio.test:1234'],
    ['https://ai.test/llm/v1/chat/completions', 'https://ai.test/llm'],
    ['ftp://ai.test', undefined],
    ['my server', undefined],
    ['', undefined],
  ])('the address %j is read as %s', (serverUrl, expected) => {
    const { data } = serverAddressSchema.safeParse({ serverUrl, key: '' });
    expect(data?.serverUrl).toBe(expected);
  });
});

test('a missing system model fails with the reason', async () => {
  const system = {
    ...standInModels.system,
    status: async () => 'unsupportedDevice',
  };
  const shop = await openFolder(
    SHOP,
    testPorts({ models: { ...standInModels, system } }),
  );

  expect((await shop.ask('anything')).failure.reason).toContain(
    'does not offer',
  );
});

test('a system model that reports its use is untouched without consent', async () => {
  const status = jest.fn(async () => 'ready');
  const propose = jest.fn(async () => QUERY);
  const system = { name: 'Nano', reportsUsage: true, status, propose };
  const { core, ask } = await openFolder(
    SHOP,
    testPorts({ models: { ...standInModels, system } }),
  );

  expect((await ask('anything')).failure.reason).toContain('Nano is off');

  await core.models.agreeToUsageReports(true);
  expect((await ask('anything')).state).toBe('awaiting_approval');

  await core.models.agreeToUsageReports(false);
  expect((await ask('anything')).state).toBe('failed');
  expect(status).toHaveBeenCalledTimes(1);
  expect(propose).toHaveBeenCalledTimes(1);
});

describe('the downloaded model', () => {
  async function download(options, isSettled, freeBytes?) {
    const registry = await startModelRegistry({ chunkDelayMs: 0, ...options });
    cleanUpLater(registry.close);

    const ports = testPorts({ models: createStandInModels(registry.url) });
    ports.files = { ...ports.files, ...(freeBytes && { freeBytes }) };

    const core = await openCore(ports);
    await core.models.choose('downloaded');
    await core.models.download.start();
    await until(core.downloads.state, isSettled);

    return core;
  }

  const isEmpty = queue => queue.length === 0;

  test('is verified, kept across a restart and deleted', async () => {
    const first = await download({}, isEmpty);
    await first.close();

    const { models, paths, ports } = await openCore(first.ports);
    expect(models.config.get().downloadState).toBe('ready');
    expect(readdirSync(paths.models)).toEqual(['model.gguf']);

    await models.download.remove();
    expect(await ports.files.list(paths.models)).toEqual([]);
    await expect(models.current()).rejects.toThrow('not been downloaded');
  });

  test('is thrown away when it does not match its checksum', async () => {
    const { models, paths, ports } = await download(
      { isCorrupt: true },
      isEmpty,
    );

    expect(models.config.get()).toMatchObject({
      downloadState: 'failed',
      downloadedPath: null,
    });
    expect(await ports.files.list(paths.models)).toEqual([]);
  });

  test('waits with a warning when free space is under 1.2 times its size', async () => {
    const hasMessage = ([queued]) => !queued || queued.message;
    const { downloads } = await download({}, hasMessage, async () => 4_000_000);

    expect(downloads.state.get()[0].status).toBe('lowSpace');
  });
});
