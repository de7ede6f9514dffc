import type { ReactNode } from 'react';
import { isSameCell } from '../../components/grid/layout/selection';
import { useOpenSheet } from '../sheet/SheetContext';
import { CellBar } from './components/CellBar';
import { DraftBar } from './components/DraftBar';
import { RecalculationBar } from './components/RecalculationBar';
import { TotalChooser } from './components/TotalChooser';
import type { Editing } from './useEditing';

interface EditingBarProps {
  editing: Editing;
  /** The selected cell's own buttons. */
  trailing: ReactNode;
}

/** The formula bar. It shows nothing unless one cell is selected or work is under way. */
export function EditingBar({ editing, trailing }: EditingBarProps) {
  const { selection } = useOpenSheet();
  const { drafting, totalChooser } = editing;
  const { draft } = drafting;

  const cell =
    selection &&
    isSameCell(selection.anchor, selection.focus) &&
    selection.anchor;
  const isFillingDraft = draft?.isSaving && draft.target.kind === 'column';

  return (
    <>
      <RecalculationBar
        onCancel={isFillingDraft ? drafting.stopSaving : undefined}
      />
      {draft && (
        <DraftBar draft={draft} drafting={drafting} onCommit={editing.commit} />
      )}
      {!draft && cell && (
        <CellBar
          cell={cell}
          trailing={trailing}
          onEdit={() => editing.begin()}
          onPutBack={() => editing.putBack(cell)}
        />
      )}
      {totalChooser && <TotalChooser {...totalChooser} />}
    </>
  );
}
