import { statSync } from 'node:fs';
import { join } from 'node:path';
import { writeQuery } from '../../bench/data/seededSql';
import { tableSql } from '../../bench/data/tables';
import { button, importFiles, see } from '../../dev/driver/actions';
import {
  chooseFromColumnMenu,
  dragThumb,
  goToRow,
  grid,
  gridRow,
  seeCells,
} from '../../dev/driver/grid';
import { openApp } from '../support/browser/openApp';
import { scratchFolder } from '../support/scratch';

const IMPORT_MS = 100_000;
const ORDERS = 1_100_000;

jest.setTimeout(2 * IMPORT_MS);

async function generate(name, sql) {
  const path = join(scratchFolder(), name);
  await writeQuery(sql, path);
  return path;
}

let orders;
beforeAll(async () => {
  orders = await generate('orders.csv', tableSql('narrow', ORDERS, 1));
});

test('Acceptance check 2: a 100 MB CSV shows its grid before the import ends, and every row after', async () => {
  expect(statSync(orders).size).toBeGreaterThan(100e6);
  const { page } = await openApp();

  const showsRowsWhileImporting = page
    .locator('body', { has: button(page, 'Cancel import') })
    .filter({
      has: page.getByRole('cell', { name: /^2025-01-01/ }),
      hasText: 'rows so far',
    })
    .waitFor();
  await importFiles(page, orders);
  await showsRowsWhileImporting;

  await see(page, /^1,100,000 rows$/, IMPORT_MS);
  await goToRow(page, 'End');
  await seeCells(page, 'order_id', ['1099999', '1100000'], ORDERS - 1);
});

test('cancelling from the grid leaves no sheet', async () => {
  const { page } = await openApp();

  await importFiles(page, orders);
  await button(page, 'Cancel import').click();

  await see(page, 'No sheets yet');
});

test('Acceptance check 3: 5M rows sorted descending start with the maximum and end on the last row number in full', async () => {
  // 7,919 shares no factor with 5,000,000, so each score comes exactly once.
  const scores = await generate(
    'scores.csv',
    'SELECT (i * 7919 + 13) % 5000000 + 1 AS score, i % 10 AS lane FROM range(5000000) AS numbers(i)',
  );
  const { page } = await openApp();
  await importFiles(page, scores);
  await see(page, /^5,000,000 rows$/, IMPORT_MS);

  await chooseFromColumnMenu(page, 'score', 'Sort descending');
  await seeCells(page, 'score', ['5000000', '4999999']);

  await dragThumb(page, 2000);
  await see(page, /^5,000,000$/);
  await page.mouse.up();
  await seeCells(page, 'score', ['2', '1'], 4_999_999);

  const number = gridRow(page, 5_000_000).getByRole('rowheader');
  const [box, frame] = await Promise.all([
    number.boundingBox(),
    grid(page).boundingBox(),
  ]);
  expect(await number.textContent()).toBe('5,000,000');
  expect(
    await number.evaluate(element => element.scrollWidth - element.clientWidth),
  ).toBe(0);
  expect(box.y).toBeGreaterThan(frame.y);
  expect(box.y + box.height).toBeLessThanOrEqual(frame.y + frame.height);

  await goToRow(page, 3_141_593);
  await seeCells(page, 'score', ['1858408'], 3_141_593);
});
