import type { ColumnFacts } from '../../../ports/records/ask';
import type { Database } from '../../engine/Database';
import type { SheetSnapshot } from '../../sheets/SheetSnapshot';
import { textOf, valueOf } from '../../storage/rowColumns';
import { tellsTypeSql } from '../../storage/typing/valueSql';

// Half is read from each end, so that the cost is the same at any size.
const SAMPLED_ROWS = 1000;
const SAMPLED_CELLS = 30_000;
const MAX_STUDIED_COLUMNS = 300;
const KEPT_VALUES = 32;
const MAX_KEPT_LENGTH = 80;

export const NO_FACTS: ColumnFacts = {
  filled: 0,
  distinct: 0,
  commonestShare: 1,
  meanLength: 0,
  low: null,
  high: null,
  values: [],
  isBlank: false,
};

/** The facts of each column, in the columns' order. */
export async function studySheet(
  database: Database,
  snapshot: SheetSnapshot,
): Promise<ColumnFacts[]> {
  const all = snapshot.columns.map(column => column.index);
  const studied = all.slice(0, MAX_STUDIED_COLUMNS);

  const rows = await database.rows<[number, string]>(
    factsSql(snapshot, studied),
    { lane: 'chunk' },
  );
  const found = new Map(rows);

  const unseen = studied.filter(
    (column, at) =>
      !found.has(column) || snapshot.columns[at].reading === 'blank',
  );
  const blank = await blankColumns(database, snapshot, unseen);

  return all.map(column => ({
    ...NO_FACTS,
    ...JSON.parse(found.get(column) ?? '{}'),
    isBlank: blank.includes(column),
  }));
}

function factsSql(snapshot: SheetSnapshot, columns: number[]): string {
  const cells = columns.map(column => `${valueOf(column)}::VARCHAR`);
  const sampled = Math.min(
    snapshot.sheet.rowCount,
    SAMPLED_ROWS,
    Math.floor(SAMPLED_CELLS / columns.length),
  );

  return `
    WITH cells AS (
      SELECT unnest([${columns.join()}]) AS col, unnest([${cells.join()}]) AS cell
      FROM (${sampleSql(snapshot, columns, sampled)})),
    tallies AS (
      SELECT col, cell, count(*) AS n FROM cells
      WHERE cell IS NOT NULL GROUP BY ALL)
    SELECT col, json_object(
      'filled', sum(n)::BIGINT,
      'distinct', count(*),
      'commonestShare', (max(n) + ${sampled} - sum(n)) / ${sampled},
      'meanLength', avg(length(cell)),
      'low', left(quantile_disc(cell, 0.05), ${MAX_KEPT_LENGTH}),
      'high', left(quantile_disc(cell, 0.95), ${MAX_KEPT_LENGTH}),
      'values', min_by(left(cell, ${MAX_KEPT_LENGTH}), hash(cell), ${KEPT_VALUES})
    )::VARCHAR
    FROM tallies GROUP BY col`;
}

function sampleSql(
  snapshot: SheetSnapshot,
  columns: number[],
  size: number,
): string {
  const { rowCount } = snapshot.sheet;
  if (rowCount === size) {
    return snapshot.sql({ columns });
  }

  const half = Math.floor(size / 2);

  return [0, rowCount - half]
    .map(start => ({ start, end: start + half }))
    .map(rows => `(${snapshot.sql({ columns, rows })})`)
    .join(' UNION ALL ');
}

async function blankColumns(
  database: Database,
  snapshot: SheetSnapshot,
  columns: number[],
): Promise<number[]> {
  if (columns.length === 0) {
    return [];
  }

  const counts = columns.map(
    column => `count(*) FILTER (${tellsTypeSql(textOf(column))})`,
  );
  const [filled] = await database.rows<number[]>(
    `SELECT ${counts.join()} FROM (${snapshot.sql({ columns })})`,
  );

  return columns.filter((_, at) => filled[at] === 0);
}
