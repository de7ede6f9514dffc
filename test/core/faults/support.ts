import { cpSync, readdirSync, renameSync } from 'node:fs';
import { join, relative } from 'node:path';
import { createHeadlessPorts } from '../../../dev/headless/headlessPorts';
import { plainSheet } from '../../../dev/headless/plainSheet';
import { userMessage } from '../../../src/core/common/errors';
import { newId } from '../../../src/core/common/ids';
import { pinnedFiles } from '../../../src/core/editing/editFiles';
import { TABLE_KEYS } from '../../../src/ports/SheetStore';
import { openCore, until } from '../../support/core';
import { scratchFolder } from '../../support/scratch';
import { sheetIn } from '../editing/openSheet';

/** The real engine, disk and SQLite file. */
export function portsAt(dataFolder = scratchFolder()) {
  const ports = createHeadlessPorts(dataFolder);
  return { ...ports, device: { ...ports.device, cores: 2 } };
}

export function copyOf(dataFolder) {
  const copy = scratchFolder();
  cpSync(dataFolder, copy, { recursive: true });
  return copy;
}

/** Moves the data folder, as an iOS update does, and lets the app catch up. */
export async function restartElsewhere(dataFolder) {
  const moved = join(scratchFolder(), 'moved');
  renameSync(dataFolder, moved);

  const core = await openCore(portsAt(moved));
  await until(core.imports.state, ({ jobs }) =>
    jobs.every(({ status }) => /done|failed/.test(status)),
  );
  return core;
}

export function named(core, name) {
  const { sheets } = core.library.state.get();
  return sheetIn(core, sheets.find(sheet => sheet.name === name).id);
}

/** What the user is told when `work` fails, or null when it does not. */
export function complaintOf(work) {
  return work.then(() => null, userMessage);
}

export async function cellsIn(table) {
  const columns = [...table.columns.keys()];
  const page = await table.page({ start: 0, end: 100, columns });
  return page.map(row => row.cells);
}

/** Puts a query to the first folder, approves it, and gives the request. */
export async function askFolder({ ask, library }, sql) {
  const [{ id: folderId }] = library.state.get().folders;
  const latest = () => ask.history.requests.get().at(-1);
  const asking = {
    threadId: newId(),
    subject: { folderId },
    scopeSheetIds: library.sheetsIn(folderId).map(({ id }) => id),
    question: 'A question',
  };

  await ask.offer(asking, sql, null);
  await ask.run(latest().id);
  return latest();
}

/** All that the user can see of a library, without its ids. */
export async function contentsOf(core) {
  await core.overlays.settled();
  const { sheets, folders } = core.library.state.get();

  const describe = async ({ id, name, folderId, status }) => ({
    name,
    status,
    folder: core.library.findFolder(folderId)?.name,
    ...(await plainSheet(core, id)),
    margin: (await core.sheets.snapshot(id)).margin,
  });

  return {
    folders: folders.map(folder => folder.name),
    sheets: await Promise.all(sheets.map(describe)),
  };
}

export function rowCounts({ sheets }) {
  return Object.fromEntries(
    sheets.map(({ name, rows }) => [name, rows.length]),
  );
}

/** Every file has a record and every record a sheet. Sheets must have been read. */
export async function expectNoOrphans(core) {
  const { store } = core.ports;
  const { root } = core.paths;
  await core.chunks.close();

  const tables = Object.keys(TABLE_KEYS).map(table => store.list(table));
  const owned = (await Promise.all(tables)).flat().filter(own => own.sheetId);
  const recorded = owned.flatMap(record =>
    filesOf(record).map(name => join('sheets', record.sheetId, name)),
  );

  // An unfinished download is kept for a few days, to be resumed.
  const found = readdirSync(root, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => relative(root, join(entry.parentPath, entry.name)))
    .filter(path => !/^(library\.sqlite|partial)/.test(path));

  expect(found.sort()).toEqual([...new Set(recorded)].sort());
  expect(owned.filter(own => !core.library.findSheet(own.sheetId))).toEqual([]);
}

function filesOf({ references = [], fileName, chunk }) {
  return pinnedFiles({ references }).concat(fileName ?? chunk?.fileName ?? []);
}
