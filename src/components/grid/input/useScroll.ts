import { useLayoutEffect, useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import {
  columnsScrolled,
  scrollForColumns,
  type Geometry,
  type Point,
} from '../layout/geometry';
import { clamp } from '../layout/numbers';
import type { ScrollPosition, ScrollTarget } from '../types';

/** Kept clear past a revealed cell, for the selection's handle. */
const HANDLE_ROOM = 16;

type Alignment = NonNullable<ScrollTarget['align']>;

/** The offsets live on the UI thread, as doubles, and are never laid out. */
export interface Scroll {
  x: SharedValue<number>;
  y: SharedValue<number>;
  /** The UI thread's copy. */
  geometry: SharedValue<Geometry>;
  /** The offsets that the grid opened at. */
  start: Point;
  by(dx: number, dy: number): void;
  toRow(row: number, align: Alignment): void;
  toPlace(place: number): void;
}

function yShowing(grid: Geometry, y: number, row: number, align: Alignment) {
  'worklet';
  const top = row * grid.rowHeight;
  const room = Math.max(0, grid.bodyHeight - grid.rowHeight - HANDLE_ROOM);
  const rowsAbove = Math.floor(room / 2 / grid.rowHeight);
  const nearest = clamp(y, top - room, top);
  const wanted = {
    top,
    nearest,
    middle: nearest === y ? y : top - rowsAbove * grid.rowHeight,
  };

  return clamp(wanted[align], 0, grid.maxY);
}

function xShowing(grid: Geometry, x: number, place: number) {
  'worklet';
  if (place < grid.frozenCount) {
    return x;
  }

  const showsRight = Math.max(
    x,
    grid.edges[place + 1] + HANDLE_ROOM - grid.width,
  );
  const showsLeft = Math.min(showsRight, grid.edges[place] - grid.pinnedWidth);
  return clamp(showsLeft, 0, grid.maxX);
}

/** A keyboard or a bar that takes room never covers the active row. */
function yAfterResize(
  old: Geometry,
  grid: Geometry,
  y: number,
  activeRow: number,
) {
  'worklet';
  const kept = yShowing(grid, 0, y / old.rowHeight, 'top');
  const fromTop = activeRow * old.rowHeight - y;
  const wasInSight = fromTop >= 0 && fromTop < old.bodyHeight;

  return wasInSight && grid.bodyHeight < old.bodyHeight
    ? yShowing(grid, kept, activeRow, 'nearest')
    : kept;
}

function xAfter(grid: Geometry, columns: number) {
  'worklet';
  return clamp(
    scrollForColumns(grid.edges, grid.frozenCount, columns),
    0,
    grid.maxX,
  );
}

export function useScroll(
  grid: Geometry,
  position: ScrollPosition = { row: 0, x: 0 },
  activeRow = -1,
): Scroll {
  const geometry = useSharedValue(grid);
  const [start] = useState(() => ({
    x: xAfter(grid, position.x),
    y: yShowing(grid, 0, position.row, 'top'),
  }));
  const x = useSharedValue(start.x);
  const y = useSharedValue(start.y);

  // Whatever is resized, the same cell stays at the top left.
  useLayoutEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      const old = geometry.get();
      const nextX = xAfter(
        grid,
        columnsScrolled(old.edges, old.frozenCount, x.get()),
      );
      const nextY = yAfterResize(old, grid, y.get(), activeRow);
      geometry.set(grid);

      // Setting an offset ends its momentum, so one that is right is left alone.
      if (Math.abs(nextX - x.get()) > 0.5) {
        x.set(nextX);
      }
      if (Math.abs(nextY - y.get()) > 0.5) {
        y.set(nextY);
      }
    });
  }, [grid, activeRow, geometry, x, y]);

  return useMemo(
    () => ({
      x,
      y,
      geometry,
      start,
      by: (dx, dy) =>
        scheduleOnUI(() => {
          'worklet';
          x.set(clamp(x.get() + dx, 0, geometry.get().maxX));
          y.set(clamp(y.get() + dy, 0, geometry.get().maxY));
        }),
      toRow: (row, align) =>
        scheduleOnUI(() => {
          'worklet';
          y.set(yShowing(geometry.get(), y.get(), row, align));
        }),
      toPlace: place =>
        scheduleOnUI(() => {
          'worklet';
          x.set(xShowing(geometry.get(), x.get(), place));
        }),
    }),
    [geometry, start, x, y],
  );
}
