import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import type { ChartData } from '../../core/charts/ChartData';

const FULL_DATE = 'MMM d, yyyy';

/** The X axis' name and, since time ticks are short, the days that it covers. */
export function axisTitle({ xName, times }: ChartData): string {
  if (!times) {
    return xName;
  }

  const first = new UTCDate(times[0]);
  const last = new UTCDate(times[times.length - 1]);

  const from = format(first, isSameYear(first, last) ? 'MMM d' : FULL_DATE);
  const to = format(last, FULL_DATE);

  return `${xName} · ${isSameDay(first, last) ? to : `${from} – ${to}`}`;
}
