import { sum } from 'd3-array';
import type { Filter } from '../../../ports/records/view';
import { LEVELS } from '../../importing/logs/definitions/levels';
import type { Workspace } from '../../sheets/Workspace';
import { valueOf } from '../../storage/rowColumns';
import type { LogRoles } from '../logRoles';
import { oneOf, statusClass } from '../logViews';
import { lengthOf, periodFor, type Period } from './periods';

/** From the bottom of a bar to its top. */
const CLASSES = [
  'failed',
  'error',
  'refused',
  'warning',
  'redirect',
  'success',
  'other',
] as const;

export type ClassName = (typeof CLASSES)[number];

/** The rows of one status class, or of one kind of level. */
export interface RowClass {
  name: ClassName;
  total: number;
  /** One for each of the traffic's `starts`. */
  counts: number[];
  /** Null for the rows that are in no other class. */
  filter: Filter | null;
}

export interface Traffic {
  period: Period;
  /** Of every period from the first row to the last. None if no row has a time. */
  starts: number[];
  classes: RowClass[];
}

type Group = [
  start: number | null,
  hundreds: number | null,
  level: string | null,
  count: number,
];

const BY_HUNDREDS: Record<number, ClassName | undefined> = {
  2: 'success',
  3: 'redirect',
  4: 'refused',
  5: 'failed',
};

export async function measureTraffic(
  work: Workspace,
  rowsSql: string,
  roles: LogRoles,
): Promise<Traffic> {
  const [time, status, level] = [roles.time, roles.status, roles.level].map(
    column => (column ? valueOf(column.index) : 'NULL'),
  );
  const moment = `epoch_ms(${time}::TIMESTAMP)`;

  const [[first, last]] = await work.rows<[number, number] | [null, null]>(
    `SELECT min(${moment}), max(${moment}) FROM (${rowsSql})`,
  );
  const period = periodFor(first === null ? 0 : last - first);
  const length = lengthOf(period);
  const origin = Math.floor((first ?? 0) / length) * length;

  const groups = await work.rows<Group>(
    `SELECT (${moment} - ${origin}) // ${length} * ${length} + ${origin},
      floor(${status}::DOUBLE / 100), ${level}::VARCHAR, count(*)
    FROM (${rowsSql}) GROUP BY 1, 2, 3`,
  );
  const starts = Array.from(
    { length: last === null ? 0 : (last - origin) / length + 1 },
    (_, at) => origin + at * length,
  );

  const classes = CLASSES.flatMap(name => {
    const own = groups.filter(group => classOf(group) === name);
    const counts = starts.map(start =>
      countRows(own.filter(([at]) => at === start)),
    );

    return own.length > 0
      ? {
          name,
          counts,
          total: countRows(own),
          filter: filterFor(name, own, roles),
        }
      : [];
  });

  return { period, starts, classes };
}

/** Of 5xx statuses and error levels, the class with more rows. */
export function getMainErrorClass({ classes }: Traffic): RowClass | undefined {
  return classes
    .filter(({ name }) => name === 'failed' || name === 'error')
    .sort((a, b) => b.total - a.total)[0];
}

/** The period with the most errors of the main class. One is no peak. */
export function findWorstPeriod(traffic: Traffic) {
  const { starts } = traffic;
  const errors = getMainErrorClass(traffic);
  const count = Math.max(0, ...(errors?.counts ?? []));

  return errors?.filter && count > 1
    ? {
        count,
        start: starts[errors.counts.indexOf(count)],
        filter: errors.filter,
      }
    : null;
}

function classOf([, hundreds, level]: Group): ClassName {
  const word = level?.toLowerCase() ?? '';
  const kinds = ['error', 'warning'] as const;

  return (
    BY_HUNDREDS[hundreds ?? 0] ??
    kinds.find(kind => LEVELS[kind].includes(word)) ??
    'other'
  );
}

function filterFor(
  name: ClassName,
  groups: Group[],
  { status, level }: LogRoles,
) {
  const hundreds = groups[0][1] ?? 0;
  if (status && BY_HUNDREDS[hundreds]) {
    return statusClass(status, hundreds);
  }

  const levels = new Set(groups.flatMap(([, , word]) => word ?? []));
  return level && name !== 'other' ? oneOf(level, [...levels].sort()) : null;
}

function countRows(groups: Group[]): number {
  return sum(groups, ([, , , count]) => count);
}
