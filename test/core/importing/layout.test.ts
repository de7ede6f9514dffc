import { findHeader } from '../../../src/core/importing/findHeader';
import { storedRowsSql } from '../../../src/core/storage/storedRowsSql';
import { openCore } from '../../support/core';
import { readBack } from './support';

const TABLE = 'name,qty,price\nAnn,1,2.5\nBob,2,3.5\nCy,4,4.5\n';

test.each([
  ['a title with commas', `Sales, March, 2024\n\n${TABLE}`, 3],
  ['a title with commas and no gap', `Sales, March, 2024\n${TABLE}`, 2],
  [
    'a title with commas, over text',
    'Staff, 2024\n\na,b\nAnn,Oslo\nBob,Rome',
    3,
  ],
  ['a title over one column', 'Scores\n\nn\n1\n2', 3],
  ['a date for a title', `2024-01-31\n${TABLE}`, 2],
  ['comments', `# made by,tool,v2\n# today\n${TABLE}`, 3],
  [
    'details wider than the table',
    `Report,Sales,By,Ann,On,1/2/24\n\n${TABLE}`,
    3,
  ],
  ['details as wide as the table', 'Sales\nBy,Ann\n\nid,n\n1,x\n2,y', 4],
  ['years over groups of columns', ',2023,,2024,\nid,a,b,a,b\nx,1,2,3,4', 2],
  ['positions for names', '0,1,2\n0.5,0.2,0.1\n0.7,0.2,0.3', 1],
  ['a gap and a word below the header', 'name,n\n\nAnn,absent\nBob,5\nCy,6', 1],
  ['the header again after a gap', `name,qty,price\nDi,,\n\n${TABLE}`, 1],
  ['addresses in its first row', 'Ann,a@example.org\nBob,b@example.org', 0],
  ['few names over text', ',tree,,hue\na,alder,x,red\nb,rowan,y,tan', 1],
  ['a sparse first row', '1,,,\n2,Bob,x,3\n3,Cy,y,4', 0],
])('finds the header of a file with %s', (_, csv, headerRow) => {
  const rows = csv.split('\n').map(line => line.split(','));
  expect(findHeader(rows).headerRow).toBe(headerRow);
});

test('says so when what it left out above the header may be a table', async () => {
  const csv = `city,people\nOslo,5\nRome,6\n\n${TABLE}`;
  const { names, flags } = await readBack(await openCore(), csv);

  expect(names).toEqual(['name', 'qty', 'price']);
  expect(flags).toEqual([
    { row: 0, line: 6, reason: expect.stringContaining('another table') },
  ]);
});

describe.each([undefined, 1])('in chunks of %s bytes', chunkBytes => {
  async function sumOfQuantities(core, sheetId) {
    const sql = storedRowsSql(await core.chunks.read(sheetId));
    return (
      await core.database.rows(`SELECT sum(v1)::DOUBLE FROM (${sql})`)
    )[0][0];
  }

  test('totals are shown but not counted twice, whatever the type', async () => {
    const core = await openCore();
    const csv = `${TABLE}Summe:,7,10.50\n\nSource: survey\n`;
    const { sheet, texts, flags } = await readBack(core, csv, chunkBytes);

    expect(texts[3]).toEqual(['Summe:', '7', '10.50']);
    expect(flags[0]).toMatchObject({
      line: 5,
      reason: expect.stringContaining('left out of sums'),
    });
    expect(await sumOfQuantities(core, sheet.id)).toBe(7);

    for (const choice of ['text', 'comma']) {
      await core.imports.retype({ sheetId: sheet.id, columns: [1], choice });
    }
    expect(await sumOfQuantities(core, sheet.id)).toBe(7);
  });

  test('a row that is only named Total counts', async () => {
    const core = await openCore();
    const { sheet } = await readBack(core, `${TABLE}Total,3,1\n`, chunkBytes);

    expect(await sumOfQuantities(core, sheet.id)).toBe(10);
  });

  test('notes, rules and a header with its mark change no type', async () => {
    const part = '\ufeffday,n\n2024-01-05,1\n2024-01-06,2\n';
    const core = await openCore();

    for (const rest of [part, '-----,-----\nExported on 7 Jan,\n(2 rows)\n']) {
      const { types } = await readBack(core, part + rest, chunkBytes);
      expect(types).toEqual(['date', 'number']);
    }
  });

  test.each([
    [
      'backslashes',
      'a,b\n1,"say \\"hi\\", \\\\ \\d"\n2,"27\\""\n',
      ['say "hi", \\ \\d', '27"'],
    ],
    ['paths', 'a,b\n1,"C:\\dir\\"\n2,"D:\\"\n', ['C:\\dir\\', 'D:\\']],
    [
      'no quoting',
      'a\tb\n1\t"Weird\n2\tplain\n3\tSay "no"\n',
      ['"Weird', 'plain', 'Say "no"'],
    ],
    [
      'commas in its names',
      'a, b;c, d\nLee, Ann;1,5\nRay, Bob;2,5\n',
      ['1,5', '2,5'],
    ],
    [
      'a title over two columns of text',
      'Staff\na,b\nAnn,Oslo\nBob,Rome\n',
      ['Oslo', 'Rome'],
    ],
  ])('splits a file with %s', async (_, csv, cells) => {
    const { texts, flags } = await readBack(await openCore(), csv, chunkBytes);

    expect(texts.map(row => row[1])).toEqual(cells);
    expect(flags).toEqual([]);
  });
});

test('a quote that takes in other rows is flagged as such', async () => {
  const csv = 'a,b\n1,"oops\n2,x\n3,"y"\n';
  const { flags } = await readBack(await openCore(), csv);

  expect(flags).toEqual([
    { row: 0, line: 2, reason: expect.stringContaining('takes in the lines') },
  ]);
});
