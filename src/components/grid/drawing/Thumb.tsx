import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { makeStyles } from '../../../theme';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import type { Scroll } from '../input/useScroll';
import { THUMB_LENGTH, trackOf, useThumb, type Axis } from '../input/useThumb';
import { inBrowser } from './browserOnly';

const TAB_DEPTH = 30;
const TUCKED_BY = 20;
const MARKER_DEPTH = 4;

/** In screens. A shorter way is quicker to fling than to drag. */
const LONG_SCROLL = 10;

const PAGE_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ThumbProps {
  axis: Axis;
  scroll: Scroll;
  /** Names the row or column that the thumb has been dragged to. */
  describe(index: number): string;
}

/** A tab that slides out from the edge while the grid moves, to be dragged. */
export function Thumb({ axis, scroll, describe }: ThumbProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { geometry, [axis]: offset } = scroll;
  const { gesture, draggedIndex, prominence } = useThumb(scroll, axis);
  const isDragged = draggedIndex !== null;

  // Tucked in, it leaves a narrow strip to grab, so scrolling rarely catches it.
  const emergence = useDerivedValue(() => {
    if (isDragged) {
      return 1;
    }
    const { length, max } = trackOf(geometry.get(), axis);
    return max > LONG_SCROLL * length ? prominence.get() : 0;
  });

  const position = useDerivedValue(() => {
    const { start, length, max } = trackOf(geometry.get(), axis);
    return Math.round(start + (offset.get() / max) * length);
  });

  const place = useAnimatedStyle(() => {
    const along = position.get();
    const tucked = (1 - emergence.get()) * TUCKED_BY;

    return {
      transform: [
        { translateX: axis === 'y' ? tucked : along },
        { translateY: axis === 'y' ? along : tucked },
      ],
    };
  });
  const fade = useAnimatedStyle(() => ({ opacity: emergence.get() }));

  function turnPage({ nativeEvent }: AccessibilityActionEvent) {
    const sign = nativeEvent.actionName === 'increment' ? 1 : -1;
    const distance = sign * trackOf(geometry.get(), axis).length;
    scroll.by(axis === 'x' ? distance : 0, axis === 'y' ? distance : 0);
  }

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        // A phone's screen reader turns pages with this. A browser's uses keys.
        accessible
        // iOS makes nothing of role="slider".
        accessibilityRole="adjustable"
        aria-label={t(`sheet.grid.scroll.${axis}`)}
        accessibilityActions={PAGE_ACTIONS}
        onAccessibilityAction={turnPage}
        {...inBrowser({ 'aria-hidden': true })}
        style={[styles.thumb, styles[axis], place]}
      >
        <View style={[styles.marker, styles[`${axis}Marker`]]} />
        <Animated.View
          style={[
            styles.tab,
            styles[`${axis}Tab`],
            isDragged && styles.dragged,
            fade,
          ]}
        >
          <Icon
            name={
              axis === 'y' ? 'unfold-more-horizontal' : 'unfold-more-vertical'
            }
            tone={isDragged ? 'onSolid' : 'primary'}
          />
        </Animated.View>
        {isDragged && (
          <View style={[styles.beside, styles[`${axis}Beside`]]}>
            <View style={styles.bubble}>
              <Text
                variant="mono"
                tone="onSolid"
                numberOfLines={1}
                style={styles.bubbleText}
              >
                {describe(draggedIndex)}
              </Text>
            </View>
          </View>
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const BUBBLE_ROOM = 220;

const useStyles = makeStyles(
  ({
    colors,
    fonts,
    grid,
    radii,
    shadows,
    sizes,
    spacing,
    tones,
    typography,
  }) => ({
    thumb: {
      position: 'absolute',
      cursor: 'pointer',
      ...inBrowser({ willChange: 'transform' }),
    },
    y: {
      top: 0,
      right: 0,
      width: sizes.target,
      height: THUMB_LENGTH,
      flexDirection: 'row-reverse',
      paddingVertical: 2,
    },
    x: {
      left: 0,
      bottom: 0,
      width: THUMB_LENGTH,
      height: sizes.target,
      flexDirection: 'column-reverse',
      paddingHorizontal: 2,
    },
    tab: {
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    marker: {
      position: 'absolute',
      borderRadius: radii.pill,
      opacity: 0.55,
      backgroundColor: grid.thumb,
    },
    yMarker: {
      top: spacing.xs,
      bottom: spacing.xs,
      right: TUCKED_BY + 2,
      width: MARKER_DEPTH,
    },
    xMarker: {
      left: spacing.xs,
      right: spacing.xs,
      bottom: TUCKED_BY + 2,
      height: MARKER_DEPTH,
    },
    yTab: {
      width: TAB_DEPTH,
      borderTopLeftRadius: radii.card,
      borderBottomLeftRadius: radii.card,
    },
    xTab: {
      height: TAB_DEPTH,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    dragged: { backgroundColor: tones.primary.solid },
    beside: { position: 'absolute', width: BUBBLE_ROOM, pointerEvents: 'none' },
    yBeside: {
      top: spacing.sm,
      right: sizes.target + spacing.md,
      alignItems: 'flex-end',
    },
    xBeside: {
      left: (THUMB_LENGTH - BUBBLE_ROOM) / 2,
      bottom: sizes.target + spacing.md,
      alignItems: 'center',
    },
    bubble: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: tones.primary.solid,
      boxShadow: shadows.primary,
    },
    bubbleText: {
      fontFamily: fonts.monoMedium,
      fontSize: typography.subheading.fontSize,
    },
  }),
);
