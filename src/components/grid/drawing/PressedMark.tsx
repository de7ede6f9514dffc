import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { makeStyles } from '../../../theme';
import type { Box } from '../layout/geometry';

/** Shades whatever is under a finger, without waiting for JavaScript. */
export function PressedMark({ box }: { box: SharedValue<Box | null> }) {
  const styles = useStyles();

  const place = useAnimatedStyle(() => {
    const { left = 0, right = 0, top = 0, bottom = 0 } = box.get() ?? {};
    return { left, top, width: right - left, height: bottom - top };
  });

  return <Animated.View style={[styles.mark, place]} />;
}

const useStyles = makeStyles(({ colors }) => ({
  mark: {
    position: 'absolute',
    opacity: 0.06,
    pointerEvents: 'none',
    backgroundColor: colors.text,
  },
}));
