import type { CellValue } from '../../../ports/records/edit';
import { sqlText } from '../../engine/sql';
import type { Calculation } from '../Calculation';
import { ERROR_CODES } from '../faults';
import { constant } from '../Operand';
import type { Comparator } from '../sql/comparison';
import { numberFromText } from '../sql/numberText';
import type { Scope } from '../sql/Scope';
import { firstOf, has, literal, slotOf, SLOTS, type Value } from '../sql/Value';
import { equalsSql, orderKey, type Sought } from './matching';

/** Whether a cell meets a criterion. NULL counts as no. */
export type CellTest = (cell: Value, scope: Scope) => string;

/** Reads a criterion such as `5`, `">=5"`, `"<>"` or `"a*"`. */
export async function criterionTest(
  calculation: Calculation,
  criterion: CellValue,
): Promise<CellTest> {
  if (criterion.kind === 'error') {
    return isError(criterion.code);
  }
  if (criterion.kind !== 'text') {
    const zero = { kind: 'number', value: 0 } as const;
    const sought = criterion.kind === 'blank' ? zero : criterion;
    return isEqual(sought, sought);
  }

  const comparator = /^(<>|[<>]=?|=)/.exec(criterion.value)?.[0] as
    Comparator | undefined;
  const value = criterion.value.slice(comparator?.length);
  const written = { kind: 'text', value } as const;
  const typed = await typedOperand(calculation, written);

  if (comparator && comparator !== '=' && comparator !== '<>') {
    const limit = value ? orderKey(literal(typed), typed.kind) : 'NULL';
    return cell => `${orderKey(cell, typed.kind)} ${comparator} ${limit}`;
  }

  const code = ERROR_CODES.find(each => each === value.toUpperCase());
  const blankTest = comparator ? isBlank : isBlankOrEmpty;
  const valueTest = code ? isError(code) : isEqual(written, typed);
  const test = value === '' ? blankTest : valueTest;

  return comparator === '<>'
    ? (cell, scope) => `(${test(cell, scope)}) IS NOT TRUE`
    : test;
}

async function typedOperand(
  calculation: Calculation,
  written: Sought,
): Promise<Sought> {
  // The commonest two cases need no query.
  const text = String(written.value);
  if (!/\d|true|false/i.test(text)) {
    return written;
  }
  if (String(Number(text)) === text) {
    return { kind: 'number', value: Number(text) };
  }

  const { known } = await calculation.map(
    [constant(written)],
    ([value], scope) => typedCriterion(value, scope),
  );
  return known?.kind === 'number' || known?.kind === 'bool' ? known : written;
}

/** A criterion's text stands for the number or logical that it spells, and a blank for 0. */
export function typedCriterion(value: Value, { bind }: Scope): Value {
  const text = slotOf(value, 'text');
  const number = value.text && bind(numberFromText(text));
  const bool = `CASE lower(${text}) WHEN 'true' THEN true WHEN 'false' THEN false END`;
  const zero = `CASE WHEN ${isBlank(value)} THEN 0e0 END`;

  return {
    number: bind(`${firstOf(value.number, number, zero)}`),
    bool: bind(`${firstOf(value.bool, bool)}`),
    text:
      value.text &&
      bind(`CASE WHEN ${number} IS NULL AND ${bool} IS NULL THEN ${text} END`),
    error: value.error,
  };
}

export function isBlankOrEmpty(cell: Value): string {
  return `(${isBlank(cell)} OR ${cell.written ?? slotOf(cell, 'text')} = '')`;
}

export function isBlank(cell: Value): string {
  return cell.written
    ? `(${cell.written} IS NULL)`
    : `(NOT ${has(cell, ...SLOTS)})`;
}

function isError(code: string): CellTest {
  return cell => `starts_with(${slotOf(cell, 'error')}, ${sqlText(code)})`;
}

/** A text column is matched as written, so that "007" does not find "7". */
function isEqual(written: Sought, typed: Sought): CellTest {
  return (cell, scope) => {
    const equals = equalsSql(cell, cell.written ? written : typed, true, scope);
    const maySpellIt =
      typed.kind === 'number' && cell.text && !cell.written && !cell.exact;

    return maySpellIt
      ? `(${equals} OR ${numberFromText(slotOf(cell, 'text'))} = ${literal(typed).number})`
      : equals;
  };
}
