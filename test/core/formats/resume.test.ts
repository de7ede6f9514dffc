import ExcelJS from 'exceljs';
import { sourceAt } from '../../../dev/headless/importPath';
import { plainSheet } from '../../../dev/headless/plainSheet';
import { openCore, testPorts, until } from '../../support/core';
import { scratchFile } from '../../support/scratch';

const ROWS = Array.from({ length: 24 }, (_, n) => [`bird ${n}`, n]);

function workbook() {
  const book = new ExcelJS.Workbook();
  book.addWorksheet().addRows([['name', 'n'], ...ROWS]);
  return book.xlsx.writeBuffer();
}

const wrapper = () =>
  JSON.stringify({ data: ROWS.map(([name, n]) => ({ name, n })) });

test.each([
  ['birds.xlsx', workbook],
  ['birds.json', wrapper],
])('the import of %s carries on after a restart', async (name, make) => {
  const ports = testPorts();
  const source = await sourceAt(scratchFile(name, await make()));

  const first = await openCore(ports);
  first.imports.start({ source, folderId: null, chunkBytes: 1 });
  await until(first.library.state, ({ sheets }) => sheets[0]?.rowCount > 2);
  await first.close();
  expect(first.library.state.get().sheets[0].status).toBe('importing');

  const second = await openCore(ports);
  const state = await until(
    second.library.state,
    ({ sheets }) => sheets[0].status !== 'importing',
  );

  expect((await plainSheet(second, state.sheets[0].id)).rows).toEqual(ROWS);
});
