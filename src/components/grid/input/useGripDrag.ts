import { useEffect, useRef } from 'react';
import { nearestCell, type Point } from '../layout/geometry';
import { NARROWEST_COLUMN, WIDEST_COLUMN } from '../layout/measure';
import { clamp } from '../layout/numbers';
import { isSameCell } from '../layout/selection';
import { cellAt, type Controls } from './Controls';
import type { Grip } from './grips';
import { useStableCallback } from './useStableCallback';

const EDGE_ZONE = 28;
const EDGE_SPEED = 0.4;

/** Resizes a column or stretches the selection, scrolling at the grid's edges. */
export function useGripDrag(controls: Controls) {
  const { props, columns, geometry, scroll } = controls;
  const nextFrame = useRef(0);

  const onDragEnd = useStableCallback(() =>
    cancelAnimationFrame(nextFrame.current),
  );
  useEffect(() => onDragEnd, [onDragEnd]);

  function stretch({ fixed, nudge }: Grip & { kind: 'handle' }, at: Point) {
    const offset = { x: scroll.x.get(), y: scroll.y.get() };
    const aimed = { x: at.x + nudge.x, y: at.y + nudge.y };
    const focus = cellAt(controls, nearestCell(geometry, offset, aimed));

    if (!props.selection || !isSameCell(focus, props.selection.focus)) {
      props.onSelect?.({ anchor: cellAt(controls, fixed), focus });
    }
  }

  const onDrag = useStableCallback((grip: Grip, at: Point): void => {
    if (grip.kind === 'edge') {
      const width = Math.round(grip.width + at.x - grip.from.x);
      props.onResize?.(
        columns[grip.place].index,
        clamp(width, NARROWEST_COLUMN, WIDEST_COLUMN),
      );
      return;
    }

    stretch(grip, at);
    onDragEnd();

    const dx = overshoot(
      at.x,
      geometry.pinnedWidth,
      geometry.width - EDGE_ZONE,
    );
    const dy = overshoot(
      at.y,
      geometry.headerHeight,
      geometry.height - EDGE_ZONE,
    );
    if (dx || dy) {
      scroll.by(dx * EDGE_SPEED, dy * EDGE_SPEED);
      nextFrame.current = requestAnimationFrame(() => onDrag(grip, at));
    }
  });

  return { onDrag, onDragEnd };
}

function overshoot(value: number, least: number, most: number): number {
  return value - clamp(value, least, most);
}
