import { sum } from 'd3-array';
import type { Column } from '../../../ports/records/sheet';
import type { Filter } from '../../../ports/records/view';
import type { Foundation } from '../../Foundation';
import { grouped } from '../../sheets/grouped';
import type { SheetSnapshot } from '../../sheets/SheetSnapshot';
import { filteredSql } from '../../sheets/viewSql';
import { Workspace } from '../../sheets/Workspace';
import { valueOf } from '../../storage/rowColumns';
import { logRoles, type LogRoles } from '../logRoles';
import { measureTraffic, type Traffic } from './traffic';

export interface Overview {
  columns: Column[];
  roles: LogRoles;
  rowCount: number;
  traffic: Traffic;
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

    const ranked: Ranking['role'][] = roles.url
      ? ['url', 'ip']
      : ['program', 'message'];
    const rankings: Ranking[] = [];
    for (const role of ranked) {
      rankings.push(...(await rank(work, { rowsSql, rowCount }, roles, role)));
    }

    return { columns, roles, rowCount, traffic, rankings };
  });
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
  const hasFailed = roles.status
    ? `${valueOf(roles.status.index)} BETWEEN 500 AND 599`
    : 'false';

  const grouping = {
    input: `SELECT ${cell} AS cell, (${hasFailed}) IS TRUE AS has_failed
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
