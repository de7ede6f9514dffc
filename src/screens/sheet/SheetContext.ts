import { createContext, useContext, type RefObject } from 'react';
import type { FeedCell, TableFeed } from '../../components/grid/data/TableFeed';
import type {
  CellPosition,
  GridHandle,
  ScrollTarget,
  Selection,
} from '../../components/grid/types';
import type { SheetTable } from '../../core/sheets/SheetTable';
import type { Column, Sheet } from '../../ports/records/sheet';
import type { View } from '../../ports/records/view';
import type { Panel } from './panels/Panel';
import type { Arrangement } from './state/useArrangement';

/** What every part of the Sheet screen works with. */
export interface OpenSheet {
  sheet: Sheet;
  table: SheetTable;
  feed: TableFeed<SheetTable>;
  /** The rows of the view. */
  rowCount: number;
  /** Those that are shown, in their order on screen. */
  columns: Column[];
  /** True while results cover only the rows imported so far. */
  isPartial: boolean;
  /** Changes with the cells, but holds still while an import adds to them. */
  settledRevision: number;

  /** The view asked for. `table.view` is the one on screen until it is ready. */
  view: View;
  setView(view: View): void;
  arrangement: Arrangement;

  selection: Selection | null;
  select(selection: Selection | null): void;
  /** Cells in the margins have a source row too, and no text. */
  readCell(cell: CellPosition, signal?: AbortSignal): Promise<FeedCell>;

  grid: RefObject<GridHandle | null>;
  scrollTo(target: ScrollTarget): void;
  /** Selects a cell and brings it into sight. */
  reveal(cell: CellPosition): void;
  /** Reveals a row of the file, in `view` if given. Filters that hide it go. */
  revealSourceRow(sourceRow: number, view?: View): void;
  focusGrid(): void;

  panel: Panel | null;
  openPanel(panel: Panel): void;
  closePanel(): void;
}

export const SheetContext = createContext<OpenSheet | null>(null);

/** A BottomSheet's children are drawn outside this context: pass them props. */
export function useOpenSheet(): OpenSheet {
  const open = useContext(SheetContext);
  if (!open) {
    throw new Error('useOpenSheet needs the Sheet screen around it');
  }
  return open;
}
