import { createContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon, Stack, Text } from '../../components';
import { makeStyles, spacing } from '../../theme';

const TRAVEL = 96;
const SLOP = 12;

/** Lets the card ignore the click that a mouse makes as it ends a swipe. */
export const SwipeOffsetContext = createContext<SharedValue<number> | null>(
  null,
);

interface SwipeToDeleteProps {
  /** The row stays open until this settles. */
  onSwiped(): Promise<void>;
  children: ReactNode;
}

/** Lighter to mount than gesture-handler's Swipeable, which a long list feels. */
export function SwipeToDelete({ onSwiped, children }: SwipeToDeleteProps) {
  const offset = useSharedValue(0);
  const [signShown, setSignShown] = useState(false);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  async function settle(isSwiped: boolean) {
    if (isSwiped) {
      offset.set(withTiming(-TRAVEL));
      await onSwiped();
    }

    offset.set(
      withTiming(0, undefined, finished => {
        if (finished) {
          scheduleOnRN(setSignShown, false);
        }
      }),
    );
  }

  const swipe = usePanGesture({
    activeOffsetX: -SLOP,
    failOffsetY: [-SLOP, SLOP],
    onActivate: () => scheduleOnRN(setSignShown, true),
    onUpdate: event => offset.set(clamp(event.translationX, -TRAVEL, 0)),
    onDeactivate: event =>
      scheduleOnRN(settle, !event.canceled && event.translationX < -TRAVEL / 2),
  });

  return (
    <View>
      {signShown && <DeleteSign />}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={slide}>
          <SwipeOffsetContext value={offset}>{children}</SwipeOffsetContext>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

function DeleteSign() {
  const { t } = useTranslation();

  return (
    <Stack aria-hidden center style={useStyles().sign}>
      <Icon name="trash-can-outline" tone="onSolid" />
      <Text variant="captionStrong" tone="onSolid">
        {t('common.delete')}
      </Text>
    </Stack>
  );
}

const useStyles = makeStyles(({ radii, tones }) => ({
  sign: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: TRAVEL - spacing.sm,
    borderRadius: radii.card,
    backgroundColor: tones.danger.solid,
  },
}));
