import { readFileSync } from 'node:fs';
import * as XLSX from 'xlsx';
import {
  button,
  control,
  importFiles,
  longPress,
  see,
} from '../../dev/driver/actions';
import { axisLabels, readTooltip, tapPlot } from '../../dev/driver/chart';
import {
  chooseFromColumnMenu,
  findCell,
  findHeader,
  seeCells,
  tapCell,
  turnWheel,
} from '../../dev/driver/grid';
import { addField, chip } from '../../dev/driver/pivot';
import { openApp } from '../support/browser/openApp';
import { scratchFile } from '../support/scratch';

const ORDERS = `day,region,units,price,discount,note
03/14/2024,North,3,"$1,050.00",10%,Left with the neighbour at number 12
03/02/2024,South,N/A,$20.00,0%,
03/31/2024,South,2,$400.50,12.5%,
04/03/2024,North,5,$10.00,5%,
03/20/2024,North,1,$99.90,5%,
`;

async function openOrders() {
  const { page } = await openApp({
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await importFiles(page, scratchFile('orders.csv', ORDERS));
  await see(page, /^5 rows$/);
  return page;
}

async function addColumn(page, name, formula) {
  await button(page, 'Sheet menu').click();
  await button(page, 'Add formula column').click();
  await page.getByLabel('Column formula').fill(formula);
  await button(page, 'Fill column').click();
  await page.getByLabel('Column name').fill(name);
  await button(page, 'Add column').click();
  await page.getByLabel('Column formula').waitFor({ state: 'detached' });
}

test('a formula column is sorted, filtered, recalculated, pivoted and exported', async () => {
  const page = await openOrders();

  await addColumn(page, 'gross', '=C1*D1');
  await chooseFromColumnMenu(page, 'gross', 'Sort ascending');
  await seeCells(page, 'gross', ['50.0', '99.9', '801.0', '3150.0', '#VALUE!']);

  await chooseFromColumnMenu(page, 'gross', 'Filter');
  await control(page, 'checkbox', '#VALUE!').click();
  await control(page, 'tab', 'day').click();
  await control(page, 'radio', 'Condition').click();
  await control(page, 'textbox', 'From').fill('03/01/2024');
  await control(page, 'textbox', 'To').fill('03/31/2024');
  await button(page, 'Apply').click();
  await see(page, '3 of 5 rows');

  await tapCell(page, 1, 'units');
  await button(page, 'Edit C1').click();
  await page.getByLabel('Cell value or formula').fill('2');
  await button(page, 'Save cell').click();
  await seeCells(page, 'gross', ['199.8']);

  await button(page, 'Pivot').click();
  await addField(page, 'region', 'Rows');
  await addField(page, 'gross', 'Values');
  await seeCells(page, 'Sum of gross', ['3,349.8', '801.0', '4,150.8']);
  await button(page, 'Back').click();

  await button(page, 'Export').click();
  await page.getByRole('radio', { name: 'Excel' }).click();
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save file').click(),
  ]);
  const { orders } = XLSX.read(readFileSync(await file.path())).Sheets;

  expect(XLSX.utils.sheet_to_json(orders).map(row => row.gross)).toEqual([
    199.8, 801, 3150,
  ]);
  expect(orders.D4).toMatchObject({ v: 1050, w: '$1,050.00' });
});

test('a sort stays with its formula column when an earlier one is removed', async () => {
  const page = await openOrders();

  await addColumn(page, 'spare', '=D1');
  await addColumn(page, 'owed', '=-D1');
  await chooseFromColumnMenu(page, 'owed', 'Sort descending');
  await chooseFromColumnMenu(page, 'spare', 'Remove column');
  await page
    .getByRole('columnheader', { name: 'spare' })
    .waitFor({ state: 'detached' });

  await seeCells(page, 'owed', ['-10.0', '-20.0', '-99.9']);
  await button(page, 'Remove sort by owed').waitFor();
});

test('figures of a percent column are percentages, in a profile, a pivot and its chart', async () => {
  const page = await openOrders();

  await chooseFromColumnMenu(page, 'discount', 'Profile');
  await page.getByLabel('Maximum: 12.5%').waitFor();
  await button(page, 'Close').click();

  await button(page, 'Pivot').click();
  await addField(page, 'region', 'Rows');
  await addField(page, 'discount', 'Values');
  await chip(page, 'Values', 'Sum of discount').click();
  await button(page, 'Average').click();
  await seeCells(page, 'Average of discount', ['6.67%', '6.25%', '6.50%']);

  await addField(page, 'day', 'Rows');
  await button(page, 'Chart').click();
  await see(page, 'is by “region” alone');
  await tapPlot(page, 0.9);

  expect(await readTooltip(page)).toEqual([
    'South',
    'Average of discount',
    '6.25%',
  ]);
  expect(await axisLabels(page, 'y')).toContain('7%');
});

test('AutoSum totals every selected column, and the totals add up and copy', async () => {
  const page = await openOrders();

  await tapCell(page, 1, 'units');
  for (const key of [
    'Right',
    'Right',
    'Down',
    'Down',
    'Down',
    'Down',
    'Down',
  ]) {
    await page.keyboard.press(`Shift+Arrow${key}`);
  }
  await button(page, 'AutoSum').click();

  await seeCells(page, 'units', ['11'], 6);
  await seeCells(page, 'price', ['1,580.40'], 6);
  await seeCells(page, 'discount', ['32.5%'], 6);

  await tapCell(page, 5, 'units');
  await page.keyboard.press('Shift+ArrowDown');
  await page.getByLabel('Sum: 12').waitFor();
  await button(page, 'Copy').click();
  await see(page, 'Copied');
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe('1\n11');

  await longPress(await findCell(page, 1, 'region'));
  await button(page, 'Only this').click();
  await see(page, '3 of 5 rows');
  await tapCell(page, 4, 'units');
  await see(page, 'The filters have changed');
});

test('AutoSum says when it stopped at a gap, or replaced a cell', async () => {
  const page = await openOrders();

  await tapCell(page, 6, 'units');
  await button(page, 'AutoSum').click();
  await see(page, 'starts below C2');
  await button(page, 'Sum all').click();
  await seeCells(page, 'units', ['11'], 6);

  await tapCell(page, 5, 'price');
  await button(page, 'AutoSum').click();
  await see(page, 'replaced what was in D5');
});

test('a wide column keeps its name in sight as it scrolls away', async () => {
  const page = await openOrders();
  const name = (await findHeader(page, 'note')).getByText('note');

  await turnWheel(page, 1e6, 0);
  const pane = await page.getByTestId('scrolled').boundingBox();
  const header = await page
    .getByRole('columnheader', { name: 'note' })
    .boundingBox();

  expect(header.x).toBeLessThan(pane.x - 20);
  expect((await name.boundingBox()).x).toBeGreaterThan(pane.x);
});
