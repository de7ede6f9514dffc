import type { Column } from '../../ports/records/sheet';
import type { Slot } from './layouts';
import { spellingOf, textOf, valueOf } from './rowColumns';
import {
  columnTypeOf,
  partsOf,
  readingOf,
  sqlTypeOf,
  widensTo,
} from './typing/readings';
import { spellingSql, unlessAsideSql, valueSql } from './typing/valueSql';

const NO_TEXT = 'NULL::VARCHAR';

/** A chunk file's cell as it was written. */
export function storedTextSql(
  index: number,
  { reading, isSpelled }: Slot,
): string {
  if (sqlTypeOf(reading) === 'VARCHAR') {
    return valueOf(index);
  }

  const printed = `CAST(${valueOf(index)} AS VARCHAR)`;
  return isSpelled ? `coalesce(${spellingOf(index)}, ${printed})` : printed;
}

/** A column's three `rowColumns`, from files that store it in `slot`. */
export function storedCellSql(column: Column, slot: Slot | undefined): string {
  const { index } = column;
  const text = slot ? storedTextSql(index, slot) : NO_TEXT;
  const [value, spelling] = valueAndSpelling(column, slot, text);

  return `${value} AS ${valueOf(index)}, ${text} AS ${textOf(index)}, ${spelling} AS ${spellingOf(index)}`;
}

function valueAndSpelling(
  column: Column,
  slot: Slot | undefined,
  text: string,
): [string, string] {
  const { index, sqlType } = column;

  if (sqlType === 'VARCHAR') {
    return [text, NO_TEXT];
  }
  if (!slot || slot.reading === 'blank') {
    return [`NULL::${sqlType}`, text];
  }

  const isAsStored = keepsValues(column, slot);
  if (isAsStored && sqlTypeOf(slot.reading) === sqlType) {
    return [valueOf(index), slot.isSpelled ? spellingOf(index) : NO_TEXT];
  }

  // The chunk was stored before its column's type changed.
  const read = isAsStored
    ? valueOf(index)
    : unlessAsideSql(valueSql(text, column.reading ?? readingOf(column)));
  const value = `TRY_CAST(${read} AS ${sqlType})`;

  return [value, spellingSql(value, text)];
}

function keepsValues(column: Column, { reading: stored }: Slot): boolean {
  const { reading = readingOf(column) } = column;

  return [stored, reading].some(either => partsOf(either).kind === 'given')
    ? columnTypeOf(sqlTypeOf(stored)) === column.type
    : widensTo(stored, reading);
}
