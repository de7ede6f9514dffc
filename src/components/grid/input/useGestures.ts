import { useMemo } from 'react';
import {
  PointerType,
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  useTapGesture,
  type LongPressGestureConfig,
  type PanGestureConfig,
  type TapGestureConfig,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  spotAt,
  visibleBox,
  type Box,
  type Point,
  type Spot,
} from '../layout/geometry';
import type { Bounds } from '../layout/selection';
import { edgeGrip, handleGrip, type Grip } from './grips';
import { useMomentum, type Momentum } from './useMomentum';
import type { Scroll } from './useScroll';

const DRAG_AFTER = 8;
const LONG_PRESS_MS = 450;
const BACK_SWIPE_EDGE = 12;

interface DragOptions {
  /** False leaves vertical drags to a list that the grid is in. */
  takesVertical: boolean;
  canResize: boolean;
  bounds: Bounds | null;
  onDrag(grip: Grip, at: Point): void;
  onDragEnd(): void;
}

interface PressOptions {
  /** Holds the box under a finger that may yet be a tap. */
  pressed: SharedValue<Box | null>;
  onTap(spot: Spot | null): void;
  onLongPress(spot: Spot | null): void;
}

/** One set of gestures serves every cell: what was touched is worked out. */
export function useGestures(
  scroll: Scroll,
  options: DragOptions & PressOptions,
) {
  const momentum = useMomentum(scroll);
  const drag = useDrag(scroll, momentum, options);
  const { tap, longPress } = usePresses(scroll, momentum, options);

  return useCompetingGestures(drag, longPress, tap);
}

function useDrag(
  { x, y, geometry }: Scroll,
  { hold, aim, push, release }: Momentum,
  { takesVertical, canResize, bounds, onDrag, onDragEnd }: DragOptions,
) {
  const grip = useSharedValue<Grip | null>(null);

  const config = useMemo<PanGestureConfig>(
    () => ({
      hitSlop: { left: -BACK_SWIPE_EDGE },
      activeOffsetX: [-DRAG_AFTER, DRAG_AFTER],
      [takesVertical ? 'activeOffsetY' : 'failOffsetY']: [
        -DRAG_AFTER,
        DRAG_AFTER,
      ],

      onBegin: event => {
        'worklet';
        const at = { x: event.x, y: event.y };
        const offset = { x: x.get(), y: y.get() };
        const handle = bounds && handleGrip(geometry.get(), offset, at, bounds);

        hold();
        grip.set(
          handle ?? (canResize ? edgeGrip(geometry.get(), offset, at) : null),
        );
      },
      onUpdate: event => {
        'worklet';
        const held = grip.get();
        if (held) {
          scheduleOnRN(onDrag, held, { x: event.x, y: event.y });
        } else {
          aim(event.translationX, event.translationY);
          push(-event.changeX, -event.changeY);
        }
      },
      onDeactivate: event => {
        'worklet';
        if (grip.get()) {
          scheduleOnRN(onDragEnd);
        } else {
          release(-event.velocityX, -event.velocityY);
        }
      },
    }),
    [
      x,
      y,
      geometry,
      grip,
      hold,
      aim,
      push,
      release,
      takesVertical,
      canResize,
      bounds,
      onDrag,
      onDragEnd,
    ],
  );

  return usePanGesture(config);
}

function usePresses(
  { x, y, geometry }: Scroll,
  { wasCaught }: Momentum,
  { pressed, onTap, onLongPress }: PressOptions,
) {
  const configs = useMemo(() => {
    const spotUnder = (at: Point) => {
      'worklet';
      return spotAt(geometry.get(), { x: x.get(), y: y.get() }, at);
    };

    // Enter arrives as a press in the middle, and a touch may only stop a glide.
    const isMeant = (event: { pointerType: PointerType }) => {
      'worklet';
      return event.pointerType !== PointerType.KEY && !wasCaught.get();
    };

    const tap: TapGestureConfig = {
      maxDistance: DRAG_AFTER * 2,
      onBegin: event => {
        'worklet';
        const spot = spotUnder(event);
        const offset = { x: x.get(), y: y.get() };
        pressed.set(
          spot && event.pointerType !== PointerType.KEY
            ? visibleBox(geometry.get(), offset, spot)
            : null,
        );
      },
      onActivate: event => {
        'worklet';
        if (isMeant(event)) {
          scheduleOnRN(onTap, spotUnder(event));
        }
      },
      onFinalize: () => {
        'worklet';
        pressed.set(null);
      },
    };

    const longPress: LongPressGestureConfig = {
      minDuration: LONG_PRESS_MS,
      onActivate: event => {
        'worklet';
        if (isMeant(event)) {
          scheduleOnRN(onLongPress, spotUnder(event));
        }
      },
    };

    return { tap, longPress };
  }, [x, y, geometry, wasCaught, pressed, onTap, onLongPress]);

  return {
    tap: useTapGesture(configs.tap),
    longPress: useLongPressGesture(configs.longPress),
  };
}
