import {
  button,
  control,
  importFiles,
  longPress,
  see,
} from '../../dev/driver/actions';
import {
  chooseFromColumnMenu,
  findCell,
  findHeader,
  goToRow,
  grid,
  gridRow,
  highlights,
  seeCells,
  tapCell,
  turnWheel,
} from '../../dev/driver/grid';
import { openApp } from '../support/browser/openApp';
import { scratchFile } from '../support/scratch';

const REGIONS = ['North', 'south', 'East', ''];

const ORDERS = [
  'id,region,amount,customer,note',
  ...Array.from({ length: 2000 }, (_, at) =>
    [
      at + 1,
      REGIONS[at % 4],
      `${at % 100}.50`,
      `C${10_000 + at}`,
      at % 500 === 7 ? 'Now 50%_off' : 'as usual',
    ].join(),
  ),
].join('\n');

async function openSheet(content = ORDERS, options = {}) {
  const { page } = await openApp({
    permissions: ['clipboard-read', 'clipboard-write'],
    ...options,
  });
  await importFiles(page, scratchFile('orders.csv', content));
  await gridRow(page, 1).waitFor();
  await see(page, /^[\d,]+ rows$/);
  return page;
}

const press = async (page, ...names) => {
  for (const name of names) {
    await button(page, name).click();
  }
};

async function drag(page, from, dx, dy) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + dx, from.y + dy, { steps: 6 });
  await page.mouse.up();
}

test('sorts on several keys, and reopens as it was left', async () => {
  const page = await openSheet();

  await press(page, 'Sort', 'region', 'amount');
  await control(page, 'radio', 'Descending').click();
  await press(page, 'Apply');
  await seeCells(page, 'id', ['99', '199']);

  await longPress(await findCell(page, 1, 'region'));
  await press(page, 'Hide this');
  await see(page, '1,500 of 2,000 rows');
  await chooseFromColumnMenu(page, 'note', 'Hide');
  await chooseFromColumnMenu(page, 'region', 'Freeze');
  await goToRow(page, 1001);

  const before = await (await findHeader(page, 'id')).boundingBox();
  await drag(page, { x: before.x + before.width, y: before.y + 20 }, 60, 0);
  await press(page, 'Back');
  await button(page, /^orders/).waitFor();
  await page.reload();
  await press(page, /^orders/);

  await seeCells(page, 'region', ['south', ''], 1000);
  await see(page, '1,500 of 2,000 rows');
  await see(page, '1 hidden column');
  expect(
    await (await findHeader(page, 'region')).getAttribute('aria-colindex'),
  ).toBe('2');
  expect((await (await findHeader(page, 'id')).boundingBox()).width).toBe(
    before.width + 60,
  );
});

test('filters by values and by conditions', async () => {
  const page = await openSheet();

  await chooseFromColumnMenu(page, 'customer', 'Filter');
  await control(page, 'checkbox', 'C10000').click();
  await press(page, 'Apply');
  await see(page, '1,999 of 2,000 rows');

  // This value is not among the 1,000 that are listed.
  await press(page, 'Filter');
  await page.getByLabel('Search values').fill('c11999');
  await press(page, 'Only these', 'Apply');
  await seeCells(page, 'id', ['2000']);
  await press(page, 'Remove filter customer: C11999', 'Filter');

  await control(page, 'tab', 'amount').click();
  await control(page, 'radio', 'Condition').click();
  await control(page, 'textbox', 'From').fill('10');
  await control(page, 'textbox', 'To').fill('lots');
  await press(page, 'Apply');
  await see(page, 'Enter a number');

  await control(page, 'textbox', 'To').fill('12');
  await control(page, 'tab', 'region').click();
  expect(await control(page, 'checkbox', '(Blank)').textContent()).toContain(
    '20',
  );
  expect(await control(page, 'checkbox', 'North').count()).toBe(0);

  await control(page, 'checkbox', 'East').click();
  await press(page, 'Apply');
  await see(page, '20 of 2,000 rows');
  await seeCells(page, 'id', ['12', '112']);

  await press(page, 'Filter');
  await control(page, 'checkbox', '(Blank)').click();
  await press(page, 'Apply', 'Clear filters');
  await see(page, /^2,000 rows$/);
});

