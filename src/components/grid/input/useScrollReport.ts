import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { columnsScrolled } from '../layout/geometry';
import type { ScrollPosition } from '../types';
import type { Scroll } from './useScroll';
import { useStableCallback } from './useStableCallback';

/** Calls back when another row or column comes to the top left. */
export function useScrollReport(
  { x, y, geometry }: Scroll,
  onScroll: ((position: ScrollPosition) => void) | undefined,
): void {
  const report = useStableCallback((position: ScrollPosition) =>
    onScroll?.(position),
  );

  useAnimatedReaction(
    () => {
      const { rowHeight, edges, frozenCount } = geometry.get();
      return {
        row: Math.round(y.get() / rowHeight),
        x: Math.round(columnsScrolled(edges, frozenCount, x.get())),
      };
    },
    (now, before) => {
      if (before && (now.row !== before.row || now.x !== before.x)) {
        scheduleOnRN(report, now);
      }
    },
  );
}
