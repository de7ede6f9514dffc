import { TEXT } from './coercions';
import type { Scope } from './Scope';
import { firstOf, has, isTextual, slotOf, type Value } from './Value';

export type Comparator = '=' | '<>' | '<' | '<=' | '>' | '>=';

/** `a - b`, or zero where they differ only by binary noise, as in Excel. */
export function difference(a: string, b: string): string {
  return `CASE WHEN abs(${a} - ${b}) < abs(${a}) * 1e-15 THEN 0 ELSE ${a} - ${b} END`;
}

/**
 * Excel's comparison: numbers come before text and text before logicals, case
 * is ignored, and a blank takes the other side's type.
 */
export function compare(
  a: Value,
  comparator: Comparator,
  b: Value,
  scope: Scope,
): string {
  const sides = [a, b];
  const holds = (form: (value: Value) => string) =>
    `(${sides.map(form).join(` ${comparator} `)})`;

  // A postcode equals "12345" although it also reads as a number.
  const isEquality = comparator === '=' || comparator === '<>';
  if (isEquality && sides.every(isTextual)) {
    return holds(value => `lower(${TEXT(value, scope).sql})`);
  }

  const rank = (value: Value) =>
    scope.bind(`CASE WHEN ${has(value, 'number')} THEN 1
      WHEN ${has(value, 'text')} THEN 2 WHEN ${has(value, 'bool')} THEN 3 END`);
  const [x, y] = sides.map(({ number, bool }) =>
    scope.bind(`${firstOf(number, bool && `${bool}::DOUBLE`, '0e0')}`),
  );

  return `CASE
    WHEN ${rank(a)} <> ${rank(b)} THEN ${holds(rank)}
    WHEN coalesce(${rank(a)}, ${rank(b)}) = 2
      THEN ${holds(value => `lower(${firstOf(value.text, "''")})`)}
    ELSE ${difference(x, y)} ${comparator} 0 END`;
}

/**
 * What a lookup matches on, for a value that is sought among cells like
 * `cell`, or for that cell itself. Two values match when their keys are equal.
 */
export function matchKeys(value: Value, cell: Value, scope: Scope): Value {
  if (cell.written) {
    const text =
      value.written ??
      `CASE WHEN ${has(value, 'number', 'text', 'bool')} THEN ${TEXT(value, scope).sql} END`;
    return { text: `lower(${text})` };
  }

  return {
    number: cell.number && slotOf(value, 'number'),
    text: cell.text && `lower(${slotOf(value, 'text')})`,
    bool: cell.bool && slotOf(value, 'bool'),
  };
}
