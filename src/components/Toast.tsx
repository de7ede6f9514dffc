import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, spacing, useTheme } from '../theme';
import { Button, type Action } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

const ICONS = {
  success: 'check',
  primary: 'information-variant',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} as const;

const SHORT_MS = 3000;
const LONG_MS = 7000;

export interface ToastContent {
  message: string;
  tone?: keyof typeof ICONS;
  action?: Action;
}

export function Toast({
  message,
  tone = 'success',
  action,
  onDone,
}: ToastContent & { onDone(): void }) {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].text;
  const top = useSafeAreaInsets().top + spacing.sm;
  const duration = action || tone !== 'success' ? LONG_MS : SHORT_MS;

  const shown = useSharedValue(0);
  const timeLeft = useSharedValue(1);
  const drop = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (shown.get() - 1) * 24 }],
  }));
  const shrink = useAnimatedStyle(() => ({
    transform: [{ scaleX: timeLeft.get() }],
  }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    shown.set(withTiming(1, { duration: 180 }));
    timeLeft.set(withTiming(0, { duration, easing: Easing.linear }));

    const timer = setTimeout(onDone, duration);
    return () => clearTimeout(timer);
  }, [duration, message, onDone, shown, timeLeft]);

  return (
    <View style={[styles.frame, { top }]}>
      <Animated.View
        style={[
          styles.toast,
          action ? styles.withAction : styles.passive,
          drop,
        ]}
      >
        <IconTile icon={ICONS[tone]} tone={tone} size={32} round />
        <Text role="alert" variant="label" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            compact
            variant="text"
            label={action.label}
            onPress={() => {
              onDone();
              action.onPress();
            }}
          />
        )}
        <Animated.View style={[styles.timer, { backgroundColor }, shrink]} />
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, sizes }) => ({
  frame: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: sizes.button,
    paddingHorizontal: spacing.sm,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.toast,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  // It takes touches, so it sits below the header's buttons.
  withAction: { marginTop: sizes.button },
  message: { flexShrink: 1, maxWidth: sizes.form, padding: spacing.sm },
  timer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 2,
    transformOrigin: 'left',
  },
}));
