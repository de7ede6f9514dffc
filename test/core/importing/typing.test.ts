import fc from 'fast-check';
import { storedRowsSql } from '../../../src/core/storage/storedRowsSql';
import { openCore } from '../../support/core';
import { describeSheet, readBack } from './support';

/** Each column: its type, then pairs of a cell and the value that it must give. */
const COLUMNS = {
  integers: [
    'number',
    '1',
    1,
    '-20',
    -20,
    ' 7 ',
    7,
    '999999999999999',
    999999999999999,
  ],
  decimals: ['number', '1.50', 1.5, '.5', 0.5, '2', 2, '-0.125', -0.125],
  exponents: [
    'number',
    '1.5e-7',
    1.5e-7,
    '1E+05',
    1e5,
    '0.30000000000000004',
    0.30000000000000004,
  ],
  placeholders: [
    'number',
    '4',
    4,
    'N/A',
    'N/A',
    'NULL',
    'NULL',
    '#DIV/0!',
    '#DIV/0!',
    'Total',
    'Total',
  ],
  dollars: [
    'number',
    '$1,200.50',
    1200.5,
    '-$3',
    -3,
    '($40.25)',
    -40.25,
    '$ -',
    '$ -',
    'USD 5',
    5,
  ],
  euros: [
    'number',
    '1.234,50 €',
    1234.5,
    '1\u00a0234,5',
    1234.5,
    '€-2,25',
    -2.25,
    '7-',
    -7,
  ],
  grouped: [
    'number',
    '12,34,567',
    1234567,
    "1'000.5",
    1000.5,
    '−8',
    -8,
    '+4',
    4,
  ],
  percents: [
    'number',
    '12%',
    0.12,
    '7.5 %',
    0.075,
    '-100%',
    -1,
    '0.05%',
    0.0005,
    '0%',
    0,
  ],
  fullWidth: ['number', '１２．５', 12.5, '3', 3],
  zips: ['text', '12345', '12345', '00501', '00501'],
  cards: ['text', '1', '1', '4111111111111111', '4111111111111111'],
  phones: [
    'text',
    '+441632960001',
    '+441632960001',
    '+12025550143',
    '+12025550143',
  ],
  addresses: [
    'text',
    '192.168.100.200',
    '192.168.100.200',
    '10.100.120.130',
    '10.100.120.130',
  ],
  versions: ['text', '1.2.10', '1.2.10', '3.1.12', '3.1.12'],
  lenient: ['text', '1', '1', '1_000', '1_000', '0x1F', '0x1F'],
  bools: ['bool', 'true', true, 'FALSE', false, 'True', true],
  days: [
    'date',
    '2024-01-05',
    '2024-01-05',
    '2024/1/6',
    '2024-01-06',
    '0000-00-00',
    '0000-00-00',
  ],
  named: [
    'date',
    '5 Jan 2024',
    '2024-01-05',
    'March 3rd, 2024',
    '2024-03-03',
    '07-SEP-24',
    '2024-09-07',
    'Friday, 2 February 2024',
    '2024-02-02',
  ],
  dotted: ['date', '01.02.2024', '2024-02-01', '03.04.24', '2024-04-03'],
  american: [
    'date',
    '1/2/2024 3:04 PM',
    '2024-01-02 15:04:00',
    '12/30/24',
    '2024-12-30 00:00:00',
    '1/3/2024, 12:00:05 am',
    '2024-01-03 00:00:05',
  ],
  times: [
    'date',
    '2024-01-05 10:00:00',
    '2024-01-05 10:00:00',
    '2024-01-05T10:30',
    '2024-01-05 10:30:00',
    '2024-01-05 10:00:00,123',
    '2024-01-05 10:00:00',
  ],
  zoned: [
    'date',
    '2024-01-05T10:00:00Z',
    '2024-01-05 10:00:00',
    '2024-01-05T10:00:00.5+05:30',
    '2024-01-05 04:30:00',
    'Fri, 05 Jan 2024 23:00:00 -0200',
    '2024-01-06 01:00:00',
    '2024-01-05 10:00:00 UTC',
    '2024-01-05 10:00:00',
  ],
  shortYears: ['date', '31/01/65', '1965-01-31', '05-Mar-49', '2049-03-05'],
  yearFirst: [
    'date',
    '2024年1月31日',
    '2024-01-31',
    '2024. 03. 05.',
    '2024-03-05',
  ],
  printed: [
    'date',
    'Wed Jan 31 15:30:00 +0100 2024',
    '2024-01-31 14:30:00',
    'Tue Mar  5 09:05:00 2024',
    '2024-03-05 09:05:00',
    'Wed Jan 31 2024 15:30:00 GMT+0100 (Central European Time)',
    '2024-01-31 14:30:00',
    '2024/03/05 4:05:00 p.m. GMT-5',
    '2024-03-05 21:05:00',
    '2024-03-05 10:05:00 +0100 CET',
    '2024-03-05 09:05:00',
  ],
  suppressed: ['number', '–5.5', -5.5, '..', '..', '*', '*', '-   €', '-   €'],
  impossible: ['text', '2024-01-05', '2024-01-05', '2024-02-30', '2024-02-30'],
  bothOrders: ['text', '30/01/2024', '30/01/2024', '01/30/2024', '01/30/2024'],
};

