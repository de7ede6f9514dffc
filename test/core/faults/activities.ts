import { gzipSync } from 'node:zlib';
import * as XLSX from 'xlsx';
import { importPath } from '../../../dev/headless/importPath';
import { importWhole } from '../../../dev/headless/importWhole';
import { UserError } from '../../../src/core/common/errors';
import { linkedFile } from '../../../src/core/remote/webLink';
import { halted } from '../../support/downloads';
import { httpServer } from '../../support/httpServer';
import { scratchFolder } from '../../support/scratch';
import { SHOP } from '../ask/support';
import { sortedBy } from '../editing/openSheet';
import { numberedCsv, requestFor } from '../importing/support';
import {
  accessLine,
  accessLines,
  importLogs,
  logFolder,
} from '../logs/support';
import { askFolder, named } from './support';

/** Something that a user does. Each step must happen whole or not at all. */
export interface Activity {
  name: string;
  /** Fills the library first. What it gives is handed to each step. */
  prepare?(core): Promise<unknown>;
  steps: ((core, prepared) => Promise<unknown>)[];
  /** Each sheet's row count after the last step. */
  ends: Record<string, number>;
  /** The others run with the network cut off, and may make no request. */
  needsNetwork?: boolean;
}

export const BY_PAYMENT = {
  rows: ['payment'],
  cols: [],
  values: [{ field: 'amount', agg: 'sum' }],
  dateBucket: 'none',
};

// The last row retypes a column, so that earlier chunks are rewritten.
const ROWS = [...numberedCsv(59).rows, ['1.5', 'last']];
const CSV = `id,name\n${ROWS.join('\n')}\n`;
const RECORDS = ROWS.map(([id, name]) => ({ id: Number(id), name }));

function workbook() {
  const book = XLSX.utils.book_new();
  const tabs = { North: 60, South: 2, West: 1 };

  for (const [name, count] of Object.entries(tabs)) {
    const tab = XLSX.utils.json_to_sheet(RECORDS.slice(0, count));
    XLSX.utils.book_append_sheet(book, tab, name);
  }
  return XLSX.write(book, { type: 'buffer', bookSST: true, compression: true });
}

const importing = (name, content, chunkBytes) => async core =>
  importWhole(core, await requestFor(content, chunkBytes, name));

function checkDone({ status, message }) {
  if (status !== 'done') {
    throw new UserError(message);
  }
}

async function download(core, { url }) {
  const link = linkedFile(core.ports.files, `${url}/table.csv`);
  const imported = core.remote
    .import(link, async () => null)
    .then(started => started.finished);

  checkDone(await Promise.race([imported, halted(core)]));
}

async function readAgain(core) {
  const { id } = named(core, 'table');
  const { file } = await core.imports.settingsOf(id);

  checkDone(await core.imports.reread(id, file, { headerRow: 0 }).finished);
}

async function growLogs(core) {
  const [begun, rest] = [accessLine(3).slice(0, 30), accessLine(3).slice(30)];
  const folder = logFolder({ 'web/a.log': accessLines(1, 2) + begun });
  await importLogs(core, `${folder.path}/web`);

  folder.append('web/a.log', rest + accessLine(4));
  folder.write('web/b.log', accessLines(5, 6));
}

export async function openShop(core) {
  const { id } = await core.library.createFolder('Shop');
  await importPath(core, scratchFolder(SHOP), id);
}

async function openEditedShop(core) {
  await openShop(core);
  const orders = named(core, 'orders');

  await orders.set('E1', '11.11');
  await named(core, 'customers').set('D4', '=SUM(orders!E:E)');
  await core.pivots.remember(orders.id, 'pivot', BY_PAYMENT);
  await core.sheets.saveView(await core.sheets.savedView(orders.id));
}

async function savePivot(core) {
  const { id: sheetId } = named(core, 'orders');
  const request = { sheetId, filters: [], layout: BY_PAYMENT };
  const table = await core.pivots.open(request);

  await core.pivots
    .saveAsSheet(table, { name: 'totals', folderId: null })
    .finally(() => table.close());
}

async function saveAnswer(core) {
  const { id, state, failure } = await askFolder(core, 'FROM customers');

  checkDone({ status: state, message: failure?.reason });
  await core.ask.save(id);
  await core.ask.answers.drop(id);
}

const exporting = format => async core => {
  const { id: sheetId } = named(core, 'orders');
  const request = { sheetId, format, view: sortedBy(4) };

  await core.exporter.discard(await core.exporter.write(request));
};

async function sumSortedRows(core) {
  const orders = named(core, 'orders');
  const table = await orders.view(sortedBy(4));

  await orders.set('E5', '=SUM(E1:E2)', table).finally(() => table.close());
}

export const ACTIVITIES: Activity[] = [
  {
    name: 'importing CSV',
    steps: [importing('table.csv', CSV, 250)],
    ends: { table: 60 },
  },
  {
    name: 'importing gzip',
    steps: [importing('table.csv.gz', gzipSync(CSV), 250)],
    ends: { table: 60 },
  },
  {
    name: 'importing a workbook',
    steps: [importing('book.xlsx', workbook(), 3000)],
    ends: { North: 60, South: 2, West: 1 },
  },
  {
    name: 'importing JSON',
    steps: [importing('table.json', JSON.stringify(RECORDS), 600)],
    ends: { table: 60 },
  },
  {
    name: 'importing a folder of logs',
    prepare: async () =>
      scratchFolder({
        'web/access.log.1.gz': gzipSync(accessLines(1, 10)),
        'web/access.log': accessLines(11, 20),
      }),
    steps: [(core, folder) => importLogs(core, `${folder}/web`, 600)],
    ends: { web: 20 },
  },
  {
    name: 'importing a download',
    prepare: () => httpServer((_, response) => response.end(CSV)),
    steps: [download],
    needsNetwork: true,
    ends: { table: 60 },
  },
  {
    name: 'reading a file again',
    prepare: importing('table.csv', CSV, 1000),
    steps: [readAgain],
    ends: { table: 61 },
  },
  {
    name: 'rescanning',
    prepare: growLogs,
    steps: [core => core.logs.rescan(named(core, 'web').id).then(checkDone)],
    ends: { web: 6 },
  },
  {
    name: 'editing',
    prepare: openEditedShop,
    steps: [
      core => named(core, 'orders').set('E2', '7'),
      sumSortedRows,
      core => named(core, 'orders').putBack('E1'),
    ],
    ends: { customers: 3, orders: 4 },
  },
  {
    name: 'filling a formula column',
    prepare: openShop,
    steps: [
      core => named(core, 'orders').addColumn('=VLOOKUP(B1,customers!A:B,2,0)'),
      core => named(core, 'customers').set('B1', 'Adah'),
    ],
    ends: { customers: 3, orders: 4 },
  },
  {
    name: 'saving as a sheet',
    prepare: openShop,
    steps: [savePivot, saveAnswer],
    ends: { customers: 3, orders: 4, totals: 2, 'A question': 3 },
  },
  {
    name: 'exporting',
    prepare: openEditedShop,
    steps: [exporting('csv'), exporting('xlsx')],
    ends: { customers: 3, orders: 4 },
  },
  {
    name: 'deleting',
    prepare: openEditedShop,
    steps: ['orders', 'customers'].map(
      name => core => core.library.deleteSheet(named(core, name).id),
    ),
    ends: {},
  },
];
