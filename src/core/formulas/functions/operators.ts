import type { DateFormat } from '../../../ports/records/edit';
import { NUMBER, TEXT } from '../sql/coercions';
import { compare, difference, type Comparator } from '../sql/comparison';
import type { Value } from '../sql/Value';
import { checked, inspecting, scalar, type FunctionTable } from './define';
import { MATH } from './math';

const comparison = (comparator: Comparator) =>
  inspecting('a, b', ([a, b], scope) =>
    checked(
      { bool: compare(a, comparator, b, scope) },
      [a.error, b.error],
      scope,
    ),
  );

export const BINARY_OPERATORS: FunctionTable = {
  '+': scalar('a, b', [NUMBER], ([a, b], { values }) => ({
    number: difference(a, `(-${b})`),
    format: sumFormat(values),
  })),

  '-': scalar('a, b', [NUMBER], ([a, b], { values }) => ({
    number: difference(a, b),
    format: isDate(values[1]) ? undefined : sumFormat(values),
  })),

  '*': scalar('a, b', [NUMBER], ([a, b]) => ({ number: `${a} * ${b}` })),

  '/': scalar('a, b', [NUMBER], ([a, b]) => ({
    number: `${a} / ${b}`,
    checks: [[`${b} = 0`, 'divideByZero']],
  })),

  '^': MATH.POWER,
  '&': scalar('a, b', [TEXT], ([a, b]) => ({ text: `${a} || ${b}` })),

  '=': comparison('='),
  '<>': comparison('<>'),
  '<': comparison('<'),
  '<=': comparison('<='),
  '>': comparison('>'),
  '>=': comparison('>='),
};

export const UNARY_OPERATORS: FunctionTable = {
  '+': inspecting('a', ([a]) => a),
  '-': scalar('a', [NUMBER], ([a]) => ({ number: `0 - ${a}` })),
  '%': scalar('a', [NUMBER], ([a]) => ({ number: `${a} / 100` })),
};

/** A date moved by some days is a date, and by a time of day, a date and time. */
function sumFormat([a, b]: Value[]): DateFormat | undefined {
  const differ = a.format && b.format && a.format !== b.format;
  return differ ? 'datetime' : (a.format ?? b.format);
}

function isDate({ format }: Value): boolean {
  return format === 'date' || format === 'datetime';
}
