import { useCallback } from 'react';
import type { CellPosition } from '../../components/grid/types';
import { useServices } from '../../context/ServicesContext';
import { placeKey } from '../../core/editing/SheetEdits';
import {
  showFormula,
  type ShownFormula,
} from '../../core/formulas/writing/showFormula';
import type {
  BoundFormula,
  CellEdit,
  FormulaColumn,
} from '../../ports/records/edit';
import { useOpenSheet } from '../sheet/SheetContext';

export interface CellContents {
  sourceRow: number;
  text: string;
  edit?: CellEdit;
  /** Set when a formula column fills the cell. */
  column?: FormulaColumn;
  formula?: ShownFormula;
}

/** Words a formula for the view on screen. */
export function useFormulaReader() {
  const { overlays } = useServices();
  const { table } = useOpenSheet();

  return useCallback(
    (formula: BoundFormula, signal?: AbortSignal) =>
      showFormula(formula, { table, openSheet: overlays.store.find, signal }),
    [overlays, table],
  );
}

export function useCellReader() {
  const { sheets } = useServices();
  const { sheet, readCell } = useOpenSheet();
  const readFormula = useFormulaReader();

  return useCallback(
    async (cell: CellPosition, signal?: AbortSignal): Promise<CellContents> => {
      const { sourceRow, text } = await readCell(cell, signal);
      const { edits, layout } = await sheets.snapshot(sheet.id);

      const place = layout.placeOf({ row: sourceRow, col: cell.column });
      const edit = edits.cells.get(placeKey(place));
      const column =
        place.row < 0 ? undefined : layout.formulaColumnAt(cell.column);
      const { formula, references = [] } = column ?? edit ?? {};

      return {
        sourceRow,
        text: edit?.value ?? text ?? '',
        edit,
        column,
        formula: formula
          ? await readFormula({ formula, references }, signal)
          : undefined,
      };
    },
    [sheets, sheet, readCell, readFormula],
  );
}
