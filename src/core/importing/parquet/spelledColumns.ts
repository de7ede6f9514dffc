import type { Column } from '../../../ports/records/sheet';
import type { CellColumn } from '../../storage/Cells';
import { spellingOf, valueOf } from '../../storage/rowColumns';
import { typedColumn } from '../../storage/typedColumn';

// A sheet copied between devices can keep a typed cell as a pair: its value,
// and its text where the value would print differently.

const VALUE = 'longsheet_value';
const UTC_VALUE = 'longsheet_utc';
const SPELLING = 'longsheet_spelling';

const PAIR = new RegExp(
  `^STRUCT\\((${VALUE}|${UTC_VALUE}) (\\S+), ${SPELLING} VARCHAR\\)$`,
);

/** A column of such pairs, from a sheet's `rowColumns`. */
export function spelledSql({ index, isUtc }: Column): string {
  return `{${isUtc ? UTC_VALUE : VALUE}: ${valueOf(index)}, ${SPELLING}: ${spellingOf(index)}::VARCHAR}`;
}

/** Null for a column that is not made of such pairs. */
export function spelledColumn(
  name: string,
  sql: string,
  engineType: string,
): CellColumn | null {
  const [, field, valueType] = PAIR.exec(engineType) ?? [];
  if (!field) {
    return null;
  }

  const value = `${sql}.${field}`;
  return {
    ...typedColumn(name, value, valueType),
    text: `nullif(coalesce(${sql}.${SPELLING}, ${value}::VARCHAR), '')`,
    isUtc: field === UTC_VALUE,
  };
}
