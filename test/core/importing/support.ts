import { sourceAt } from '../../../dev/headless/importPath';
import { importWhole } from '../../../dev/headless/importWhole';
import { flaggedRows, plainSheet } from '../../../dev/headless/plainSheet';
import { textOf } from '../../../src/core/storage/rowColumns';
import { storedRowsSql } from '../../../src/core/storage/storedRowsSql';
import { scratchFile } from '../../support/scratch';

export async function requestFor(content, chunkBytes?, name = 'table.csv') {
  return {
    source: await sourceAt(scratchFile(name, content)),
    folderId: null,
    chunkBytes,
  };
}

/** Imports text and reads all of it back. */
export async function readBack(core, content, chunkBytes?) {
  const [sheet] = await importWhole(
    core,
    await requestFor(content, chunkBytes),
  );
  return describeSheet(core, sheet.id);
}

export async function describeSheet(core, sheetId) {
  const sheet = core.library.sheet(sheetId);

  return {
    sheet,
    names: sheet.columns.map(column => column.name),
    types: sheet.columns.map(column => column.type),
    rows: (await plainSheet(core, sheetId)).rows,
    texts: await textsOf(core, sheetId),
    flags: await flaggedRows(core, sheetId, 1000),
  };
}

export async function textsOf(core, sheetId, rows?) {
  const stored = await core.chunks.read(sheetId);
  const texts = stored.sheet.columns.map(({ index }) => textOf(index));

  return core.database.rows(
    `SELECT ${texts} FROM (${storedRowsSql(stored, { rows })})`,
  );
}

export function numberedCsv(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, row) => [
    String(row),
    `item ${row}`,
  ]);
  return { rows, csv: `id,name\n${rows.join('\n')}\n` };
}
