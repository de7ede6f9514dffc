import type { Calculation } from '../Calculation';
import { fail } from '../faults';
import { requireNoError, requireSameSize, type Operand } from '../Operand';
import {
  criterionTest,
  typedCriterion,
  type CellTest,
} from '../ranges/criteria';
import {
  joinOnKeys,
  keyColumns,
  keyList,
  listKeyNames,
} from '../ranges/matching';
import { scanCells } from '../ranges/scanCells';
import type { Scope } from '../sql/Scope';
import { choose, errorWhen, slotOf, unless, type Value } from '../sql/Value';
import { average, count, extreme, sum } from './aggregates';
import { pairsOf, type FunctionDefinition, type FunctionTable } from './define';
import {
  itemColumns,
  reduce,
  reduced,
  takeNumbers,
  totalOf,
  type Reducer,
} from './reduce';

interface Condition {
  range: Operand;
  criterion: Operand;
  /** Null when the criterion differs from row to row. */
  test: CellTest | null;
}

interface Question {
  reducer: Reducer;
  conditions: Condition[];
  /** The conditions' ranges, then the range to reduce, unless cells are counted. */
  ranges: Operand[];
}

const ONE: Value = { number: '1e0' };

async function reduceWhere(
  calculation: Calculation,
  reducer: Reducer,
  target: Operand | null,
  rangesAndCriteria: Operand[],
): Promise<Operand> {
  if (rangesAndCriteria.length % 2 === 1) {
    fail('badArgument');
  }

  const conditions = await Promise.all(
    pairsOf(rangesAndCriteria).map(async ([range, written]) => {
      const criterion = await calculation.settle(written);
      const { known } = criterion;
      const test = known ? await criterionTest(calculation, known) : null;

      return { range, criterion, test };
    }),
  );
  const ranges = [...conditions.map(each => each.range), target ?? []].flat();
  ranges.forEach(requireNoError);
  requireSameSize(ranges);

  const isAcrossRow =
    ranges.some(range => range.perRow) && conditions.every(each => each.test);
  const answer = isAcrossRow ? reduceAcrossRow : reduceRanges;

  return answer(calculation, { reducer, conditions, ranges });
}

/** As in `COUNTIF(A1:F1, ">0")` down a column. */
async function reduceAcrossRow(
  calculation: Calculation,
  { reducer, conditions, ranges }: Question,
): Promise<Operand> {
  const kept = await calculation.map(ranges, (cells, scope) =>
    choose(
      [[meetsAll(conditions, cells, scope), cells[conditions.length] ?? ONE]],
      {},
      scope,
    ),
  );

  return reduce(
    calculation,
    [kept],
    (value, _, scope) => takeNumbers(value, false, scope),
    reducer,
  );
}

/** Criteria that vary are answered for every key at once, and then joined. */
async function reduceRanges(
  calculation: Calculation,
  { reducer, conditions, ranges }: Question,
): Promise<Operand> {
  const { scope, cells, rowCount } = scanCells(ranges);
  const target = cells[conditions.length] ?? ONE;

  const varying = conditions.flatMap(({ criterion, test }, index) =>
    test ? [] : { criterion, cell: cells[index] },
  );
  const keys = varying.flatMap(({ cell }) => keyList(cell, cell, scope));
  const filter = meetsAll(conditions, cells, scope);

  const item = itemColumns(
    target.exact ?? slotOf(target, 'number'),
    target.error,
  );
  const select = scope.select([...keyColumns(keys), item].join(', '));
  const itemsWhere = (condition: string) => ({
    sql: `${select} WHERE ${condition}`,
    isExact: !!target.exact,
    format: target.format,
  });

  if (varying.length === 0) {
    return totalOf(calculation, itemsWhere(filter), reducer);
  }

  const items = itemsWhere(keys.length > 0 ? filter : 'false');
  const result = reduced(items, reducer);
  const groups = await calculation.writeGroups({
    input: items.sql,
    rowCount,
    keys: listKeyNames(keys),
    aggregates: [
      `${result.number} AS result`,
      `${result.error} AS failure`,
      'count(*) AS size',
    ],
  });
  const ofNothing = await totalOf(calculation, itemsWhere('false'), reducer);

  return calculation.map(
    varying.map(each => each.criterion),
    (criteria, rows) => {
      const sought = varying.flatMap(({ cell }, index) =>
        criterionKeys(criteria[index], cell, rows),
      );
      const group = joinOnKeys(groups, sought, rows);
      const isFound = `${group('size')} IS NOT NULL`;
      const found = {
        ...result,
        number: group('result'),
        error: group('failure'),
      };

      return unless(
        [
          errorWhen([
            `NOT ${isFound} AND ${anyPattern(criteria)}`,
            'patternFromRow',
          ]),
        ],
        choose([[isFound, found]], ofNothing.read(rows, 0), rows),
        rows,
      );
    },
  );
}

function meetsAll(
  conditions: Condition[],
  cells: Value[],
  scope: Scope,
): string {
  return conditions
    .map(({ test }, index) => test?.(cells[index], scope) ?? 'true')
    .join(' AND ');
}

function criterionKeys(criterion: Value, cell: Value, scope: Scope): string[] {
  return cell.written
    ? keyList(criterion, cell, scope).map(key => `coalesce(${key}, '0')`)
    : keyList(typedCriterion(criterion, scope), cell, scope);
}

/** A join only finds equal keys, so it must not pass for an answer to `">"&A1`. */
function anyPattern(criteria: Value[]): string {
  const tests = criteria.map(
    criterion => `regexp_matches(${slotOf(criterion, 'text')}, '^[<>=]|\\*')`,
  );
  return `(${tests.join(' OR ')})`;
}

const withOneCriterion = (reducer: Reducer): FunctionDefinition => ({
  signature: 'range, criterion, [numbers]',
  call: ([range, criterion, target = range], calculation) =>
    reduceWhere(calculation, reducer, target, [range, criterion]),
});

const withCriteria = (reducer: Reducer): FunctionDefinition => ({
  signature: 'numbers, range, criterion, …',
  call: ([target, ...rest], calculation) =>
    reduceWhere(calculation, reducer, target, rest),
});

const counting = (signature: string): FunctionDefinition => ({
  signature,
  call: (args, calculation) => reduceWhere(calculation, count, null, args),
});

export const CONDITIONAL: FunctionTable = {
  SUMIF: withOneCriterion(sum),
  SUMIFS: withCriteria(sum),
  COUNTIF: counting('range, criterion'),
  COUNTIFS: counting('range, criterion, …'),
  AVERAGEIF: withOneCriterion(average),
  AVERAGEIFS: withCriteria(average),
  MINIFS: withCriteria(extreme('min')),
  MAXIFS: withCriteria(extreme('max')),
};
