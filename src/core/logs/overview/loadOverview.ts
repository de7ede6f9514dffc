import { sum } from 'd3-array';
import type { Column } from '../../../ports/records/sheet';
import type { Filter } from '../../../ports/records/view';
import { sqlText } from '../../engine/sql';
import type { Foundation } from '../../Foundation';
import { grouped } from '../../sheets/grouped';
import type { SheetSnapshot } from '../../sheets/SheetSnapshot';
import { filteredSql } from '../../sheets/viewSql';
import { Workspace } from '../../sheets/Workspace';
import { valueOf } from '../../storage/rowColumns';
import { hasMixedFormats, logRoles, type LogRoles } from '../logRoles';
import { condition, oneOf } from '../logViews';
import { findSurge, type Surge } from './findSurge';
import { measureTraffic, type Traffic } from './traffic';

export interface Overview {
  columns: Column[];
  roles: LogRoles;
  rowCount: number;
  traffic: Traffic;
  surge: Surge | null;
  rankings: Ranking[];
}

/** A column's commonest values. */
export interface Ranking {
  role: 'url' | 'ip' | 'program' | 'message';
  column: Column;
  distinct: number;
  values: { value: string; count: number; failures: number }[];
}

const RANKED_VALUES = 6;

/** nginx puts a connection id before each message and the request after it. */
const NGINX_SUFFIX = ', client:';
const NGINX_MESSAGE = String.raw`(?s)^\d+#\d+: \*\d+ (.*?${NGINX_SUFFIX}) .*`;

/** Selects the rows that one value of a ranking counts. */
export function getRankingFilter(
  { role, column }: Ranking,
  value: string,
): Filter {
  return role === 'message' && value.endsWith(NGINX_SUFFIX)
    ? condition(column, 'contains', value)
    : oneOf(column, [value]);
}

export function getRankingLabel(value: string): string {
  return value.endsWith(NGINX_SUFFIX)
    ? value.slice(0, -NGINX_SUFFIX.length)
    : value;
}

export function loadOverview(
  deps: Foundation,
  snapshot: SheetSnapshot,
  filters: Filter[],
  signal?: AbortSignal,
): Promise<Overview> {
  return Workspace.during(deps, signal, async work => {
    const { columns } = snapshot;
    const roles = logRoles(columns);

    const used = Object.values(roles).flatMap(column => column?.index ?? []);
    const rowsSql = filteredSql(snapshot, filters, used);
    const traffic = await measureTraffic(work, rowsSql, roles);
    const rowCount = sum(traffic.classes, ({ total }) => total);
    const surge = await findSurge(work, snapshot, filters, traffic);

    const rankings: Ranking[] = [];
    for (const role of getRankedRoles(roles)) {
      rankings.push(...(await rank(work, { rowsSql, rowCount }, roles, role)));
    }

    return { columns, roles, rowCount, traffic, surge, rankings };
  });
}

function getRankedRoles(roles: LogRoles): Ranking['role'][] {
  if (hasMixedFormats(roles)) {
    return ['url', 'ip', 'program', 'message'];
  }
  return roles.url ? ['url', 'ip'] : ['program', 'message', 'ip'];
}

async function rank(
  work: Workspace,
  { rowsSql, rowCount }: { rowsSql: string; rowCount: number },
  roles: LogRoles,
  role: Ranking['role'],
): Promise<Ranking[]> {
  const column = roles[role];
  if (!column) {
    return [];
  }

  const cell = valueOf(column.index);
  const key =
    role === 'message'
      ? `regexp_replace(${cell}, ${sqlText(NGINX_MESSAGE)}, '\\1')`
      : cell;
  const hasFailed = roles.status
    ? `${valueOf(roles.status.index)} BETWEEN 500 AND 599`
    : 'false';

  const grouping = {
    input: `SELECT ${key} AS cell, (${hasFailed}) IS TRUE AS has_failed
      FROM (${rowsSql}) WHERE ${cell} IS NOT NULL`,
    rowCount,
    keys: ['cell'],
    aggregates: [
      'count(*) AS amount',
      'count_if(has_failed)::BIGINT AS failures',
    ],
  };
  const rows = await grouped(work, grouping, groups =>
    work.rows<[string, number, number, number]>(
      `WITH counted AS MATERIALIZED (${groups})
      SELECT *, (SELECT count(*) FROM counted) FROM counted
      ORDER BY amount DESC, cell LIMIT ${RANKED_VALUES}`,
    ),
  );

  const values = rows.map(([value, count, failures]) => ({
    value,
    count,
    failures,
  }));
  return rows.length > 0
    ? [{ role, column, distinct: rows[0][3], values }]
    : [];
}
