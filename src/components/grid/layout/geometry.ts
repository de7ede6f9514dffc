import { clamp } from './numbers';

/**
 * Where everything is. Plain data, so that worklets can read it. A column's
 * `place` is its position among the columns shown, frozen ones first.
 */
export interface Geometry {
  width: number;
  height: number;
  rowHeight: number;
  headerHeight: number;
  bodyHeight: number;
  gutterWidth: number;
  /** The gutter and the frozen columns. */
  pinnedWidth: number;
  /** With the room below the last row. */
  rowCount: number;
  frozenCount: number;
  /** Each place's left edge before any scrolling, then the last right edge. */
  edges: number[];
  maxX: number;
  maxY: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Row -1 is the header, and place -1 the gutter. */
export interface Spot {
  row: number;
  place: number;
}

export type Box = Record<'left' | 'right' | 'top' | 'bottom', number>;

/** The place that holds an unscrolled x, or the nearest one. */
export function placeAt(edges: number[], x: number): number {
  'worklet';
  let low = 0;
  let high = edges.length - 2;

  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (edges[middle] <= x) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** The cell under a point on screen, or the nearest one. */
export function nearestCell(grid: Geometry, scroll: Point, at: Point): Spot {
  'worklet';
  const x =
    at.x < grid.pinnedWidth && grid.frozenCount > 0 ? at.x : at.x + scroll.x;
  const row = (at.y - grid.headerHeight + scroll.y) / grid.rowHeight;

  return {
    row: clamp(Math.floor(row), 0, grid.rowCount - 1),
    place: placeAt(grid.edges, x),
  };
}

/** A cell's box on screen. */
export function boxOf(
  grid: Geometry,
  scroll: Point,
  { row, place }: Spot,
): Box {
  'worklet';
  const shift = place < grid.frozenCount ? 0 : scroll.x;
  const top = grid.headerHeight + row * grid.rowHeight - scroll.y;

  return {
    left: grid.edges[place] - shift,
    right: grid.edges[place + 1] - shift,
    top,
    bottom: top + grid.rowHeight,
  };
}

/** The part of a cell, header or row number that is not under another. */
export function visibleBox(grid: Geometry, scroll: Point, spot: Spot): Box {
  'worklet';
  const box = boxOf(grid, scroll, spot);
  const cover = spot.place < grid.frozenCount ? 0 : grid.pinnedWidth;

  return {
    left: spot.place < 0 ? 0 : Math.max(box.left, cover),
    right: spot.place < 0 ? grid.gutterWidth : box.right,
    top: spot.row < 0 ? 0 : Math.max(box.top, grid.headerHeight),
    bottom: spot.row < 0 ? grid.headerHeight : box.bottom,
  };
}

/** What is under a point on screen. Null past the last row or column. */
export function spotAt(grid: Geometry, scroll: Point, at: Point): Spot | null {
  'worklet';
  const cell = nearestCell(grid, scroll, at);
  const box = boxOf(grid, scroll, cell);
  const isHeader = at.y < grid.headerHeight;
  const isBelow = !isHeader && (grid.rowCount === 0 || at.y > box.bottom);

  if (at.x > box.right || isBelow) {
    return null;
  }
  return {
    row: isHeader ? -1 : cell.row,
    place: at.x < grid.gutterWidth ? -1 : cell.place,
  };
}

/** A sideways scroll as a number of columns, which outlasts any resizing. */
export function columnsScrolled(
  edges: number[],
  frozenCount: number,
  x: number,
): number {
  'worklet';
  const left = edges[frozenCount] + x;
  const place = placeAt(edges, left);
  const part = (left - edges[place]) / (edges[place + 1] - edges[place]);

  return place + part - frozenCount;
}

export function scrollForColumns(
  edges: number[],
  frozenCount: number,
  columns: number,
): number {
  'worklet';
  const place = clamp(Math.floor(columns) + frozenCount, 0, edges.length - 2);
  const part = (columns % 1) * (edges[place + 1] - edges[place]);

  return edges[place] + part - edges[frozenCount];
}
