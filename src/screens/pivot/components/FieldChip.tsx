import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Chip } from '../../../components';
import { columnIcon } from '../../../components/grid/columnIcon';
import type { PivotLayout } from '../../../ports/records/pivot';
import { sizes } from '../../../theme';
import { fieldLabel, ZONE_LOOKS, type Field } from '../Field';
import { isSamePlace, type FieldDrag } from '../hooks/useFieldDrag';

/** What every chip of the builder needs. */
export interface ChipHost {
  layout: PivotLayout;
  drag: FieldDrag;
  onPress(field: Field): void;
}

interface FieldChipProps {
  field: Field;
  host: ChipHost;
  /** In a row that scrolls sideways, only a pull up or down lifts the chip. */
  inStrip?: boolean;
}

// Less than a scroll view needs, so that the chip gets the touch first.
const LIFT: [number, number] = [-5, 5];

const PULLED_ANY_WAY: PanGestureConfig = {
  activeOffsetX: LIFT,
  activeOffsetY: LIFT,
};
const PULLED_OUT: PanGestureConfig = {
  activeOffsetY: LIFT,
  failOffsetX: [-30, 30],
};

const GHOST_WIDTH = 280;

export function FieldChip({ field, host, inStrip }: FieldChipProps) {
  const { t } = useTranslation();
  const view = useRef<View>(null);
  const wasDragged = useRef(false);

  const { drag } = host;
  const { column, place } = field;
  const isLifted =
    drag.field?.column.index === column.index &&
    isSamePlace(drag.field.place, place);

  const gesture = usePanGesture(
    useMemo<PanGestureConfig>(
      () => ({
        runOnJS: true,
        ...(inStrip ? PULLED_OUT : PULLED_ANY_WAY),

        onBegin() {
          wasDragged.current = false;
        },
        onActivate() {
          wasDragged.current = true;
          drag.lift(view.current);
        },
        onUpdate: ({ x, y }) => drag.move(field, { x, y }),
        onDeactivate: ({ x, y, canceled }) =>
          drag.drop(field, canceled ? null : { x, y }),
      }),
      [drag, field, inStrip],
    ),
  );

  function press() {
    // A browser follows the end of a drag with a click.
    if (!wasDragged.current) {
      host.onPress(field);
    }
    wasDragged.current = false;
  }

  return (
    <GestureDetector gesture={gesture} touchAction={inStrip ? 'pan-x' : 'none'}>
      <View ref={view} collapsable={false} style={isLifted && styles.lifted}>
        <Chip
          label={fieldLabel(field, host.layout)}
          icon={place ? undefined : columnIcon(column)}
          trailingIcon={place && 'chevron-down'}
          tone={place && ZONE_LOOKS[place.zone].tone}
          selected={place && true}
          accessibilityHint={t('pivot.chipHint')}
          onPress={press}
          style={!place && styles.unplaced}
        />
      </View>
    </GestureDetector>
  );
}

/** The chip in flight, held just above the finger so that it stays in sight. */
export function DraggedChip({ host: { drag, layout } }: { host: ChipHost }) {
  const { field, finger, target } = drag;

  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: finger.get().x }, { translateY: finger.get().y }],
  }));

  if (!field) {
    return null;
  }

  const isRemoving = field.place && !target;
  const tone = target ? ZONE_LOOKS[target.zone].tone : 'neutral';

  return (
    <Animated.View aria-hidden style={[styles.ghost, position]}>
      <Chip
        selected
        label={fieldLabel(field, layout)}
        icon={isRemoving ? 'trash-can-outline' : columnIcon(field.column)}
        tone={isRemoving ? 'danger' : tone}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lifted: { opacity: 0.35 },
  unplaced: { maxWidth: 220 },
  ghost: {
    position: 'absolute',
    top: -sizes.target,
    left: -GHOST_WIDTH / 2,
    alignItems: 'center',
    width: GHOST_WIDTH,
    pointerEvents: 'none',
  },
});
