import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import { isSameCell, singleCell } from '../../components/grid/layout/selection';
import type { CellPosition } from '../../components/grid/types';
import { useServices } from '../../context/ServicesContext';
import { columnLetter, formatAddress } from '../../core/editing/address';
import { placeKey } from '../../core/editing/SheetEdits';
import { inputForText } from '../../core/editing/typedInput';
import {
  insertReference,
  wantsRange,
} from '../../core/formulas/writing/typing';
import { useWatched } from '../../hooks/useWatched';
import type { MenuAction } from '../sheet/panels/ActionRows';
import { useOpenSheet } from '../sheet/SheetContext';
import { useAutoSum } from './useAutoSum';
import { useCellEditing } from './useCellEditing';
import { referencedAreas, useCellLook } from './useCellLook';
import { useCellReader } from './useCellReader';
import { useColumnEditing } from './useColumnEditing';
import { useDraft } from './useDraft';
import { useSnapshot } from './useSnapshot';

export type Editing = ReturnType<typeof useEditing>;

/** All that the Sheet screen needs for editing. It is called once. */
export function useEditing() {
  const { t } = useTranslation();
  const { editor } = useServices();
  const { sheet, table, feed, rowCount, selection, reveal } = useOpenSheet();
  const toast = useToast();

  const snapshot = useSnapshot();
  const readContents = useCellReader();
  const drafting = useDraft();
  const cells = useCellEditing();
  const columns = useColumnEditing(snapshot, drafting);
  const autoSum = useAutoSum(cells);
  const { draft } = drafting;

  /** `replacement` is typed over what the cell holds. */
  async function edit(cell: CellPosition, replacement?: string) {
    const filledBy =
      cell.row < rowCount && snapshot?.layout.formulaColumnAt(cell.column);

    if (filledBy) {
      await columns.begin(filledBy);
    } else if (replacement !== undefined) {
      drafting.open({ kind: 'cell', cell }, replacement, null);
    } else {
      const { text, formula } = await readContents(cell);
      drafting.open(
        { kind: 'cell', cell },
        formula?.text ?? inputForText(text),
      );
    }
  }

  async function commit({ movesDown = false } = {}) {
    if (!draft || draft.isSaving) {
      return;
    }

    const { target, text } = draft;
    if (target.kind === 'column') {
      return drafting.isChanged
        ? columns.save(text, target.column)
        : drafting.close();
    }

    const isSaved =
      !drafting.isChanged ||
      (await drafting.attempt(signal =>
        cells.write(target.cell, text, signal),
      ));

    if (!isSaved) {
      return reveal(target.cell);
    }

    drafting.close();
    // The margin grows only below cells that hold something.
    if (movesDown && (text !== '' || target.cell.row < rowCount)) {
      reveal({ ...target.cell, row: target.cell.row + 1 });
    }
  }

  /** True when the tap belongs to the draft. Any other tap ends it. */
  function refer(reference: string): boolean {
    const typing =
      draft && !draft.isSaving && insertReference(draft, reference);

    if (typing) {
      drafting.insert(typing);
    } else if (draft?.target.kind === 'cell') {
      void commit();
    }
    return !!typing || draft?.target.kind === 'column';
  }

  function pressCell(cell: CellPosition): boolean {
    const { row, column } = cell;

    if (draft?.target.kind === 'column') {
      const isData = row < rowCount && column < table.columns.length;
      return refer(
        isData
          ? `${columnLetter(column)}1`
          : `$${columnLetter(column)}$${row + 1}`,
      );
    }
    if (draft && isSameCell(cell, draft.target.cell)) {
      drafting.insert(draft);
      return true;
    }
    return refer(formatAddress({ row, col: column }));
  }

  function pressHeader(column: number): boolean {
    const letter = columnLetter(column);
    const isOneRow = draft?.target.kind === 'column' && !wantsRange(draft);

    return refer(isOneRow ? `${letter}1` : `${letter}:${letter}`);
  }

  function cellActions(cell: CellPosition): MenuAction[] {
    const row = feed.pages.row(cell.row, [cell.column])?.sourceRow;
    const isEdited =
      row !== undefined &&
      !!snapshot?.edits.cells.has(placeKey({ row, col: cell.column }));
    const isFilled =
      row !== undefined && !!snapshot?.layout.formulaColumnAt(cell.column);

    return [
      {
        icon: 'pencil-outline',
        label: t(isFilled ? 'editing.column.change' : 'editing.editCell'),
        onPress: () => edit(cell).catch(toast.error),
      },
      isEdited && {
        icon: 'restore',
        tone: 'violet',
        label: t('editing.putBack'),
        onPress: () => cells.putBack(cell),
      },
      !isFilled && {
        icon: 'eraser',
        tone: 'neutral',
        label: t('editing.clear'),
        onPress: () => cells.clear(singleCell(cell)),
      },
    ];
  }

  return {
    ...useWatched(editor.history(sheet.id).state),
    undo: cells.undo,
    redo: cells.redo,

    isTyping: !!draft,
    cellLook: useCellLook(snapshot, draft),
    references: useMemo(
      () => referencedAreas(draft, rowCount),
      [draft, rowCount],
    ),
    pressCell,
    pressHeader,
    cellActions,
    columnActions: columns.actions,

    begin: (replacement?: string) =>
      selection && edit(selection.anchor, replacement).catch(toast.error),
    clear: () => selection && cells.clear(selection),
    putBack: cells.putBack,
    addFormulaColumn: () => columns.begin(),
    autoSum: autoSum.start,

    drafting,
    commit,
    totalChooser: autoSum.chooser,
  };
}
