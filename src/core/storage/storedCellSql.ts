import type { Column, Reading } from '../../ports/records/sheet';
import { spellingOf, textOf, valueOf } from './rowColumns';
import {
  columnTypeOf,
  partsOf,
  readingOf,
  sqlTypeOf,
  widensTo,
} from './typing/readings';
import { spellingSql, valueSql } from './typing/valueSql';

const NO_TEXT = 'NULL::VARCHAR';

/** A chunk file's cell as it was written. Text has no spelling beside it. */
export function storedTextSql(index: number, stored: Reading): string {
  return sqlTypeOf(stored) === 'VARCHAR'
    ? valueOf(index)
    : `coalesce(${spellingOf(index)}, CAST(${valueOf(index)} AS VARCHAR))`;
}

/** A column's three `rowColumns`, from files that store it by `stored`. */
export function storedCellSql(
  column: Column,
  stored: Reading | undefined,
): string {
  const { index } = column;
  const [value, spelling] = valueAndSpelling(column, stored);
  const text = stored ? storedTextSql(index, stored) : NO_TEXT;

  return `${value} AS ${valueOf(index)}, ${text} AS ${textOf(index)}, ${spelling} AS ${spellingOf(index)}`;
}

function valueAndSpelling(
  column: Column,
  stored: Reading | undefined,
): [string, string] {
  const { index, sqlType } = column;
  if (!stored) {
    return [`NULL::${sqlType}`, NO_TEXT];
  }

  const text = storedTextSql(index, stored);
  if (sqlType === 'VARCHAR') {
    return [text, NO_TEXT];
  }
  if (stored === 'blank') {
    return [`NULL::${sqlType}`, text];
  }
  if (stored === readingOf(column)) {
    return [valueOf(index), spellingOf(index)];
  }

  const value = `TRY_CAST(${rereadSql(column, stored)} AS ${sqlType})`;
  return [value, spellingSql(value, text)];
}

/** For a chunk that was stored before its column's type changed. */
function rereadSql(column: Column, stored: Reading): string {
  const { index, reading = readingOf(column) } = column;
  const isGiven = [stored, reading].some(
    either => partsOf(either).kind === 'given',
  );

  if (
    stored === reading ||
    (isGiven && columnTypeOf(sqlTypeOf(stored)) === column.type)
  ) {
    return valueOf(index);
  }
  if (widensTo(stored, reading)) {
    const widened = `CAST(${valueOf(index)} AS ${sqlTypeOf(reading)})`;
    return `coalesce(${widened}, ${valueSql(spellingOf(index), reading)})`;
  }

  return valueSql(storedTextSql(index, stored), reading);
}
