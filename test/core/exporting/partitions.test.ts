import { readFileSync } from 'node:fs';
import * as XLSX from 'xlsx';
import { Output } from '../../../src/core/exporting/Output';
import { importText, openCore } from '../../support/core';

// Only gigabytes of rows would be partitioned otherwise.
jest.mock('../../../src/core/sheets/partitionView', () => ({
  ...jest.requireActual('../../../src/core/sheets/partitionView'),
  partitionView: (work, rows, request) =>
    jest
      .requireActual('../../../src/core/sheets/partitionView')
      .partitionView(work, rows, { ...request, partitionCount: 4 }),
}));

const HEADER = ['name', 'score'];
const BY_SCORE = { sort: [{ column: 1, descending: true }], filters: [] };

const formatCsv = rows => rows.map(row => `${row.join(',')}\n`).join('');

async function exportSorted(rowCount, format) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => [`row ${index}`, index % 7] as const,
  );
  const core = await openCore();
  const { id } = await importText(core, formatCsv([HEADER, ...rows]));
  const { path } = await core.exporter.write({
    sheetId: id,
    format,
    view: BY_SCORE,
  });

  return {
    contents: readFileSync(path),
    expectedRows: [HEADER, ...rows.sort((a, b) => b[1] - a[1])],
  };
}

describe.each([
  ['several partitions', 500],
  ['empty partitions', 2],
])('a sorted export with %s', (_, rowCount) => {
  test('writes every CSV row once, in order', async () => {
    const { contents, expectedRows } = await exportSorted(rowCount, 'csv');

    expect(contents.toString()).toBe(formatCsv(expectedRows));
  });

  test('writes every workbook row once, in order', async () => {
    const { contents, expectedRows } = await exportSorted(rowCount, 'xlsx');
    const [worksheet] = Object.values(XLSX.read(contents).Sheets);

    expect(XLSX.utils.sheet_to_json(worksheet, { header: 1 })).toEqual(
      expectedRows,
    );
  });

  test('writes the worksheet XML in ascending row numbers', async () => {
    const { contents, expectedRows } = await exportSorted(rowCount, 'xlsx');
    const archive = XLSX.CFB.read(contents, { type: 'buffer' });
    const xml = Buffer.from(
      XLSX.CFB.find(archive, 'sheet1.xml').content,
    ).toString();
    const rowNumbers = [...xml.matchAll(/<row r="(\d+)"/g)].map(match =>
      Number(match[1]),
    );

    expect(rowNumbers).toEqual(expectedRows.map((_row, index) => index + 1));
  });
});

test('a sorted export that runs out of memory is written again', async () => {
  jest
    .spyOn(Output.prototype, 'append')
    .mockRejectedValueOnce(new Error('Out of Memory Error'));

  const { contents, expectedRows } = await exportSorted(500, 'csv');

  expect(contents.toString()).toBe(formatCsv(expectedRows));
});
