import type { DateBucket } from '../../ports/records/pivot';
import type { Column } from '../../ports/records/sheet';
import { spellingOf, valueOf } from '../storage/rowColumns';

const BUCKET_FORMATS = {
  hour: '%Y-%m-%d %H:00',
  day: '%Y-%m-%d',
  month: '%Y-%m',
};

export interface CheckedColumn extends Column {
  /** Whether any cell is not of the column's type. Absent until that is known. */
  hasStrays?: boolean;
}

export function mayHaveStrays({ type, hasStrays }: CheckedColumn): boolean {
  return hasStrays ?? type !== 'text';
}

/** The text of a cell that is not of its column's type, such as `N/A`. */
export function straySql(column: Column): string {
  const { index } = column;

  return mayHaveStrays(column)
    ? `CASE WHEN ${valueOf(index)} IS NULL THEN ${spellingOf(index)} END`
    : 'NULL::VARCHAR';
}

// `strip_accents` is too slow to run on the whole of a long text.
const COLLATED_PREFIX_LENGTH = 64;

/** The sort key of `text`. Case is ignored, and accents in its prefix only break ties. */
export function buildCollationKeySql(text: string): string {
  const prefix = `lower(substring(${text}, 1, ${COLLATED_PREFIX_LENGTH}))`;
  const suffix = `lower(substring(${text}, ${COLLATED_PREFIX_LENGTH + 1}))`;
  const isAscii = `strlen(${text}) = length(${text})`;

  return `CASE WHEN ${isAscii} THEN lower(${text})
    ELSE strip_accents(${prefix}) || ${suffix} || chr(1) || ${prefix} END`;
}

/** What a cell is grouped by: its value, or for a date the start of its bucket. */
export function groupValueSql(column: Column, bucket: DateBucket): string {
  const value = valueOf(column.index);
  if (column.type !== 'date' || bucket === 'none') {
    return value;
  }

  const type = bucket === 'hour' ? 'TIMESTAMP' : 'DATE';
  return `date_trunc('${bucket}', ${value})::${type}`;
}

/** How a value of `groupValueSql` is written. */
export function groupLabelSql(
  column: Column,
  bucket: DateBucket,
  value: string,
): string {
  return column.type === 'date' && bucket !== 'none'
    ? `strftime(${value}, '${BUCKET_FORMATS[bucket]}')`
    : `${value}::VARCHAR`;
}

/** The value of `groupValueSql` that is written as this label, or NULL. */
export function labelledValueSql(
  column: Column,
  bucket: DateBucket,
  label: string,
): string {
  const value =
    column.type === 'date' && bucket !== 'none'
      ? `try_strptime(${label}, '${BUCKET_FORMATS[bucket]}')`
      : `TRY_CAST(${label} AS ${column.sqlType})`;

  return `CASE WHEN ${groupLabelSql(column, bucket, value)} = ${label} THEN ${value} END`;
}

/** Adds terms as a balanced tree, since the engine limits an expression's depth. */
export function sumSql(terms: readonly string[]): string {
  if (terms.length <= 1) {
    return terms[0] ?? '0';
  }

  const half = Math.floor(terms.length / 2);
  return `(${sumSql(terms.slice(0, half))} + ${sumSql(terms.slice(half))})`;
}
