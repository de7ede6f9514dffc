import fc from 'fast-check';
import { readdirSync, rmSync } from 'node:fs';
import { MAX_LOOSE_EDITS } from '../../../src/core/editing/recalculation/tidyCopies';
import { openCore, testPorts } from '../../support/core';
import { filteredTo, openSheet, sheetIn, sortedBy } from './openSheet';

let services;
beforeAll(async () => {
  services = await openCore();
});

const ROWS = MAX_LOOSE_EDITS + 20;
const numbers = Array.from({ length: ROWS }, (_, row) => row + 1);
const COUNTED = `n,label\n${numbers.map(n => `${n},row ${n}\n`).join('')}`;
const negateAll = () =>
  numbers.map((n, row) => ({ row, col: 0, input: `-${n}` }));

test('an edit stays with its row under a sort or filter, and does not re-sort the open view', async () => {
  const sheet = await openSheet(services);
  const open = await sheet.view(sortedBy(1));
  await sheet.texts('B', open);

  await sheet.set('B2', '99');

  expect(await sheet.texts('B', open)).toEqual(['99', '2', '3', '10']);
  expect(await sheet.texts('A', await sheet.view(sortedBy(1, true)))).toEqual([
    'Desk',
    'lamp',
    'Lamp',
    'Vase',
  ]);
  expect(await sheet.texts('A', await sheet.view(filteredTo(1, '99')))).toEqual(
    ['Desk'],
  );
});

test('nothing typed is lost, whatever the column holds', async () => {
  const sheet = await openSheet(services);

  await sheet.set('B1', '1.5');
  await sheet.set('B2', "it's '); --\0");
  await sheet.set('C1', '0.12345');
  await sheet.set('C2', '$1,200');
  await sheet.set('D1', '2024-03-01 08:30');
  await sheet.set('A1', "'=1+1");

  expect(await sheet.values('B')).toEqual([1.5, "it's '); --\0", 10, 2]);
  expect(await sheet.texts('B')).toEqual(['1.5', "it's '); --\0", '10', '2']);
  expect(await sheet.texts('C')).toEqual(['0.12345', '$1,200', '0.10', '7.25']);
  expect(await sheet.calculate('=SUM(C:C)')).toBe('1207.47345');
  expect(await sheet.calculate('=HOUR(D1)&A1')).toBe('8=1+1');
});

test('input is read in the notation of its column', async () => {
  const sheet = await openSheet(
    services,
    'sum;day\n1.234,50;25/12/2023\n7,25;13/01/2024\n',
  );

  await sheet.set('A1', '2.000');
  await sheet.set('B1', '01/02/2024');

  expect(await sheet.values('A')).toEqual([2000, 7.25]);
  expect(await sheet.values('B')).toEqual(['2024-02-01', '2024-01-13']);
});

test('imported text that starts with = is never evaluated', async () => {
  const sheet = await openSheet(services, 'a,b\n=1+1,1\nx,2\n');
  expect(await sheet.calculate('=A1')).toBe('=1+1');
});

test('undo, redo and put back', async () => {
  const sheet = await openSheet(services);
  const { editor, library } = services;
  await sheet.set('B1', '4');
  await sheet.set('B1', '');

  expect((await sheet.values('B'))[0]).toBe(null);
  await editor.undo(sheet.id);
  expect((await sheet.values('B'))[0]).toBe(4);
  await editor.undo(sheet.id);
  expect(library.sheet(sheet.id).edited).toBe(false);

  await editor.redo(sheet.id);
  await sheet.putBack('B1');
  expect((await sheet.values('B'))[0]).toBe(3);
  expect(editor.history(sheet.id).state.get()).toEqual({
    canUndo: true,
    canRedo: false,
  });
});

