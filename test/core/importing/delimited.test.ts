import fc from 'fast-check';
import {
  MAX_COLUMNS,
  MAX_RECORD_BYTES,
} from '../../../src/core/importing/limits';
import { HEAD_BYTES } from '../../../src/core/importing/sources/SourceReader';
import { openCore } from '../../support/core';
import { numberedCsv, readBack, textsOf } from './support';

test('any table written as CSV comes back cell for cell at any chunk size', async () => {
  const core = await openCore();
  const unit = fc.constantFrom(
    ...'ab1.-, ;|\t""\n\ré森🌿\\\x1d\x1e\x1fn',
    '\r\n',
  );
  const cell = fc.string({ unit, maxLength: 6 });
  const table = fc.integer({ min: 2, max: 4 }).chain(width =>
    fc.array(fc.array(cell, { minLength: width, maxLength: width }), {
      minLength: 1,
      maxLength: 12,
    }),
  );

  await fc.assert(
    fc.asyncProperty(
      table,
      fc.constantFrom(',', ';', '\t', '|'),
      fc.constantFrom('\n', '\r\n', '\r'),
      fc.boolean(),
      fc.integer({ min: 1, max: 80 }),
      async (rows, separator, ending, endsLine, chunkBytes) => {
        // A quote inside a cell is left stray unless the cell needs quoting anyway.
        const field = text =>
          /^"|[\r\n]/.test(text) || text.includes(separator)
            ? `"${text.replaceAll('"', '""')}"`
            : text;
        const lines = [rows[0].map((_, at) => `c${at}`), ...rows].map(row =>
          row.map(field).join(separator),
        );
        const csv =
          [`sep=${separator}`, ...lines].join(ending) +
          (endsLine ? ending : '');

        const { texts, flags } = await readBack(core, csv, chunkBytes);

        const filled = rows.filter(row => /[^ \t]/.test(row.join('')));
        expect(texts).toEqual(filled.map(row => row.map(text => text || null)));
        expect(flags).toEqual([]);
      },
    ),
    {
      seed: 2,
      numRuns: 40,
      endOnFailure: true,
    },
  );
});

test('malformed text gives the same rows, flags and lines at any chunk size', async () => {
  const core = await openCore();
  const unit = fc.constantFrom(
    'x',
    ',',
    ',',
    ' ',
    '\n',
    '\n',
    '"',
    '"y"',
    'x,y,z\n',
  );
  const outcome = (csv, chunkBytes?) =>
    readBack(core, csv, chunkBytes).then(
      ({ texts, flags }) => ({ texts, flags }),
      error => error.message,
    );

  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit, minLength: 8, maxLength: 30, size: 'max' }),
      async body => {
        const csv = `a,b,c\n${body}`;
        expect(await outcome(csv, 1)).toEqual(await outcome(csv));
      },
    ),
    { seed: 5, numRuns: 8, endOnFailure: true },
  );
});

test('any rows come back from any chunks, in file order', async () => {
  const core = await openCore();
  const { csv, rows } = numberedCsv(60_000);
  const { sheet } = await readBack(core, csv, 400_000);
  const row = fc.nat(60_100);

  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(row, { maxLength: 60 }),
      row,
      async (wanted, start) => {
        const range = { start, end: start + 70 };

        expect(await textsOf(core, sheet.id, wanted)).toEqual(
          rows.filter((_, at) => wanted.includes(at)),
        );
        expect(await textsOf(core, sheet.id, range)).toEqual(
          rows.slice(range.start, range.end),
        );
      },
    ),
    { seed: 3, numRuns: 15, endOnFailure: true },
  );
});

