import type { Filter, SavedView } from '../../ports/records/view';

/** Formula columns come last, so `added` imported ones push them along from `first`. */
export function shiftView(
  saved: SavedView,
  first: number,
  added: number,
): SavedView {
  const moved = (column: number) => (column < first ? column : column + added);

  function movedFilter(filter: Filter): Filter {
    if ('columns' in filter) {
      return { ...filter, columns: filter.columns.map(moved) };
    }
    return 'column' in filter
      ? { ...filter, column: moved(filter.column) }
      : filter;
  }

  const widths = Object.entries(saved.widths).map(([column, width]) => [
    moved(Number(column)),
    width,
  ]);

  return {
    ...saved,
    view: {
      sort: saved.view.sort.map(key => ({ ...key, column: moved(key.column) })),
      filters: saved.view.filters.map(movedFilter),
    },
    widths: Object.fromEntries(widths),
    hiddenColumns: saved.hiddenColumns.map(moved),
    frozenColumns: saved.frozenColumns.map(moved),
  };
}
