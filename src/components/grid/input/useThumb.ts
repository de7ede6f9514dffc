import { useMemo, useState } from 'react';
import {
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
  ReduceMotion,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { placeAt, type Geometry } from '../layout/geometry';
import { clamp } from '../layout/numbers';
import type { Scroll } from './useScroll';

export const THUMB_LENGTH = 52;

// Leaves the corner free, where the two thumbs would meet.
const TRACK_END = 30;
const STAYS_OUT_MS = 1800;
const RENEWED_AFTER_MS = 300;

export type Axis = 'x' | 'y';

export function trackOf(grid: Geometry, axis: Axis) {
  'worklet';
  const start = axis === 'y' ? grid.headerHeight : grid.pinnedWidth;
  const end = axis === 'y' ? grid.height : grid.width;

  return {
    start,
    length: Math.max(1, end - start - THUMB_LENGTH - TRACK_END),
    max: Math.max(1, axis === 'y' ? grid.maxY : grid.maxX),
  };
}

/** The row or place that a thumb stands for: the first on screen, or the last of all. */
function indexAt(grid: Geometry, axis: Axis, offset: number): number {
  'worklet';
  if (axis === 'x') {
    return placeAt(grid.edges, offset + grid.pinnedWidth);
  }
  return offset < grid.maxY
    ? Math.round(offset / grid.rowHeight)
    : grid.rowCount - 1;
}

export function useThumb(scroll: Scroll, axis: Axis) {
  const { geometry, [axis]: offset } = scroll;
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const grabbedAt = useSharedValue(0);

  /** 1 while the grid moves along this axis, and for a moment after. */
  const prominence = useSharedValue(0);
  const renewedAt = useSharedValue(0);

  useAnimatedReaction(
    () => offset.get(),
    (now, before) => {
      const hasMoved = before !== null && now !== before;
      if (hasMoved && Date.now() - renewedAt.get() > RENEWED_AFTER_MS) {
        renewedAt.set(Date.now());
        prominence.set(
          withSequence(
            ReduceMotion.Never,
            withTiming(1, { duration: 120 }),
            withDelay(STAYS_OUT_MS, withTiming(0), ReduceMotion.Never),
          ),
        );
      }
    },
  );

  const config = useMemo<PanGestureConfig>(
    () => ({
      minDistance: 2,
      onBegin: () => {
        'worklet';
        grabbedAt.set(offset.get());
      },
      onUpdate: event => {
        'worklet';
        const grid = geometry.get();
        const { length, max } = trackOf(grid, axis);
        const moved = axis === 'y' ? event.translationY : event.translationX;
        const step = axis === 'y' ? grid.rowHeight : 1;
        const wanted = grabbedAt.get() + (moved / length) * max;
        const next = clamp(Math.round(wanted / step) * step, 0, max);

        offset.set(next);
        scheduleOnRN(setDraggedIndex, indexAt(grid, axis, next));
      },
      onFinalize: () => {
        'worklet';
        scheduleOnRN(setDraggedIndex, null);
      },
    }),
    [axis, geometry, grabbedAt, offset],
  );

  return { gesture: usePanGesture(config), draggedIndex, prominence };
}
