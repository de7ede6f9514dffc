import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWatched } from '../../hooks/useWatched';
import { makeStyles, spacing } from '../../theme';
import { AboveKeyboard } from './AboveKeyboard';
import { Coverable } from './Coverable';
import { LEAVE_MS, type Layer } from './layers';

const ENTER_MS = 220;
const TRAVEL = { bottom: 120, tall: 160, center: 16 };

export function LayerView({
  layer,
  covered,
}: {
  layer: Layer;
  covered: boolean;
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { placement, node, suspended, onClose } = useWatched(layer.content);
  const { leaving } = layer;

  const shown = useSharedValue(0);
  const travel = TRAVEL[placement];
  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const rise = useAnimatedStyle(() => ({
    opacity: Math.min(1, shown.get() * 2),
    transform: [{ translateY: (1 - shown.get()) * travel }],
  }));

  useEffect(() => {
    const duration = leaving ? LEAVE_MS : ENTER_MS;
    shown.set(
      withTiming(leaving ? 0 : 1, {
        duration,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [leaving, shown]);

  const safeArea = {
    paddingTop: insets.top + spacing.md,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: placement === 'center' ? insets.bottom + spacing.md : 0,
  };

  return (
    <Coverable
      covered={covered}
      style={[
        styles.layer,
        leaving && styles.leaving,
        suspended && styles.suspended,
      ]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, fade]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={styles.scrim}
        />
      </Animated.View>

      <AboveKeyboard style={styles.frame}>
        <View
          style={[
            styles.frame,
            placement === 'center' ? styles.middle : styles.end,
            safeArea,
          ]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.panel, styles[placement], rise]}
          >
            {node}
          </Animated.View>
        </View>
      </AboveKeyboard>
    </Coverable>
  );
}

const useStyles = makeStyles(({ colors, sizes }) => ({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  leaving: { pointerEvents: 'none' },
  suspended: { display: 'none' },
  scrim: { flex: 1, cursor: 'auto', backgroundColor: colors.scrim },
  frame: { flex: 1, pointerEvents: 'box-none' },
  end: { justifyContent: 'flex-end' },
  middle: { justifyContent: 'center' },
  panel: { flexShrink: 1, alignSelf: 'center', width: '100%' },
  bottom: { maxWidth: sizes.form },
  tall: { flex: 1, maxWidth: sizes.list, maxHeight: 760 },
  center: { width: '90%', maxWidth: sizes.dialog },
}));
