import { requireSameSize } from '../Operand';
import { isBlank, isBlankOrEmpty } from '../ranges/criteria';
import { LOGICAL } from '../sql/coercions';
import { firstOf, slotOf, type Value } from '../sql/Value';
import { checked, type FunctionDefinition, type FunctionTable } from './define';
import { reduce, takeNumbers, type Reducer, type Take } from './reduce';

export const sum: Reducer = (measure, format) => ({
  number: `coalesce(${measure('sum')}, 0)`,
  format: format === 'time' ? format : undefined,
});

export const count: Reducer = measure => ({ number: measure('count') });

export const average: Reducer = (measure, format) => ({
  number: `${measure('sum')}::DOUBLE / ${measure('count')}`,
  checks: [[`${measure('count')} = 0`, 'tooFewNumbers']],
  format,
});

export const extreme =
  (name: 'min' | 'max'): Reducer =>
  (measure, format) => ({ number: `coalesce(${measure(name)}, 0)`, format });

const spread =
  (name: string, fewest: number): Reducer =>
  measure => ({
    number: measure(name),
    checks: [[`${measure('count')} < ${fewest}`, 'tooFewNumbers']],
  });

const takeCountable: Take = (value, direct, scope) => {
  const { sql, error } = takeNumbers(value, direct, scope);
  return {
    sql: direct && error ? `CASE WHEN ${error} IS NULL THEN ${sql} END` : sql,
  };
};

const takeWhere =
  (test: (value: Value) => string): Take =>
  value => ({ sql: `CASE WHEN ${test(value)} THEN 1 END` });

/** Text counts only when it is given directly and spells TRUE or FALSE. */
const takeLogicals: Take = (value, direct, scope) => {
  const { number, bool, text, error } = value;
  const spelled = direct && text ? LOGICAL({ text }, scope) : null;

  const logical = firstOf(
    slotOf({ bool }, 'bool'),
    number && `${number} <> 0`,
    spelled
      ? `CASE WHEN ${text} IS NOT NULL AND ${spelled.error} IS NULL THEN ${spelled.sql} END`
      : undefined,
    direct ? `CASE WHEN ${isBlank(value)} THEN false END` : undefined,
  );
  return { sql: `(${logical})::INTEGER`, error };
};

function aggregate(
  reducer: Reducer,
  take = takeNumbers,
  signature = 'numbers, …',
): FunctionDefinition {
  return {
    signature,
    call: (args, calculation) => reduce(calculation, args, take, reducer),
  };
}

const logical = (name: string, test: string) =>
  aggregate(
    measure => ({
      bool: `${measure(name)} ${test}`,
      checks: [[`${measure('count')} = 0`, 'notLogical']],
    }),
    takeLogicals,
    'test, …',
  );

export const AGGREGATES: FunctionTable = {
  SUM: aggregate(sum),
  AVERAGE: aggregate(average),
  MIN: aggregate(extreme('min')),
  MAX: aggregate(extreme('max')),

  COUNT: aggregate(count, takeCountable, 'values, …'),
  COUNTA: aggregate(
    count,
    takeWhere(value => `NOT ${isBlank(value)}`),
    'values, …',
  ),
  COUNTBLANK: aggregate(count, takeWhere(isBlankOrEmpty), 'range'),

  PRODUCT: aggregate(measure => ({
    number: `coalesce(${measure('product')}, 0)`,
  })),
  'STDEV.S': aggregate(spread('stddev_samp', 2)),
  'STDEV.P': aggregate(spread('stddev_pop', 1)),
  'VAR.S': aggregate(spread('var_samp', 2)),
  'VAR.P': aggregate(spread('var_pop', 1)),

  AND: logical('min', '= 1'),
  OR: logical('max', '= 1'),
  XOR: logical('sum', '% 2 = 1'),

  SUMPRODUCT: {
    signature: 'range, …',
    async call(args, calculation) {
      requireSameSize(args);

      const products = await calculation.map(args, (values, scope) =>
        checked(
          {
            number: values
              .map(({ number }) => firstOf(number, '0e0'))
              .join(' * '),
          },
          values.map(value => value.error),
          scope,
        ),
      );
      return reduce(calculation, [products], takeNumbers, sum);
    },
  },
};
