import type { EngineValue } from '../../../ports/Engine';
import type {
  CellValue,
  DateFormat,
  ErrorCode,
} from '../../../ports/records/edit';
import { sqlText } from '../../engine/sql';
import { fault, type Fault } from '../faults';
import type { Scope } from './Scope';

/**
 * A spreadsheet value in SQL, with one expression for each type that it might
 * have. In any row at most one is not NULL, and a blank has none. Types that
 * cannot occur are left out, so that they cost nothing.
 */
export interface Value {
  /** DOUBLE */
  number?: string;
  text?: string;
  bool?: string;
  /** VARCHAR: the code, a space, and the reason. */
  error?: string;
  /** For a text column: the cell as written, whichever type it reads as. */
  written?: string;
  /** For a whole-number or decimal column: the number without rounding. */
  exact?: string;
  format?: DateFormat;
  neverBlank?: boolean;
}

/** A condition under which a function gives an error. */
export type Check = [condition: string, cause: Fault];

const SLOT_TYPES = {
  number: 'DOUBLE',
  text: 'VARCHAR',
  bool: 'BOOLEAN',
  error: 'VARCHAR',
} as const;

export type Slot = keyof typeof SLOT_TYPES;

export const SLOTS = Object.keys(SLOT_TYPES) as Slot[];

export function literal(cell: CellValue): Value {
  const neverBlank = true;

  switch (cell.kind) {
    case 'blank':
      return {};
    case 'number':
      return {
        number: double(cell.value),
        format: cell.format,
        written: cell.written && sqlText(cell.written),
        neverBlank,
      };
    case 'text':
      return { text: sqlText(cell.value), neverBlank };
    case 'bool':
      return { bool: String(cell.value), neverBlank };
    case 'error':
      return { error: sqlText(`${cell.code} ${cell.reason}`), neverBlank };
  }
}

/** With an exponent, the engine reads a number as a DOUBLE. */
export function double(number: number): string {
  return `(${number.toExponential()})`;
}

export function slotOf(value: Value, slot: Slot): string {
  return value[slot] ?? `NULL::${SLOT_TYPES[slot]}`;
}

/** Selects all that `cellFrom` needs. */
export function cellColumns(value: Value): string[] {
  return [
    ...SLOTS.map(slot => slotOf(value, slot)),
    value.written ?? 'NULL::VARCHAR',
  ];
}

export function cellFrom(row: EngineValue[], format?: DateFormat): CellValue {
  const [number, text, bool, error, written] = row;

  if (typeof error === 'string') {
    const [code, ...words] = error.split(' ');
    return { kind: 'error', code: code as ErrorCode, reason: words.join(' ') };
  }
  if (typeof number === 'number') {
    // Adding zero turns -0 into 0.
    return {
      kind: 'number',
      value: number + 0,
      ...(format && { format }),
      ...(typeof written === 'string' && { written }),
    };
  }
  if (typeof text === 'string') {
    return { kind: 'text', value: text };
  }
  return bool === null ? { kind: 'blank' } : { kind: 'bool', value: !!bool };
}

/** For a value that passes through a table: what to select, and how to read it again. */
export function tabulate(value: Value) {
  const parts = [...SLOTS, 'written' as const].filter(part => value[part]);

  return {
    columns: parts.map(part => `${value[part]} AS kept_${part}`),
    readBack: (named: (column: string) => string): Value => ({
      ...Object.fromEntries(parts.map(part => [part, named(`kept_${part}`)])),
      format: value.format,
    }),
  };
}

/** The first that is not NULL, among those that exist. */
export function firstOf(...parts: (string | undefined)[]): string | undefined {
  const present = parts.filter(part => part !== undefined);
  return present.length > 1 ? `coalesce(${present.join(', ')})` : present[0];
}

export function codeOf(error: string): string {
  return `string_split(${error}, ' ')[1]`;
}

/** Whether the value is text, or stands in a text column. */
export function isTextual(value: Value): boolean {
  return !!value.written || !(value.number || value.bool);
}

/** Whether the value has one of the types. */
export function has(value: Value, ...slots: Slot[]): string {
  const tests = slots.flatMap(slot =>
    value[slot] ? `${value[slot]} IS NOT NULL` : [],
  );
  return `(${tests.join(' OR ') || 'false'})`;
}

export function errorWhen(...checks: Check[]): string | undefined {
  const cases = checks.map(
    ([condition, cause]) =>
      `WHEN ${condition} THEN ${literal(fault(cause)).error}`,
  );
  return cases.length > 0 ? `CASE ${cases.join(' ')} END` : undefined;
}

/** The value, unless one of the errors comes first. Only then is it computed. */
export function unless(
  errors: (string | undefined)[],
  value: Value,
  { bind }: Pick<Scope, 'bind'>,
): Value {
  const first = firstOf(...errors);
  const error = first && bind(first);
  const result: Value = { format: value.format, neverBlank: value.neverBlank };

  for (const slot of SLOTS.filter(each => value[each])) {
    const sql = `(${value[slot]})::${SLOT_TYPES[slot]}`;
    result[slot] = bind(
      error ? `CASE WHEN ${error} IS NULL THEN ${sql} END` : sql,
    );
  }

  if (value.written) {
    result.written = bind(`${firstOf(error && codeOf(error), value.written)}`);
  }

  const anyError = firstOf(error, result.error);
  return { ...result, error: anyError && bind(anyError) };
}

/** The value of the first branch whose condition holds. */
export function choose(
  branches: [condition: string, value: Value][],
  otherwise: Value,
  scope: Scope,
): Value {
  if (branches.length === 0) {
    return otherwise;
  }

  const values = [...branches.map(([, value]) => value), otherwise];
  const result: Value = {
    format: values.find(value => value.format)?.format,
    neverBlank: values.every(value => value.neverBlank),
  };

  const chosen = (form: (value: Value) => string) => {
    const cases = branches.map(
      ([condition, value]) => `WHEN ${condition} THEN ${form(value)}`,
    );
    return scope.bind(`CASE ${cases.join(' ')} ELSE ${form(otherwise)} END`);
  };

  for (const slot of SLOTS.filter(each => values.some(value => value[each]))) {
    result[slot] = chosen(value => slotOf(value, slot));
  }
  if (values.some(value => value.written) && values.every(isTextual)) {
    result.written = chosen(
      ({ written, text, error }) =>
        written ?? firstOf(text, error && codeOf(error)) ?? 'NULL',
    );
  }

  return result;
}

/** Arithmetic overflows to infinity, which no cell may hold. */
export function finite(value: Value, scope: Scope): Value {
  const overflow = errorWhen([`NOT isfinite(${value.number})`, 'tooLarge']);
  return value.number ? unless([overflow], value, scope) : value;
}