test.each([
  ['tabs', 'a\tb\n1\tx, y\n', ['a', 'b'], [[1, 'x, y']]],
  ['pipes', 'a|b\n1|x\n', ['a', 'b'], [[1, 'x']]],
  [
    'a space after each comma',
    'a, b\n1, "x, y"\n2, z\n',
    ['a', 'b'],
    [
      [1, 'x, y'],
      [2, 'z'],
    ],
  ],
  ['a space after a closing quote', 'a,b\n"1" ,"x" \n', ['a', 'b'], [[1, 'x']]],
  [
    'trailing separators',
    'a,b,\n1,x,\n2,y,,\n',
    ['a', 'b'],
    [
      [1, 'x'],
      [2, 'y'],
    ],
  ],
  [
    'rows of spaces and separators',
    'a,b\n  \n1,x\n,\n , \n\x1a',
    ['a', 'b'],
    [[1, 'x']],
  ],
  [
    'mixed line endings',
    'a,b\r\n1,x\n2,y\r3,z',
    ['a', 'b'],
    [
      [1, 'x'],
      [2, 'y'],
      [3, 'z'],
    ],
  ],
  [
    'a padded title',
    'Sales,,\n,,\na,b,c\n1,2,3\n',
    ['a', 'b', 'c'],
    [[1, 2, 3]],
  ],
  [
    'export details',
    'By,Ana\nOn,2024-01-05\na,b,c\n1,2,3\n',
    ['a', 'b', 'c'],
    [[1, 2, 3]],
  ],
  [
    'a title with a comma',
    'Sales, 2024\na;b\n1,5;x\n2,5;y\n',
    ['a', 'b'],
    [
      [1.5, 'x'],
      [2.5, 'y'],
    ],
  ],
  [
    'years for names',
    'Output\n\nland,2023,2024\nPeru,5,6\n',
    ['land', '2023', '2024'],
    [['Peru', 5, 6]],
  ],
  [
    'no header',
    '1,x\n2,y\n',
    ['Column 1', 'Column 2'],
    [
      [1, 'x'],
      [2, 'y'],
    ],
  ],
  ['only a header', 'a,b\n', ['a', 'b'], []],
  [
    'one column with commas',
    'name\nPell, Ivo\nOkoro, Tam\n',
    ['name'],
    [['Pell, Ivo'], ['Okoro, Tam']],
  ],
  ['one column with blank lines', 'n\n1\n\n2\n', ['n'], [[1], [2]]],
  [
    'names that clash',
    'a,A,a 2,,Column 4\n1,2,3,4,5\n',
    ['a', 'A 3', 'a 2', 'Column 4 2', 'Column 4'],
    [[1, 2, 3, 4, 5]],
  ],
])('reads a file with %s', async (_, csv, names, rows) => {
  expect(await readBack(await openCore(), csv)).toMatchObject({
    names,
    rows,
    flags: [],
  });
});

test.each([
  ['\n', undefined],
  ['\n', 1],
  ['\r\n', 1],
  ['\r\n', 20],
])(
  'flags irregular rows by line, with %j endings in chunks of %s bytes',
  async (ending, chunkBytes) => {
    const lines = [
      'Title',
      '',
      'a,b',
      '1,"two',
      'lines"',
      '',
      '2',
      '3,x,more,7',
      '4,"quiet" fan',
      'End of report',
    ];
    const { rows, flags, sheet } = await readBack(
      await openCore(),
      lines.join(ending),
      chunkBytes,
    );

    expect(rows).toEqual([
      [1, `two${ending}lines`, null, null],
      [2, null, null, null],
      [3, 'x', 'more', 7],
      [4, '"quiet" fan', null, null],
      ['End of report', null, null, null],
    ]);
    expect(flags).toEqual([
      { row: 1, line: 7, reason: 'Only 1 of 2 fields' },
      { row: 2, line: 8, reason: '4 fields instead of 2' },
      { row: 3, line: 9, reason: 'Text after a closing quote' },
      { row: 4, line: 10, reason: 'Looks like a note, not a record' },
    ]);
    expect(sheet.flaggedCount).toBe(4);
  },
);

test('keeps and flags units, repeated headers and totals, which change no type', async () => {
  const csv = 'day,mass\n,kg\n2024-01-05,1\n2024-01-06,2\nTotal,3\nday,mass\n';
  const { types, flags, rows } = await readBack(await openCore(), csv);

  expect(types).toEqual(['date', 'number']);
  expect(flags.map(({ line }) => line)).toEqual([2, 5, 6]);
  expect(rows).toHaveLength(5);
});

