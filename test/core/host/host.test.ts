import { once } from 'node:events';
import { WebSocket } from 'ws';
import { Bridge } from '../../../dev/bridge/Bridge';
import { BRIDGE_PATH, REPLACED } from '../../../dev/bridge/HostApi';
import { startHost } from '../../../dev/host/startHost';
import { cleanUpLater, scratchFolder } from '../../support/scratch';

let host;
beforeAll(async () => {
  host = await startHost({
    port: 0,
    dataFolder: scratchFolder(),
    appFolder: scratchFolder(),
  });
  cleanUpLater(host.close);
});

async function connect(headers = { origin: host.url }) {
  const socket = new WebSocket(host.url + BRIDGE_PATH, { headers });
  const bridge = new Bridge(bytes => socket.send(bytes));
  socket.on('message', bytes => bridge.receive(bytes));

  await once(socket, 'open');
  return { socket, api: await bridge.remoteRoot() };
}

test.each([
  [{}],
  [{ origin: 'https://example.org' }],
  [{ origin: 'http://example.org', host: 'example.org' }],
])('the host refuses a page that is not its own: %j', async headers => {
  await expect(connect(headers)).rejects.toThrow('401');
});

test('a new page takes over from one with a query still running', async () => {
  const first = await connect();
  const connection = await (
    await first.api.ports.engine.open({ threads: '1' })
  ).connect();
  connection.query(
    'SELECT max(hash(i)) FROM range(1000000000000) AS numbers(i)',
  );
  await first.api.ports.settings.setItem('left', 'behind');

  const [[code], second] = await Promise.all([
    once(first.socket, 'close'),
    connect(),
  ]);

  expect(code).toBe(REPLACED);
  expect(await second.api.ports.settings.getItem('left')).toBe('behind');
});
