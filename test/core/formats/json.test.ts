import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { flaggedRows } from '../../../dev/headless/plainSheet';
import { openCore } from '../../support/core';
import { openAll } from './support';

let core;
beforeAll(async () => (core = await openCore()));

const open = async (text, name = 'data.json', chunkBytes?) =>
  (await openAll(core, name, text, chunkBytes))[0];

const lines = records =>
  records.map(record => JSON.stringify(record)).join('\n');
const pretty = value => JSON.stringify(value, null, '\t');

const RECORDS = [
  { id: 1, note: 'a "],[{" \\' },
  { id: 2, note: 'é\n🙂' },
  { id: 3, note: null },
];

test.each([
  ['JSON Lines', lines(RECORDS)],
  [
    'JSON Lines with CRLF and blank lines',
    `\r\n${lines(RECORDS).replaceAll('\n', ' \r\n\r\n')}`,
  ],
  ['an array on one line', JSON.stringify(RECORDS)],
  ['an indented array', pretty(RECORDS).replaceAll('\n', '\r\n')],
  ['indented objects in a row', RECORDS.map(pretty).join('\n')],
  [
    'objects with commas and no brackets',
    lines(RECORDS).replaceAll('\n', ',\n'),
  ],
  ['pages of arrays', lines([RECORDS.slice(0, 2), RECORDS.slice(2)])],
  [
    'a deep wrapper',
    pretty({ 'é[': '[{', tags: [1], hits: { hits: RECORDS }, next: [] }),
  ],
  ['UTF-16', Buffer.from(`\uFEFF${pretty({ é: RECORDS })}`, 'utf16le')],
  ['a gzipped wrapper', gzipSync(pretty({ data: RECORDS }))],
])('reads %s, whatever the chunk size', async (_, text) => {
  const { names, rows } = await open(text, 'export.txt', 1);

  expect(names).toEqual(['id', 'note']);
  expect(rows).toEqual(RECORDS.map(Object.values));
});

describe('records that hold few of the known keys', () => {
  const FULL_RECORD = '{"a":1,"b":2,"a_key_longer_than_any_later_record":3}';
  const openAfterFullRecord = text =>
    open(`${FULL_RECORD}\n${text}\n`, 'data.jsonl', 1);

  test('fill only their own columns', async () => {
    const { rows } = await openAfterFullRecord('{"b":4}\n{"b":5,"a":6}\n{}');

    expect(rows.slice(1)).toEqual([
      [null, 4, null],
      [6, 5, null],
      [null, null, null],
    ]);
  });

  test('can add a column', async () => {
    const { rows } = await openAfterFullRecord('{"b":4,"c":5}');

    expect(rows[1]).toEqual([null, 4, null, 5]);
  });

  test('keep the last value of a repeated key', async () => {
    const { rows } = await openAfterFullRecord('{"b":4,"b":5}');

    expect(rows[1]).toEqual([null, 5, null]);
  });
});

test('flattens objects, and keeps arrays and look-alike strings as text', async () => {
  const records = [
    { a: { b: 1, 'c/~': { d: true } }, list: [1, { x: 2 }], raw: '{"b":1}' },
    { a: 'none', list: [], raw: { b: 2 } },
  ];
  const { names, rows } = await open(lines(records), 'data.jsonl', 1);

  expect(names).toEqual(['a.b', 'a.c/~.d', 'list', 'raw', 'a', 'raw.b']);
  expect(rows).toEqual([
    [1, true, '[1,{"x":2}]', '{"b":1}', null, null],
    [null, null, '[]', null, 'none', 2],
  ]);
});

test('keeps apart keys that differ only in case or in their dots', async () => {
  const { names, rows } = await open(
    `[{"id":1,"ID":2,"a.b":3,"a":{"b":4},"":5,"it's":6}]`,
  );

  expect(names).toEqual(['id', 'ID 2', 'a.b', 'a.b 2', 'Column 5', "it's"]);
  expect(rows).toEqual([[1, 2, 3, 4, 5, 6]]);
});

test('keeps objects as text past twelve levels', async () => {
  const nested = (levels, inner) =>
    '{"a":'.repeat(levels) + inner + '}'.repeat(levels);
  const { names, rows } = await open(
    `[${nested(14, 1)},${nested(13, 2)}]`,
    'a.json',
    1,
  );

  expect(names).toEqual([`${'a.'.repeat(11)}a`]);
  expect(rows.flat()).toEqual([nested(2, 1), nested(1, 2)]);
});

test('keeps long integers exact', async () => {
  const ids = ['9007199254740993', '-123456789012345678901234567890'];
  const { rows } = await open(
    `[${ids.map(id => `{"id":${id},"all":[${id}]}`)}]`,
  );

  expect(rows).toEqual(ids.map(id => [id, `[${id}]`]));
});

test('takes the last of a repeated key, and text that ends in half an emoji', async () => {
  const text = String.raw`[{"a":"x"},{"a":"old","a":"new"},{"a":"cut \\ud83d \ud83d"}]`;
  expect((await open(text, 'data.json', 1)).rows.flat()).toEqual([
    'x',
    'new',
    'cut \\ud83d \uFFFD',
  ]);
});

test('reads arrays of cells under their header, and bare values', async () => {
  const table = await open(
    '[["town","people"],["Quillby",41],["Ossery",7,"new"]]',
    'a.json',
    1,
  );
  expect(table.names).toEqual(['town', 'people', 'Column 3']);
  expect(table.rows).toEqual([
    ['Quillby', 41, null],
    ['Ossery', 7, 'new'],
  ]);

  expect(await open('[3, 4.5]')).toMatchObject({
    names: ['value'],
    rows: [[3], [4.5]],
  });
});

