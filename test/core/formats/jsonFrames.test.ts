import { gzipSync } from 'node:zlib';
import { openCore } from '../../support/core';
import { openAll } from './support';

let core;
beforeAll(async () => (core = await openCore()));

async function importJson(content, chunkBytes?) {
  const [{ names, rows }] = await openAll(
    core,
    'frame.json',
    content,
    chunkBytes,
  );
  return { names, rows };
}

const NAMES = ['id', 'note', 'price'];
const ROWS = [
  [7, 'a "],[{": \\', 1.5],
  [8, 'é\n', null],
  [9, null, 3],
];

const mapColumns = toColumn =>
  Object.fromEntries(
    NAMES.map((name, index) => [name, toColumn(ROWS.map(row => row[index]))]),
  );
const RECORDS = ROWS.map(([id, note, price]) => ({ id, note, price }));
const COLUMN_OBJECTS = mapColumns(cells => ({ ...cells }));

describe.each([
  ['objects of cells', COLUMN_OBJECTS],
  ['arrays of cells', mapColumns(cells => cells)],
  ['records keyed by position', { ...RECORDS }],
  ['columns, index and data', { columns: NAMES, index: [0, 1, 2], data: ROWS }],
  ['column names beside rows', { count: 3, columns: NAMES, rows: ROWS }],
])('an object of %s', (_, frame) => {
  const expected = { names: NAMES, rows: ROWS };

  test('is read as a table', async () => {
    expect(await importJson(JSON.stringify(frame))).toEqual(expected);
  });

  test('is read alike when indented and cut into single rows', async () => {
    const indented = JSON.stringify(frame, null, '\t').replaceAll('\n', '\r\n');
    expect(await importJson(indented, 1)).toEqual(expected);
  });
});

test.each([
  ['gzip', text => gzipSync(text)],
  ['UTF-16', text => Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ['Windows-1252', text => Buffer.from(text, 'latin1')],
])('reads a frame in %s', async (_, encode) => {
  const { rows } = await importJson(encode(JSON.stringify(COLUMN_OBJECTS)));
  expect(rows).toEqual(ROWS);
});

test.each([
  '{"age":{"Ann":31,"Bob":45},"city":{"Ann":"Oslo","Bob":"Rome"}}',
  '{"Ann":{"age":31,"city":"Oslo"},"Bob":{"age":45,"city":"Rome"}}',
  '{"index":["Ann","Bob"],"columns":["age","city"],"data":[[31,"Oslo"],[45,"Rome"]]}',
])('keeps the row labels of %s', async text => {
  expect(await importJson(text)).toEqual({
    names: ['index', 'age', 'city'],
    rows: [
      ['Ann', 31, 'Oslo'],
      ['Bob', 45, 'Rome'],
    ],
  });
});

test('keeps row labels apart from a column named index', async () => {
  const { rows } = await importJson('{"index":{"5":"a","9":"b"}}');
  expect(rows).toEqual([
    [5, 'a'],
    [9, 'b'],
  ]);
});

test('reads a frame with NaN and a trailing comma', async () => {
  const { rows } = await importJson('{"a":[1,NaN],"b":["x","y",],}');
  expect(rows).toEqual([
    [1, 'x'],
    ['NaN', 'y'],
  ]);
});

test('does not take a first array with a missing value for a header', async () => {
  const values = [
    ['Ann', null],
    ['Bob', 3],
  ];
  expect((await importJson(JSON.stringify(values))).rows).toEqual(values);
});

test('never pairs cells that have different row labels', async () => {
  expect(await importJson('{"a":{"0":1,"1":2},"b":{"1":4,"0":3}}')).toEqual({
    names: ['index', '0', '1'],
    rows: [
      ['a', 1, 2],
      ['b', 3, 4],
    ],
  });
});

test.each([
  ['arrays of different lengths', '{"a":[1,2],"b":[3]}', ['[1,2]', '[3]']],
  ['objects with different keys', '{"a":{"x":1},"b":{"y":2}}', [1, 2]],
])('reads an object of %s as one row', async (_, text, expectedRow) => {
  expect((await importJson(text)).rows).toEqual([expectedRow]);
});

test('does not pair a list of records with another list of its length', async () => {
  const text = '{"tags":["x","y"],"items":[{"id":1},{"id":2}]}';
  expect(await importJson(text)).toEqual({ names: ['id'], rows: [[1], [2]] });
});

test('reads a frame that is larger than a row may be', async () => {
  const id = Array.from({ length: 170 }, (_, index) => index);
  const text = id.map(index => `${index}`.padEnd(100_000, 'x'));
  const { rows } = await importJson(JSON.stringify({ id, text, copy: id }));

  expect(rows.map(row => [row[0], parseInt(row[1], 10), row[2]])).toEqual(
    id.map(index => [index, index, index]),
  );
});

test('names the line at which a frame is cut off', async () => {
  await expect(importJson('{"a":[1,2,3],\n"b":[4,5')).rejects.toThrow(
    'stops unfinished at line 2',
  );
});