test('an edit that cannot be stored is not shown', async () => {
  const sheet = await openSheet(services);
  await services.overlays.settled();
  jest
    .spyOn(services.ports.store, 'commit')
    .mockRejectedValueOnce(new Error('disk is full'));

  await expect(sheet.set('B1', '4')).rejects.toThrow('disk is full');
  expect(await sheet.values('B')).toEqual([3, 1, 10, 2]);
});

test('margin cells stay out of the rows and of whole columns', async () => {
  const sheet = await openSheet(services);

  await sheet.set('B5', '=SUM(B:B)');
  await sheet.set('F2', '2024-05-06');

  expect(await sheet.values('B')).toEqual([3, 1, 10, 2]);
  expect(await sheet.calculate('=SUM(B:B)&" "&SUM(B1:B5)')).toBe('16 32');
  expect((await sheet.snapshot()).margin).toEqual([
    { row: 1, col: 5, text: '2024-05-06', type: 'date', value: '2024-05-06' },
    { row: 4, col: 1, text: '16', type: 'number', value: 16 },
  ]);
});

test('edits, totals and formula columns follow rows that arrive later', async () => {
  const sheet = await openSheet(services);
  const { chunks } = await services.chunks.read(sheet.id);
  await services.chunks.commit(sheet.id, chunks.slice(0, 1), {});
  const foot = chunks[0].rowCount + 1;

  await sheet.set('B1', '100');
  await sheet.set(`B${foot}`, '=SUM(B:B)');
  await sheet.set('E1', `=B${foot}*2`);
  await sheet.addColumn('=B1+1');
  await services.chunks.commit(sheet.id, chunks, {});

  expect(foot).toBeLessThan(5);
  expect(await sheet.values('B')).toEqual([100, 1, 10, 2]);
  expect(await sheet.values('E')).toEqual([101, 2, 11, 3]);
  expect([await sheet.shown('B5'), await sheet.shown('F1')]).toEqual([
    '113',
    '226',
  ]);
  expect((await sheet.formulaIn('F1')).text).toBe('=B5*2');
});

test('everything outlasts a restart, even without its working copies', async () => {
  const ports = testPorts();
  const first = await openCore(ports);
  const { id, addColumn, set, snapshot } = await openSheet(first, COUNTED);

  await first.editor.setCells(id, negateAll());
  await addColumn('=A1*2');
  const { folder } = await snapshot();
  await set('E1', '=SUM(C:C)');
  await first.close();

  const copies = readdirSync(folder).filter(name => name.startsWith('copy-'));
  copies.forEach(name => rmSync(`${folder}/${name}`));
  const sheet = sheetIn(await openCore(ports), id);

  expect(copies.length).toBeGreaterThan(1);
  expect(await sheet.values('C')).toEqual(numbers.map(n => -2 * n));
  expect(await sheet.shown('E1')).toBe(String(-ROWS * (ROWS + 1)));
});

test('any run of edits reads back, whether loose or in working copies', async () => {
  const sheet = await openSheet(services, COUNTED);
  const original = [numbers.map(String), numbers.map(n => `row ${n}`)];
  const expected = original.map(column => [...column]);

  const cell = fc.record({
    row: fc.nat(ROWS - 1),
    col: fc.nat(1),
    input: fc.constantFrom(
      null,
      null,
      '',
      '7',
      '-0.125',
      '1e30',
      'n/a',
      '2024-01-01',
      'a"b',
    ),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(cell, { maxLength: 150, size: 'max' }),
      async cells => {
        await services.editor.setCells(sheet.id, cells);
        for (const { row, col, input } of cells) {
          expected[col][row] = (input ?? original[col][row]) || null;
        }

        expect([await sheet.texts('A'), await sheet.texts('B')]).toEqual(
          expected,
        );
        expect(await sheet.values('A')).toEqual(
          expected[0].map(text => Number(text) || text),
        );
      },
    ),
    { seed: 7, numRuns: 12 },
  );
  expect((await sheet.snapshot()).edits.copies.size).toBeGreaterThan(0);
});
