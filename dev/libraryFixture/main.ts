import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import Sqlite from 'libsql';
import { sqlText } from '../../src/core/engine/sql';
import { createServices } from '../../src/core/services';
import { MIGRATIONS } from '../../src/platform/store/migrations';
import { LIBRARY_FILE } from '../../src/platform/store/sqliteSheetStore';
import { createHeadlessPorts } from '../headless/headlessPorts';
import { fillLibrary } from './fillLibrary';
import { SOURCES } from './sources';

const FIXTURE = join(
  __dirname,
  `../../test/fixtures/library-format-${MIGRATIONS.length}`,
);

/** Writes a small library in the current format, for later releases to open. */
async function main(): Promise<void> {
  const scratch = await mkdtemp(join(tmpdir(), 'longsheet-'));
  const sourceFolder = join(scratch, 'sources');
  const dataFolder = join(scratch, 'library');

  for (const [name, content] of Object.entries(SOURCES)) {
    await mkdir(dirname(join(sourceFolder, name)), { recursive: true });
    await writeFile(join(sourceFolder, name), content);
  }

  const services = await createServices(createHeadlessPorts(dataFolder));
  await fillLibrary(services, sourceFolder).finally(services.close);

  await rm(FIXTURE, { recursive: true, force: true });
  await cp(join(dataFolder, 'sheets'), join(FIXTURE, 'sheets'), {
    recursive: true,
  });

  // One file, with nothing left in a write-ahead log.
  const sqlite = new Sqlite(join(dataFolder, LIBRARY_FILE));
  sqlite.exec(`VACUUM INTO ${sqlText(join(FIXTURE, LIBRARY_FILE))}`);
  sqlite.close();

  await rm(scratch, { recursive: true });
}

void main();
