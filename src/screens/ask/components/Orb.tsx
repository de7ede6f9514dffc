import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { IconTile, Stack } from '../../../components';
import { makeStyles } from '../../../theme';

const RESTING_BEATS = 4;

/** Ask's mark. It pulses briefly on arrival, and for as long as it is busy. */
export function Orb({ size, busy }: { size: number; busy?: boolean }) {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    const beat = withTiming(0.84, { duration: busy ? 600 : 1200 });
    scale.set(withRepeat(beat, busy ? -1 : RESTING_BEATS, true));
  }, [scale, busy]);

  return (
    <Stack center aria-hidden style={{ width: size, height: size }}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.halo, pulse]} />
      <View style={[styles.halo, styles.innerHalo]} />
      <IconTile round solid icon="creation" tone="ask" size={size * 0.6} />
    </Stack>
  );
}

const useStyles = makeStyles(({ radii, tones }) => ({
  halo: {
    borderRadius: radii.pill,
    backgroundColor: tones.ask.solid,
    opacity: 0.13,
  },
  innerHalo: { position: 'absolute', width: '80%', height: '80%' },
}));
