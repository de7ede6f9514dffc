import type { Column } from '../../../ports/records/sheet';
import type { GridProps } from '../GridProps';
import type { Geometry, Spot } from '../layout/geometry';
import type { CellPosition } from '../types';
import type { Scroll } from './useScroll';

/** What touches, the mouse and keys all act on. */
export interface Controls {
  props: GridProps;
  columns: Column[];
  geometry: Geometry;
  scroll: Scroll;
}

export function cellAt({ columns }: Controls, spot: Spot): CellPosition {
  return { row: spot.row, column: columns[spot.place].index };
}
