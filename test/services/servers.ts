import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { serveOnLoopback } from '../../dev/host/loopback';
import { cleanUpLater, scratchFolder } from '../support/scratch';

const START_ATTEMPTS = 300;

/** Runs a server program from PATH on a free loopback port. Gives its address. */
export async function startProgram(
  program: string,
  argsFor: (port: string) => string[],
) {
  const { url, close } = await serveOnLoopback(() => {});
  await close();

  const child = spawn(program, argsFor(new URL(url).port), {
    cwd: scratchFolder(),
    env: process.env,
    stdio: 'ignore',
  });
  await once(child, 'spawn');
  cleanUpLater(() => child.kill('SIGKILL'));

  for (let attempt = 0; attempt < START_ATTEMPTS; attempt++) {
    if (await fetch(url, { method: 'HEAD' }).catch(() => null)) {
      return url;
    }
    await sleep(200);
  }

  throw new Error(`${program} did not start`);
}
