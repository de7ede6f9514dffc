import { guardedRows } from '../../../dev/headless/sql';
import { numbersAbove } from '../../../src/core/formulas/writing/autoSum';
import { Workspace } from '../../../src/core/sheets/Workspace';
import { openCore } from '../../support/core';
import { filteredTo, openSheet, ORDERS, sortedBy } from './openSheet';

let services;
beforeAll(async () => {
  services = await openCore();
});

test('dependents recalculate, in order', async () => {
  const sheet = await openSheet(services);
  await sheet.set('F1', '=B5*2');
  await sheet.set('B5', '=SUM(B:B)');
  await sheet.set('B2', '=B1+1');

  await sheet.set('B1', '20');

  expect(await sheet.values('B')).toEqual([20, 21, 10, 2]);
  expect(await sheet.shown('F1')).toBe('106');
});

test('a cycle is an error until it is broken', async () => {
  const sheet = await openSheet(services);
  await sheet.set('F1', '=IFERROR(F2,0)+1');
  await sheet.set('F2', '=F1+1');
  await sheet.set('B1', '=SUM(B:B)');

  for (const address of ['F1', 'F2', 'B1']) {
    expect((await sheet.edit(address)).typed).toEqual({
      kind: 'error',
      code: '#REF!',
      reason: 'This formula depends on its own result.',
    });
  }

  await sheet.set('F2', '5');
  expect(await sheet.shown('F1')).toBe('6');
});

test('a formula means the cells that were on screen', async () => {
  const sheet = await openSheet(services);
  const sorted = await sheet.view(sortedBy(1, true));
  await sheet.set('F1', '=A1', sorted);
  await sheet.set('F2', '=SUM(B1:B2)', sorted);
  await sheet.set('F3', '=INDEX(A:A,4)&MATCH(2,B:B,0)', sorted);
  await sheet.set(
    'F4',
    '=SUM(C:C)',
    await sheet.view(filteredTo(0, 'Desk', 'Vase')),
  );

  await sheet.set('B3', '0');

  expect(await Promise.all(['F1', 'F2', 'F3', 'F4'].map(sheet.shown))).toEqual([
    'lamp',
    '3',
    'Desk3',
    '257.25',
  ]);
  expect(await sheet.formulaIn('F1')).toEqual({
    text: '=A3',
    isFromOtherView: false,
  });
  expect(await sheet.formulaIn('F2')).toEqual({
    text: '=SUM(B1:B2)',
    isFromOtherView: true,
  });
});

test('a formula shown under a filter can be saved again without changing its meaning', async () => {
  const sheet = await openSheet(services, ORDERS, 'sales');
  await sheet.set('B5', '100');
  await sheet.set('F1', '=B1+B4+SUM(B1:B2)+B5');

  const filtered = await sheet.view(filteredTo(0, 'Vase'));
  const { text } = await sheet.formulaIn('F1', filtered);
  await sheet.set('F2', text, filtered);

  expect(text).toBe('=sales!B1+B1+SUM(sales!B1:B2)+B2');
  expect([await sheet.shown('F1'), await sheet.shown('F2')]).toEqual([
    '109',
    '109',
  ]);
});

test('long ranges keep their filter and their order', async () => {
  const numbers = Array.from({ length: 1000 }, (_, at) => at + 1);
  const sheet = await openSheet(
    services,
    `n,odd\n${numbers.map(n => `${n},${n % 2}\n`).join('')}`,
  );
  const odd = await sheet.view({
    ...filteredTo(1, '1'),
    sort: sortedBy(0, true).sort,
  });

  await sheet.set('A1001', '0.5');
  await sheet.set('C1', '=SUMIF(A:A,">10")&" "&SUM(A2:A501)', odd);
  await sheet.set('C2', '=SUM(A1:A499-A2:A500)&" "&COUNT(A:B)', odd);
  await sheet.set('C3', '=MATCH(995,A:A,0)', odd);

  expect(await Promise.all(['C1', 'C2', 'C3'].map(sheet.shown))).toEqual([
    '249975 249001.5',
    '998 1000',
    '3',
  ]);
});

test('a total among the rows of a sorted view is not a cycle', async () => {
  const sheet = await openSheet(services);
  await sheet.set('B1', '=SUM(B1:B2)', await sheet.view(sortedBy(1)));

  expect(await sheet.shown('B1')).toBe('3');
});

test('a reference to another sheet follows edits and renames, and breaks on a delete', async () => {
  const { id: folderId } = await services.library.createFolder('Shop');
  const sheet = await openSheet(services, ORDERS, 'orders', folderId);
  const rates = await openSheet(
    services,
    'item,rate\nDesk,5\nVase,7\n',
    'tax rates',
    folderId,
  );

  await sheet.set('B5', "=VLOOKUP(A2,'Tax Rates'!A:B,2,FALSE)");
  await sheet.addColumn("=IFNA(VLOOKUP(A1,'tax rates'!A:B,2,FALSE),0)");
  await services.library.updateSheet(rates.id, { name: 'vat' });
  await rates.set('B1', '=B2+0.5');

  expect(await sheet.shown('B5')).toBe('7.5');
  expect(await sheet.values('E')).toEqual([0, 7.5, 0, 7]);
  expect((await sheet.formulaIn('B5')).text).toBe(
    '=VLOOKUP(A2,vat!A:B,2,FALSE)',
  );

  await services.library.deleteSheet(rates.id);
  expect(await sheet.shown('B5')).toBe('#REF!');
  expect(await sheet.values('E')).toEqual(Array(4).fill('#REF!'));
});

