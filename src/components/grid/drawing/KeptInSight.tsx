import type { ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { CELL_PADDING, headingWidth } from '../layout/measure';
import { clamp } from '../layout/numbers';
import type { Paint } from './Paint';

interface KeptInSightProps {
  paint: Paint;
  place: number;
  scrollX: SharedValue<number>;
  children: ReactNode;
}

// With less room than this to slide in, an animated view is not worth its cost.
const LEAST_ROOM = 32;

/** Slides a header's words along its column while the column scrolls out of sight. */
export function KeptInSight({ paint, place, ...props }: KeptInSightProps) {
  const { columns, edges, frozenCount, metrics } = paint;
  const words = headingWidth(columns[place], metrics) + 2 * CELL_PADDING;
  const room = edges[place + 1] - edges[place] - words;

  return place < frozenCount || room < LEAST_ROOM ? (
    props.children
  ) : (
    <Sliding {...props} from={edges[place] - edges[frozenCount]} room={room} />
  );
}

interface SlidingProps extends Pick<KeptInSightProps, 'scrollX' | 'children'> {
  /** The scroll at which the column reaches the pinned ones. */
  from: number;
  room: number;
}

function Sliding({ scrollX, from, room, children }: SlidingProps) {
  const shift = useDerivedValue(() => clamp(scrollX.get() - from, 0, room));
  const slid = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get() }],
  }));

  return <Animated.View style={slid}>{children}</Animated.View>;
}
