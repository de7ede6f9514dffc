import type { DateBucket } from '../../ports/records/pivot';
import type { Column } from '../../ports/records/sheet';
import {
  groupLabelSql,
  groupValueSql,
  mayHaveStrays,
  straySql,
} from '../sheets/cellSql';

/** The fields of one side of a pivot, as SQL. */
export interface GroupKeys {
  /** Over a sheet's rows, each with its alias. */
  selected: string[];
  /** The aliases. Everything below is written in terms of them. */
  names: string[];
  /** As in a sorted sheet: values, then cells of another type, then blanks. */
  order: string[];
  /** One for each field. NULL for blank cells. */
  fields: { value: string; label: string }[];
}

export function groupKeys(
  side: 'row' | 'col',
  columns: Column[],
  bucket: DateBucket,
): GroupKeys {
  const keys = columns.map((column, at) =>
    keysOfField(`${side}${at}`, column, bucket),
  );

  return {
    selected: keys.flatMap(key => key.selected),
    names: keys.flatMap(key => key.names),
    order: keys.flatMap(key => key.order),
    fields: keys.flatMap(key => key.fields),
  };
}

function keysOfField(
  value: string,
  column: Column,
  bucket: DateBucket,
): GroupKeys {
  const selected = `${groupValueSql(column, bucket)} AS ${value}`;
  const printed = groupLabelSql(column, bucket, value);

  if (!mayHaveStrays(column)) {
    return {
      selected: [selected],
      names: [value],
      order: column.type === 'text' ? [`lower(${value})`, value] : [value],
      fields: [{ value, label: printed }],
    };
  }

  const stray = `${value}_stray`;
  const label = `coalesce(${printed}, ${stray})`;

  return {
    selected: [selected, `${straySql(column)} AS ${stray}`],
    names: [value, stray],
    order: [value, `lower(${stray})`, stray],
    fields: [{ value, label }],
  };
}
