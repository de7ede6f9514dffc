import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import type { ChartData } from '../../core/charts/ChartData';

const DAYS = { withYear: 'MMM d, yyyy', alone: 'MMM d' };
const MONTHS = { withYear: 'MMM yyyy', alone: 'MMM' };
const MONTH_LABEL = /^\d{4}-\d\d$/;

/** The X axis' name and, since time ticks are short, the time that it covers. */
export function axisTitle({ xName, times, labels }: ChartData): string {
  if (!times) {
    return xName;
  }

  const first = new UTCDate(times[0]);
  const last = new UTCDate(times[times.length - 1]);
  const { withYear, alone } = MONTH_LABEL.test(labels[0]) ? MONTHS : DAYS;

  const from = format(first, isSameYear(first, last) ? alone : withYear);
  const to = format(last, withYear);

  return `${xName} · ${isSameDay(first, last) ? to : `${from} – ${to}`}`;
}
