import ExcelJS from 'exceljs';
import * as XLSX from 'xlsx';
import { openCore } from '../../support/core';
import { openAll, zipOf } from './support';

let core;
beforeAll(async () => (core = await openCore()));

const open = async (content, chunkBytes?) =>
  (await openAll(core, 'book.xlsx', await content, chunkBytes))[0];

const inline = text => `<c t="inlineStr"><is><t>${text}</t></is></c>`;

/** A workbook of one column, named `value`, with these cells in it. */
function bookOf(
  cells,
  { strings = [], formats = [], properties = '', parts = {} } = {},
) {
  const rows = [inline('value'), ...cells].map(cell => `<row>${cell}</row>`);
  const codes = formats.map(
    (code, at) => `<numFmt numFmtId="${200 + at}" formatCode='${code}'/>`,
  );
  const styles = formats.map((_, at) => `<xf numFmtId="${200 + at}"/>`);

  return zipOf({
    'xl/workbook.xml': `<workbook>${properties}<sheets><sheet name="One" r:id="a"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels':
      '<Relationship Id="a" Type="any/worksheet" Target="/xl/Tab.xml"/>',
    'xl/tab.xml': `<worksheet><sheetData>${rows.join('\n')}</sheetData><x:row>9</x:row></worksheet>`,
    'xl/sharedStrings.xml': `<sst>${strings.map(string => `<si>${string}</si>`).join('')}</sst>`,
    'xl/styles.xml': `<numFmts>${codes.join('')}</numFmts><cellXfs><xf/>${styles.join('')}</cellXfs>`,
    ...parts,
  });
}

const valuesOf = async (...args: Parameters<typeof bookOf>) =>
  (await open(bookOf(...args))).rows.flat();
const shared = id => `<c t="s"><v>${id}</v></c>`;
const styled = (value, style = 0) => `<c s="${style}"><v>${value}</v></c>`;

test('makes a folder of the tabs that hold anything, in tab order', async () => {
  const book = new ExcelJS.Workbook();
  book.addWorksheet('R&D <2024>').addRows([
    ['item', 'due', 'paid', 'total'],
    [
      { richText: [{ text: 'Red ' }, { text: 'paint' }] },
      new Date('2024-02-29Z'),
      true,
      { formula: '1+1', result: 2 },
    ],
    ['007', null, false, { error: '#DIV/0!' }],
  ]);
  book.addWorksheet('Empty');
  book.addWorksheet('Names only').addRow(['left', 'right']);

  const [first, second, ...others] = await openAll(
    core,
    'Plan.xlsm',
    await book.xlsx.writeBuffer(),
    1,
  );

  expect(first).toMatchObject({
    name: 'R&D <2024>',
    types: ['text', 'date', 'bool', 'number'],
    rows: [
      ['Red paint', '2024-02-29', true, 2],
      ['007', null, false, '#DIV/0!'],
    ],
  });
  expect(second).toMatchObject({
    names: ['left', 'right'],
    rows: [],
    folderId: first.folderId,
  });
  expect([others, first.folderId]).toEqual([[], expect.any(String)]);
});

test('finds a table far from A1, and a column that starts late', async () => {
  const rows = Array.from({ length: 150 }, (_, at) => [`row ${at}`, at]);
  const tab = XLSX.utils.aoa_to_sheet([['A title']]);
  XLSX.utils.sheet_add_aoa(
    tab,
    [['name', 'n'], ...rows, ['last', 0, null, 'late']],
    { origin: 'AB500' },
  );

  const sheet = await open(
    XLSX.write({ SheetNames: ['a'], Sheets: { a: tab } }, { type: 'buffer' }),
    4000,
  );

  expect(sheet.names).toEqual(['name', 'n', 'Column 3']);
  expect(sheet.rows).toEqual([
    ...rows.map(row => [...row, null]),
    ['last', 0, 'late'],
  ]);
});

test('flags rows of units and totals, which do not change a column’s type', async () => {
  const book = new ExcelJS.Workbook();
  book.addWorksheet().addRows([
    ['item', 'weight'],
    [null, '(kg)'],
    ['nuts', 2],
    ['bolts', 3],
    ['Total', 5],
  ]);

  expect(await open(book.xlsx.writeBuffer())).toMatchObject({
    types: ['text', 'number'],
    rowCount: 4,
    flaggedCount: 2,
  });
});

test('a footnote changes no type, and a decimal comma in text changes no number', async () => {
  const book = new ExcelJS.Workbook();
  book
    .addWorksheet()
    .addRows([
      ['rate', 'size'],
      [1.234, '1,5'],
      [2.345, '2,5'],
      [],
      ['Source: survey'],
    ]);

  expect((await open(book.xlsx.writeBuffer())).rows).toEqual([
    [1.234, 1.5],
    [2.345, 2.5],
    ['Source: survey', null],
  ]);
});

test.each([
  ['text follows its neighbours', ['1.500', '2'], [1500, 2]],
  ['a number never means thousands', ['1,5', 1.234], ['1,5', '1.234']],
])('a point in %s', async (_, cells, values) => {
  const book = new ExcelJS.Workbook();
  book
    .addWorksheet()
    .addRows([['a', 'b'], ...cells.map(cell => [cell, '2,5'])]);

  for (const chunkBytes of [undefined, 1]) {
    const { rows } = await open(book.xlsx.writeBuffer(), chunkBytes);
    expect(rows.map(([value]) => value)).toEqual(values);
  }
});

test('keeps rows and cells apart when only some say where they are', async () => {
  const tab = `<sheetData><row r="3">${['a', 'b', 'c'].map(inline).join('')}</row>
    <row r='4'><c t="n" r="B4"><v>1</v></c><c><v>2</v></c></row>
    <row><c/><c><v>3</v></c></row><row><c><v>4</v></c></row></sheetData>`;

  expect(
    (await open(bookOf([], { parts: { 'xl/tab.xml': tab } }))).rows,
  ).toEqual([
    [null, 1, 2],
    [null, 3, null],
    [4, null, null],
  ]);
});

test('reads text in every spelling that XML and Excel allow', async () => {
  const spellings = {
    'a &lt;b&gt; &amp;lt; &quot;c&apos;': `a <b> &lt; "c'`,
    '&#233;&#x1F642;&#38;amp;': 'é🙂&amp;',
    'one_x000D_\r\ntwo_x0003_ _x005F_x0041_': 'one\r\ntwo\x03 _x0041_',
    'x<![CDATA[</t> &amp; ]]]><!-- <c> -->y': 'x</t> &amp; ]y',
  };
  const strings = Object.keys(spellings).map(
    text => `<r><x:t>${text}</x:t></r><rPh><t>aid</t></rPh>`,
  );

  expect(await valuesOf(Object.keys(spellings).map(inline))).toEqual(
    Object.values(spellings),
  );
  expect(
    await valuesOf([1, 2, 3, 4].map(shared), { strings: ['<t/>', ...strings] }),
  ).toEqual(Object.values(spellings));
});