const ROWS = 5;

function csvOf(columns, separator = ',') {
  const length = Math.max(...columns.map(cells => cells.length));
  const line = row =>
    columns.map(cells => `"${cells[row] ?? ''}"`).join(separator);

  return Array.from({ length }, (_, row) => line(row)).join('\n');
}

test.each([undefined, 1])(
  'reads each notation, in chunks of %s bytes',
  async chunkBytes => {
    const entries = Object.entries(COLUMNS);
    const every = (pairs, offset) =>
      Array.from({ length: ROWS }, (_, row) => pairs[row * 2 + offset] ?? null);
    const written = entries.map(([name, [, ...pairs]]) => [
      name,
      ...every(pairs, 0),
    ]);

    const { types, rows, texts, sheet } = await readBack(
      await openCore(),
      csvOf(written),
      chunkBytes,
    );

    expect(
      entries.map(([name], at) => [name, types[at], rows.map(row => row[at])]),
    ).toEqual(
      entries.map(([name, [type, ...pairs]]) => [name, type, every(pairs, 1)]),
    );
    expect(
      entries.map(([name], at) => [name, ...texts.map(row => row[at])]),
    ).toEqual(written);
    expect(
      sheet.columns.filter(column => column.isUtc).map(column => column.name),
    ).toEqual(['zoned', 'printed']);
  },
);

test('types and values never depend on the chunk size', async () => {
  const core = await openCore();
  const families = [
    [
      '1',
      '25',
      '1.5',
      '1.234',
      '1,234',
      '2,5',
      '$3',
      '1,234,567',
      '5%',
      '0.000001',
      '123456789012345',
      '1e5',
      'N/A',
      '',
    ],
    [
      '2024-01-05',
      '2024-01-05 10:00:00',
      '2024-01-05T10:00:00+02:00',
      '01/02/2024',
      '13/02/2024',
      '02/13/2024',
      '5 Jan 2024',
      '-',
      '',
    ],
    ['true', 'FALSE', '1', '007', 'word', 'NULL', '', ''],
  ];
  const column = fc
    .constantFrom(...families)
    .chain(family => fc.subarray(family, { minLength: 1, maxLength: 3 }))
    .chain(cells =>
      fc.array(fc.constantFrom(...cells), { minLength: 12, maxLength: 12 }),
    );

  await fc.assert(
    fc.asyncProperty(
      fc.array(column, { minLength: 12, maxLength: 12 }),
      fc.constantFrom(',', ';'),
      async (columns, separator) => {
        const csv = csvOf(
          columns.map((cells, at) => [`c${at}`, ...cells]),
          separator,
        );
        const whole = await readBack(core, csv);
        const rowByRow = await readBack(core, csv, 1);

        const kinds = ({ sheet }) =>
          sheet.columns.map(({ reading, question }) => [
            reading,
            question?.readings,
          ]);
        expect(kinds(rowByRow)).toEqual(kinds(whole));
        expect(rowByRow.rows).toEqual(whole.rows);
        expect(rowByRow.texts).toEqual(whole.texts);
      },
    ),
    { seed: 11, numRuns: 4, endOnFailure: true },
  );
});

