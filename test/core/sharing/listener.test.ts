import { once } from 'node:events';
import { connect } from 'node:net';
import { AppState } from 'react-native';
import { nodeListener } from '../../../dev/node/listener';
import { phoneListener } from '../../../src/platform/listener';

// The library follows Node's API, so Node stands in for it, on loopback.
jest.mock('react-native-tcp-socket', () => ({
  createServer(onSocket) {
    const server = require('node:net').createServer(onSocket);
    const listen = server.listen.bind(server);

    server.listen = ({ port }, done) => listen(port, '127.0.0.1', done);
    return server;
  },
}));

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener(listener) {
    listener({ type: 'wifi', details: { ipAddress: '127.0.0.1' } });
    return () => {};
  },
}));

jest.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  AppState: { addEventListener: jest.fn(() => ({ remove() {} })) },
}));

const events = (onPeer = () => {}) => ({
  onPeer,
  onAddress: jest.fn(),
  onLost: jest.fn(),
});

describe.each([
  ['Node', nodeListener],
  ['phone', phoneListener],
])('the %s listener', (_, listener) => {
  test('carries bytes both ways, and no more once the peer hangs up', async () => {
    let onClose;
    const closed = new Promise(resolve => (onClose = resolve));
    const echoing = events(socket =>
      socket.read(socket.write, () => onClose(socket)),
    );
    const open = await listener.listen(0, echoing);

    const client = connect(open.port, '127.0.0.1');
    client.write('hello');
    expect(String(await once(client, 'data'))).toBe('hello');
    expect(echoing.onAddress).toHaveBeenCalledWith('127.0.0.1');

    client.end();
    const peer = await closed;
    expect(peer.remoteAddress).toBe('127.0.0.1');
    await expect(peer.write(new Uint8Array(1))).rejects.toBeDefined();

    await open.close();
  });

  test('refuses a port that is taken', async () => {
    const open = await listener.listen(0, events());

    await expect(listener.listen(open.port, events())).rejects.toBeDefined();
    await open.close();
  });
});

test('on iOS the port counts as lost after a spell in the background', async () => {
  const heard = events();
  const open = await phoneListener.listen(0, heard);
  const changeTo = AppState.addEventListener.mock.lastCall[1];

  ['inactive', 'active'].forEach(changeTo);
  expect(heard.onLost).not.toHaveBeenCalled();

  ['background', 'inactive', 'active'].forEach(changeTo);
  expect(heard.onLost).toHaveBeenCalledTimes(1);

  await open.close();
});