test('of many values, a cell takes the one in its own row', async () => {
  const sheet = await openSheet(services);
  await sheet.set('E4', '=B:B*C:C');

  expect(await sheet.shown('E4')).toBe('14.5');
});

test('a refill that fails is reported for its own sheet, and tried again', async () => {
  const { overlays, ports } = services;
  const sheet = await openSheet(services);
  await sheet.addColumn('=B1*2');

  const sync = jest
    .spyOn(ports.files, 'sync')
    .mockRejectedValue(new Error('ENOSPC'));
  await sheet.set('B1', '5');
  await expect(overlays.settled(undefined, [sheet.id])).rejects.toThrow(
    'ENOSPC',
  );
  await overlays.settled(undefined, ['another']);

  sync.mockRestore();
  expect(await sheet.values('E')).toEqual([10, 2, 20, 4]);
});

describe('formula columns', () => {
  test('sort, filter and add up like any other, and follow edits', async () => {
    const sheet = await openSheet(services);
    await sheet.addColumn('=B1*C1', 'total');
    await sheet.addColumn('=ROUND(E2/SUM(E:E),2)', 'share');

    expect(await sheet.texts('E', await sheet.view(sortedBy(4)))).toEqual([
      '1.00',
      '14.50',
      '59.97',
      '250.00',
    ]);
    expect(
      await sheet.texts('A', await sheet.view(filteredTo(4, '1.00'))),
    ).toEqual(['lamp']);

    await sheet.set('B2', '0.0001');
    expect(await sheet.values('E')).toEqual([59.97, 0.025, 1, 14.5]);
    expect(await sheet.values('F')).toEqual([0.79, 0, 0.01, 0.19]);
  });

  test('answer questions, with edits and without margin cells', async () => {
    const sheet = await openSheet(services, ORDERS, 'asked');
    await sheet.addColumn('=B1*C1', 'total');
    await sheet.set('E5', '=SUM(E:E)');
    await sheet.set('A2', 'Table');
    await sheet.set('B2', '2');

    const sql = "SELECT sum(total) FROM asked WHERE item <> 'Desk'";
    expect((await guardedRows(services, [sheet.id], sql)).rows).toEqual([
      [575.47],
    ]);
  });

  test('can be changed, removed and brought back', async () => {
    const sheet = await openSheet(services);
    await sheet.addColumn('=B1*2', 'double');
    await sheet.addColumn('=UPPER(A1)', 'loud');
    await sheet.set('A5', '=E1&F1');
    const [{ col }] = (await sheet.snapshot()).edits.columns;

    await services.editor.columns.save(sheet.id, {
      col,
      name: 'due',
      formula: '=D1+1',
    });
    expect(await sheet.values('E')).toEqual([
      '2024-01-06',
      '2024-03-01',
      '2024-01-01',
      '2024-07-15',
    ]);

    await services.editor.columns.remove(sheet.id, col);
    expect(await sheet.values('E')).toEqual(['LAMP', 'DESK', 'LAMP', 'VASE']);
    expect((await sheet.formulaIn('A5')).text).toBe('=#REF!&E1');
    expect(await sheet.shown('A5')).toBe('#REF!');

    await services.editor.undo(sheet.id);
    await services.editor.undo(sheet.id);
    expect(await sheet.shown('A5')).toBe('6LAMP');
  });

  test('leave no trace when cancelled', async () => {
    const sheet = await openSheet(services);
    const { folder } = await sheet.snapshot();
    const files = await services.ports.files.list(folder);

    const { state } = services.overlays.recalculator;
    const controller = new AbortController();
    const stop = state.subscribe(
      () => state.get().filling?.progress > 0.3 && controller.abort(),
    );
    const saving = services.editor.columns.save(
      sheet.id,
      { name: 'x', formula: '=B1' },
      controller,
    );

    await expect(saving.finally(stop)).rejects.toMatchObject({
      name: 'Cancelled',
    });
    expect((await sheet.snapshot()).columns).toHaveLength(4);
    expect(await services.ports.files.list(folder)).toEqual(files);
  });

  test.each([
    ['=B2-B1', /one row at a time/],
    ['=SUM($B$1:B1)', /one row at a time/],
    ['=B:B*C:C', /many values for each row/],
    ['=1+LARGE(B:B,B1)', /LARGE can’t fill a column/],
    ['=TEXT(B1,"# ?/?")', /TEXT can’t fill a column/],
  ])('refuse %s', async (formula, reason) => {
    const sheet = await openSheet(services);
    await expect(sheet.addColumn(formula)).rejects.toThrow(reason);
  });
});

test('AutoSum finds the unbroken numbers above a cell', async () => {
  const sheet = await openSheet(services, 'k,n\na,1\nb,n/a\nc,3\nd,4\ne,5\n');
  await sheet.set('D2', '8');
  await sheet.set('D3', '9');

  const run = async (col, position, view?) => {
    const above = {
      sheet: await sheet.snapshot(),
      table: await sheet.view(view),
      col,
    };
    return numbersAbove({ ...above, work: new Workspace(services) }, position);
  };

  expect(await run(1, 4)).toEqual({ first: 2, last: 3 });
  expect(await run(1, 7)).toEqual({ first: 2, last: 4 });
  expect(await run(1, 5, sortedBy(0, true))).toEqual({ first: 4, last: 4 });
  expect(await run(1, 2, filteredTo(0, 'a', 'e'))).toEqual({
    first: 0,
    last: 1,
  });
  expect(await run(3, 3)).toEqual({ first: 1, last: 2 });
  expect(await run(0, 5)).toBe(null);
  expect(await run(1, 0)).toBe(null);
});
