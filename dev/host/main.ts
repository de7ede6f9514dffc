import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { watchApp } from './buildApp';
import { startHost } from './startHost';

const DEFAULT_PORT = 5173;

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { debug: { type: 'boolean' } } });
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  const dataFolder = resolve(process.env.LONGSHEET_DATA ?? '.longsheet');

  const appFolder = await mkdtemp(join(tmpdir(), 'longsheet-app-'));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      rmSync(appFolder, { recursive: true, force: true });
      process.kill(process.pid, signal);
    });
  }

  console.log('Building Longsheet…');
  let onBuilt = () => {};
  await new Promise<void>((built, failed) => {
    onBuilt = built;
    watchApp({ outDir: appFolder, debug: values.debug }, () => onBuilt()).catch(
      failed,
    );
  });

  const host = await startHost({ port, dataFolder, appFolder });
  onBuilt = host.reloadPage;

  console.log(`Longsheet is running at ${host.url}`);
  console.log(`Its library is in ${dataFolder}`);
}

main().catch((error: NodeJS.ErrnoException) => {
  const isTaken = error.code === 'EADDRINUSE';
  console.error(isTaken ? 'That port is in use. Set PORT to another.' : error);
  process.exit(1);
});
