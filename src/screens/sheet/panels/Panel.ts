import type { CellPosition } from '../../../components/grid/types';

/** What is open over the grid. */
export type Panel =
  | {
      kind:
        'menu' | 'sort' | 'goTo' | 'columns' | 'flagged' | 'export' | 'share';
    }
  | { kind: 'filter'; column?: number }
  | { kind: 'column' | 'profile'; column: number }
  | { kind: 'cell'; cell: CellPosition }
  | { kind: 'row'; row: number };
