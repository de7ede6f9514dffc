import {
  boxOf,
  nearestCell,
  type Geometry,
  type Point,
  type Spot,
} from '../layout/geometry';
import type { Bounds } from '../layout/selection';

const HANDLE_REACH = 22;
const EDGE_REACH = 14;

/** What a drag has hold of, when it does not scroll. */
export type Grip =
  | { kind: 'edge'; place: number; width: number; from: Point }
  | { kind: 'handle'; fixed: Spot; nudge: Point };

/** The right edge of a column's header. */
export function edgeGrip(
  grid: Geometry,
  scroll: Point,
  at: Point,
): Grip | null {
  'worklet';
  const cell = nearestCell(grid, scroll, { x: at.x - EDGE_REACH, y: at.y });
  const { left, right } = boxOf(grid, scroll, cell);

  return at.y < grid.headerHeight && Math.abs(right - at.x) <= EDGE_REACH
    ? { kind: 'edge', place: cell.place, width: right - left, from: at }
    : null;
}

/** One of the selection's two handles. The opposite corner stays fixed. */
export function handleGrip(
  grid: Geometry,
  scroll: Point,
  at: Point,
  bounds: Bounds,
): Grip | null {
  'worklet';
  const first = { row: bounds.top, place: bounds.left };
  const last = { row: bounds.bottom, place: bounds.right };
  const { left, top } = boxOf(grid, scroll, first);
  const { right, bottom } = boxOf(grid, scroll, last);

  // A handle sits where four cells meet. The nudge points into its own.
  const inset = grid.rowHeight / 2;

  if (Math.hypot(at.x - right, at.y - bottom) <= HANDLE_REACH) {
    const nudge = { x: right - inset - at.x, y: bottom - inset - at.y };
    return { kind: 'handle', fixed: first, nudge };
  }
  if (Math.hypot(at.x - left, at.y - top) <= HANDLE_REACH) {
    const nudge = { x: left + inset - at.x, y: top + inset - at.y };
    return { kind: 'handle', fixed: last, nudge };
  }
  return null;
}
