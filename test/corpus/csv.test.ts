import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { importPath } from '../../dev/headless/importPath';
import { describeSheet } from '../core/importing/support';
import { openCore } from '../support/core';

const FOLDER = join(process.env.CORPUS_DIR, 'csv');

const ENCODINGS = {
  'test_latin1.csv': 'latin1',
  'test_utf16_big.csv': 'utf-16be',
  'test_utf16_little.csv': 'utf-16le',
};
const SEPARATORS = {
  'sniff_limit.csv': ';',
  'dummy.tsv': '\t',
  'unemployment.tsv': '\t',
};

/** Read by eye: the rows above the data, where that is not just a header. */
const ROWS_ABOVE = {
  'no_header_row.csv': 0,
  'Datagov_FY10_EDU_recp_by_State.csv': 2,
};

const tables = readdirSync(FOLDER, { recursive: true }).filter(
  path => /\.[ct]sv(\.gz)?$/.test(path) && path !== 'csvkit/empty.csv',
);

async function read(path) {
  const core = await openCore();
  const [sheet] = await importPath(core, join(FOLDER, path));
  return describeSheet(core, sheet.id);
}

function readIndependently(path) {
  const name = basename(path);
  const stored = readFileSync(join(FOLDER, path));
  const text = new TextDecoder(ENCODINGS[name]).decode(
    name.endsWith('.gz') ? gunzipSync(stored) : stored,
  );

  return parse(text, {
    delimiter: SEPARATORS[name] ?? ',',
    relaxColumnCount: true,
  })
    .filter(row => row.join('').trim())
    .slice(ROWS_ABOVE[name] ?? 1);
}

test.each(tables)('%s agrees with csv-parse, cell for cell', async path => {
  const { texts } = await read(path);
  const joined = row => row.join('␟').replace(/␟+$/, '');

  expect(texts.map(joined)).toEqual(readIndependently(path).map(joined));
});

test.each(readdirSync(join(FOLDER, 'csv-spectrum/json')))(
  'csv-spectrum gives %s',
  async name => {
    const { names, texts } = await read(
      `csv-spectrum/csvs/${name.replace(/json$/, 'csv')}`,
    );
    const records = texts.map(row =>
      Object.fromEntries(names.map((key, at) => [key, row[at] ?? ''])),
    );

    expect(records).toEqual(
      JSON.parse(readFileSync(join(FOLDER, 'csv-spectrum/json', name), 'utf8')),
    );
  },
);

test('zip codes keep their leading zeros', async () => {
  const { rows } = await read('vega/zipcodes.csv');

  expect(rows).toHaveLength(42_049);
  expect(rows.filter(([zip]) => zip.startsWith('0'))).toHaveLength(3256);
});
