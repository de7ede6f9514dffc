import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import type { Listener, PeerSocket } from '../../src/ports/Listener';

// Only this computer can connect, unless one of its network addresses is named.
const ADDRESS = process.env.SHARE_ADDRESS ?? '127.0.0.1';

export const nodeListener: Listener = {
  async listen(port, { onPeer, onAddress }) {
    const sockets = new Set<Socket>();

    const server = createServer({ noDelay: true }, socket => {
      sockets.add(socket);
      socket.on('close', () => sockets.delete(socket));
      onPeer(peerSocket(socket));
    });

    await once(server.listen(port, ADDRESS), 'listening');
    onAddress(ADDRESS);

    return {
      port: (server.address() as AddressInfo).port,

      // A page that has closed can no longer hang up on its peers itself.
      async close() {
        sockets.forEach(socket => socket.destroy());
        await new Promise(closed => server.close(closed));
      },
    };
  },
};

function peerSocket(socket: Socket): PeerSocket {
  const closed = new Promise(resolve => socket.on('close', resolve));
  socket.on('error', () => socket.destroy());

  return {
    remoteAddress: socket.remoteAddress ?? '',

    async read(onData, onClose) {
      socket.on('data', bytes => onData(bytes));
      void closed.then(() => {
        onClose();
      });
    },

    write: bytes =>
      new Promise((resolve, reject) =>
        socket.write(bytes, error => (error ? reject(error) : resolve())),
      ),

    async close() {
      socket.destroy();
    },
  };
}
