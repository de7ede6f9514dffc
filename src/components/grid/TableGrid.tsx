import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { userMessage } from '../../core/common/errors';
import { newId } from '../../core/common/ids';
import type { Table } from '../../core/sheets/Table';
import { useQuery } from '../../hooks/useQuery';
import { useWatched } from '../../hooks/useWatched';
import { spacing } from '../../theme';
import { Banner } from '../Banner';
import { Spinner } from '../Spinner';
import { Stack } from '../Stack';
import { TableFeed } from './data/TableFeed';
import { Grid, useGridMetrics } from './Grid';
import { shortcutOf } from './input/keys';
import { selectedRange } from './layout/selection';
import type { CellLookup, CellPosition, KeyPress, Selection } from './types';
import { useCopyCells } from './useCopyCells';

interface TableGridProps {
  /** Whoever opened it closes it. */
  table: Table;
  label: string;
  frozenCount?: number;
  /** Makes the grid as tall as its rows, up to this many. Else it fills. */
  maxRows?: number;
  isTotal?(cell: CellPosition, rowCount: number): boolean;
  onCellPress?(cell: CellPosition): void;
}

/** A table to read, such as a pivot or an answer. A long press copies a cell. */
export function TableGrid({ table, ...props }: TableGridProps) {
  const { data, error, retry } = useQuery(
    useCallback(
      async (signal: AbortSignal) => ({
        key: newId(),
        feed: await TableFeed.open(table, signal),
      }),
      [table],
    ),
  );

  if (error) {
    return <FeedFailure error={error} onRetry={retry} />;
  }
  if (!data) {
    return (
      <Stack center grow={!props.maxRows} style={styles.notice}>
        <Spinner />
      </Stack>
    );
  }
  return (
    <FedGrid
      key={data.key}
      feed={data.feed}
      isCurrent={data.feed.table === table}
      {...props}
    />
  );
}

export function FeedFailure({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}) {
  const { t } = useTranslation();

  return (
    <Banner
      tone="danger"
      message={userMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
      style={styles.notice}
    />
  );
}

interface FedGridProps extends Omit<TableGridProps, 'table'> {
  feed: TableFeed;
  /** False while the table before stays on screen, perhaps already closed. */
  isCurrent: boolean;
}

function FedGrid({
  feed,
  isCurrent,
  maxRows,
  isTotal,
  onCellPress,
  ...props
}: FedGridProps) {
  const { columns, rowCount, error } = useWatched(feed.state);
  const { headerHeight, rowHeight } = useGridMetrics();
  const [selection, select] = useState<Selection | null>(null);
  const copy = useCopyCells(feed.table);

  useEffect(() => (isCurrent ? feed.follow() : undefined), [feed, isCurrent]);

  const cellLook = useCallback<CellLookup>(
    cell => (isTotal?.(cell, rowCount) ? { mark: 'total' } : undefined),
    [isTotal, rowCount],
  );

  function onKey(press: KeyPress): boolean {
    if (selection && shortcutOf(press) === 'c') {
      copy(selectedRange(selection, columns, rowCount));
    } else if (selection && press.key === 'Enter') {
      onCellPress?.(selection.anchor);
    } else {
      return false;
    }
    return true;
  }

  const height =
    maxRows && headerHeight + Math.min(rowCount, maxRows) * rowHeight;

  return (
    <>
      {isCurrent && !!error && (
        <FeedFailure error={error} onRetry={feed.retry} />
      )}
      <View
        style={[
          height ? { height } : styles.filling,
          !isCurrent && styles.outdated,
        ]}
      >
        <Grid
          {...props}
          {...{ feed, selection, cellLook, onCellPress, onKey }}
          onSelect={select}
          onCellLongPress={({ row, column }) =>
            copy({ start: row, end: row + 1, columns: [column] })
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { margin: spacing.sm },
  filling: { flex: 1 },
  outdated: { pointerEvents: 'none' },
});
