import type { PivotLayout } from '../../ports/records/pivot';
import type { Column } from '../../ports/records/sheet';
import { logRoles } from './logRoles';

export interface LogPivot {
  by: 'status' | 'level' | 'hour' | 'ip' | 'agent' | 'url' | 'program';
  layout: PivotLayout;
}

/** The one-tap pivots that a log's columns allow. Each is split by outcome. */
export function logPivots(columns: Column[]): LogPivot[] {
  const { status, level, time, ip, agent, url, program } = logRoles(columns);
  const outcome = status ?? level;
  const groups = { status, level, hour: time, ip, agent, url, program };

  return (Object.keys(groups) as LogPivot['by'][]).flatMap(by => {
    const column = groups[by];
    if (!column) {
      return [];
    }

    const isSplit = outcome && column !== status && column !== level;
    const layout: PivotLayout = {
      rows: [column.name],
      cols: isSplit ? [outcome.name] : [],
      values: [],
      dateBucket: 'hour',
      largestFirst: column.type === 'text',
    };
    return { by, layout };
  });
}
