import { conditionSchema } from '../../../src/core/sheets/filters/conditions';
import { describeFilter } from '../../../src/core/sheets/filters/describeFilter';
import {
  hideValue,
  isTicked,
  onlyValue,
  setAllTicked,
  setTicked,
} from '../../../src/core/sheets/filters/editFilters';
import {
  parseNumber,
  parsePeriod,
} from '../../../src/core/sheets/filters/operands';

const COLUMNS = [
  { index: 0, name: 'city', type: 'text' },
  { index: 1, name: 'price', type: 'number' },
  { index: 2, name: 'sold', type: 'date' },
];

test.each([
  [' 1,250.5 ', '1250.5'],
  ['$1,500', '1500'],
  ['1,5', '1.5'],
  ['0,125', '0.125'],
  ['−3e2', '-3e2'],
  ['12345678901234567890123', '12345678901234567890123'],
  ['12.3 %', '0.123'],
  ['1.2.3', null],
  ['1 OR true', null],
  ['1e999', null],
  ['', null],
])('the number %j is read as %j', (typed, digits) => {
  expect(parseNumber(typed)).toBe(digits);
});

test.each([
  ['1.250', '1250'],
  ['1,250', '1.250'],
  ['-1.250,50 €', '-1250.50'],
  ['12.5', '12.5'],
])('beside decimal commas, %j is read as %j', (typed, digits) => {
  expect(parseNumber(typed, 'comma:2')).toBe(digits);
});

test.each([
  ['03/04/2024', 'mdy:date', '2024-03-04T00:00'],
  ['03/04/2024', 'dmy:date', '2024-04-03T00:00'],
  ['3-4-65', 'dmy:date', '1965-04-03T00:00'],
  ['24-03-15', 'ymd:date', '2024-03-15T00:00'],
  ['3/4/24 9:05 PM', 'mdy:time', '2024-03-04T21:05'],
])('%s in a column read as %s starts at %s', (typed, reading, from) => {
  expect(+parsePeriod(typed, reading).start).toBe(Date.parse(`${from}Z`));
});

test.each([
  ['2024', '2024-01-01T00:00', '2025-01-01T00:00'],
  ['2024-02', '2024-02-01T00:00', '2024-03-01T00:00'],
  ['2024/2/29', '2024-02-29T00:00', '2024-03-01T00:00'],
  ['mar 10, 2024', '2024-03-10T00:00', '2024-03-11T00:00'],
  ['2024-03-10T02:30', '2024-03-10T02:30', '2024-03-10T02:31'],
])('the date %s runs from %s to %s', (typed, from, to) => {
  const { start, end } = parsePeriod(typed);
  expect([+start, +end]).toEqual([
    Date.parse(`${from}Z`),
    Date.parse(`${to}Z`),
  ]);
});

test.each([
  [0, 'contains', [''], [0, 'Enter the text']],
  [1, 'between', ['1', 'ten'], [1, 'Enter a number']],
  [1, 'between', ['10', '9.5'], [1, 'comes before its start']],
  [2, 'before', ['3/4/2025'], [0, 'Enter a date']],
  [2, 'after', ['2025-02-30'], [0, 'Enter a date']],
  [2, 'between', ['2025-03', '2025-02'], [1, 'comes before its start']],
])(
  'column %i %s %j is refused beside its field',
  (column, test, operands, [at, words]) => {
    const { error } = conditionSchema(COLUMNS[column]).safeParse({
      test,
      negated: false,
      operands,
    });

    expect(error.issues).toMatchObject([
      { path: ['operands', at], message: expect.stringContaining(words) },
    ]);
  },
);

test('unticking one value keeps every other, listed or not', () => {
  const hidden = hideValue([], 0, 'Oslo');

  expect([
    isTicked(hidden, 0, 'Oslo'),
    isTicked(hidden, 0, 'never listed'),
  ]).toEqual([false, true]);
  expect(setTicked(hidden, 0, ['Oslo'], true)).toEqual([]);
  expect(setAllTicked(onlyValue(hidden, 0, 'Rome'), 0, true)).toEqual([]);
});

test('a chip says what its filter does', () => {
  const condition = (column, test, negated, ...operands) => ({
    kind: 'condition',
    column,
    test,
    negated,
    operands,
  });

  const filters = [
    ...setTicked(onlyValue([], 0, 'Oslo'), 0, [null], true),
    ...setTicked([], 0, ['a', 'b', 'c'], false),
    condition(1, 'between', false, '1', '2'),
    condition(1, 'before', true, '5'),
    condition(2, 'empty', true),
  ];

  expect(filters.map(filter => describeFilter(filter, COLUMNS))).toEqual([
    'city: Oslo, (Blank)',
    'city: all but 3 values',
    'price between 1 and 2',
    'price not less than 5',
    'sold is not empty',
  ]);
});
