import { button, importFiles, see } from '../../dev/driver/actions';
import {
  chooseFromColumnMenu,
  findHeader,
  seeCells,
  tapCell,
} from '../../dev/driver/grid';
import { openApp } from '../support/browser/openApp';
import { scratchFile } from '../support/scratch';

const ORDERS = 'item,units,price\nLamp,3,19.99\nDesk,1,250.00\nVase,10,7.25\n';

async function openOrders() {
  const { page } = await openApp();
  await importFiles(page, scratchFile('orders.csv', ORDERS));
  await see(page, /^3 rows$/);
  await seeCells(page, 'units', ['3', '1', '10']);

  return page;
}

const input = page => page.getByLabel('Cell value or formula');

async function beginEditing(page, row, column, address) {
  await tapCell(page, row, column);
  await button(page, `Edit ${address}`).click();
}

test('edits a cell, undoes and redoes it, keeps it, and puts the original back', async () => {
  const page = await openOrders();

  await beginEditing(page, 2, 'units', 'B2');
  await input(page).fill('1.5');
  await input(page).press('Enter');
  await button(page, 'Edit B3').waitFor();
  await seeCells(page, 'units', ['3', '1.5', '10']);

  await button(page, 'Undo').click();
  await seeCells(page, 'units', ['3', '1', '10']);
  await button(page, 'Redo').click();
  await seeCells(page, 'units', ['3', '1.5', '10']);

  await page.reload();
  await button(page, 'orders').click();
  await seeCells(page, 'units', ['3', '1.5', '10']);

  await tapCell(page, 2, 'units');
  await button(page, 'Put back the original').click();
  await seeCells(page, 'units', ['3', '1', '10']);
});

test('writes a formula by tapping, and explains its errors', async () => {
  const page = await openOrders();

  await beginEditing(page, 1, 'price', 'C1');
  await button(page, 'Write a formula').click();
  await page.keyboard.type('su');
  await button(page, 'SUM').click();
  await tapCell(page, 2, 'units');
  await tapCell(page, 3, 'units');
  await button(page, 'Close bracket').click();
  await button(page, 'Divided by').click();

  await button(page, 'Save cell').click();
  await see(page, 'This formula is incomplete');
  expect(await input(page).inputValue()).toBe('=SUM(B2:B3)/');

  await tapCell(page, 2, 'units');
  await button(page, 'Save cell').click();
  await seeCells(page, 'price', ['11']);

  await tapCell(page, 2, 'units');
  await page.keyboard.press('Delete');
  await seeCells(page, 'price', ['#DIV/0!']);
  await tapCell(page, 1, 'price');
  await see(page, 'divided by zero');
});

test('keys insert at the caret, and leaving with typed text asks first', async () => {
  const page = await openOrders();

  await beginEditing(page, 1, 'units', 'B1');
  await input(page).fill('=12');
  await input(page).press('ArrowLeft');
  await button(page, 'Plus').click();
  await page.keyboard.type('34');
  expect(await input(page).inputValue()).toBe('=1+342');

  await button(page, 'Back').click();
  await page.getByRole('alertdialog').or(page.getByRole('dialog')).waitFor();
});

test('AutoSum totals the numbers above, and offers other totals', async () => {
  const page = await openOrders();

  await tapCell(page, 4, 'units');
  await button(page, 'AutoSum').click();
  await seeCells(page, 'units', ['14'], 4);
  await see(page, '=SUM(B1:B3)');

  await page.getByText('Max', { exact: true }).click();
  await seeCells(page, 'units', ['10'], 4);

  await chooseFromColumnMenu(page, 'units', 'Sort ascending');
  await seeCells(page, 'units', ['1', '3', '10', '10']);
});

test('adds a formula column, sorts by it, changes it and removes it', async () => {
  const page = await openOrders();

  await button(page, 'Sheet menu').click();
  await button(page, /formula column/).click();
  await (await findHeader(page, 'units')).click();
  await button(page, 'Times').click();
  await tapCell(page, 3, 'price');
  await see(page, 'First rows: 59.97 · 250 · 72.5');

  await button(page, 'Fill column').click();
  await page.getByLabel('Column name').fill('total');
  await button(page, 'Add column').click();
  await page.getByLabel('Column formula').waitFor({ state: 'detached' });
  await chooseFromColumnMenu(page, 'total', 'Sort descending');
  await seeCells(page, 'total', ['250.00', '72.50', '59.97']);

  await chooseFromColumnMenu(page, 'total', 'Change formula');
  await page.getByLabel('Column formula').fill('=IF(B1>2,"many","one")');
  await button(page, 'Fill column').click();
  await seeCells(page, 'total', ['one', 'many', 'many']);

  await chooseFromColumnMenu(page, 'total', 'Remove column');
  await seeCells(page, 'item', ['Lamp', 'Desk', 'Vase']);
});
