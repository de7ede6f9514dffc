import { readByDefault } from '../../../src/core/ask/scope/savedResults';
import { textNotes } from '../../../src/core/ask/scope/unionColumns';
import { openFolder } from './support';

const JANUARY = 'day,item,amount\n13/01/2025,pen,9.5\n14/01/2025,ink,100\n';

const withFebruary = rows =>
  openFolder({
    'sales 01.csv': JANUARY,
    'sales 02.csv': `day,item,amount\n${rows}`,
  });

test('same-shaped sheets are one table, matched by column name', async () => {
  const folder = await openFolder({
    'sales 01.csv': 'item,zip,amount,tip\npen,02134,1.5,\n',
    'sales 02.csv': 'Amount,Item,tip,zip\n2.255,ink,3,94110\n',
    'sales 03.csv': 'item,zip,amount,tip,sheet\npad,10001,4,5,A4\n',
  });

  expect(await folder.rows('FROM all_sales')).toEqual([
    ['sales 01', 'pen', '02134', 1.5, null, null],
    ['sales 02', 'ink', '94110', 2.255, 3, null],
    ['sales 03', 'pad', '10001', 4, 5, 'A4'],
  ]);
});

test('a saved answer is never stacked with the sheets that it came from', async () => {
  const { core, ids, offer, run, rows } =
    await withFebruary('20/02/2025,pad,1\n');

  await offer('FROM all_sales ORDER BY amount DESC LIMIT 2');
  const saved = await core.ask.save((await run()).id);
  ids.push(saved.id);

  expect(await rows('SELECT sum(amount) FROM all_sales')).toEqual([[110.5]]);
  expect(readByDefault(core.library.sheetsIn(saved.folderId))).toHaveLength(2);
  expect(readByDefault([saved])).toEqual([saved]);
});

test('one oddly named sheet does not rename the union', async () => {
  const folder = await openFolder({
    'March.csv': JANUARY,
    'sales 01.csv': JANUARY,
    'sales 02.csv': JANUARY,
  });

  expect(await folder.rows('SELECT count(*) FROM all_sales')).toEqual([[6]]);
});

test('a month of nothing but N/A leaves the amounts as numbers', async () => {
  const folder = await withFebruary('20/02/2025,pad,N/A\n21/02/2025,pen,N/A\n');

  expect(await folder.rows('SELECT max(amount) FROM all_sales')).toEqual([
    [100],
  ]);
});

test('a month that ends by the 12th takes the date order of the others', async () => {
  const folder = await withFebruary('01/02/2025,pad,1\n03/02/2025,pen,2\n');

  expect(await folder.rows('SELECT max(day) FROM all_sales')).toEqual([
    ['2025-02-03'],
  ]);
});

test('a month whose text spoils a column is named', async () => {
  const folder = await withFebruary(
    '20/02/2025,pad,1\n21/02/2025,pen,pending\n',
  );

  expect((await folder.scope()).tables.flatMap(textNotes)).toEqual([
    expect.stringContaining('“amount” holds text in sales 02'),
  ]);
});
