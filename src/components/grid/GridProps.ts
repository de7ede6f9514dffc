import type { Ref } from 'react';
import type { Column } from '../../ports/records/sheet';
import type { View } from '../../ports/records/view';
import type { TableFeed } from './data/TableFeed';
import type {
  CellLookup,
  CellPosition,
  GridHandle,
  KeyPress,
  Margins,
  MatchFinder,
  ScrollPosition,
  Selection,
} from './types';

export interface GridProps {
  ref?: Ref<GridHandle>;
  feed: TableFeed;
  /** What a screen reader calls the grid. */
  label: string;

  /** Those to show, in order. All of the table's unless given. */
  columns?: Column[];
  /** How many of the first columns stay put. */
  frozenCount?: number;
  /** By column index. The others fit their content. */
  widths?: Record<number, number>;
  margins?: Margins;
  showsLetters?: boolean;
  /** Set while a text field elsewhere must keep the keyboard. */
  leavesFocus?: boolean;
  initialPosition?: ScrollPosition;

  /** Marks the headers that it sorts or filters by. */
  view?: View;
  selection?: Selection | null;
  /** Outlined, as the cells that a formula refers to. */
  references?: Selection[];
  cellLook?: CellLookup;
  findMatches?: MatchFinder;

  /** The keys or a handle changed the selection. */
  onSelect?(selection: Selection | null): void;
  onCellPress?(cell: CellPosition): void;
  onCellLongPress?(cell: CellPosition): void;
  onHeaderPress?(column: number): void;
  onRowPress?(row: number): void;
  onCornerPress?(): void;
  onResize?(column: number, width: number): void;
  /** A key that the grid has no use for. True when it was used. */
  onKey?(press: KeyPress): boolean;
  onScroll?(position: ScrollPosition): void;
}
