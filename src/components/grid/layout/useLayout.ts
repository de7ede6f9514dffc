import { useMemo } from 'react';
import { useWatched } from '../../../hooks/useWatched';
import type { Column } from '../../../ports/records/sheet';
import type { GridProps } from '../GridProps';
import {
  fittedWidth,
  geometryOf,
  gutterWidthFor,
  placeColumns,
  type Metrics,
  type Size,
} from './measure';
import { sequence } from './numbers';

/** The columns in their places, margins included, and where everything is. */
export function useLayout(props: GridProps, size: Size, metrics: Metrics) {
  const { feed, widths, frozenCount = 0, margins } = props;
  const table = useWatched(feed.state);
  const lengths = useWatched(feed.lengths);

  const shown = props.columns ?? table.columns;
  const firstMargin = table.columns.length;
  const endMargin = firstMargin + (margins?.columns ?? 0);
  const columns = useMemo(
    () => [...shown, ...sequence(firstMargin, endMargin).map(marginColumn)],
    [shown, firstMargin, endMargin],
  );

  const rowCount = table.rowCount + (margins?.rows ?? 0);
  const gutterWidth = gutterWidthFor(rowCount, metrics);

  const placed = useMemo(() => {
    const widthOf = (column: Column) =>
      widths?.[column.index] ??
      fittedWidth(column, lengths[column.index] ?? 0, metrics, size.width);

    return placeColumns(
      columns.map(widthOf),
      frozenCount,
      gutterWidth,
      size.width,
    );
  }, [columns, widths, lengths, metrics, frozenCount, gutterWidth, size.width]);

  const geometry = useMemo(
    () => geometryOf(size, metrics, placed, rowCount),
    [size, metrics, placed, rowCount],
  );

  return { columns, geometry };
}

/** A margin column is told from a real one by its lack of a name. */
function marginColumn(index: number): Column {
  return {
    index,
    name: '',
    type: 'text',
    sqlType: 'VARCHAR',
    isFileColumn: false,
  };
}
