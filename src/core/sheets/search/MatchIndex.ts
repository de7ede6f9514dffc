import { ROW } from '../../storage/rowColumns';
import { sumSql } from '../cellSql';
import { POSITION } from '../order/RowOrder';
import type { OrderedRows } from '../readCells';
import type { RowRange } from '../Table';
import type { Workspace } from '../Workspace';
import type { Matcher } from './matcher';

export interface CellPlace {
  position: number;
  column: number;
}

/** Positions that hold matches, with how many come before and up to its end. */
interface Block extends RowRange {
  before: number;
  through: number;
}

const BLOCK_ROWS = 16_384;

/**
 * Where a view's matching cells are. Memory holds one count for each block of
 * positions; a block is looked into only when one of its matches is wanted.
 */
export class MatchIndex {
  private blocks: Block[] = [];
  /** The hits of a sorted or filtered view, whose blocks are all over the file. */
  private placedHits: string | null = null;
  private readonly tests: string[];

  constructor(
    private readonly work: Workspace,
    private readonly view: OrderedRows,
    private readonly columns: readonly number[],
    matcher: Matcher,
  ) {
    this.tests = columns.map(
      column => `(${matcher.cellSql(view.rows.columns[column])})`,
    );
  }

  get total(): number {
    return this.blocks.at(-1)?.through ?? 0;
  }

  async build(): Promise<void> {
    const { work, view } = this;

    if (!view.order.isFileOrder) {
      // Written first, so that the engine joins knowing how few hits there are.
      const hits = await work.write(this.hitsSql());
      const placed = await view.order.placeSql(`FROM ${hits.sql}`);
      this.placedHits = (await work.write(placed)).sql;
    }

    const counts = await work.rows<[number, number]>(`
      SELECT ${POSITION} // ${BLOCK_ROWS} AS block, sum(hits)
      FROM (${await this.placedHitsSql()}) GROUP BY block ORDER BY block`);

    let through = 0;
    this.blocks = counts.map(([block, hits]) => ({
      start: block * BLOCK_ROWS,
      end: (block + 1) * BLOCK_ROWS,
      before: through,
      through: (through += hits),
    }));
  }

  /** The match with this number, from 0. */
  async find(index: number, signal?: AbortSignal): Promise<CellPlace | null> {
    const block = this.blocks.find(({ through }) => index < through);
    if (!block || index < 0) {
      return null;
    }

    const [found] = await this.work.rows<[number, number, number]>(
      `SELECT ${POSITION}, ${ROW},
        ${block.before} + sum(hits) OVER (ORDER BY ${POSITION}) AS through
      FROM (${await this.placedHitsSql(block)})
      QUALIFY through > ${index} ORDER BY ${POSITION} LIMIT 1`,
      { signal },
    );
    if (!found) {
      return null;
    }

    const [position, row, through] = found;
    const column = (await this.columnsHit(row, signal)).at(index - through);
    return column === undefined ? null : { position, column };
  }

  /** How many matches come before a cell, and whether it is one itself. */
  async locate({ position, column }: CellPlace, signal?: AbortSignal) {
    const block = this.blocks.find(({ end }) => position < end);
    if (!block || position < block.start) {
      return { before: block?.before ?? this.total, isMatch: false };
    }

    const [[above, row]] = await this.work.rows<[number, number | null]>(
      `SELECT coalesce(sum(hits) FILTER (${POSITION} < ${position}), 0),
        any_value(${ROW}) FILTER (${POSITION} = ${position})
      FROM (${await this.placedHitsSql(block)})`,
      { signal },
    );

    const hit = row === null ? [] : await this.columnsHit(row, signal);
    const place = this.columns.indexOf(column);
    const leftOf = hit.filter(other => this.columns.indexOf(other) < place);

    return {
      before: block.before + above + leftOf.length,
      isMatch: hit.includes(column),
    };
  }

  private async columnsHit(row: number, signal?: AbortSignal) {
    const { columns, tests, view, work } = this;

    const [areHit] = await work.rows<boolean[]>(
      `SELECT ${tests.join(', ')} FROM (${view.rows.sql({ columns, rows: [row] })})`,
      { lane: 'page', signal },
    );
    return columns.filter((_, at) => areHit[at]);
  }

  /** The source rows with a match, and how many of their cells match. */
  private hitsSql(rows?: RowRange): string {
    const hits = sumSql(this.tests.map(test => `if(${test}, 1, 0)`));

    return `SELECT ${ROW}, ${hits} AS hits
      FROM (${this.view.rows.sql({ columns: this.columns, rows })})
      WHERE ${this.tests.join(' OR ') || 'false'}`;
  }

  private async placedHitsSql(block?: RowRange): Promise<string> {
    if (!this.placedHits) {
      return this.view.order.placeSql(this.hitsSql(block));
    }

    const isWithin = block
      ? `${POSITION} >= ${block.start} AND ${POSITION} < ${block.end}`
      : 'true';
    return `FROM ${this.placedHits} WHERE ${isWithin}`;
  }
}
