import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { openCore } from '../../support/core';
import {
  accessLines,
  cellsOf,
  importLogs,
  logFolder,
  urls,
} from '../logs/support';
import { openShop } from './activities';
import { RIGHT_RESULTS, tryEveryFeature } from './features';
import {
  complaintOf,
  expectNoOrphans,
  named,
  portsAt,
  restartElsewhere,
} from './support';

const ADVICE =
  'Some stored rows of “orders” are missing or damaged. Delete that sheet and import its file again.';

/** The file stays valid Parquet, so only its checksum can tell. */
function changeOneLetter(path) {
  const bytes = readFileSync(path);

  bytes.write('d', bytes.indexOf('cash'));
  writeFileSync(path, bytes);
}

async function shop() {
  const core = await openCore(portsAt());
  await openShop(core);
  return core;
}

async function filesOfOrders(core) {
  const { folder, pieces } = await named(core, 'orders').snapshot();
  const [{ chunk, copy }] = pieces;

  return {
    chunk: join(folder, chunk.fileName),
    copy: copy && join(folder, copy.chunk.fileName),
  };
}

test.each([
  ['deleted', path => rmSync(path)],
  ['cut short', path => truncateSync(path, 100)],
  ['altered', changeOneLetter],
])('every feature names the sheet whose chunk was %s', async (_, damage) => {
  const earlier = await shop();
  damage((await filesOfOrders(earlier)).chunk);
  await earlier.close();

  const core = await restartElsewhere(earlier.paths.root);
  const everywhere = Object.keys(RIGHT_RESULTS).map(name => [name, ADVICE]);
  expect(await tryEveryFeature(core)).toEqual(Object.fromEntries(everywhere));

  const customers = named(core, 'customers');
  const exported = await core.exporter.write({
    sheetId: customers.id,
    format: 'csv',
  });
  expect(readFileSync(exported.path, 'utf8')).toContain('2,Björn,South,200');

  await core.library.deleteSheet(named(core, 'orders').id);
  expect(await customers.shown('D4')).toBe('#REF!');
});

test('a chunk that goes while the app runs is reported alike', async () => {
  const core = await shop();
  rmSync((await filesOfOrders(core)).chunk);

  expect(new Set(Object.values(await tryEveryFeature(core)))).toEqual(
    new Set([ADVICE]),
  );
});

test.each([
  ['deleted', path => rmSync(path), null],
  ['altered', changeOneLetter, expect.stringContaining('repairing')],
])('a working copy that was %s is made again', async (_, damage, complaint) => {
  const earlier = await shop();
  await named(earlier, 'orders').set('E1', '1');
  await named(earlier, 'orders').addColumn('=E1*2');
  damage((await filesOfOrders(earlier)).copy);
  await earlier.close();

  const core = await restartElsewhere(earlier.paths.root);
  const orders = named(core, 'orders');

  expect(await complaintOf(orders.values('F'))).toEqual(complaint);
  expect(await orders.values('F')).toEqual([2, 40.4, 2000.1, 8]);
  expect(await orders.values('D')).toEqual(['cash', 'card', 'cash', 'card']);
  await expectNoOrphans(core);
});

test('sheets need their sources only to read them again', async () => {
  const earlier = await shop();
  const logs = logFolder({ 'access.log': accessLines(1, 3) });
  const log = await importLogs(earlier, logs.path);
  const { id, sourceUri } = earlier.library.sheet(named(earlier, 'orders').id);
  await earlier.close();

  rmSync(dirname(sourceUri), { recursive: true });
  rmSync(logs.path, { recursive: true });
  const core = await restartElsewhere(earlier.paths.root);

  expect(await tryEveryFeature(core)).toEqual(RIGHT_RESULTS);
  expect((await core.imports.settingsOf(id)).file).toBeNull();
  expect(await core.logs.rescan(log.id)).toEqual({
    status: 'failed',
    message: expect.stringContaining('folder'),
  });
  expect(await cellsOf(core, log, 'url')).toEqual(urls(1, 3));
});
