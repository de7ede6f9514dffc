import fc from 'fast-check';
import { partitionView } from '../../../src/core/sheets/partitionView';
import { Workspace } from '../../../src/core/sheets/Workspace';
import { ROW } from '../../../src/core/storage/rowColumns';
import { importText, openCore } from '../../support/core';
import {
  ALL_COLUMNS,
  AMOUNT,
  anyFilters,
  anyView,
  importModel,
  passes,
  readAll,
  SIZE,
  viewRows,
} from './reference';

const ROWS = 1300;

let services, sheet, rows;

beforeAll(async () => {
  services = await openCore();
  ({ sheet, rows } = await importModel(services, ROWS, 1));
});

/** Checks a table of each generated view against the rows that it should show. */
function forViews(extra, numRuns, check) {
  const property = fc.asyncProperty(
    anyView(rows),
    extra,
    async (view, more) => {
      const table = await services.sheets.open(sheet.id, view);
      await check(table, viewRows(rows, view), more).finally(() =>
        table.close(),
      );
    },
  );

  return fc.assert(property, { seed: 2, numRuns });
}

test('a view equals a plain filter and a stable sort', () =>
  forViews(fc.nat(ROWS), 70, async (table, expected, start) => {
    const range = { start, end: start + 60 };
    const page = await table.page({ ...range, columns: [SIZE] });

    expect(await readAll(table)).toEqual(
      expected.map(row => rows[row].map(({ text }) => text)),
    );
    expect(page.map(row => row.sourceRow)).toEqual(
      expected.slice(start, range.end),
    );
  }));

test('an accented letter sorts with its base letter', async () => {
  const { id } = await importText(
    services,
    'name,n\nzeta,1\nÉmile,2\nEmily,3\nemile,4\nDora,5\n',
  );
  const view = { sort: [{ column: 0, descending: false }], filters: [] };
  const table = await services.sheets.open(id, view);
  const sortedRows = await readAll(table).finally(() => table.close());

  expect(sortedRows.map(([name]) => name)).toEqual([
    'Dora',
    'emile',
    'Émile',
    'Emily',
    'zeta',
  ]);
});

/** Returns the source rows of each of a view's partitions. */
async function readPartitions(view, partitionCount) {
  const snapshot = await services.sheets.snapshot(sheet.id);
  const rowCount = viewRows(rows, view).length;
  const request = { view, columns: [SIZE], rowCount, partitionCount };

  return Workspace.during(services, undefined, async work => {
    const partitions = await partitionView(work, snapshot, request);
    const results = await Promise.all(
      partitions.map(sql => work.rows(`SELECT ${ROW} FROM (${sql})`)),
    );
    return results.map(result => result.flat());
  });
}

test("a view's partitions concatenate to its rows in order", () =>
  fc.assert(
    fc.asyncProperty(
      anyView(rows),
      fc.integer({ min: 1, max: 5 }),
      async (view, partitionCount) => {
        const partitions = await readPartitions(view, partitionCount);
        expect(partitions.flat()).toEqual(viewRows(rows, view));
      },
    ),
    { seed: 2, numRuns: 40 },
  ));

test("a view's partitions are of similar size", async () => {
  const view = { sort: [{ column: SIZE, descending: true }], filters: [] };
  const sizes = (await readPartitions(view, 10)).map(({ length }) => length);

  expect(Math.max(...sizes)).toBeLessThan((ROWS / 10) * 1.5);
});

test('a sort that runs out of memory is completed in partitions', async () => {
  const write = jest
    .spyOn(Workspace.prototype, 'write')
    .mockRejectedValueOnce(new Error('Out of Memory Error'));
  const view = { sort: [{ column: SIZE, descending: true }], filters: [] };
  const table = await services.sheets.open(sheet.id, view);
  const sourceRows = await table
    .sourceRows({ start: 0, end: ROWS })
    .finally(() => table.close());
  write.mockRestore();

  expect(sourceRows).toEqual(viewRows(rows, view));
});

test('a source row is found at its position, or not at all', () =>
  forViews(fc.nat(ROWS + 5), 25, async (table, expected, row) => {
    const position = expected.includes(row) ? expected.indexOf(row) : null;
    expect(await table.positionOf(row)).toBe(position);
  }));

test('the next matching row follows the view and wraps', () =>
  forViews(
    fc.tuple(anyFilters(rows), fc.nat(ROWS)),
    25,
    async (table, expected, [filters, after]) => {
      const matching = [...expected.keys()].filter(at =>
        passes(rows[expected[at]], filters),
      );

      expect(await table.nextMatching(filters, after)).toBe(
        matching.find(at => at > after) ?? matching[0] ?? null,
      );
    },
  ));

test('a selection counts its filled cells and adds up its numbers', () => {
  const anyRange = fc.record({
    start: fc.constantFrom(0, 7, 280),
    end: fc.constantFrom(290, 1200, ROWS),
    columns: fc.subarray(ALL_COLUMNS),
  });

  return forViews(anyRange, 30, async (table, expected, range) => {
    const cellsIn = columns =>
      expected
        .slice(range.start, range.end)
        .flatMap(row => columns.map(column => rows[row][column]));

    const numbers = cellsIn(
      range.columns.filter(column => [AMOUNT, SIZE].includes(column)),
    ).flatMap(({ value }) => value ?? []);

    expect(await table.summarize(range)).toEqual({
      count: cellsIn(range.columns).filter(({ text }) => text !== null).length,
      numbers: numbers.length,
      sum: numbers.reduce((a, b) => a + b, 0),
    });
  });
});

test('a value list counts what the other filters leave', () => {
  const property = fc.asyncProperty(
    fc.constantFrom(...ALL_COLUMNS),
    anyFilters(rows),
    async (column, given) => {
      const others = given.filter(
        filter => filter.kind !== 'values' || filter.column !== column,
      );
      const own = { kind: 'values', column, mode: 'only', values: [] };

      const counts = new Map();
      for (const {
        [column]: { text },
      } of rows.filter(row => passes(row, others))) {
        counts.set(text, (counts.get(text) ?? 0) + 1);
      }

      const { values } = await services.sheets.valueList(sheet.id, {
        column,
        filters: [own, ...others],
      });

      expect(new Map(values.map(({ value, count }) => [value, count]))).toEqual(
        counts,
      );
      expect(values.map(({ count }) => count)).toEqual(
        [...counts.values()].sort((a, b) => b - a),
      );
    },
  );

  return fc.assert(property, { seed: 3, numRuns: 40 });
});
