import { Bridge } from '../bridge/Bridge';
import { BRIDGE_PATH, REPLACED, type HostApi } from '../bridge/HostApi';
import { showDialog } from './showDialog';

export async function connectHost(): Promise<HostApi> {
  const socket = new WebSocket(`ws://${location.host}${BRIDGE_PATH}`);
  const bridge = new Bridge(bytes => socket.send(bytes));

  socket.binaryType = 'arraybuffer';
  socket.onmessage = ({ data }) => bridge.receive(new Uint8Array(data));
  socket.onclose = ({ code }) =>
    showDialog('Disconnected', () => (
      <>
        <p>
          {code === REPLACED
            ? 'Longsheet is open in another tab.'
            : 'The host has stopped. Start it again with npm run dev.'}
        </p>
        <footer>
          <button onClick={() => location.reload()}>Reload</button>
        </footer>
      </>
    ));

  await new Promise(opened => socket.addEventListener('open', opened));
  return bridge.remoteRoot<HostApi>();
}
