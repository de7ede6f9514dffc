import { z } from 'zod';
import { t } from '../../../i18n';
import type { Column } from '../../../ports/records/sheet';
import type { ConditionFilter } from '../../../ports/records/view';
import { parseNumber, parsePeriod } from './operands';

type Test = ConditionFilter['test'];

const TEXT_TESTS: Test[] = ['contains', 'startsWith', 'empty'];
const RANGE_TESTS: Test[] = ['between', 'after', 'before'];

/** The conditions that make sense for a column, the likeliest first. */
export function testsFor({ type }: Column): Test[] {
  return type === 'number' || type === 'date'
    ? [...RANGE_TESTS, ...TEXT_TESTS]
    : TEXT_TESTS;
}

export function operandCount(test: Test): number {
  if (test === 'empty') {
    return 0;
  }
  return test === 'between' ? 2 : 1;
}

export function testLabel(
  test: Test,
  negated: boolean,
  column: Column,
): string {
  const comparesSize =
    column.type === 'number' && (test === 'before' || test === 'after');
  const name = comparesSize ? (`${test}Number` as const) : test;

  return t(`query.${negated ? 'negatedTests' : 'tests'}.${name}`);
}

/** The rules for a condition as the user types it. Spare operands are dropped. */
export function conditionSchema(column: Column) {
  return z
    .object({
      test: z.enum(testsFor(column)),
      negated: z.boolean(),
      operands: z.array(z.string()),
    })
    .superRefine(({ test, operands }, context) => {
      for (let at = 0; at < operandCount(test); at++) {
        const message =
          operandProblem(column, test, operands[at] ?? '') ??
          (at === 1 ? orderProblem(column, operands) : null);

        if (message) {
          context.addIssue({ code: 'custom', message, path: ['operands', at] });
        }
      }
    })
    .overwrite(condition => ({
      ...condition,
      operands: condition.operands.slice(0, operandCount(condition.test)),
    }));
}

function operandProblem({ type, reading }: Column, test: Test, typed: string) {
  if (!RANGE_TESTS.includes(test)) {
    return typed === '' ? t('query.problems.text') : null;
  }
  if (type === 'number') {
    return parseNumber(typed, reading) ? null : t('query.problems.number');
  }
  return parsePeriod(typed, reading) ? null : t('query.problems.date');
}

function orderProblem({ type, reading }: Column, [from, to]: string[]) {
  const number = (typed: string) => Number(parseNumber(typed, reading) ?? NaN);
  const period = (typed: string) => parsePeriod(typed, reading);

  const isReversed =
    type === 'number'
      ? number(from) > number(to)
      : Number(period(from)?.start) >= Number(period(to)?.end);

  return isReversed ? t('query.problems.order') : null;
}
