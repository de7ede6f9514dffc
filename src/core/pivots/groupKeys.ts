import type { DateBucket } from '../../ports/records/pivot';
import type { Column } from '../../ports/records/sheet';
import {
  buildCollationKeySql,
  groupLabelSql,
  groupValueSql,
  mayHaveStrays,
  straySql,
} from '../sheets/cellSql';
import { valueOf } from '../storage/rowColumns';

const HOUR_US = 3_600_000_000;

// Division rounds towards zero, so hours are counted from before any date.
const YEAR_ZERO_US = "epoch_us(TIMESTAMP '0001-01-01 (BC)')";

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
  key: string,
  column: Column,
  bucket: DateBucket,
): GroupKeys {
  const { keySql, value } = encode(key, column, bucket);
  const selected = `${keySql} AS ${key}`;
  const printed = groupLabelSql(column, bucket, value);

  if (!mayHaveStrays(column)) {
    return {
      selected: [selected],
      names: [key],
      order: column.type === 'text' ? [buildCollationKeySql(key), key] : [key],
      fields: [{ value, label: printed }],
    };
  }

  const stray = `${key}_stray`;

  return {
    selected: [selected, `${straySql(column)} AS ${stray}`],
    names: [key, stray],
    order: [key, buildCollationKeySql(stray), stray],
    fields: [{ value, label: `coalesce(${printed}, ${stray})` }],
  };
}

/** Hours are grouped by their number, since truncating each time is slow. */
function encode(key: string, column: Column, bucket: DateBucket) {
  if (column.type !== 'date' || bucket !== 'hour') {
    return { keySql: groupValueSql(column, bucket), value: key };
  }

  return {
    keySql: `(epoch_us(${valueOf(column.index)}) - ${YEAR_ZERO_US}) // ${HOUR_US}`,
    value: `make_timestamp(${YEAR_ZERO_US} + ${key} * ${HOUR_US})`,
  };
}
