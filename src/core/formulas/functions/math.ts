import { noLogical, NUMBER, WHOLE } from '../sql/coercions';
import { difference } from '../sql/comparison';
import { toFifteenDigits } from '../sql/numberText';
import type { Scope } from '../sql/Scope';
import { scalar, type FunctionTable } from './define';

type Rounder = (number: string) => string;

const nearest: Rounder = x => `round(${x})`;
const towardZero: Rounder = x => `trunc(${x})`;
const awayFromZero: Rounder = x => `sign(${x}) * ceil(abs(${x}))`;

/** Without its binary noise, 1.005 × 100 is 100.5 and rounds up. */
function clean(sql: string, bind: Scope['bind']): string {
  return bind(toFifteenDigits(bind(sql)));
}

const rounding = (signature: string, round: Rounder) =>
  scalar(signature, [NUMBER, WHOLE], ([x, digits = '0'], { bind }) => {
    const up = bind(`pow(10, least(greatest(${digits}, 0), 308))`);
    const down = bind(`pow(10, least(greatest(-${digits}, 0), 308))`);
    const scaled = clean(`${x} * ${up} / ${down}`, bind);

    return {
      number: `CASE WHEN abs(${scaled}) < 1e15
        THEN ${round(scaled)} / ${up} * ${down} ELSE ${x} END`,
    };
  });

const toMultiple = (direction: 'floor' | 'ceil') =>
  scalar('number, multiple', [NUMBER], ([x, step], { bind }) => ({
    number: `CASE WHEN ${step} = 0 THEN 0
      ELSE ${direction}(${clean(`${x} / ${step}`, bind)}) * ${step} END`,
    checks: [
      [`${x} > 0 AND ${step} < 0`, 'outOfDomain'],
      [
        `${direction === 'floor'} AND ${step} = 0 AND ${x} <> 0`,
        'divideByZero',
      ],
    ],
  }));

const logarithm = (name: string) =>
  scalar('number', [NUMBER], ([x]) => ({
    number: `${name}(${x})`,
    checks: [[`${x} <= 0`, 'outOfDomain']],
  }));

export const MATH: FunctionTable = {
  ROUND: rounding('number, digits', nearest),
  ROUNDUP: rounding('number, digits', awayFromZero),
  ROUNDDOWN: rounding('number, digits', towardZero),
  TRUNC: rounding('number, [digits]', towardZero),
  FLOOR: toMultiple('floor'),
  CEILING: toMultiple('ceil'),

  INT: scalar('number', [NUMBER], ([x], { bind, values: [{ format }] }) => ({
    number: `floor(${clean(x, bind)})`,
    format: format === 'date' || format === 'datetime' ? 'date' : undefined,
  })),

  MROUND: scalar(
    'number, multiple',
    [noLogical(NUMBER)],
    ([x, step], { bind }) => ({
      number: `CASE WHEN ${step} = 0 THEN 0
      ELSE round(${clean(`${x} / ${step}`, bind)}) * ${step} END`,
      checks: [[`sign(${x}) * sign(${step}) < 0`, 'outOfDomain']],
    }),
  ),

  ABS: scalar('number', [NUMBER], ([x]) => ({ number: `abs(${x})` })),
  SIGN: scalar('number', [NUMBER], ([x]) => ({ number: `sign(${x})` })),
  PI: scalar('', [], () => ({ number: 'pi()' })),

  MOD: scalar('number, divisor', [NUMBER], ([x, divisor], { bind }) => ({
    number: difference(x, bind(`${divisor} * floor(${x} / ${divisor})`)),
    checks: [[`${divisor} = 0`, 'divideByZero']],
  })),

  QUOTIENT: scalar('number, divisor', [noLogical(NUMBER)], ([x, divisor]) => ({
    number: `trunc(${x} / ${divisor})`,
    checks: [[`${divisor} = 0`, 'divideByZero']],
  })),

  POWER: scalar('number, power', [NUMBER], ([x, power], { bind }) => {
    const result = bind(`pow(${x}, ${power})`);

    return {
      number: result,
      checks: [
        [`${x} = 0 AND ${power} < 0`, 'divideByZero'],
        [`(${x} = 0 AND ${power} = 0) OR isnan(${result})`, 'outOfDomain'],
        [`isinf(${result})`, 'tooLarge'],
      ],
    };
  }),

  SQRT: scalar('number', [NUMBER], ([x]) => ({
    number: `sqrt(${x})`,
    checks: [[`${x} < 0`, 'outOfDomain']],
  })),

  EXP: scalar('number', [NUMBER], ([x]) => ({
    number: `exp(${x})`,
    checks: [[`isinf(exp(${x}))`, 'tooLarge']],
  })),

  LN: logarithm('ln'),
  LOG10: logarithm('log10'),

  LOG: scalar('number, [base]', [NUMBER], ([x, base = '10']) => ({
    number: `log10(${x}) / log10(${base})`,
    checks: [
      [`${x} <= 0 OR ${base} <= 0`, 'outOfDomain'],
      [`${base} = 1`, 'divideByZero'],
    ],
  })),

  PMT: scalar(
    'rate, periods, present_value, [future_value], [at_start]',
    [NUMBER],
    ([rate, periods, present, future = '0', atStart = '0'], { bind }) => {
      const growth = bind(`pow(1 + ${rate}, ${periods})`);
      const payment = bind(`CASE WHEN ${rate} = 0
        THEN -(${present} + ${future}) / ${periods}
        ELSE (${future} + ${present} * ${growth}) * ${rate}
          / ((1 + ${rate} * (${atStart} <> 0)::INTEGER) * (1 - ${growth})) END`);

      return {
        number: payment,
        checks: [
          [`${rate} <= -1 OR isfinite(${payment}) IS NOT TRUE`, 'outOfDomain'],
        ],
      };
    },
  ),
};
