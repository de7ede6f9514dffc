import type { Column } from '../../ports/records/sheet';
import type { Database } from '../engine/Database';
import { textOf, valueOf } from '../storage/rowColumns';
import { scaleOf } from './figures';
import type { SheetSnapshot } from './SheetSnapshot';

// A sample is enough, since 7% and 0.07 are the same figure whatever follows.
const SAMPLED_ROWS = 200;

/** Finds the columns whose numbers are written as percentages. */
export class PercentColumns {
  private readonly found = new Map<string, number[]>();

  constructor(private readonly database: Database) {}

  /** The snapshot's columns, with `isPercent` set on those. */
  async mark(snapshot: SheetSnapshot): Promise<Column[]> {
    const { sheet, columns } = snapshot;
    const candidates = sheet.columns.filter(mayBePercent).map(one => one.index);
    if (candidates.length === 0 || sheet.rowCount === 0) {
      return columns;
    }

    const key = [sheet.id, ...candidates].join();
    const percents =
      this.found.get(key) ?? (await this.sample(snapshot, candidates));
    this.found.set(key, percents);

    return percents.length === 0
      ? columns
      : columns.map(column =>
          percents.includes(column.index)
            ? { ...column, isPercent: true }
            : column,
        );
  }

  private async sample(snapshot: SheetSnapshot, columns: number[]) {
    const end = Math.min(snapshot.sheet.rowCount, SAMPLED_ROWS);
    const texts = columns.map(
      index => `if(${valueOf(index)} IS NULL, NULL, ${textOf(index)})`,
    );

    const found = await this.database.rows<[number]>(
      `SELECT col FROM (
        SELECT unnest([${columns.join()}]) AS col, unnest([${texts.join()}]) AS cell
        FROM (${snapshot.sql({ columns, rows: { start: 0, end } })}))
      GROUP BY col HAVING avg(contains(cell, '%')::INT) > 0.5`,
      { lane: 'page' },
    );
    return found.flat();
  }
}

function mayBePercent(column: Column): boolean {
  const hasHundredths = column.sqlType === 'DOUBLE' || scaleOf(column) >= 2;
  return hasHundredths && !column.reading?.startsWith('plain');
}
