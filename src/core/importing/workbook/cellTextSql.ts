import { millisecondsInDay } from 'date-fns/constants';
import type { NumberStyle, NumberStyles } from './numberStyles';
import { xmlTextSql } from './xmlTextSql';

export type CellKind =
  'shared' | 'inline' | 'bool' | 'isoDate' | 'number' | NumberStyle;

/** The serial of 1 January 10000, where Excel's calendar ends. */
const END_OF_DATES = 2_958_466;
const DAYS_FROM_1900_TO_1904 = 1462;

const KINDS: Record<string, CellKind | undefined> = {
  s: 'shared',
  b: 'bool',
  d: 'isoDate',
};

/** Reads the type and style in a cell's label. */
export function kindOf(label: string, styles: NumberStyles): CellKind {
  const type = label.replace(/[^a-z]/g, '');
  const style = Number(label.replace(/\D/g, ''));

  return type === '' || type === 'n'
    ? (styles[style] ?? 'number')
    : (KINDS[type] ?? 'inline');
}

/** A cell as text, from its saved `value` and, for a shared string, its `string`. */
export function cellTextSql(kind: CellKind, is1904: boolean): string {
  switch (kind) {
    case 'shared':
      return 'string';
    case 'inline':
      return xmlTextSql('value');
    case 'bool':
      return `CAST(TRY_CAST(trim(value) AS BOOLEAN) AS VARCHAR)`;
    case 'isoDate':
      return String.raw`regexp_replace(rtrim(value, 'Z'), '(\d)T(\d)', '\1 \2')`;
    case 'number':
      return NUMBER;
    case 'duration':
      return DURATION;
    case 'date':
    case 'datetime':
    case 'time':
      return momentSql(kind, is1904);
    default:
      return paddedSql(Number(kind.split(':')[1]));
  }
}

const SERIAL = 'TRY_CAST(value AS DOUBLE)';
const MILLISECONDS = `TRY_CAST(${SERIAL} * ${millisecondsInDay} AS BIGINT)`;

/** Excel saves 8.2 as 8.1999999999999993. Long whole numbers keep every digit. */
const NUMBER = String.raw`CASE
  WHEN strlen(value) <= 15 AND NOT contains(value, 'E') AND NOT ends_with(value, '.0') THEN value
  WHEN regexp_full_match(value, '-?\d+') THEN value
  ELSE regexp_replace(CAST(${SERIAL} AS VARCHAR), '\.0$', '') END`;

const DURATION = `CASE WHEN abs(${SERIAL}) < ${END_OF_DATES}
  THEN CAST(to_milliseconds(${MILLISECONDS}) AS VARCHAR) END`;

/** A time of day that a date's format hides is kept. */
function momentSql(kind: NumberStyle, is1904: boolean): string {
  const end = END_OF_DATES - (is1904 ? DAYS_FROM_1900_TO_1904 : 0);
  const hasDayZero = is1904 && kind !== 'time';

  // Excel counts a 29 February 1900 that never was.
  const epoch = is1904
    ? `TIMESTAMP '1904-01-01'`
    : `if(${SERIAL} < 60, TIMESTAMP '1899-12-31', TIMESTAMP '1899-12-30')`;
  const moment = `${epoch} + to_milliseconds(${MILLISECONDS})`;

  return `CASE
    WHEN NOT (${SERIAL} >= 0 AND ${SERIAL} < ${end}) THEN ${NUMBER}
    WHEN ${!hasDayZero} AND ${SERIAL} < 1 THEN ${DURATION}
    WHEN ${!is1904} AND floor(${SERIAL}) = 60 THEN '1900-02-29 ' || CAST(${moment} AS TIME)
    WHEN ${kind === 'date'} AND ${MILLISECONDS} % ${millisecondsInDay} = 0 THEN CAST(CAST(${moment} AS DATE) AS VARCHAR)
    ELSE CAST(${moment} AS VARCHAR) END`;
}

function paddedSql(digits: number): string {
  return String.raw`CASE WHEN strlen(value) < ${digits} AND regexp_full_match(value, '\d+')
    THEN lpad(value, ${digits}, '0') ELSE ${NUMBER} END`;
}
