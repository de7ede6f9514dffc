import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useNamePrompt, useToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { uniqueName } from '../../core/library/names';
import type { SheetSnapshot } from '../../core/sheets/SheetSnapshot';
import type { FormulaColumn } from '../../ports/records/edit';
import type { MenuAction } from '../sheet/panels/ActionRows';
import { useOpenSheet } from '../sheet/SheetContext';
import { useFormulaReader } from './useCellReader';
import type { Drafting } from './useDraft';

/** Adding, changing and removing formula columns. */
export function useColumnEditing(
  snapshot: SheetSnapshot | undefined,
  drafting: Drafting,
) {
  const { t } = useTranslation();
  const { editor } = useServices();
  const { sheet, table, select } = useOpenSheet();
  const readFormula = useFormulaReader();
  const askName = useNamePrompt();
  const toast = useToast();

  useViewOfMovedColumns(snapshot);
  useRevealAddedColumn();

  async function begin(column?: FormulaColumn) {
    const text = column ? (await readFormula(column)).text : '=';

    select(null);
    drafting.open({ kind: 'column', column }, text);
  }

  async function fill(formula: string, name: string, col?: number) {
    const write = (signal: AbortSignal) =>
      editor.columns.save(sheet.id, { col, name, formula }, { table, signal });

    if (await drafting.attempt(write)) {
      drafting.close();
    }
  }

  async function save(formula: string, column?: FormulaColumn) {
    if (column) {
      return fill(formula, column.name, column.col);
    }

    const check = (signal: AbortSignal) =>
      editor.columns.preview(sheet.id, { name: '', formula }, [], {
        table,
        signal,
      });

    if (await drafting.attempt(check)) {
      askName({
        title: t('editing.column.nameTitle'),
        label: t('editing.column.name'),
        initialName: uniqueName(
          t('editing.column.defaultName'),
          table.columns.map(each => each.name),
        ),
        confirmLabel: t('editing.column.add'),
        onSubmit: async name => {
          void fill(formula, name);
        },
      });
    }
  }

  function rename({ col, name }: FormulaColumn) {
    askName({
      title: t('editing.column.rename'),
      label: t('editing.column.name'),
      initialName: name,
      confirmLabel: t('common.save'),
      onSubmit: newName => editor.columns.rename(sheet.id, col, newName),
    });
  }

  async function remove({ col, name }: FormulaColumn) {
    await editor.columns.remove(sheet.id, col);

    toast.show(t('editing.column.removed', { name }), {
      action: {
        label: t('sheet.undo'),
        onPress: () => editor.undo(sheet.id).catch(toast.error),
      },
    });
  }

  function actions(index: number): MenuAction[] {
    const column = snapshot?.layout.formulaColumnAt(index);
    if (!column) {
      return [];
    }

    return [
      {
        icon: 'function-variant',
        tone: 'violet',
        label: t('editing.column.change'),
        onPress: () => begin(column).catch(toast.error),
      },
      {
        icon: 'rename-outline',
        tone: 'neutral',
        label: t('editing.column.rename'),
        onPress: () => rename(column),
      },
      {
        icon: 'table-column-remove',
        tone: 'danger',
        label: t('editing.column.remove'),
        onPress: () => remove(column).catch(toast.error),
      },
    ];
  }

  return { begin, save, actions };
}

/** A view names columns by index, which changes when an earlier one goes or comes back. */
function useViewOfMovedColumns(snapshot: SheetSnapshot | undefined) {
  const { arrangement } = useOpenSheet();
  const known = useRef<readonly FormulaColumn[]>([]);

  const follow = useEffectEvent(({ edits, layout }: SheetSnapshot) => {
    const before = known.current;
    known.current = edits.columns;

    if (before.some(({ col }, at) => edits.columns[at]?.col !== col)) {
      arrangement.moveColumns(index => {
        const column = before[index - layout.importedCount];
        return column ? layout.columnIndex(column.col) : index;
      });
    }
  });

  useEffect(() => snapshot && follow(snapshot), [snapshot]);
}

function useRevealAddedColumn() {
  const { sheet, feed, scrollTo } = useOpenSheet();
  const { length } = feed.state.get().columns;
  const known = useRef(length);

  const reveal = useEffectEvent(() => {
    if (length > Math.max(known.current, sheet.columns.length)) {
      // The margin comes into sight too, as room for the column to widen into.
      scrollTo({ column: length });
      scrollTo({ column: length - 1 });
    }
    known.current = length;
  });

  useEffect(() => reveal(), [length]);
}