test('reads an object with no list of records as one row', async () => {
  expect((await open('{"a":1,"b":[2,3]}')).rows).toEqual([[1, '[2,3]']]);
});

test('makes a sheet of each list in a wrapper, but for small details', async () => {
  const many = key => Array.from({ length: 40 }, (_, at) => ({ [key]: at }));
  const sheets = await openAll(
    core,
    'graph.json',
    pretty({ paging: [{ next: 2 }], nodes: many('id'), links: many('to') }),
  );

  expect(
    sheets.map(({ name, names, rowCount }) => [name, names, rowCount]),
  ).toEqual([
    ['nodes', ['id'], 40],
    ['links', ['to'], 40],
  ]);
});

test('finds a list that lies behind a very long one', async () => {
  const images = new Array(170).fill({ data: 'x'.repeat(100_000) });
  const labels = new Array(1000).fill({ label: 'wren' });
  const sheets = await openAll(
    core,
    'set.json',
    JSON.stringify({ images, labels }),
  );

  expect(sheets.map(sheet => sheet.rowCount)).toEqual([170, 1000]);
});

test('keeps and flags a bad line of JSON Lines', async () => {
  const sheet = await open(
    '{"a":1}\r\n{"a":2}\r\n\r\noops\r\n{"a":3}\r\n{"a":',
    'a.jsonl',
    12,
  );

  expect(sheet.names).toEqual(['a', 'unread line']);
  expect(sheet.rows).toEqual([
    [1, null],
    [2, null],
    [null, 'oops'],
    [3, null],
    [null, '{"a":'],
  ]);
  expect(
    (await flaggedRows(core, sheet.id, 9)).map(({ line }) => line),
  ).toEqual([4, 6]);
});

describe.each([1, 1000])('in chunks of %i bytes, a refusal', chunkBytes => {
  const deep = `${'['.repeat(70)}${']'.repeat(70)}`;

  test.each([
    ['[\n{"a":1},\n{\n"a":\noops\n}]', 'broken at line 5'],
    ['[\n{"a":1}\n{"a":2}\n]', 'broken at line 3'],
    ['[\n{"a":1},\n{"a":"open},\n{"a":3}]', 'broken at line 3'],
    ['[\n{"a":1,\n{"a":2},\n{"a":3}\n]\n', 'broken at line 3'],
    ['[{"a":1}]\n\nmore', 'broken at line 3'],
    ['{\n"é":1,\n"data":\n[\n{"a":1},\n{"a":?}]}', 'broken at line 6'],
    ['\n// exported\n[]', 'broken at line 2'],
    ['[\n{"a":1},\n{"a":2}', 'stops unfinished at line 3'],
    ['{"data":[\n{"a":1},\n{"a":"b', 'stops unfinished at line 3'],
    [`[{"a":1},\n{"a":${deep}}]`, 'Line 2 is nested more than 64 levels'],
    [' [ ]\n', 'no records'],
  ])('of %j says "%s"', (text, message) =>
    expect(open(text, 'data.json', chunkBytes)).rejects.toThrow(message),
  );
});

describe('the nesting limit of JSON Lines', () => {
  const buildLine = depth =>
    `{"a":${'['.repeat(depth - 1)}"[{"${']'.repeat(depth - 1)}}`;

  test('allows 64 levels', async () => {
    const { rowCount } = await open(`{"a":1}\n${buildLine(64)}`, 'a.jsonl');
    expect(rowCount).toBe(2);
  });

  test('refuses 65 levels and names the line', () =>
    expect(open(`{"a":1}\n${buildLine(65)}`, 'a.jsonl', 1)).rejects.toThrow(
      'Line 2 is nested more than 64 levels',
    ));
});

test('refuses records with more keys than a sheet has columns', async () => {
  const records = Array.from({ length: 5001 }, (_, at) => ({
    [`key${at}`]: 1,
  }));
  await expect(open(lines(records))).rejects.toThrow('5,000');
});

test('any records give the cells that JSON.parse finds', async () => {
  const key = fc.constantFrom('a', 'b', 'c');
  const text = fc.string({
    unit: fc.constantFrom(...'{}[]",\\\n é'),
    maxLength: 5,
  });
  const { object } = fc.letrec(tie => ({
    value: fc.oneof(
      { maxDepth: 3 },
      text.map(rest => `${rest}x`),
      fc.array(text, { maxLength: 2 }),
      fc.constant(null),
      tie('object'),
    ),
    object: fc.dictionary(key, tie('value'), { maxKeys: 3 }),
  }));

  const cellsOf = (value, path = []) => {
    if (typeof value === 'string' || Array.isArray(value)) {
      return [
        [path.join('.'), Array.isArray(value) ? JSON.stringify(value) : value],
      ];
    }
    return Object.entries(value ?? {}).flatMap(([name, inner]) =>
      cellsOf(inner, [...path, name]),
    );
  };

  await fc.assert(
    fc.asyncProperty(
      fc.array(object, { minLength: 2, maxLength: 6 }),
      fc.constantFrom(lines, pretty),
      fc.integer({ min: 1, max: 150 }),
      async (objects, write, chunkBytes) => {
        const records = objects.map((fields: object) => ({
          id: 'x',
          ...fields,
        }));
        const { names, rows } = await open(
          write(records),
          'data.json',
          chunkBytes,
        );

        const filled = row =>
          names
            .map((name, at) => [name, row[at]])
            .filter(([, cell]) => cell !== null && cell !== '{}');
        expect(rows.map(filled).map(Object.fromEntries)).toEqual(
          records.map(record => Object.fromEntries(cellsOf(record))),
        );
      },
    ),
    { seed: 5, numRuns: 12 },
  );
});
