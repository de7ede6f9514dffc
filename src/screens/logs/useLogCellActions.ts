import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import type { FeedCell } from '../../components/grid/data/TableFeed';
import type { CellPosition } from '../../components/grid/types';
import {
  hasMixedFormats,
  isLogSheet,
  logRoles,
} from '../../core/logs/logRoles';
import { buildTimelineView, followView } from '../../core/logs/logViews';
import { PLAIN_VIEW } from '../../core/sheets/viewSql';
import { useQuery } from '../../hooks/useQuery';
import type { View } from '../../ports/records/view';
import type { MenuAction } from '../sheet/panels/ActionRows';
import { useOpenSheet } from '../sheet/SheetContext';

/** The Follow and Show actions, for the menu of a log's cell. */
export function useLogCellActions(
  { row, column }: CellPosition,
  data: FeedCell | undefined,
): MenuAction[] {
  const { t } = useTranslation();
  const toast = useToast();
  const { sheet, table, rowCount, view, readCell, revealSourceRow } =
    useOpenSheet();

  const { columns } = table;
  const isLogRow = row < rowCount && isLogSheet(columns);
  const roles = logRoles(columns);
  const ipColumn = isLogRow ? roles.ip : undefined;

  const { data: ipCell } = useQuery(
    useCallback(
      async (signal: AbortSignal) =>
        ipColumn && readCell({ row, column: ipColumn.index }, signal),
      [readCell, row, ipColumn],
    ),
  );

  if (!data || !isLogRow) {
    return [];
  }

  const { sourceRow, text } = data;
  const ip = ipCell?.text;
  const mayOverlapInTime =
    sheet.sourceType === 'folder_logs' || hasMixedFormats(roles);

  function followValue(columnIndex: number, value: string) {
    revealSourceRow(sourceRow, followView(columns, columnIndex, value));
  }

  function showAllRows(unfilteredView: View, message: string) {
    revealSourceRow(sourceRow, unfilteredView);
    toast.show(message, {
      tone: 'primary',
      action: {
        label: t('logs.cell.backToView'),
        onPress: () => revealSourceRow(sourceRow, view),
      },
    });
  }

  return [
    !!ipColumn &&
      !!ip && {
        icon: 'ip-network-outline',
        tone: 'violet',
        label: t('logs.cell.followIp'),
        description: t('logs.cell.followIpHint', { ip }),
        onPress: () => followValue(ipColumn.index, ip),
      },
    text !== null &&
      column !== ipColumn?.index && {
        icon: 'target',
        tone: 'violet',
        label: t('logs.cell.follow'),
        description: t('logs.cell.followHint'),
        onPress: () => followValue(column, text),
      },
    view.filters.length + view.sort.length > 0 && {
      icon: 'unfold-more-horizontal',
      tone: 'violet',
      label: t('logs.cell.context'),
      description: t('logs.cell.contextHint'),
      onPress: () => showAllRows(PLAIN_VIEW, t('logs.cell.inContext')),
    },
    !!roles.time &&
      mayOverlapInTime && {
        icon: 'timeline-clock-outline',
        tone: 'violet',
        label: t('logs.cell.timeline'),
        description: t('logs.cell.timelineHint'),
        onPress: () =>
          showAllRows(buildTimelineView(columns), t('logs.cell.inTimeline')),
      },
  ];
}
