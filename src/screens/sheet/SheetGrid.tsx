import { Grid } from '../../components/grid/Grid';
import { shortcutOf } from '../../components/grid/input/keys';
import {
  isSameCell,
  singleCell,
  wholeRange,
} from '../../components/grid/layout/selection';
import type {
  CellPosition,
  KeyPress,
  MatchFinder,
} from '../../components/grid/types';
import { useCopyCells } from '../../components/grid/useCopyCells';
import type { Editing } from '../editing/useEditing';
import { useOpenSheet } from './SheetContext';
import { useMargins, useTableWithMargins } from './state/useMargins';

interface SheetGridProps {
  editing: Editing;
  findMatches: MatchFinder | undefined;
  onSearch(): void;
}

export function SheetGrid({ editing, findMatches, onSearch }: SheetGridProps) {
  const open = useOpenSheet();
  const {
    sheet,
    table,
    columns,
    rowCount,
    arrangement,
    selection,
    select,
    openPanel,
  } = open;
  const margins = useMargins();
  const onKey = useSheetKeys(editing, onSearch);

  function pressCell(cell: CellPosition) {
    if (editing.pressCell(cell)) {
      return;
    }

    const isSelected =
      selection &&
      isSameCell(cell, selection.anchor) &&
      isSameCell(cell, selection.focus);
    if (isSelected && !editing.isTyping) {
      editing.begin();
    } else {
      select(singleCell(cell));
      open.scrollTo(cell);
    }
  }

  function holdCell(cell: CellPosition) {
    if (!editing.pressCell(cell)) {
      select(singleCell(cell));
      openPanel({ kind: 'cell', cell });
    }
  }

  function pressHeader(column: number) {
    if (!editing.pressHeader(column) && column < table.columns.length) {
      openPanel({ kind: 'column', column });
    }
  }

  const frozen = columns.filter(({ index }) =>
    arrangement.frozenColumns.includes(index),
  );

  return (
    <Grid
      ref={open.grid}
      feed={open.feed}
      label={sheet.name}
      columns={columns}
      frozenCount={frozen.length}
      widths={arrangement.widths}
      margins={margins}
      showsLetters
      leavesFocus={editing.isTyping}
      initialPosition={arrangement.getPosition()}
      view={table.view}
      selection={selection}
      references={editing.references}
      cellLook={editing.cellLook}
      findMatches={findMatches}
      onSelect={editing.isTyping ? undefined : select}
      onCellPress={pressCell}
      onCellLongPress={holdCell}
      onHeaderPress={pressHeader}
      onRowPress={row =>
        !editing.isTyping && row < rowCount && openPanel({ kind: 'row', row })
      }
      onCornerPress={() => !editing.isTyping && openPanel({ kind: 'goTo' })}
      onResize={arrangement.setWidth}
      onScroll={arrangement.setPosition}
      onKey={onKey}
    />
  );
}

type KeyActions = Record<string, (() => unknown) | undefined>;

function useSheetKeys(editing: Editing, onSearch: () => void) {
  const { table, columns, selection, openPanel } = useOpenSheet();
  const copy = useCopyCells(useTableWithMargins());

  function actionFor(press: KeyPress) {
    const shortcuts: KeyActions = {
      c: () =>
        selection && copy(wholeRange(selection, columns, table.columns.length)),
      f: onSearch,
      g: () => openPanel({ kind: 'goTo' }),
      y: editing.redo,
      z: press.shiftKey ? editing.redo : editing.undo,
    };
    const cellKeys: KeyActions = {
      Enter: () => editing.begin(),
      F2: () => editing.begin(),
      Backspace: editing.clear,
      Delete: editing.clear,
    };

    const shortcut = shortcutOf(press);
    if (shortcut) {
      return shortcuts[shortcut];
    }
    if (selection) {
      return press.key.length === 1
        ? () => editing.begin(press.key)
        : cellKeys[press.key];
    }
  }

  return (press: KeyPress) => {
    const action = actionFor(press);
    action?.();
    return action !== undefined;
  };
}
