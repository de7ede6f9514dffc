import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable, Writable } from 'node:stream';
import { Bridge } from '../../dev/bridge/Bridge';
import { GUEST_SCRIPT, HOST_PROGRAM } from './buildGuest';
import type { GuestApi } from './guest/main';

const LENGTH_BYTES = 4;
const TIME_LIMIT_MS = 10 * 60_000;

export interface Guest extends GuestApi {
  /** Empty at the start, and removed at the end. */
  folder: string;
  peakMB(): number;
}

/**
 * Runs `work` against a new process that holds the native module, with no JIT,
 * as on Hermes. Fails unless that process then shuts down cleanly.
 */
export async function withGuest<T>(
  work: (guest: Guest) => Promise<T>,
): Promise<T> {
  const folder = await mkdtemp(join(tmpdir(), 'longsheet-native-'));
  const child = spawn(HOST_PROGRAM, [GUEST_SCRIPT], {
    env: { ...process.env, JSC_useJIT: 'false' },
    stdio: ['pipe', 'pipe', 'inherit'],
    timeout: TIME_LIMIT_MS,
  });
  const bridge = connect(child.stdout, child.stdin);

  const exiting = once(child, 'close').then(([code, signal]) => {
    bridge.disconnect();
    if (code !== 0) {
      throw new Error(`The native host ended with ${signal ?? code}`);
    }
  });
  const working = bridge
    .remoteRoot<GuestApi>()
    .then(api => work({ ...api, folder, peakMB: () => peakMBOf(child.pid) }))
    .finally(() => child.stdin.end());

  await Promise.allSettled([exiting, working]);
  await rm(folder, { recursive: true });

  await exiting;
  return working;
}

function connect(input: Readable, output: Writable): Bridge {
  // A broken pipe means that the host has died, which its exit reports.
  output.on('error', () => {});

  const bridge = new Bridge(message => {
    const length = Buffer.alloc(LENGTH_BYTES);
    length.writeUInt32LE(message.length);
    output.write(Buffer.concat([length, message]));
  });

  let awaitedLength: number | null = null;
  input.on('readable', () => {
    let bytes: Buffer | null;
    while ((bytes = input.read(awaitedLength ?? LENGTH_BYTES))) {
      if (awaitedLength === null) {
        awaitedLength = bytes.readUInt32LE();
      } else {
        awaitedLength = null;
        void bridge.receive(bytes);
      }
    }
  });

  return bridge;
}

function peakMBOf(pid: number | undefined): number {
  const status = readFileSync(`/proc/${pid}/status`, 'utf8');
  const kilobytes = Number(/VmHWM:\s*(\d+)/.exec(status)?.[1]);

  return Math.round((kilobytes * 1024) / 1e6);
}
