import { useEffect, useRef } from 'react';
import { Platform, type View } from 'react-native';
import type { Scroll } from './useScroll';

interface WheelTurn {
  deltaX: number;
  deltaY: number;
  shiftKey: boolean;
  ctrlKey: boolean;
  preventDefault(): void;
  stopPropagation(): void;
}

type Listen = (
  type: 'wheel',
  listener: (turn: WheelTurn) => void,
  options: object,
) => void;

interface BrowserView extends View {
  addEventListener: Listen;
  removeEventListener: Listen;
}

const FIRST_AND_ACTIVE = { capture: true, passive: false };

/**
 * Scrolls by a mouse wheel or trackpad in a browser. React's own listener is
 * passive, so it could not keep a sideways swipe from turning the page back.
 */
export function useWheel({ by, geometry, y }: Scroll) {
  const ref = useRef<BrowserView>(null);

  useEffect(() => {
    const view = ref.current;
    if (Platform.OS !== 'web' || !view) {
      return;
    }

    function onWheel(turn: WheelTurn) {
      const dx = turn.shiftKey ? turn.deltaX + turn.deltaY : turn.deltaX;
      const dy = turn.shiftKey ? 0 : turn.deltaY;
      const isAtEnd = dy < 0 ? y.get() <= 0 : y.get() >= geometry.get().maxY;

      // Control zooms the page, and a list around the grid takes over at its ends.
      if (turn.ctrlKey || (isAtEnd && Math.abs(dy) > Math.abs(dx))) {
        return;
      }

      turn.preventDefault();
      turn.stopPropagation();
      by(dx, dy);
    }

    view.addEventListener('wheel', onWheel, FIRST_AND_ACTIVE);
    return () => view.removeEventListener('wheel', onWheel, FIRST_AND_ACTIVE);
  }, [by, geometry, y]);

  return ref;
}
