import { AppRegistry } from 'react-native';
import NativeDevice from '../../modules/device/spec/NativeDevice';
import type { Background } from '../ports/Background';

// Spans the gap between a download and its import: Android may refuse a new
// spell to an app that is already in the background.
const QUIET_MS = 5000;

let running = 0;
let quietTimer: ReturnType<typeof setTimeout> | undefined;
let spell: Promise<void> | undefined;
let endSpell = () => {};

// Android pauses timers in the background unless a task such as this is running.
AppRegistry.registerHeadlessTask('KeepWorking', () => async () => spell);

export const phoneBackground: Background = { keepWorking };

async function keepWorking<T>(work: () => Promise<T>): Promise<T> {
  clearTimeout(quietTimer);
  running++;

  if (!spell) {
    spell = new Promise(resolve => (endSpell = resolve));
    NativeDevice.setWorking(true);
  }

  try {
    return await work();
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
