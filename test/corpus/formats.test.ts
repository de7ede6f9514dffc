import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import * as XLSX from 'xlsx';
import { importPath } from '../../dev/headless/importPath';
import { plainSheet } from '../../dev/headless/plainSheet';
import { openCore } from '../support/core';

const CORPUS = process.env.CORPUS_DIR;

const filesIn = (folder, ending) =>
  readdirSync(join(CORPUS, folder), { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith(ending))
    .map(name => join(folder, name));

let core;
beforeAll(async () => (core = await openCore()));

async function open(name) {
  const sheets = await importPath(core, join(CORPUS, name));
  return Promise.all(sheets.map(({ id }) => plainSheet(core, id)));
}

/** A cell's type follows its column, so `7` may come as text and `"7"` as a number. */
function comparable(cell) {
  const text = String(cell ?? '').trim();

  if (/^\d{4}[-/]\d\d[-/]\d\d/.test(text)) {
    return `date ${text.slice(0, 19).replace(/\D/g, '').padEnd(14, '0')}`;
  }
  return text && Number.isFinite(Number(text))
    ? Number(text)
    : text.toLowerCase();
}

function flattened(record, prefix = '') {
  return Object.entries(record).flatMap(([key, value]) => {
    if (Array.isArray(value)) {
      return [[prefix + key, JSON.stringify(value)]];
    }
    return value && typeof value === 'object'
      ? flattened(value, `${prefix}${key}.`)
      : [[prefix + key, value]];
  });
}

test.each(filesIn('json', '.json'))('%s agrees with JSON.parse', async name => {
  const parsed = JSON.parse(readFileSync(join(CORPUS, name), 'utf8'));
  const records = (parsed.features ?? parsed).map(
    record => new Map(flattened(record)),
  );
  const keys = [...new Set(records.flatMap(record => [...record.keys()]))];
  const asIso = cell =>
    String(cell ?? '').replace(/^(\d\d)\/(\d\d)\/(\d{4})$/, '$3-$1-$2');

  const [sheet, ...others] = await open(name);

  expect(others).toEqual([]);
  expect(sheet.columns.map(column => column.name)).toEqual(keys);
  expect(sheet.rows.map(row => row.map(comparable))).toEqual(
    records.map(record => keys.map(key => comparable(asIso(record.get(key))))),
  );
});

/** The filled rows of each tab that has any, by SheetJS. */
function readIndependently(name) {
  const book = XLSX.read(readFileSync(join(CORPUS, name)), { cellNF: true });
  const date1904 = book.Workbook?.WBProps?.date1904;

  const valueOf = ({ t, v, w, z }) => {
    if (t === 'n' && z && XLSX.SSF.is_date(z)) {
      const isClock = /\[h+\]/.test(z) || v < 1;
      return XLSX.SSF.format(
        isClock ? '[hh]:mm:ss' : 'yyyy-mm-dd hh:mm:ss',
        v,
        { date1904 },
      );
    }
    return t === 'e' ? w : v;
  };

  return book.SheetNames.map(tab => {
    const rows = [];
    for (const [address, cell] of Object.entries(book.Sheets[tab])) {
      const isCell =
        !address.startsWith('!') && book.Sheets[tab]['!type'] !== 'chart';
      if (isCell && (valueOf(cell) ?? '') !== '') {
        const { r, c } = XLSX.utils.decode_cell(address);
        (rows[r] ??= [])[c] = valueOf(cell);
      }
    }
    return rows.filter(Boolean);
  }).filter(rows => rows.length > 0);
}

/** Where SheetJS is the one that is wrong: cells that the workbook's XML holds. */
const KNOWN_CELLS = {
  'bool_cell_values.xlsx': [false, true, 'banana', '#REF!'],
  'date_east_asian.xlsx': ['2024-01-15', '12:00:00', '2024-01-15 02:57:46.667'],
  'date_iso.xlsx': ['2021-01-01', '2021-01-01 10:10:10', '10:10:10'],
  'new_line_errors.xlsx': [expect.stringMatching(/text \r\nsecond line/i)],
  'richtext-coloured.xlsx': ['tvalrval1rval2'],
};

const workbooks = filesIn('xlsx', '.xlsx');
const hasKnownCells = name => basename(name) in KNOWN_CELLS;

test.each(workbooks.filter(hasKnownCells))(
  '%s has the cells in its XML',
  async name => {
    const cells = (await open(name)).flatMap(sheet => sheet.rows.flat());
    expect(cells).toEqual(expect.arrayContaining(KNOWN_CELLS[basename(name)]));
  },
);

test.each(workbooks.filter(name => !hasKnownCells(name)))(
  '%s agrees with SheetJS',
  async name => {
    const tabs = readIndependently(name);
    if (tabs.length === 0) {
      await expect(open(name)).rejects.toThrow(
        'Every tab of this workbook is empty',
      );
      return;
    }

    const sheets = await open(name);
    expect(sheets).toHaveLength(tabs.length);

    sheets.forEach(({ columns, rows }, at) => {
      const above = tabs[at].length - rows.length;
      const table = tabs[at].slice(Math.max(above - 1, 0));
      const left = Math.min(
        ...table.map(row => row.findIndex(cell => cell !== undefined)),
      );
      const width = Math.max(...table.map(row => row.length)) - left;

      expect(columns).toHaveLength(width);
      expect(rows.map(row => row.map(comparable))).toEqual(
        tabs[at]
          .slice(above)
          .map(row =>
            columns.map((_, column) => comparable(row[left + column])),
          ),
      );
    });
  },
);

test.each(filesIn('xlsx', '.xls'))('%s is named as an old workbook', name =>
  expect(open(name)).rejects.toThrow('old Excel 97–2003 file'),
);
