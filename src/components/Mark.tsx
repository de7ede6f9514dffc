import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { makeStyles } from '../theme';
import { Icon } from './Icon';

const THUMB_TRAVEL = 18;

export interface MarkProps {
  kind: 'checkbox' | 'radio' | 'switch';
  checked: boolean | 'mixed';
}

/** Only the drawing, for a card or row that is itself the control. */
export function Mark({ kind, checked }: MarkProps) {
  const styles = useStyles();

  if (kind === 'switch') {
    return <SwitchMark on={checked === true} />;
  }

  return (
    <View
      style={[
        styles.box,
        kind === 'radio' && styles.round,
        checked && styles.on,
      ]}
    >
      {checked && kind === 'radio' && <View style={styles.dot} />}
      {checked && kind === 'checkbox' && (
        <Icon
          name={checked === 'mixed' ? 'minus-thick' : 'check-bold'}
          size={14}
          tone="onSolid"
        />
      )}
    </View>
  );
}

function SwitchMark({ on }: { on: boolean }) {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(on ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));

  return (
    <View style={[styles.track, on && styles.on]}>
      <Animated.View style={[styles.thumb, slide]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 20,
    height: 20,
    borderWidth: 1.5,
    borderRadius: 5,
    borderColor: colors.outline,
  },
  round: { borderRadius: radii.pill },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.onSolid,
  },
  track: {
    width: 28 + THUMB_TRAVEL,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.onSolid,
  },
  on: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
