import { openCore } from '../../support/core';
import { readBack } from './support';

let core;
beforeAll(async () => (core = await openCore()));

test.each([' ', '\t', ','])(
  'reads the output of write.table with separator %j',
  async separator => {
    const table = '"name"|"qty"\n"1"|"Ann Lee"|3\n"2"|"Bob"|NA\n';
    const sheet = await readBack(core, table.replaceAll('|', separator));

    expect(sheet).toMatchObject({
      names: ['Column 1', 'name', 'qty'],
      rows: [
        [1, 'Ann Lee', 3],
        [2, 'Bob', 'NA'],
      ],
      flags: [],
    });
  },
);

test('flags the first row when it assumes unquoted row names', async () => {
  const { names, flags } = await readBack(
    core,
    'before\tafter\nACTB\t1.5\t2\nTP53\t3\t4\n',
  );

  expect(names).toEqual(['Column 1', 'before', 'after']);
  expect(flags).toEqual([
    { row: 0, line: 2, reason: expect.stringContaining('row names') },
  ]);
});

test.each([
  ['a trailing separator', 'name\tqty\nAnn\t3\t\nBob\t4\t\n'],
  ['an unquoted decimal comma', 'name,qty\nAnn,3,5\nBob,4,5\n'],
  ['a repeated first cell', 'name\tqty\nAnn\t3\tx\nAnn\t4\ty\n'],
])('does not shift the header of rows with %s', async (_, csv) => {
  const { names } = await readBack(core, csv);
  expect(names.slice(0, 2)).toEqual(['name', 'qty']);
});
