import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';
import type { Column } from '../../ports/records/sheet';

const MIN_DECIMALS = 2;
const SMALL_NUMBER_DIGITS = 4;

/** A double holds this many; any more would only show its rounding. */
export const DOUBLE_DIGITS = 15;

/** `1234567.50` as `1,234,567.50`. Works on text, so that no digit is lost. */
export function groupDigits(number: string): string {
  return number.replace(/^-?\d+/, whole =>
    whole.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}

/** The decimal places that a column's numbers are stored with. */
export function scaleOf({ sqlType }: Column): number {
  return Number(/,(\d+)\)$/.exec(sqlType)?.[1] ?? 0);
}

/** A sum or one of a column's own numbers, with all of its digits. */
export function exactText(number: string, { isPercent }: Column): string {
  return isPercent
    ? `${groupDigits(String(hundredfold(Number(number))))}%`
    : groupDigits(number);
}

export function percentText(value: number): string {
  return `${withDecimals(hundredfold(value), MIN_DECIMALS)}%`;
}

/** An average or percentile, as precise as the column that it came from. */
export function roundedText(value: number, column: Column): string {
  if (column.isPercent) {
    return percentText(value);
  }

  const decimals =
    column.sqlType === 'DOUBLE'
      ? SMALL_NUMBER_DIGITS
      : Math.max(MIN_DECIMALS, scaleOf(column));

  return withDecimals(value, decimals);
}

export function timeText(time: number, { sqlType }: Column): string {
  const pattern = sqlType === 'DATE' ? 'yyyy-MM-dd' : 'yyyy-MM-dd HH:mm:ss';
  return format(new UTCDate(time), pattern);
}

/** A figure of unknown origin, without needless decimals. */
export function readableNumber(value: number): string {
  return withDecimals(value, Number.isInteger(value) ? 0 : MIN_DECIMALS);
}

function hundredfold(value: number): number {
  return Number((value * 100).toPrecision(DOUBLE_DIGITS));
}

/** A number below one gets more places, where it would otherwise lose its digits. */
function withDecimals(value: number, decimals: number): string {
  const fixed = value.toFixed(decimals);
  const precise = Number(
    value.toPrecision(Math.max(SMALL_NUMBER_DIGITS, decimals)),
  );

  return Math.abs(value) < 1 && Number(fixed) !== precise
    ? String(precise)
    : groupDigits(fixed);
}
