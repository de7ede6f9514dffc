import fc from 'fast-check';
import { sourceAt } from '../../../dev/headless/importPath';
import { importWhole } from '../../../dev/headless/importWhole';
import { scratchFile } from '../../support/scratch';

// A plain in-memory model of a sheet. A cell is { text, value }, where the
// value is null for a blank cell and for one that is not of its column's type.

export const NAMES = ['word', 'amount', 'when', 'paid', 'team', 'size'];
export const [WORD, AMOUNT, WHEN, PAID, TEAM, SIZE] = NAMES.keys();
export const ALL_COLUMNS = [...NAMES.keys()];

const TYPES = ['text', 'number', 'date', 'bool', 'text', 'number'];
const HOUR = 3_600_000;
const START = Date.UTC(2024, 0, 30);

const cell = (text, value = text) => ({ text, value });
const BLANK = cell(null);
const stray = fc
  .constantFrom('N/A', 'n/a', 'tbd')
  .map(text => cell(text, null));

export const timeText = time =>
  new Date(time).toISOString().slice(0, 19).replace('T', ' ');

const mostly = (usual, ...rare) =>
  fc.oneof({ weight: 12, arbitrary: usual }, fc.constant(BLANK), ...rare);

export const anyWord = fc.string({
  unit: fc.constantFrom(...'abABéÉΣİ1.%_\'"\\(*😀'),
  minLength: 1,
  maxLength: 3,
});

const anyRow = fc.tuple(
  mostly(anyWord.map(word => cell(`w${word}`))),
  mostly(
    fc
      .tuple(fc.integer({ min: -40, max: 400 }), fc.boolean())
      .map(([quarters, padded]) =>
        cell(
          padded ? (quarters / 4).toFixed(2) : String(quarters / 4),
          quarters / 4,
        ),
      ),
  ),
  mostly(
    fc
      .integer({ min: 0, max: 200 })
      .map(step => START + (step * HOUR) / 2)
      .map(time => cell(timeText(time), time)),
  ),
  mostly(
    fc
      .constantFrom('true', 'TRUE', 'false')
      .map(text => cell(text, text !== 'false')),
  ),
  mostly(
    fc.constantFrom('Red', 'red', 'Blue', 'Total').map(text => cell(text)),
  ),
  mostly(
    fc.integer({ min: -3, max: 12 }).map(size => cell(String(size), size)),
  ),
);

/** Imports a seeded table in several chunks. A few numbers and dates are words. */
export async function importModel(services, rowCount, seed) {
  const sample = arbitrary =>
    fc.sample(fc.noBias(arbitrary), { seed, numRuns: rowCount });
  const rows = sample(anyRow);

  sample(stray).forEach((odd, row) => {
    if (row % 40 === 39) {
      rows[row][[AMOUNT, WHEN, SIZE][row % 3]] = odd;
    }
  });

  const quoted = ({ text }) =>
    text?.includes('"') ? `"${text.replaceAll('"', '""')}"` : text;
  const lines = [NAMES, ...rows.map(row => row.map(quoted))];
  const path = scratchFile(
    'model.csv',
    lines.map(line => line.join(',')).join('\n'),
  );
  const [sheet] = await importWhole(services, {
    source: await sourceAt(path),
    folderId: null,
    chunkBytes: rowCount * 12,
  });

  expect(sheet.columns.map(({ type }) => type)).toEqual(TYPES);
  return { sheet, rows };
}

const anyColumn = fc.constantFrom(...ALL_COLUMNS);

const anyCondition = (column, tests, operand) =>
  fc.record({
    kind: fc.constant('condition'),
    column,
    test: fc.constantFrom(...tests),
    negated: fc.boolean(),
    operands: fc.tuple(operand, operand),
  });

export function anyFilters(rows) {
  const ranges = ['between', 'before', 'after'];

  const anyFilter = fc.oneof(
    anyColumn.chain(column =>
      fc.record({
        kind: fc.constant('values'),
        column: fc.constant(column),
        mode: fc.constantFrom('only', 'except'),
        values: fc.subarray([...new Set(rows.map(row => row[column].text))]),
      }),
    ),
    anyCondition(
      anyColumn,
      ['contains', 'startsWith', 'empty'],
      fc.oneof(anyWord, fc.constantFrom('W', 'r', '2', '.5', 'n/')),
    ),
    anyCondition(
      fc.constantFrom(AMOUNT, SIZE),
      ranges,
      fc.integer({ min: -8, max: 120 }).map(halves => String(halves / 2)),
    ),
    anyCondition(
      fc.constant(WHEN),
      ranges,
      fc.constantFrom(
        '2024',
        '2024-01',
        '2024-02',
        '2024-01-31',
        '2024-02-02',
        '2024-02-01 10:30',
      ),
    ),
  );

  return fc.array(anyFilter, { maxLength: 2 });
}

export function anyView(rows) {
  const key = fc.record({ column: anyColumn, descending: fc.boolean() });
  return fc.record({
    sort: fc.array(key, { maxLength: 3 }),
    filters: anyFilters(rows),
  });
}

export const lower = text =>
  [...text].map(letter => [...letter.toLowerCase()][0]).join('');

const stripAccents = text => text.normalize('NFD').replace(/\p{M}/gu, '');

export const compareText = (a, b) =>
  Buffer.compare(Buffer.from(a), Buffer.from(b));

function meets({ text, value }, { column, test, operands }) {
  const against = operand =>
    column === WHEN
      ? compareText(text.slice(0, operand.length), operand)
      : value - Number(operand);

  if (text === null || test === 'empty') {
    return text === null && test === 'empty';
  }
  if (test === 'contains' || test === 'startsWith') {
    const at = lower(text).indexOf(lower(operands[0]));
    return test === 'contains' ? at >= 0 : at === 0;
  }

  const [first, second] = operands.map(against);
  return (
    value !== null &&
    { before: first < 0, after: first > 0, between: first >= 0 && second <= 0 }[
      test
    ]
  );
}

export function passes(row, filters) {
  return filters.every(filter =>
    filter.kind === 'values'
      ? filter.values.includes(row[filter.column].text) ===
        (filter.mode === 'only')
      : meets(row[filter.column], filter) !== filter.negated,
  );
}

/** Values, then cells of another type, then blanks, whichever way the sort runs. */
export function compareCells(a, b, descending = false) {
  const rank = ({ text, value }) =>
    Number(value === null) + Number(text === null);
  if (rank(a) !== rank(b) || a.text === null) {
    return rank(a) - rank(b);
  }

  const isText = a.value === null || typeof a.value === 'string';
  const order = isText
    ? compareText(stripAccents(lower(a.text)), stripAccents(lower(b.text))) ||
      compareText(lower(a.text), lower(b.text))
    : a.value - b.value;
  return descending ? -order : order;
}

/** The source rows of a view, in its order. */
export function viewRows(rows, { sort, filters }) {
  const compare = (a, b) =>
    sort.reduce(
      (order, { column, descending }) =>
        order || compareCells(rows[a][column], rows[b][column], descending),
      0,
    );

  return [...rows.keys()]
    .filter(row => passes(rows[row], filters))
    .sort(compare);
}

export async function readAll(table) {
  const end = await table.rowCount();
  const page = await table.page({
    start: 0,
    end,
    columns: [...table.columns.keys()],
  });
  return page.map(({ cells }) => cells);
}
