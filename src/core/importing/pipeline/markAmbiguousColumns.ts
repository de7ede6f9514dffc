import pLimit from 'p-limit';
import type { EngineValue } from '../../../ports/Engine';
import type { DateNotation } from '../../../ports/records/sheet';
import { textOf } from '../../storage/rowColumns';
import { isYearLast, partsOf } from '../../storage/typing/readings';
import { areUnitsMixed, buildUnitSql } from '../../storage/typing/units';
import {
  buildYearProfileSql,
  findAmbiguousYearDate,
  type YearProfile,
} from '../../storage/typing/yearPosition';
import type { SheetBuild } from './SheetBuild';

const SAMPLE_ROW_COUNT = 200;
const MAX_PENDING_QUERIES = 8;
const NOTATIONS_WITH_UNITS = ['point', 'comma'];

type ColumnUnit = [column: number, unit: string];

/** Records the ambiguities that no single cell reveals, since each fits its column's type. */
export async function markAmbiguousColumns(build: SheetBuild): Promise<void> {
  const { judge } = build.writer;
  const unitColumns: number[] = [];

  for (const [column, { reading, isJudged }] of judge
    .expectations()
    .entries()) {
    if (!isJudged) {
      continue;
    }

    const parts = partsOf(reading);
    const mayBeYearFirst =
      isYearLast(reading) && judge.evidence[column].fits?.ymd;

    if (parts.kind === 'date' && mayBeYearFirst) {
      await markAmbiguousYear(build, column, parts.notation);
    }
    if (
      parts.kind === 'number' &&
      NOTATIONS_WITH_UNITS.includes(parts.notation)
    ) {
      unitColumns.push(column);
    }
  }

  if (unitColumns.length > 0) {
    await markMixedUnits(build, unitColumns);
  }
}

async function markAmbiguousYear(
  build: SheetBuild,
  column: number,
  notation: DateNotation,
): Promise<void> {
  const profiles = await queryEachChunk<YearProfile>(build, [column], rowsSql =>
    buildYearProfileSql(rowsSql, textOf(column), notation),
  );

  build.writer.judge.note(column, {
    ambiguousYearDate: findAmbiguousYearDate(profiles),
  });
}

async function markMixedUnits(
  build: SheetBuild,
  columns: number[],
): Promise<void> {
  const sampleUnits = await build.query<ColumnUnit>(
    rowsSql => buildNewUnitsSql(rowsSql, columns, []),
    { columns, rows: { start: 0, end: SAMPLE_ROW_COUNT } },
  );
  const otherUnits = await queryEachChunk<ColumnUnit>(build, columns, rowsSql =>
    buildNewUnitsSql(rowsSql, columns, sampleUnits),
  );
  const allUnits = [...sampleUnits, ...otherUnits];

  for (const column of columns) {
    const units = getUnits(allUnits, column);
    if (areUnitsMixed(units)) {
      build.writer.judge.note(column, { mixedUnits: units });
    }
  }
}

/** Selects each `ColumnUnit` of `rowsSql` that is not in `knownUnits`. */
function buildNewUnitsSql(
  rowsSql: string,
  columns: number[],
  knownUnits: ColumnUnit[],
): string {
  const aliases = columns.map(column => `unit${column}`).join(', ');
  const units = columns.map(column =>
    buildUnitSql(textOf(column), getUnits(knownUnits, column)),
  );

  return `SELECT DISTINCT * FROM (
      SELECT unnest([${columns.join(', ')}]), unnest([${aliases}]) AS unit
      FROM (SELECT ${units.join(', ')} FROM (${rowsSql})) AS units(${aliases})
      WHERE coalesce(${aliases}) IS NOT NULL)
    WHERE unit IS NOT NULL`;
}

function getUnits(columnUnits: ColumnUnit[], column: number): string[] {
  const units = columnUnits
    .filter(([index]) => index === column)
    .map(([, unit]) => unit);
  return [...new Set(units)].sort();
}

/** A query on the `chunk` lane uses one core, so one per chunk uses them all. */
async function queryEachChunk<Row extends EngineValue[]>(
  build: SheetBuild,
  columns: number[],
  buildSql: (rowsSql: string) => string,
): Promise<Row[]> {
  const limit = pLimit(MAX_PENDING_QUERIES);
  const results = await Promise.all(
    build.chunks.map(({ firstRow, rowCount }) =>
      limit(() =>
        build.query<Row>(buildSql, {
          columns,
          rows: { start: firstRow, end: firstRow + rowCount },
        }),
      ),
    ),
  );
  return results.flat();
}
