import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { importPath } from '../../../dev/headless/importPath';
import { plainSheet } from '../../../dev/headless/plainSheet';
import { openCore } from '../../support/core';

const CASES = join(__dirname, '../../fixtures/cases');

const cases = readdirSync(CASES).filter(
  name => !name.endsWith('.expected.json'),
);

/** An expected file lists only the columns that it is sure of. */
function narrowedTo(expected, { rowCount, columns, rows }) {
  const places = expected.columns.map(({ name }) =>
    columns.findIndex(column => column.name === name),
  );

  return {
    rowCount,
    columns: places.map(at => columns[at]),
    rows: expected.rows && rows.map(row => places.map(at => row[at])),
  };
}

test.each(cases)('%s gives its expected result', async name => {
  const { sheets: expected } = JSON.parse(
    readFileSync(join(CASES, `${name}.expected.json`), 'utf8'),
  );
  const core = await openCore();

  const imported = await importPath(core, join(CASES, name));
  const sheets = await Promise.all(
    imported.map(({ id }) => plainSheet(core, id, 2000)),
  );

  expect(sheets.map((sheet, at) => narrowedTo(expected[at], sheet))).toEqual(
    expected,
  );
});
