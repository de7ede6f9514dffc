import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import {
  button,
  chooseFromAddMenu,
  importFiles,
  importFolder,
  longPress,
  see,
} from '../../dev/driver/actions';
import { seeCells } from '../../dev/driver/grid';
import { openApp } from '../support/browser/openApp';
import { scratchFile, scratchFolder } from '../support/scratch';

const TABLE = 'city,total\nOslo,3\nLima,5\n';

async function openWithSheets(...names: string[]) {
  const { page } = await openApp();

  await importFiles(
    page,
    ...names.map(name => scratchFile(`${name}.csv`, TABLE)),
  );
  for (const name of names) {
    await button(page, name).getByText('Ready').waitFor();
  }
  return page;
}

async function choose(page: Page, card: string, item: string) {
  await button(page, `Options for ${card}`).click();
  await button(page, item).click();
}

async function createAndMove(page: Page, folder: string) {
  await button(page, 'Create & Move').click();
  await page.getByLabel('Folder name').fill(folder);
  await button(page, 'Create & Move').click();
}

const gone = (page: Page, name: string) =>
  button(page, name).waitFor({ state: 'hidden' });

test('Acceptance check 12: Create & Move makes a folder that holds the sheet', async () => {
  const page = await openWithSheets('orders', 'returns');

  await longPress(button(page, 'orders'));
  await createAndMove(page, 'Q3');
  await see(page, '1 sheet · 2 rows');

  await page.reload();
  await button(page, 'returns').waitFor();
  expect(await button(page, 'orders').count()).toBe(0);

  await button(page, 'Q3').click();
  await button(page, 'orders').waitFor();
  expect(await button(page, 'returns').count()).toBe(0);
});

test('a sheet is renamed, found and deleted, and typed text is not lost', async () => {
  const page = await openWithSheets('orders', 'returns');
  const field = page.getByLabel('Sheet name');

  await choose(page, 'orders', 'Rename');
  await field.fill(' ');
  await button(page, 'Save').click();
  await see(page, 'Enter a name.');

  await field.fill('March sales');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  expect(await field.inputValue()).toBe('March sales');
  await button(page, 'Save').click();

  await page.getByRole('searchbox').fill('MARCH');
  await gone(page, 'returns');

  await choose(page, 'March sales', 'Delete');
  await see(page, 'Delete “March sales”?');
  await button(page, 'Delete').click();
  await button(page, 'Show everything').click();
  await button(page, 'returns').waitFor();
});

test('several sheets move at once, a swipe deletes one, and the rest outlive their folder', async () => {
  const page = await openWithSheets('orders', 'returns');

  await button(page, 'Select sheets').click();
  await button(page, 'Select all').click();
  await button(page, 'Move selected').click();
  await createAndMove(page, 'Shop');
  await button(page, 'Shop').click();

  await button(page, 'orders').hover();
  await page.mouse.down();
  await page.mouse.move(
    30,
    (await button(page, 'orders').boundingBox())!.y + 30,
    { steps: 8 },
  );
  await page.mouse.up();
  await button(page, 'Delete').click();
  await see(page, '1 sheet · 2 rows');

  await button(page, 'Folder options').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete folder, keep sheets').click();

  await page.getByRole('tab', { name: 'Library' }).waitFor();
  await button(page, 'returns').waitFor();
  expect(await button(page, /^(Shop|orders) /).count()).toBe(0);
});

test('a file picked inside a folder opens at once and stays there', async () => {
  const { page } = await openApp();
  await chooseFromAddMenu(page, 'New folder');
  await page.getByLabel('Folder name').fill('Shop');
  await page.keyboard.press('Enter');

  await chooseFromAddMenu(page, 'New folder');
  await page.getByLabel('Folder name').fill('shop');
  await page.keyboard.press('Enter');
  await see(page, 'Another folder has this name.');
  await page.reload();

  await button(page, 'Shop').click();
  await see(page, 'This folder is empty');

  await importFiles(page, scratchFile('orders.csv', TABLE));
  await seeCells(page, 'city', ['Oslo', 'Lima']);

  await button(page, 'Back').click();
  await button(page, 'Ask this folder').waitFor();
  await button(page, 'orders').waitFor();
});

test('a folder of tables opens as a folder and names what it passed over', async () => {
  const { page } = await openApp();
  const folder = scratchFolder();
  writeFileSync(join(folder, 'orders.csv'), TABLE);
  writeFileSync(join(folder, 'people.csv'), 'name,age\nAda,36\n');
  writeFileSync(join(folder, 'photo.png'), await page.screenshot());

  await importFolder(page, folder);

  await button(page, 'Ask this folder').waitFor();
  await button(page, 'people').getByText('Ready').waitFor();
  await button(page, 'See why').click();
  await see(page, 'photo.png');
});

test('lifting the finger from a long press chooses nothing', async () => {
  const page = await openWithSheets('a', 'b', 'c', 'd');
  const touch = await page.context().newCDPSession(page);
  const { x, y } = (await button(page, 'a').boundingBox())!;

  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 150, y: y + 20 }],
  });
  await button(page, 'Rename').hover();
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  await button(page, 'Rename').click();
  expect(await page.getByLabel('Sheet name').inputValue()).toBe('a');
});

test('"Open with" opens the grid from any tab', async () => {
  const { page } = await openApp();
  await page.getByRole('tab', { name: 'Settings' }).click();

  const dataTransfer = await page.evaluateHandle(text => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([text], 'sent.csv'));
    return transfer;
  }, TABLE);
  await page.dispatchEvent('body', 'drop', { dataTransfer });

  await seeCells(page, 'city', ['Oslo', 'Lima']);
});