test.each([
  ['a bare decimal point', '1.50', '2.5', '5.'],
  ['an underscore', '1.50', '2.5', '1_0.5'],
  ['sixteen digits', '1', '2', '-4111111111111111'],
  ['a five-digit year', '2024-01-05', '2024-01-06', '12024-01-07'],
])(
  'a late cell with %s, which a cast accepts, makes its column text',
  async (_, ...cells) => {
    const neighbour = ['a', cells[0], cells[1], cells[1]];
    const { types } = await readBack(
      await openCore(),
      csvOf([neighbour, ['b', ...cells]]),
      1,
    );

    expect(types[0]).not.toBe('text');
    expect(types[1]).toBe('text');
  },
);

test('decimals without their trailing zeros keep their value and text', async () => {
  const cells = ['1.250', '1.25', '-0.5', '10', '0', '100.0'];
  const { rows, texts } = await readBack(
    await openCore(),
    csvOf([['amount', ...cells]]),
    1,
  );

  expect(rows.flat()).toEqual([1.25, 1.25, -0.5, 10, 0, 100]);
  expect(texts.flat()).toEqual(cells);
});

test('money adds up exactly', async () => {
  const core = await openCore();
  const { sheet } = await readBack(core, `price\n${'0.10\n0.2\n'.repeat(500)}`);

  const sql = storedRowsSql(await core.chunks.read(sheet.id));
  expect(
    await core.database.rows(`SELECT sum(v0)::VARCHAR FROM (${sql})`),
  ).toEqual([['150.00']]);
});

describe('a column that can be read two ways', () => {
  test('is shown as written until the user says which', async () => {
    const core = await openCore();
    const { sheet, rows } = await readBack(
      core,
      'paid\n01/02/2024\n03/04/2024\n',
    );

    expect(rows).toEqual([['01/02/2024'], ['03/04/2024']]);
    expect(sheet.columns[0].question).toEqual({
      example: '01/02/2024',
      readings: ['dmy:date', 'mdy:date'],
    });

    await core.imports.retype({
      sheetId: sheet.id,
      columns: [0],
      choice: 'mdy',
    });
    const answered = await describeSheet(core, sheet.id);

    expect(answered.rows).toEqual([['2024-01-02'], ['2024-03-04']]);
    expect(answered.texts).toEqual(rows);
    expect(answered.sheet.columns[0].question).toBeUndefined();
  });

  test.each([
    ['nothing else tells', 'a;b\n1.234;x\n', '1.234'],
    ['its neighbour has decimal commas', 'a;b\n1.234;2,5\n', 1234],
    ['its neighbour has decimal points', 'a;b\n1.234;2.5\n', 1.234],
    ['commas separate the fields', 'a,b\n1.234,x\n', 1.234],
  ])('1.234 when %s', async (_, csv, value) => {
    const { rows, sheet } = await readBack(await openCore(), csv);

    expect(rows[0][0]).toBe(value);
    expect('question' in sheet.columns[0]).toBe(typeof value === 'string');
  });

  test('is asked about in JSON whose strings have decimal commas', async () => {
    const { sheet } = await readBack(
      await openCore(),
      '[{"a": 1.234, "b": "2,5"}]',
    );
    expect(sheet.columns[0].question.example).toBe('1.234');
  });
});
