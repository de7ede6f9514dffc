import type { View } from '../../../ports/records/view';
import { isOutOfMemory } from '../../engine/isOutOfMemory';
import { readFilesSql } from '../../storage/chunkFiles';
import { ROW } from '../../storage/rowColumns';
import { checkStrays } from '../checkStrays';
import { IN_MEMORY_SORT_BYTES, partitionView } from '../partitionView';
import { sharedWork } from '../sharedWork';
import type { Rows, SheetSnapshot } from '../SheetSnapshot';
import type { CellRange, RowRange } from '../Table';
import { buildSortKeySql, filteredSql, viewOrderSql } from '../viewSql';
import type { Workspace } from '../Workspace';
import { POSITION, type RowOrder } from './RowOrder';

const HEAD_ROWS = 256;
const MIN_PARTITION_COUNT = 8;

// Up to here, naming the rows is quicker than scanning the sheet for them.
const MAX_NAMED_ROWS = 1000;

/**
 * The rows of a sorted or filtered view, fixed when it was made. The first
 * screens come by top-N; the whole order is then written to disk, once.
 */
export class ViewOrder implements RowOrder {
  readonly isFileOrder = false;

  constructor(
    private readonly work: Workspace,
    readonly snapshot: SheetSnapshot,
    private readonly view: View,
  ) {}

  readonly count = sharedWork(async () => {
    const { snapshot, view, work } = this;
    if (view.filters.length === 0) {
      return snapshot.sheet.rowCount;
    }

    const [[count]] = await work.rows<[number]>(
      `SELECT count(*) FROM (${filteredSql(snapshot, view.filters, [])})`,
    );
    return count;
  });

  private readonly head = sharedWork(async () => {
    const rows = await this.work.rows<[number]>(
      `${viewOrderSql(this.snapshot, this.view)} LIMIT ${HEAD_ROWS}`,
    );
    return rows.map(([row]) => row);
  });

  /** A SELECT of every ROW of the view with its POSITION. */
  readonly positions = sharedWork(async () => {
    // What the first screen waits for goes first.
    const [head] = await Promise.all([this.head(), this.count()]);

    if (head.length < HEAD_ROWS) {
      return `SELECT unnest([${head.join(', ')}]::BIGINT[]) AS ${ROW},
        unnest(range(${head.length})) AS ${POSITION}`;
    }

    const { snapshot, view, work } = this;
    const sorted = view.sort.map(({ column }) => column);
    const rows = await checkStrays(work, snapshot, sorted);

    const file = await work
      .write(viewOrderSql(rows, view), { isLargeSort: sorted.length > 0 })
      .catch(error =>
        isOutOfMemory(error)
          ? this.writeInPartitions(rows)
          : Promise.reject(error),
      );
    return `SELECT ${ROW}, file_row_number AS ${POSITION} FROM ${file.sql}`;
  });

  async sourceRows(range: RowRange, signal?: AbortSignal): Promise<number[]> {
    const head = await this.head(signal);
    if (range.end <= HEAD_ROWS || head.length < HEAD_ROWS) {
      return head.slice(range.start, range.end);
    }

    const rows = await this.work.rows<[number]>(
      await this.orderSql(range, signal),
      { lane: 'page', signal },
    );
    return rows.map(([row]) => row);
  }

  async orderSql({ start, end }: RowRange, signal?: AbortSignal) {
    return `SELECT ${ROW} FROM (${await this.positions(signal)})
      WHERE ${POSITION} >= ${start} AND ${POSITION} < ${end}`;
  }

  async rangeSql(rows: Rows, range: CellRange, signal?: AbortSignal) {
    const { start, end, columns } = range;

    if (end - start <= MAX_NAMED_ROWS) {
      return rows.sql({ columns, rows: await this.sourceRows(range, signal) });
    }

    const { rowCount } = this.snapshot.sheet;
    if (this.view.filters.length === 0 && start === 0 && end >= rowCount) {
      return rows.sql({ columns, rows: { start, end: rowCount } });
    }

    return `SELECT * FROM (${rows.sql({ columns })})
      SEMI JOIN (${await this.orderSql(range, signal)}) USING (${ROW})`;
  }

  async placeSql(select: string, signal?: AbortSignal): Promise<string> {
    return `SELECT * FROM (${await this.positions(signal)})
      JOIN (${select}) USING (${ROW})`;
  }

  close(): Promise<void> {
    return this.work.close();
  }

  /** For sort keys too long for the engine to sort at once. */
  private async writeInPartitions(rows: Rows) {
    const [[keyBytes]] = await this.work.rows<[number]>(
      `SELECT coalesce(sum(octet_length(${buildSortKeySql(this.view, rows.columns)})), 0)
      FROM (${filteredSql(rows, this.view.filters)})`,
    );
    const partitions = await partitionView(this.work, rows, {
      view: this.view,
      columns: [],
      rowCount: await this.count(),
      partitionCount: Math.max(
        Math.ceil(keyBytes / IN_MEMORY_SORT_BYTES),
        MIN_PARTITION_COUNT,
      ),
    });

    const paths: string[] = [];
    for (const partition of partitions) {
      const file = await this.work.write(`SELECT ${ROW} FROM (${partition})`, {
        isLargeSort: true,
      });
      paths.push(file.path);
    }
    return this.work.write(`FROM ${readFilesSql(paths)}`);
  }
}
