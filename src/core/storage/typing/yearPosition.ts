import { extent, min } from 'd3-array';
import type { DateNotation } from '../../../ports/records/sheet';
import { sqlText } from '../../engine/sql';
import { FLAG } from '../rowColumns';
import { dateSql } from './dateSql';
import { matchesSql } from './matchesSql';
import { tellsTypeSql } from './valueSql';

const NUMERIC_DATE = String.raw`\d+[-/.]\d+[-/.]\d+`;
const SHORT_DATE = String.raw`\d\d[-/.]\d\d?[-/.]\d\d`;

/** A day misread as a year spreads a column's dates over a longer period. */
const MISREAD_SPAN_RATIO = 2;

/** Part of a date column, read with the year first and last. Bounds are in epoch seconds. */
export type YearProfile = [
  ambiguousDate: string | null,
  fitsYearFirst: boolean,
  minYearFirst: number | null,
  maxYearFirst: number | null,
  minYearLast: number | null,
  maxYearLast: number | null,
];

/** Selects the `YearProfile` of the column `text`, whose year-last order is `notation`. */
export function buildYearProfileSql(
  rowsSql: string,
  text: string,
  notation: DateNotation,
): string {
  // Without minutes and seconds there are few distinct cells to parse.
  const prefixes = `SELECT ${FLAG}, any_value(${text}) AS cell FROM (${rowsSql})
    GROUP BY ${FLAG}, split_part(${text}, ':', 1)`;
  const days = `SELECT coalesce(nullif(regexp_extract(cell, ${sqlText(NUMERIC_DATE)}), ''), cell) AS day
    FROM (${prefixes}) WHERE ${tellsTypeSql('cell')}`;
  const dates = `SELECT day,
    epoch(${dateSql('day', 'ymd', 'date')}) AS year_first,
    epoch(${dateSql('day', notation, 'date')}) AS year_last
    FROM (${days})`;

  return `SELECT
    min(day) FILTER (year_first <> year_last AND ${matchesSql('day', SHORT_DATE)}),
    count(year_first) = count(*),
    min(year_first), max(year_first), min(year_last), max(year_last)
    FROM (${dates})`;
}

/**
 * A date whose two-digit year may come first, or undefined if the year comes last.
 * With hyphens both orders are common. With slashes and dots the year is rarely
 * first, so `MISREAD_SPAN_RATIO` is enough evidence that it is last.
 */
export function findAmbiguousYearDate(
  profiles: readonly YearProfile[],
): string | undefined {
  const date = min(profiles, ([ambiguousDate]) => ambiguousDate);
  if (!date || !profiles.every(([, fitsYearFirst]) => fitsYearFirst)) {
    return undefined;
  }

  const yearFirstSpan = measureSpan(
    profiles.flatMap(([, , start, end]) => [start, end]),
  );
  const yearLastSpan = measureSpan(
    profiles.flatMap(([, , , , start, end]) => [start, end]),
  );
  const isClearlyYearLast =
    !date.includes('-') && yearFirstSpan > MISREAD_SPAN_RATIO * yearLastSpan;

  return isClearlyYearLast ? undefined : date;
}

function measureSpan(bounds: (number | null)[]): number {
  const [start = 0, end = 0] = extent(bounds, bound => bound);
  return end - start;
}
