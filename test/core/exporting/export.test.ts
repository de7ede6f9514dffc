import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import ExcelJS from 'exceljs';
import fc from 'fast-check';
import * as XLSX from 'xlsx';
import { importPath } from '../../../dev/headless/importPath';
import { plainSheet } from '../../../dev/headless/plainSheet';
import { Cancelled } from '../../../src/core/common/errors';
import { parseAddress } from '../../../src/core/editing/address';
import { importText, openCore, testPorts } from '../../support/core';

const FORMATS = ['csv', 'xlsx'];
const BIRDS = 'name,seen,site\nwren,14,hedge\ntern,3,shore\nheron,20,shore\n';

let core;
beforeAll(async () => (core = await openCore()));

async function sheetOf(text, edits = {}, name?) {
  const { id } = await importText(core, text, name);
  for (const [cell, input] of Object.entries(edits)) {
    await core.editor.setCell(id, parseAddress(cell), input);
  }
  return id;
}

/** Exports a sheet, and reads the file back with a reader that is not ours. */
async function exported(sheetId, format, more = {}) {
  const { path } = await core.exporter.write({ sheetId, format, ...more });
  if (format === 'csv') {
    return parse(readFileSync(path), { bom: true });
  }

  const [tab] = Object.values(XLSX.read(readFileSync(path)).Sheets);
  return XLSX.utils
    .sheet_to_json<unknown[]>(tab, { header: 1, defval: '' })
    .map(row => row.map(String));
}

describe('a CSV file', () => {
  test('has untouched cells as they went in', async () => {
    const text = [
      'id,"price, net",day,ok,note',
      '007,"$1,234.50",31/01/2024,TRUE,"say ""hi""\nthen go"',
      '008,-5.0,1/2/2024,false, padded ',
      '12345678901234567890,N/A,,,',
      '',
    ].join('\n');
    const { path } = await core.exporter.write({
      sheetId: await sheetOf(text),
      format: 'csv',
    });

    expect(readFileSync(path, 'utf8')).toBe(text);
  });

  test('tells Excel its encoding when it has accents', async () => {
    const { path } = await core.exporter.write({
      sheetId: await sheetOf('a,b\ncafé,1\n'),
      format: 'csv',
    });
    expect(readFileSync(path, 'utf8')).toBe('\uFEFFa,b\ncafé,1\n');
  });

  test('makes inert what a spreadsheet would run, and nothing else', async () => {
    const run = ['=1+1', '@SUM(A1)', '+1+cmd|x', '-2+3', ' =A1', '\t=A1'];
    const left = ['-5', '+4.5%', '-', 'a=b', '#1', '-inf', '+1 (415) 555-0100'];
    const sheetId = await sheetOf(
      `=name,n\n${[...run, ...left].map(text => `"${text}",-1\n`).join('')}`,
    );

    expect(await exported(sheetId, 'csv')).toEqual([
      ["'=name", 'n'],
      ...[...run.map(text => `'${text}`), ...left].map(text => [text, '-1']),
    ]);
  });
});

describe('a workbook', () => {
  test('has real numbers and dates, and keeps ids and formulas as text', async () => {
    const text = `id,n,share,day,moment,ok,note
007,"1,250.50",12%,2024-02-29,2024-02-29 23:59:59,true,=1+1
008,N/A,,1850-01-01,,false, <a> & b\n`;
    const file = await core.exporter.write({
      sheetId: await sheetOf(text, {}, "'Q1: [all] & more?.csv"),
      format: 'xlsx',
    });
    const [tab] = (await new ExcelJS.Workbook().xlsx.readFile(file.path))
      .worksheets;

    expect([file.name, tab.name]).toEqual([
      "'Q1 [all] & more.xlsx",
      'Q1   all  & more',
    ]);
    expect(JSON.parse(JSON.stringify(tab.getSheetValues().slice(2)))).toEqual([
      [
        null,
        '007',
        1250.5,
        0.12,
        '2024-02-29T00:00:00.000Z',
        '2024-02-29T23:59:59.000Z',
        true,
        '=1+1',
      ],
      [null, '008', 'N/A', null, '1850-01-01', null, false, ' <a> & b'],
    ]);
  });

  test('refuses a cell that Excel would cut short', async () => {
    const sheetId = await sheetOf(
      `n,text\n1,${'x'.repeat(32_767)}\n2,${'🙂'.repeat(16_384)}\n`,
    );
    await expect(exported(sheetId, 'xlsx')).rejects.toThrow(
      'A cell in row 2 is longer',
    );
  });

  test('continues on another tab past Excel’s last row', async () => {
    const numbers = Array.from({ length: 1_048_577 }, (_, n) => n % 1000);
    const sheetId = await sheetOf(
      `n\n${numbers.join('\n')}`,
      { A1048578: '-1' },
      'long.csv',
    );
    const { path } = await core.exporter.write({ sheetId, format: 'xlsx' });

    const book = XLSX.read(readFileSync(path), { sheets: 1 });
    expect(book.SheetNames).toEqual(['long', 'long (2)']);
    expect(XLSX.utils.sheet_to_csv(book.Sheets['long (2)'])).toBe(
      'n\n575\n576\n-1',
    );
    expect((await importPath(core, path))[0].rowCount).toBe(1_048_575);
  });
});

