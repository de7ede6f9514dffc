import { useRef } from 'react';
import type { NativeSyntheticEvent, PointerEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import type { Box, Spot } from '../layout/geometry';
import type { Bounds } from '../layout/selection';
import type { KeyPress } from '../types';
import { cellAt, type Controls } from './Controls';
import { handleKey } from './keyboard';
import { useGestures } from './useGestures';
import { useGripDrag } from './useGripDrag';
import { useStableCallback } from './useStableCallback';
import { useWheel } from './useWheel';

/** Turns touches, the mouse and keys into the grid's events. */
export function useInput(
  controls: Controls,
  bounds: Bounds | null,
  takeFocus: () => void,
) {
  const { props, columns, geometry, scroll } = controls;
  const pressed = useSharedValue<Box | null>(null);
  const isShiftDown = useRef(false);

  const onTap = useStableCallback((spot: Spot | null) => {
    if (!props.leavesFocus) {
      takeFocus();
    }

    if (!spot) {
      props.onSelect?.(null);
    } else if (spot.row < 0 && spot.place < 0) {
      props.onCornerPress?.();
    } else if (spot.row < 0) {
      props.onHeaderPress?.(columns[spot.place].index);
    } else if (spot.place < 0) {
      props.onRowPress?.(spot.row);
    } else if (isShiftDown.current && props.selection) {
      props.onSelect?.({ ...props.selection, focus: cellAt(controls, spot) });
    } else {
      props.onCellPress?.(cellAt(controls, spot));
    }
  });

  const onLongPress = useStableCallback((spot: Spot | null) => {
    if (spot && spot.row >= 0 && spot.place >= 0 && props.onCellLongPress) {
      props.onCellLongPress(cellAt(controls, spot));
    } else {
      onTap(spot);
    }
  });

  const takesVertical = geometry.maxY > 0 || bounds !== null;
  const gesture = useGestures(scroll, {
    ...useGripDrag(controls),
    takesVertical,
    canResize: props.onResize !== undefined,
    bounds: props.onSelect ? bounds : null,
    pressed,
    onTap,
    onLongPress,
  });

  const listeners = {
    ref: useWheel(scroll),

    onPointerDown({ nativeEvent }: PointerEvent) {
      isShiftDown.current = nativeEvent.shiftKey;
    },

    onKeyDown(event: NativeSyntheticEvent<KeyPress>) {
      if (handleKey(controls, event.nativeEvent)) {
        event.preventDefault();
      }
    },
  };

  return { gesture, listeners, pressed, takesVertical };
}