describe('encodings', () => {
  const { csv } = numberedCsv(5000);
  const latin = text => Buffer.from(text, 'latin1');

  test.each([
    [
      'UTF-16, big-endian',
      Buffer.from(`\ufeff${csv}1,é森\n`, 'utf16le').swap16(),
      ['item 4999', 'é森'],
    ],
    [
      'UTF-16 with no mark',
      Buffer.from(`${csv}1,é森\n`, 'utf16le'),
      ['item 4999', 'é森'],
    ],
    [
      'Windows-1252 with only degree signs',
      latin(csv + '1,21\xb0C\n'.repeat(40)),
      ['21°C', '21°C'],
    ],
    [
      'Windows-1252 with a late first accent',
      latin(`${csv}1,caf\xe9 \x80\n`),
      ['item 4999', 'café €'],
    ],
    [
      'UTF-8 with a late first accent',
      `${csv}1,café €\n`,
      ['item 4999', 'café €'],
    ],
    [
      'UTF-8 with one bad byte',
      latin(`${csv}1,caf\xc3\xa9\n2,a\xffb\n`),
      ['café', 'a\ufffdb'],
    ],
  ])('%s', async (name, content, lastNames) => {
    const { rows, sheet } = await readBack(await openCore(), content, 20_000);

    expect(!!sheet.hasGuessedEncoding).toBe(name.startsWith('Windows-1252'));
    expect(rows.slice(-2).map(row => row[1])).toEqual(lastNames);
    expect(rows.slice(0, 5000).map(([id]) => id)).toEqual([
      ...Array(5000).keys(),
    ]);
  });
});

test.each([1, 2, 3])(
  'a first accent with %i bytes inside the head is UTF-8',
  async inside => {
    const cell = `${'x'.repeat(HEAD_BYTES - 2 - inside)}🌿é`;
    expect((await readBack(await openCore(), `a\n${cell}\n`)).rows).toEqual([
      [cell],
    ]);
  },
);

describe('limits', () => {
  const wide = count =>
    [0, 1]
      .map(row =>
        Array.from({ length: count }, (_, at) => (row ? at : `c${at}`)),
      )
      .join('\n');

  test('takes 2,000 columns', async () => {
    const { rows } = await readBack(await openCore(), wide(2000));
    expect(rows).toEqual([[...Array(2000).keys()]]);
  });

  test('takes a cell of 5 MB', async () => {
    const { rows } = await readBack(
      await openCore(),
      `a,b\n1,x\n2,${'y'.repeat(5e6)}\n3,z\n`,
    );
    expect(rows.map(([, text]) => text.length)).toEqual([1, 5e6, 1]);
  });

  test.each([
    ['an empty file', '', 'This file is empty.'],
    ['a UTF-16 mark alone', Buffer.from('fffe', 'hex'), 'This file is empty.'],
    ['blank lines', '\ufeff\n \n', 'This file is empty.'],
    [
      'a binary file',
      Buffer.from(Array.from({ length: 999 }, (_, at) => (at * 37) % 256)),
      'not a table or text',
    ],
    [
      'Shift JIS',
      Buffer.from('938c8b9e93730a82b382a282bd82dc8e730a'.repeat(9), 'hex'),
      'perhaps Shift_JIS',
    ],
    [
      'Cyrillic that comes late',
      Buffer.concat([
        Buffer.from(numberedCsv(20_000).csv),
        Buffer.from('cef0e5ede1f3f0e320e820cdeee2eef1e8e1e8f0f1ea0a', 'hex'),
      ]),
      'perhaps windows-1251',
    ],
    [
      'the start of a picture',
      Buffer.from('89504e470d0a1a0a', 'hex'),
      'not a table or text',
    ],
    ['a web page', '<!DOCTYPE html>\n<p>Sign in, please', 'web page or XML'],
    ['too many columns', wide(MAX_COLUMNS + 1), 'more than 5,000 columns'],
    [
      'a quote that never closes',
      'a,b\n1,"x\ny"\n\n2,"é\n3,z\n',
      'opens on line 5 never closes',
    ],
    [
      'an open quote in the header',
      '"a,b\n1,2\n',
      'opens on line 1 never closes',
    ],
    [
      'a quote that stays open',
      `a,b\n1,x\n2,"${'3,z\n'.repeat(MAX_RECORD_BYTES / 3)}`,
      'opens on line 3 does not close within 16 MB',
    ],
    [
      'an endless row',
      `a,b\n1,x\n2,${'z'.repeat(MAX_RECORD_BYTES * 1.1)}`,
      'row at line 3 is longer than 16 MB',
    ],
  ])('refuses %s', async (_, content, message) => {
    await expect(readBack(await openCore(), content)).rejects.toThrow(message);
  });
});