test('finds shared strings that lie in several files', async () => {
  const strings = Array.from(
    { length: 50_000 },
    (_, id) => `<t${' '.repeat(200)}>text ${id}</t>`,
  );
  const ids = [49_999, 0, 17_800, 35_000];

  expect(
    (await open(bookOf(ids.map(shared), { strings }), 1)).rows.flat(),
  ).toEqual(ids.map(id => `text ${id}`));
});

test('reads numbers by their formats', async () => {
  const formats = [
    'd mmm yy',
    'yyyy-mm-dd h:mm',
    'h:mm AM/PM',
    '[h]:mm',
    '00000',
    '0 "days"',
  ];
  const cells = [
    [styled('8.1999999999999993'), '8.2'],
    [styled('1E-3'), '0.001'],
    [styled('12345678901234567891'), '12345678901234567891'],
    [styled(45351, 1), '2024-02-29'],
    [styled(45351.75, 1), '2024-02-29 18:00:00'],
    [styled(59, 1), '1900-02-28'],
    [styled(61, 1), '1900-03-01'],
    [styled(-4, 1), '-4'],
    [styled('42488.479166666664', 2), '2016-04-28 11:30:00'],
    [styled(0.5, 3), '12:00:00'],
    [styled(1.5, 4), '36:00:00'],
    [styled(501, 5), '00501'],
    [styled(30, 6), '30'],
    [inline('so that the column is text'), 'so that the column is text'],
  ];

  expect(
    await valuesOf(
      cells.map(([cell]) => cell),
      { formats },
    ),
  ).toEqual(cells.map(([, text]) => text));
});

test('counts from 1904 when the workbook does', async () => {
  const options = {
    formats: ['d/m/yy'],
    properties: '<workbookPr date1904="1"/>',
  };
  expect(await valuesOf([styled(0, 1), styled(60, 1)], options)).toEqual([
    '1904-01-01',
    '1904-03-01',
  ]);
});

function compoundFile(stream) {
  const file = XLSX.CFB.utils.cfb_new();
  XLSX.CFB.utils.cfb_add(file, stream, Buffer.alloc(5000));
  return XLSX.CFB.write(file, { type: 'buffer' });
}

test.each([
  ['old Excel 97–2003', () => compoundFile('Workbook')],
  ['protected by a password', () => compoundFile('EncryptedPackage')],
  [
    'binary Excel workbook',
    () => zipOf({ '[Content_Types].xml': '', 'xl/workbook.bin': '' }),
  ],
  ['OpenDocument', () => zipOf({ mimetype: '', 'content.xml': '' })],
  [
    'Every tab of this workbook is empty',
    () => bookOf([], { parts: { 'xl/tab.xml': '<sheetData/>' } }),
  ],
  [
    'workbook is damaged',
    () => bookOf([shared(1)], { strings: ['<t>only</t>'] }),
  ],
  [
    'workbook is damaged',
    () =>
      bookOf([], {
        parts: { 'xl/tab.xml': `<sheetData><row>${inline('a')}</row><ro` },
      }),
  ],
  ['cut off', async () => (await bookOf([])).subarray(0, 600)],
])('refuses with "%s"', (message, make) =>
  expect(open(make())).rejects.toThrow(message),
);
