import { AppRegistry } from 'react-native';
import NativeDevice from '../../modules/device/spec/NativeDevice';
import type { ByteMover } from '../ports/ByteMover';
import type { Network } from '../ports/Network';

// Long enough to span the gaps between one step of an import and the next.
const QUIET_MS = 15_000;

let running = 0;
let quietTimer: ReturnType<typeof setTimeout> | undefined;
let spell: Promise<void> | undefined;
let endSpell = () => {};

// Android pauses timers in the background unless a task such as this is running.
AppRegistry.registerHeadlessTask('KeepWorking', () => async () => spell);

/** Keeps the app running in the background, as far as the system allows. */
async function keepWorking<T>(work: Promise<T>): Promise<T> {
  clearTimeout(quietTimer);
  running++;

  if (!spell) {
    spell = new Promise(resolve => (endSpell = resolve));
    NativeDevice.setWorking(true);
  }

  try {
    return await work;
  } finally {
    if (--running === 0) {
      quietTimer = setTimeout(rest, QUIET_MS);
    }
  }
}

function rest(): void {
  spell = undefined;
  endSpell();
  NativeDevice.setWorking(false);
}

export function movingInBackground(bytes: ByteMover): ByteMover {
  return {
    async open(spec) {
      const stream = await keepWorking(bytes.open(spec));
      return { ...stream, next: request => keepWorking(stream.next(request)) };
    },
  };
}

export function downloadingInBackground(network: Network): Network {
  return {
    ...network,
    download: (request, signal) =>
      keepWorking(network.download(request, signal)),
  };
}
