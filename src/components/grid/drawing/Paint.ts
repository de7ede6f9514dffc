import type { TableColumn } from '../../../core/sheets/Table';
import type { PageCache } from '../data/PageCache';
import type { Metrics } from '../layout/measure';
import type { CellLookup, MatchFinder } from '../types';
import type { GridStyles } from './gridStyles';

/** What every row is drawn with. Scrolling and selecting leave it as it is. */
export interface Paint {
  /** Starts the ids by which a browser's screen reader joins the panes. */
  id: string;
  pages: PageCache;
  columns: TableColumn[];
  edges: number[];
  frozenCount: number;
  metrics: Metrics;
  styles: GridStyles;
  cellLook?: CellLookup;
  findMatches?: MatchFinder;
}

export const scrolledRowId = (paint: Paint, row: number) =>
  `${paint.id}row${row}`;

export const activeCellId = (paint: Paint) => `${paint.id}active`;
