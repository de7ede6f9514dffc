import type { ReactNode } from 'react';
import { Stack, type Action } from '../../components';
import type {
  CellLookup,
  CellPosition,
  Selection,
} from '../../components/grid/types';
const editing = {
  cellLook: (() => undefined) as CellLookup,
  references: undefined as Selection[] | undefined,
  isTyping: false,
  pressCell: (_: CellPosition) => false,
  pressHeader: (_: number) => false,
  begin(_?: string) {},
  clear() {},
  autoSum() {},
  undo() {},
  redo() {},
  canUndo: false,
  canRedo: false,
  addFormulaColumn() {},
  columnActions: (_: number): Action[] => [],
  cellActions: (_: CellPosition): Action[] => [],
  renderBar: (t: ReactNode) => <Stack row>{t}</Stack>,
  overlays: null,
};
export const useEditing = () => editing;
export type Editing = typeof editing;
