import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import type { FeedCell } from '../../components/grid/data/TableFeed';
import type { CellPosition } from '../../components/grid/types';
import { isLogSheet, logRoles } from '../../core/logs/logRoles';
import { followView } from '../../core/logs/logViews';
import { PLAIN_VIEW } from '../../core/sheets/viewSql';
import type { MenuAction } from '../sheet/panels/ActionRows';
import { useOpenSheet } from '../sheet/SheetContext';

/** Follow this value and Show in context, for the menu of a log's cell. */
export function useLogCellActions(
  { row, column }: CellPosition,
  data: FeedCell | undefined,
): MenuAction[] {
  const { t } = useTranslation();
  const toast = useToast();
  const { table, rowCount, view, revealSourceRow } = useOpenSheet();
  const { columns } = table;

  if (!data || row >= rowCount || !isLogSheet(columns)) {
    return [];
  }

  const { sourceRow, text } = data;
  const isIp = logRoles(columns).ip?.index === column;

  function showInContext() {
    revealSourceRow(sourceRow, PLAIN_VIEW);
    toast.show(t('logs.cell.inContext'), {
      tone: 'primary',
      action: {
        label: t('logs.cell.backToView'),
        onPress: () => revealSourceRow(sourceRow, view),
      },
    });
  }

  return [
    text !== null && {
      icon: 'target',
      tone: 'violet',
      label: t(isIp ? 'logs.cell.followIp' : 'logs.cell.follow'),
      description: t('logs.cell.followHint'),
      onPress: () =>
        revealSourceRow(sourceRow, followView(columns, column, text)),
    },
    view.filters.length + view.sort.length > 0 && {
      icon: 'unfold-more-horizontal',
      tone: 'violet',
      label: t('logs.cell.context'),
      description: t('logs.cell.contextHint'),
      onPress: showInContext,
    },
  ];
}
