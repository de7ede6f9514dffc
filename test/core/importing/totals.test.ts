import { storedRowsSql } from '../../../src/core/storage/storedRowsSql';
import { openCore } from '../../support/core';
import { readBack } from './support';

const TABLE = 'name,qty,price\nAnn,10,2.5\nBob,25,3.5\nCy,7,4.5\n';

let core;
beforeAll(async () => (core = await openCore()));

async function importTable(csv, chunkBytes?) {
  const { sheet, flags } = await readBack(core, csv, chunkBytes);
  const rowsSql = storedRowsSql(await core.chunks.read(sheet.id));
  const [[quantity]] = await core.database.rows(
    `SELECT sum(v1)::DOUBLE FROM (${rowsSql})`,
  );

  return { quantity, reasons: flags.map(({ reason }) => reason) };
}

describe.each([undefined, 1])('in chunks of %s bytes', chunkBytes => {
  test.each([
    ['two sums', `${TABLE},42,10.5\n`],
    ['one sum, above a note', `${TABLE},42,\nSource: survey,,\n`],
    ['a caption', `${TABLE}Total 2024,42,10.5\n`],
    ['no id', 'id,qty\n1,10\n2,25\n3,7\n,42\n'],
  ])('sets aside a totals row with %s', async (_, csv) => {
    expect(await importTable(csv, chunkBytes)).toEqual({
      quantity: 42,
      reasons: [expect.stringContaining('left out of sums')],
    });
  });
});

test.each([
  ['another of its numbers is no sum', `${TABLE},42,3\n`, 84],
  ['only two rows are above it', 'name,qty\nAnn,10\nBob,20\n,30\n', 60],
  ['it is not exact', 'name,qty\nAnn,1000\nBob,500\nCy,700\n,2201\n', 4401],
  ['the sum has one digit', 'name,qty\nAnn,1\nBob,1\nCy,1\n,3\n', 6],
  ['other rows have no label', 'name,qty\nAnn,10\n,25\nCy,7\n,42\n', 84],
  ['the rows above cancel out', 'name,qty\nAnn,50\nBob,-50\nCy,50\n,50\n', 100],
])('flags but counts an unlabelled sum when %s', async (_, csv, quantity) => {
  expect(await importTable(csv)).toEqual({
    quantity,
    reasons: [expect.stringContaining('sums will include')],
  });
});

test.each([
  ['has no label and is no sum', `${TABLE},41,3\n`, 83],
  ['has a label and equals the sums', `${TABLE}Di,42,10.5\n`, 84],
])('counts a last row that %s', async (_, csv, quantity) => {
  expect(await importTable(csv)).toEqual({ quantity, reasons: [] });
});
