import { randomBytes } from 'node:crypto';
import { openCore, testPorts, until } from '../../support/core';
import { download, halted } from '../../support/downloads';
import { httpServer } from '../../support/httpServer';

const SIZE = 300_000;
const CUT_AT = 100_000;

/** Serves one object with ranges. The first reply stops part of the way in. */
async function flakyServer({
  stop = 'cut',
  etag = '"one"',
  checksIfRange = true,
} = {}) {
  const object = { bytes: randomBytes(SIZE), etag };

  const server = await httpServer(({ headers }, response) => {
    const isCurrent = !checksIfRange || headers['if-range'] === object.etag;
    const start =
      headers.range && isCurrent ? Number(/\d+/.exec(headers.range)) : 0;

    response.writeHead(start ? 206 : 200, {
      'content-length': SIZE - start,
      ...(object.etag && { etag: object.etag }),
      ...(start && { 'content-range': `bytes ${start}-${SIZE - 1}/${SIZE}` }),
    });

    if (server.requests.length > 1) {
      response.end(object.bytes.subarray(start));
      return;
    }

    response.write(object.bytes.subarray(0, CUT_AT));
    if (stop === 'cut') {
      setTimeout(() => response.destroy(), 400);
    }
  });

  return { ...server, object };
}

const partlyReceived = core =>
  until(core.downloads.state, ([first]) => first.receivedBytes === CUT_AT);

const partialFiles = ({ ports, paths }) =>
  ports.files.list(`${paths.root}/partial`);

test('a connection cut mid-download resumes to the same bytes', async () => {
  const [core, server] = [await openCore(), await flakyServer()];
  const delivered = download(core, server.url);

  expect(await halted(core)).toMatchObject({
    status: 'offline',
    message: 'No connection',
  });
  core.downloads.retry(server.url);

  expect((await delivered).bytes.equals(server.object.bytes)).toBe(true);
  expect(server.requests[1].headers.range).toMatch(/^bytes=[1-9]\d*-$/);
});

test('a download resumes after a restart, but only when asked for', async () => {
  const ports = testPorts();
  const server = await flakyServer({ stop: 'hang' });

  const before = await openCore(ports);
  download(before, server.url);
  await partlyReceived(before);
  await before.close();

  const after = await openCore(ports);
  expect(after.downloads.state.get()).toEqual([]);

  const { bytes } = await download(after, server.url);
  expect(bytes.equals(server.object.bytes)).toBe(true);
  expect(server.requests[1].headers.range).toBe(`bytes=${CUT_AT}-`);
});

test.each([
  ['honours If-Range', {}, '"two"'],
  ['ignores If-Range', { checksIfRange: false }, '"two"'],
  ['names no version', { etag: '' }, ''],
])(
  'a changed object starts again on a server that %s',
  async (_, options, etag) => {
    const [core, server] = [await openCore(), await flakyServer(options)];
    const delivered = download(core, server.url);
    await halted(core);

    Object.assign(server.object, { bytes: randomBytes(SIZE), etag });
    core.downloads.retry(server.url);

    expect((await delivered).bytes.equals(server.object.bytes)).toBe(true);
  },
);

test('downloads run one at a time, and Cancel leaves nothing', async () => {
  const [core, server] = [
    await openCore(),
    await flakyServer({ stop: 'hang' }),
  ];
  const first = download(core, `${server.url}/1`);
  const second = download(core, `${server.url}/2`);

  const queue = await partlyReceived(core);
  expect(queue.map(({ status }) => status)).toEqual(['running', 'queued']);
  expect(server.requests).toHaveLength(1);

  await core.downloads.cancel(`${server.url}/1`);
  expect(await first).toBeNull();
  expect((await second).bytes).toHaveLength(SIZE);

  await until(core.downloads.state, all => all.length === 0);
  expect(await partialFiles(core)).toEqual([]);
});

test('it warns when free space is under 1.2 times the size', async () => {
  const body = randomBytes(10_000_000);
  const server = await httpServer((_, response) => {
    response.writeHead(200, { 'content-length': body.length }).flushHeaders();
    if (server.requests.length > 1) {
      response.end(body);
    }
  });
  const ports = testPorts();
  ports.files.freeBytes = async () => 11_999_999;

  const core = await openCore(ports);
  const delivered = download(core, server.url);
  expect((await halted(core)).status).toBe('lowSpace');

  core.downloads.retry(server.url);
  expect((await delivered).bytes).toHaveLength(body.length);
});

test('a reply of unknown length stops at the limit', async () => {
  const server = await httpServer((_, response) =>
    response.write(randomBytes(SIZE)),
  );
  const core = await openCore();
  const limit = {
    allows: bytes => bytes < SIZE,
    raise: jest.fn(async () => false),
  };

  expect(await download(core, server.url, { limit })).toBeNull();
  expect(limit.raise).toHaveBeenCalledWith(SIZE);
  expect(await partialFiles(core)).toEqual([]);
});

test('credentials do not follow a redirect to another origin', async () => {
  const elsewhere = await httpServer((_, response) => response.end('moved'));
  const origin = await httpServer((request, response) => {
    const location = request.url === '/' ? '/next' : elsewhere.url;
    response.writeHead(302, { location }).end('This is not the file');
  });
  const headers = { authorization: 'secret', 'x-amz-security-token': 'secret' };

  const { bytes } = await download(await openCore(), origin.url, {
    target: async () => ({ url: origin.url, headers }),
  });

  expect(String(bytes)).toBe('moved');
  expect(origin.requests[1].headers).toMatchObject(headers);
  expect(JSON.stringify(elsewhere.requests[0].headers)).not.toContain('secret');
});