describe.each(FORMATS)('%s', format => {
  test('has edits, formula columns and the cells in the margins', async () => {
    const sheetId = await sheetOf(BIRDS, { A1: 'robin', B2: 'few' });
    await core.editor.columns.save(sheetId, {
      name: 'loud',
      formula: '=UPPER(A1)',
    });
    await core.editor.setCell(sheetId, parseAddress('B5'), '=SUM(B1:B3)');
    await core.editor.setCell(sheetId, parseAddress('F2'), 'check, <this>');

    expect(await exported(sheetId, format)).toEqual([
      ['name', 'seen', 'site', 'loud', '', ''],
      ['robin', '14', 'hedge', 'ROBIN', '', ''],
      ['tern', 'few', 'shore', 'TERN', '', 'check, <this>'],
      ['heron', '20', 'shore', 'HERON', '', ''],
      ['', '', '', '', '', ''],
      ['', '34', '', '', '', ''],
    ]);
  });

  test('follows the view’s filter, order and columns', async () => {
    const sheetId = await sheetOf(BIRDS, {
      B4: '37',
      D1: 'hidden',
      D2: 'rare',
    });
    const only = site => ({
      sort: [{ column: 1, descending: true }],
      filters: [{ kind: 'values', column: 2, mode: 'only', values: [site] }],
    });

    expect(
      await exported(sheetId, format, { view: only('shore'), columns: [1, 0] }),
    ).toEqual([
      ['seen', 'name', ''],
      ['20', 'heron', ''],
      ['3', 'tern', 'rare'],
      ['37', '', ''],
    ]);
    expect(
      await exported(await sheetOf(BIRDS), format, { view: only('moor') }),
    ).toEqual([['name', 'seen', 'site']]);
  });

  test.each([
    ['fails', () => Promise.reject(new Error('ENOSPC')), 'ENOSPC'],
    ['is cancelled', async controller => controller.abort(), Cancelled],
  ])('leaves no file when its last step %s', async (_, lastStep, failure) => {
    const controller = new AbortController();
    const ports = testPorts();
    const own = await openCore({
      ...ports,
      files: { ...ports.files, appendFile: () => lastStep(controller) },
    });

    const { id } = await importText(own, BIRDS);
    await own.editor.setCell(id, parseAddress('A4'), 'below');

    const writing = own.exporter.write(
      { sheetId: id, format },
      { signal: controller.signal },
    );
    await expect(writing).rejects.toThrow(failure);
    expect(readdirSync(own.paths.scratch)).toEqual([]);
  });

  test('imports again as the edited table', async () => {
    const unit = fc.constantFrom(...'a,;"\'\n\t &<>é🙂\x07', '_x0041_', '\r\n');
    const cells = [
      fc.string({ unit, maxLength: 6 }).map(text => `x${text}x`),
      fc
        .integer({ min: -1e7, max: 1e7 })
        .map(cents => (cents / 100).toFixed(2)),
      fc
        .integer({ min: 0, max: 2e9 })
        .map(second =>
          new Date(second * 1000).toISOString().slice(0, 19).replace('T', ' '),
        ),
      fc.boolean().map(String),
      fc.nat(999).map(id => `0${id}`),
    ];
    const edit = fc
      .nat(cells.length - 1)
      .chain(col =>
        fc.record({ row: fc.nat(2), col: fc.constant(col), input: cells[col] }),
      );

    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(...cells), { minLength: 3, maxLength: 8 }),
        fc.array(edit, { maxLength: 4 }),
        async (rows, edits) => {
          const asCsv = () =>
            [['text', 'amount', 'time', 'flag', 'id'], ...rows]
              .map(row =>
                row.map(cell => `"${cell.replaceAll('"', '""')}"`).join(','),
              )
              .join('\n');

          const sheetId = await sheetOf(asCsv());
          for (const { row, col, input } of edits) {
            await core.editor.setCell(sheetId, { row, col }, input);
            rows[row][col] = input;
          }

          const [again] = await importPath(
            core,
            (await core.exporter.write({ sheetId, format })).path,
          );
          expect(await plainSheet(core, again.id)).toEqual(
            await plainSheet(core, await sheetOf(asCsv())),
          );
        },
      ),
      { seed: 7, numRuns: 6 },
    );
  });
});
