import type { CellEdit } from '../../ports/records/edit';
import type { Column, ColumnType, SqlType } from '../../ports/records/sheet';
import {
  MAX_DECIMAL_PLACES,
  MAX_WHOLE_DIGITS,
  partsOf,
  readingOf,
} from '../storage/typing/readings';

const BIGINT_DIGITS = 19;
const MAX_DECIMAL_DIGITS = 38;

/** The kind of column in which the edit is a value, and not just text. */
export function typeOfEdit({ typed }: CellEdit): ColumnType {
  if (typed.kind !== 'number') {
    return typed.kind === 'bool' ? 'bool' : 'text';
  }
  if (typed.format) {
    return typed.format === 'time' ? 'text' : 'date';
  }
  return 'number';
}

/** The column with a type that holds these values too, since casts round. */
export function widenedFor(column: Column, values: string[]): Column {
  const sqlType =
    column.type === 'number'
      ? numberTypeFor(column, values)
      : dateTypeFor(column, values);

  return sqlType === column.sqlType ? column : { ...column, sqlType };
}

function dateTypeFor({ sqlType }: Column, values: string[]): SqlType {
  const needsTime =
    sqlType === 'DATE' && values.some(value => value.includes(':'));
  return needsTime ? 'TIMESTAMP' : sqlType;
}

function numberTypeFor(column: Column, values: string[]): SqlType {
  if (column.sqlType === 'DOUBLE' || values.some(value => /e/i.test(value))) {
    return 'DOUBLE';
  }

  const room = roomIn(column);
  let { whole, places } = room;

  for (const value of values) {
    const [digits, fraction = ''] = value.replace('-', '').split('.');
    whole = Math.max(whole, digits.length);
    places = Math.max(places, fraction.length);
  }

  if (whole === room.whole && places === room.places) {
    return column.sqlType;
  }

  const isExact =
    places <= MAX_DECIMAL_PLACES && whole + places <= MAX_DECIMAL_DIGITS;
  return isExact ? `DECIMAL(${whole + places},${places})` : 'DOUBLE';
}

function roomIn(column: Column): { whole: number; places: number } {
  const [digits, places] = column.sqlType.match(/\d+/g)?.map(Number) ?? [];
  if (digits) {
    return { whole: digits - places, places };
  }

  const isJudged = partsOf(readingOf(column)).kind === 'number';
  return { whole: isJudged ? MAX_WHOLE_DIGITS : BIGINT_DIGITS, places: 0 };
}
