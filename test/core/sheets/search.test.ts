import fc from 'fast-check';
import { sqlText } from '../../../src/core/engine/sql';
import { foldCase } from '../../../src/core/sheets/search/foldCase';
import { createMatcher } from '../../../src/core/sheets/search/matcher';
import { PLAIN_VIEW } from '../../../src/core/sheets/viewSql';
import { importText, openCore } from '../../support/core';
import {
  ALL_COLUMNS,
  anyView,
  anyWord,
  importModel,
  lower,
  viewRows,
} from './reference';

let services;

beforeAll(async () => {
  services = await openCore();
});

const highlighted = (matcher, text) =>
  matcher.highlights(text).map(({ start, end }) => text.slice(start, end));

test('matches are the shown cells that hold the text, in view order', async () => {
  const { sheet, rows } = await importModel(services, 600, 4);

  const anyQuery = fc.record({
    text: fc.oneof(
      anyWord,
      fc.constantFrom('.50', '1', '-', ':30', '02-01 0', 'RU', 'n/a', 'e'),
    ),
    columns: fc.shuffledSubarray(ALL_COLUMNS, { minLength: 1 }),
  });

  const property = fc.asyncProperty(
    anyView(rows),
    anyQuery,
    fc.nat(600),
    fc.nat(5),
    async (view, query, position, pick) => {
      const table = await services.sheets.open(sheet.id, view);
      const search = table.search(query);
      const { columns } = query;

      const cells = viewRows(rows, view).flatMap((row, at) =>
        columns.map(column => ({
          position: at,
          column,
          text: rows[row][column].text ?? '',
        })),
      );
      const found = cells.filter(({ text }) =>
        lower(text).includes(lower(query.text)),
      );
      const matches = found.map((cell, index) => ({
        index,
        position: cell.position,
        column: cell.column,
      }));

      const from = { position, column: columns[pick % columns.length] };
      const offset = cell =>
        cell.position - position ||
        columns.indexOf(cell.column) - columns.indexOf(from.column);

      expect(await search.total()).toBe(matches.length);
      expect(await search.at(position)).toEqual(matches[position] ?? null);
      expect(await search.next(from)).toEqual(
        matches.find(match => offset(match) > 0) ?? matches[0] ?? null,
      );
      expect(await search.previous(from)).toEqual(
        matches.findLast(match => offset(match) < 0) ?? matches.at(-1) ?? null,
      );
      expect(
        cells.filter(({ text }) => search.highlights(text).length > 0),
      ).toEqual(found);

      await Promise.all([search.close(), table.close()]);
    },
  );

  await fc.assert(property, { seed: 5, numRuns: 50 });
});

test.each([
  ['the plain view', PLAIN_VIEW, [11, 60_000, 60_001, 99_999]],
  [
    'a sorted view',
    { sort: [{ column: 0, descending: true }], filters: [] },
    [0, 39_998, 39_999, 99_988],
  ],
])(
  'next walks matches that lie far apart in %s, and wraps',
  async (_, view, positions) => {
    const marked = [11, 60_000, 60_001, 99_999];
    const lines = Array.from(
      { length: 100_000 },
      (__, row) =>
        `${row},${marked.includes(row) ? 'a Needle' : 'only hay here'}`,
    );
    const sheet = await importText(services, ['id,what', ...lines].join('\n'));

    const table = await services.sheets.open(sheet.id, view);
    const search = table.search({ text: 'needle', columns: [0, 1] });

    const walked = [await search.next(null)];
    while (walked.length < 5) {
      walked.push(await search.next(walked.at(-1)));
    }

    expect(walked.map(match => match.position)).toEqual([
      ...positions,
      positions[0],
    ]);
    expect(await search.previous(null)).toEqual(walked[3]);
    expect(await search.next({ position: 20_000, column: -1 })).toEqual(
      walked[1],
    );
    await Promise.all([search.close(), table.close()]);
  },
);

test('a sheet of 2,000 columns is searched whole', async () => {
  const line = prefix =>
    Array.from({ length: 2000 }, (_, at) => prefix + at).join(',');
  const sheet = await importText(
    services,
    [line('name'), line('x'), line('y')].join('\n'),
  );

  const table = await services.sheets.open(sheet.id, PLAIN_VIEW);
  const search = table.search({
    text: 'Y199',
    columns: [...table.columns.keys()],
  });

  expect(await search.previous(null)).toEqual({
    index: 10,
    position: 1,
    column: 1999,
  });
  await Promise.all([search.close(), table.close()]);
});

test('letter case is folded as the engine folds it', async () => {
  const alphabets = String.fromCodePoint(
    ...Array.from({ length: 0x1c00 }, (_, at) => at + 1),
  );
  const [[lowered]] = await services.database.rows(
    `SELECT lower(${sqlText(alphabets)})`,
  );

  expect(foldCase(alphabets)).toBe(lowered);
  expect(lowered).toHaveLength(alphabets.length);
});

describe('variant search', () => {
  async function matchesInEngine(matcher, text) {
    const test = matcher.cellSql({ index: 0, type: 'text' });
    const [[found]] = await services.database.rows(
      `SELECT (${test}) IS TRUE FROM (SELECT ${sqlText(text)} AS t0)`,
    );
    return found;
  }

  test.each([
    ['@example.org', '/u?to=ann%40Example.org', ['%40Example.org']],
    ['ann%40example', 'ANN@example.org', ['ANN@example']],
    ['a b', 'a+b a%20b a b a%2Bb', ['a+b', 'a%20b', 'a b']],
    ['a+b', 'a b, a%2bb', ['a b', 'a%2bb']],
    ['a%2Bb', 'a b, a+b', ['a+b']],
    ['café', '/CAF%C3%89/caf%c3%a9', ['CAF%C3%89', 'caf%c3%a9']],
    ['caf%C3%A9 au/lait', 'Café+au%2Flait', ['Café+au%2Flait']],
    ['../', '%2e%2e%2f..%2F', ['%2e%2e%2f', '..%2F']],
    ['100%', '100%25 or 100%', ['100%25', '100%']],
    ['%E9', '/caf%e9', ['%e9']],
    ['%c0%af', '/..%C0%AF', ['%C0%AF']],
    ['😀', '%F0%9F%98%80', ['%F0%9F%98%80']],
    ['a.c', 'abc%20', []],
  ])('%s in %s', async (term, text, expected) => {
    const matcher = createMatcher(term, true);

    expect(highlighted(matcher, text)).toEqual(expected);
    expect(await matchesInEngine(matcher, text)).toBe(expected.length > 0);
  });

  test('the engine and the highlights agree on any text', () => {
    const unit = fc.constantFrom(
      ...'aAé@ +%2(\\',
      '%40',
      '%20',
      '%2B',
      '%C3%A9',
      '%c3',
      '%61',
    );

    const property = fc.asyncProperty(
      fc.string({ unit, minLength: 1, maxLength: 2 }),
      fc.string({ unit, minLength: 8, maxLength: 30 }),
      async (term, text) => {
        const matcher = createMatcher(term, true);

        expect(await matchesInEngine(matcher, text)).toBe(
          matcher.highlights(text).length > 0,
        );
        expect(matcher.highlights(`x${term}x`)).not.toEqual([]);
      },
    );

    return fc.assert(property, { seed: 6, numRuns: 300 });
  });

  test('is for log sheets only', () => {
    expect(highlighted(createMatcher('@', false), 'a%40b@c')).toEqual(['@']);
  });
});