test('search highlights, counts, steps in the order of the view and wraps', async () => {
  const page = await openSheet();
  await chooseFromColumnMenu(page, 'id', 'Sort descending');
  await seeCells(page, 'id', ['2000']);

  await press(page, 'Search');
  await page.getByLabel('Search this sheet').fill('0%_OFF');
  await see(page, /^1 of 4$/);
  await gridRow(page, 493).waitFor();
  expect(await highlights(page).textContent()).toBe('0%_off');

  await press(page, 'Previous match');
  await see(page, /^4 of 4$/);
  await gridRow(page, 1993).waitFor();
  await press(page, 'Next match', 'Next match');
  await see(page, /^2 of 4$/);

  await page.getByLabel('Search this sheet').fill('1999');
  await see(page, / of 2$/);
  await press(page, 'Search in All columns', 'customer');
  await see(page, /^1 of 1$/);

  await page.getByLabel('Search this sheet').fill('North');
  await see(page, 'No matches');
});

test('a selection stretches by its handle or the keys, adds up and copies', async () => {
  const page = await openSheet();
  const copied = async () => {
    await see(page, 'Copied');
    return page.evaluate('navigator.clipboard.readText()');
  };

  await tapCell(page, 2, 'region');
  const box = await (await findCell(page, 2, 'region')).boundingBox();
  await button(page, 'Cell menu').waitFor();
  await drag(
    page,
    { x: box.x + box.width, y: box.y + box.height },
    60,
    2 * box.height,
  );

  await page.getByLabel('Sum: 7.5').waitFor();
  await page.getByLabel('Average: 2.5').waitFor();
  await page.getByLabel('Count: 5').waitFor();
  await press(page, 'Copy');
  expect(await copied()).toBe('south\t1.50\nEast\t2.50\n\t3.50');

  await tapCell(page, 1, 'id');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Control+Shift+ArrowDown');
  await page.getByLabel('Sum: 2,000,999').waitFor();
  await gridRow(page, 2000).waitFor();

  await chooseFromColumnMenu(page, 'amount', 'Profile');
  await page.getByLabel('Maximum: 99.50').waitFor();
  await page.getByLabel('Distinct values: 100').waitFor();
});

test('flagged rows give their line and reason, and the row card shows every field', async () => {
  const lines = ORDERS.split('\n');
  lines[1500] = '1500,East';
  const page = await openSheet(lines.join('\n'));

  await press(page, '1 flagged row');
  expect(await button(page, 'Line 1,501').textContent()).toMatch(
    /fields|cells|columns|values/,
  );
  await press(page, 'Line 1,501', 'Row card');
  await see(page, 'Row 1,500');

  await press(page, 'Next');
  await page
    .getByRole('dialog', { name: 'Row 1,501' })
    .getByText('C11500')
    .waitFor();
});

test('a fling glides on, a touch stops it, and taps then land on the row that is shown', async () => {
  const page = await openSheet(ORDERS, { hasTouch: true });
  const session = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  const touch = (type, step, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: start + step / 100,
    });

  await touch('touchStart', 0, { x: 200, y: 700 });
  for (let step = 1; step <= 8; step++) {
    await touch('touchMove', step, { x: 200, y: 700 - step * 50 });
  }
  await touch('touchEnd', 8.1);

  // The finger itself moved nine rows.
  await page.waitForFunction(
    `document.querySelector('[role="rowheader"]').textContent > 40`,
  );
  await page.touchscreen.tap(200, 400);
  await page.touchscreen.tap(30, 400);
  const title = await page.getByRole('dialog').getAttribute('aria-label');
  const row = Number(title.replace('Row ', ''));
  await page
    .getByRole('dialog')
    .getByText(`C${9999 + row}`)
    .waitFor();
  await press(page, 'Close');

  const box = await gridRow(page, row).boundingBox();
  expect([box.y <= 400, box.y + box.height >= 400]).toEqual([true, true]);
});

test('2,000 columns are drawn a few at a time, to the last', async () => {
  const line = cell =>
    Array.from({ length: 2000 }, (_, column) => cell(column + 1)).join();
  const page = await openSheet(
    [
      line(column => `c${column}`),
      line(column => column),
      line(column => -column),
    ].join('\n'),
  );

  await turnWheel(page, 1e9, 0);
  await seeCells(page, 'c2000', ['2000', '-2000']);
  expect(await grid(page).getByRole('columnheader').count()).toBeLessThan(15);
});
