import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components';
import { oneLine } from '../../../components/grid/drawing/cellText';
import type { CellLookup, CellPosition } from '../../../components/grid/types';
import { columnLetter } from '../../../core/editing/address';
import { hideValue, onlyValue } from '../../../core/sheets/filters/editFilters';
import { useCopy } from '../../../hooks/useCopy';
import { useQuery } from '../../../hooks/useQuery';
import { useLogCellActions } from '../../logs/useLogCellActions';
import { useOpenSheet } from '../SheetContext';
import { ActionRows, type MenuAction } from './ActionRows';

interface CellMenuProps {
  cell: CellPosition;
  cellLook: CellLookup;
  extraActions: MenuAction[];
}

export function CellMenu({ cell, cellLook, extraActions }: CellMenuProps) {
  const { t } = useTranslation();
  const copy = useCopy();
  const {
    table,
    columns,
    rowCount,
    view,
    setView,
    select,
    readCell,
    closePanel,
  } = useOpenSheet();
  const { data } = useQuery(
    useCallback(
      (signal: AbortSignal) => readCell(cell, signal),
      [readCell, cell],
    ),
  );

  const { row, column } = cell;
  const name = table.columns[column]?.name;
  const isData = !!data && !!name && row < rowCount;
  const sourceRow = data && row < rowCount ? data.sourceRow : null;
  const text =
    (isData ? data.text : data && cellLook({ ...cell, sourceRow })?.text) ??
    null;

  const filterBy = (edit: typeof onlyValue) => () =>
    setView({ ...view, filters: edit(view.filters, column, text) });

  const logActions = useLogCellActions(cell, data);
  const actions: MenuAction[] = [
    ...logActions,
    text !== null && {
      icon: 'content-copy',
      label: t('common.copy'),
      onPress: () => copy(text),
    },
    isData && {
      icon: 'filter-check-outline',
      label: t('sheet.cell.only'),
      onPress: filterBy(onlyValue),
    },
    isData && {
      icon: 'filter-minus-outline',
      label: t('sheet.cell.hide'),
      onPress: filterBy(hideValue),
    },
    isData && {
      icon: 'table-row',
      label: t('sheet.cell.selectRow'),
      onPress: () =>
        select({
          anchor: { row, column: columns[0].index },
          focus: { row, column: columns[columns.length - 1].index },
        }),
    },
    ...extraActions,
  ];

  return (
    <BottomSheet
      title={text === null ? t('query.blank') : oneLine(text)}
      subtitle={[`${columnLetter(column)}${row + 1}`, name]
        .filter(Boolean)
        .join(' · ')}
      visible={!!data}
      onClose={closePanel}
    >
      <ActionRows actions={actions} onClose={closePanel} />
    </BottomSheet>
  );
}
