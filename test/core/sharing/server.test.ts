import { Sender } from 'ws';
import { Endpoint } from '../../../src/core/sharing/http/Endpoint';
import { jsonReply } from '../../../src/core/sharing/http/replies';
import { Server } from '../../../src/core/sharing/http/Server';
import { WebSocketLink } from '../../../src/core/sharing/http/WebSocketLink';

// No real socket is opened here: the addresses are labels on fakes.

const HOST = '192.168.1.20:8470';

const echo = async ({ body }) => jsonReply(body);

/** Hands the server a socket that records what it is sent. */
function connect(server, remoteAddress = '192.168.1.7', overrides = {}) {
  const peer = { heard: '', isClosed: false, send: _bytes => {} };

  server.accept({
    remoteAddress,
    read: async onData => (peer.send = bytes => onData(Buffer.from(bytes))),
    write: async bytes => (peer.heard += Buffer.from(bytes)),
    close: async () => (peer.isClosed = true),
    ...overrides,
  });
  return peer;
}

function requestText(headers = {}, body = '') {
  const all = {
    Host: HOST,
    'Content-Length': Buffer.byteLength(body),
    ...headers,
  };
  const lines = Object.entries(all).map(pair => `${pair.join(': ')}\r\n`);

  return `POST / HTTP/1.1\r\n${lines.join('')}\r\n${body}`;
}

/** Null when the peer was sent nothing. */
async function statusOf(peer, text = requestText()) {
  peer.send(text);
  await jest.advanceTimersByTimeAsync(0);
  return peer.heard ? Number(peer.heard.split(' ')[1]) : null;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['10.1.2.3', 200],
  ['172.31.255.1', 200],
  ['192.168.0.9', 200],
  ['100.64.0.0', 200],
  ['100.127.255.255', 200],
  ['::ffff:192.168.0.9', 200],
  ['fd7a:115c:a1e0::1', 200],
  ['fe80::1%en0', 200],
  ['100.63.255.255', null],
  ['100.128.0.0', null],
  ['172.32.0.1', null],
  ['203.0.113.5', null],
  ['::ffff:203.0.113.5', null],
  ['2001:db8::1', null],
  ['', null],
])('a peer at "%s" gets %s', async (address, status) => {
  const peer = connect(new Server(echo), address);

  expect(await statusOf(peer)).toBe(status);
  expect(peer.isClosed).toBe(true);
});

test.each([
  [{ Origin: `http://${HOST}` }, 200],
  [{ Host: 'phone.local:8470' }, 200],
  [{ Host: 'phone:8470' }, 200],
  [{ Host: '[fd7a::1]:8470' }, 200],
  [{ Origin: 'https://example.com' }, 403],
  [{ Origin: 'http://192.168.1.20:9000' }, 403],
  [{ Origin: 'null' }, 403],
  [{ Host: 'example.com:8470', Origin: 'http://example.com:8470' }, 403],
  [{ Host: '' }, 403],
])('a request with %j gets %s', async (headers, status) => {
  const peer = connect(new Server(echo));
  expect(await statusOf(peer, requestText(headers))).toBe(status);
});

test('a request is read the same however it is cut up', async () => {
  const peer = connect(new Server(echo));
  Buffer.from(requestText({}, 'Tromsø 🌍')).forEach(byte => peer.send([byte]));

  expect(await statusOf(peer, '')).toBe(200);
  expect(peer.heard).toMatch(/content-length: 14\r\n\r\n"Tromsø 🌍"$/);
});

test('broken, oversized and slow requests are cut off', async () => {
  const handle = jest.fn();
  const server = new Server(handle);
  const [broken, large, slow] = [1, 2, 3].map(() => connect(server));

  expect(await statusOf(broken, 'hello\r\n')).toBe(400);
  expect(await statusOf(large, requestText({}, 'x'.repeat(100_001)))).toBe(413);

  for (const letter of 'POST / HTT') {
    slow.send(letter);
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect(await statusOf(slow, '')).toBe(408);

  expect([broken, large, slow].every(peer => peer.isClosed)).toBe(true);
  expect(handle).not.toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

test('a peer that stops reading is cut off', async () => {
  const write = () => new Promise(() => {});
  const peer = connect(new Server(echo), undefined, { write });

  peer.send(requestText());
  await jest.advanceTimersByTimeAsync(29_000);
  expect(peer.isClosed).toBe(false);

  await jest.advanceTimersByTimeAsync(1000);
  expect(peer.isClosed).toBe(true);
});

test('one busy address does not shut others out', async () => {
  const server = new Server(echo);

  const idle = Array.from({ length: 20 }, () => connect(server, '10.0.0.1'));
  expect(idle.filter(peer => !peer.isClosed)).toHaveLength(16);

  const statuses = [];
  for (let count = 0; count < 201; count++) {
    statuses.push(await statusOf(connect(server, '10.0.0.2')));
  }
  expect(statuses.slice(-2)).toEqual([200, 429]);

  expect(await statusOf(connect(server, '10.0.0.3'))).toBe(200);
});

describe('a WebSocket', () => {
  let peer, messages;

  function frame(text, mask = true) {
    const options = { fin: true, opcode: 1, mask, readOnly: true };
    return Buffer.concat(Sender.frame(Buffer.from(text), options));
  }

  beforeEach(async () => {
    messages = [];
    peer = connect(
      new Server(exchange =>
        new WebSocketLink(exchange, text => messages.push(text)).serve('mcp'),
      ),
    );

    await statusOf(
      peer,
      requestText({
        'Sec-WebSocket-Key': 'dGhlIHNhbXBsZSBub25jZQ==',
        'Sec-WebSocket-Version': 13,
      }),
    );
  });

  test('answers the handshake as RFC 6455 does', () => {
    expect(peer.heard).toContain('s3pPLMBiTxaQ9kYGzzhZRbK+xOo=');
  });

  test('reads frames that arrive together, or a byte at a time', () => {
    const texts = ['short', '', 'é'.repeat(200)];
    const bytes = Buffer.concat(texts.map(text => frame(text)));

    peer.send(bytes);
    bytes.forEach(byte => peer.send([byte]));

    expect(messages).toEqual([...texts, ...texts]);
  });

  test.each([
    ['an oversized', frame('x'.repeat(100_001)).subarray(0, 20)],
    ['an unmasked', frame('hello', false)],
  ])('is closed at %s frame', (_, bytes) => {
    peer.send(bytes);

    expect(peer.isClosed).toBe(true);
    expect(messages).toEqual([]);
  });

  test('is closed when it answers no ping', async () => {
    await jest.advanceTimersByTimeAsync(60_000);
    expect(peer.isClosed).toBe(true);
  });
});

test('any free port serves when the usual one is taken, and a lost one is reopened', async () => {
  const close = jest.fn();
  const listen = jest
    .fn()
    .mockRejectedValueOnce(new Error('In use'))
    .mockResolvedValueOnce({ port: 50_000, close })
    .mockRejectedValue(new Error('No network'));
  const endpoint = new Endpoint({ listen }, new Server(echo));

  await endpoint.open();
  expect(listen.mock.calls.map(([port]) => port)).toEqual([8470, 0]);
  expect(endpoint.state.get().port).toBe(50_000);

  await listen.mock.lastCall[1].onLost();
  expect(close).toHaveBeenCalledTimes(1);
  expect(endpoint.state.get()).toMatchObject({ port: null, hasFailed: true });
});
