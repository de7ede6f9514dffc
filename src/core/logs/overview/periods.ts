import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { milliseconds } from 'date-fns/milliseconds';
import type { Column } from '../../../ports/records/sheet';
import type { Filter } from '../../../ports/records/view';
import { t } from '../../../i18n';
import { condition } from '../logViews';

/** The stretch of time that one bar stands for. */
export interface Period {
  unit: 'minutes' | 'hours' | 'days';
  count: number;
}

/** More would be too narrow to tap. */
const MOST_BARS = 56;

const PERIODS: Period[] = [
  ...[1, 2, 5, 15, 30].map(count => ({ unit: 'minutes', count }) as const),
  ...[1, 2, 3, 6, 12].map(count => ({ unit: 'hours', count }) as const),
];

export function lengthOf({ unit, count }: Period): number {
  return milliseconds({ [unit]: count });
}

export function periodFor(span: number): Period {
  const shortest = span / MOST_BARS;
  const days = Math.ceil(shortest / milliseconds({ days: 1 }));

  return (
    PERIODS.find(period => lengthOf(period) >= shortest) ?? {
      unit: 'days',
      count: days,
    }
  );
}

export function periodName({ unit, count }: Period): string {
  return t(`logs.overview.periods.${unit}`, { count });
}

export function startLabel({ unit }: Period, start: number): string {
  return format(
    new UTCDate(start),
    unit === 'days' ? 'MMM d, yyyy' : 'MMM d, HH:mm',
  );
}

export function periodFilter(
  time: Column,
  period: Period,
  start: number,
): Filter {
  const { unit, count } = period;
  const [first, last] = [start, start + lengthOf(period) - 1].map(moment =>
    format(
      new UTCDate(moment),
      unit === 'days' ? 'yyyy-MM-dd' : 'yyyy-MM-dd HH:mm',
    ),
  );

  // A whole hour or day has a filter of its own, with a shorter chip.
  return count === 1 && unit !== 'minutes'
    ? {
        kind: 'groups',
        columns: [time.index],
        mode: 'only',
        groups: [[first]],
        dateBucket: unit === 'days' ? 'day' : 'hour',
      }
    : condition(time, 'between', first, last);
}
