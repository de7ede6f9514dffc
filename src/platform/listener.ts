import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';
import TcpSocket from 'react-native-tcp-socket';
import type { Listener, PeerSocket } from '../ports/Listener';

export const phoneListener: Listener = {
  async listen(port, { onPeer, onAddress, onLost }) {
    const server = TcpSocket.createServer(socket => onPeer(peerSocket(socket)));

    await new Promise<void>((resolve, reject) => {
      server.once('error', reject);
      server.listen({ port, host: '0.0.0.0', reuseAddress: true }, resolve);
    });

    server.on('error', onLost);
    const stops = [
      NetInfo.addEventListener(state => onAddress(addressIn(state))),
      onResumed(onLost),
    ];

    return {
      port: server.address()?.port ?? port,

      async close() {
        stops.forEach(stop => stop());
        server.off('error', onLost);

        // After an error the library has closed it, and twice crashes Android.
        if (server.listening) {
          server.close();
        }
      },
    };
  },
};

function peerSocket(socket: TcpSocket.Socket): PeerSocket {
  // The library drops a socket as the peer ends it, and a later write crashes Android.
  let isOpen = true;
  const markClosed = () => (isOpen = false);
  socket.on('end', markClosed).on('error', markClosed).on('close', markClosed);

  return {
    remoteAddress: socket.remoteAddress ?? '',

    async read(onData, onClose) {
      socket.on('data', bytes => onData(bytes as Uint8Array));
      socket.on('close', () => onClose());
    },

    write: bytes =>
      new Promise((resolve, reject) => {
        if (!isOpen) {
          throw new Error('The peer has hung up');
        }
        socket.write(bytes, undefined, error =>
          error ? reject(error) : resolve(),
        );
      }),

    async close() {
      socket.destroy();
    },
  };
}

/** Only Wi-Fi and Ethernet report one. */
function addressIn({ details }: NetInfoState): string | null {
  const address = details && 'ipAddress' in details && details.ipAddress;
  return typeof address === 'string' && address !== '0.0.0.0' ? address : null;
}

/** iOS reclaims a suspended app's listening socket without a word. */
function onResumed(listener: () => void): () => void {
  let wasSuspended = false;

  const subscription = AppState.addEventListener('change', state => {
    if (state === 'background') {
      wasSuspended = Platform.OS === 'ios';
    } else if (state === 'active' && wasSuspended) {
      wasSuspended = false;
      listener();
    }
  });

  return () => subscription.remove();
}
