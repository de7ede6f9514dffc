import type { Ref } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { makeStyles } from '../../../theme';
import type { Controls } from '../input/Controls';
import type { Bounds } from '../layout/selection';
import { CLIPPED, SLIDING } from './browserOnly';
import { ColumnLines } from './ColumnLines';
import { DrawnProvider, useRowShift } from './DrawnProvider';
import { FocusTarget } from './FocusTarget';
import { PinnedHeaders, ScrolledHeaders } from './Headers';
import { Outlines } from './Outlines';
import type { Paint } from './Paint';
import { PinnedRow, Rows, ScrolledRow } from './Rows';

interface PanesProps extends Controls {
  paint: Paint;
  bounds: Bounds | null;
  /** Device pixels to a point. */
  density: number;
  focusRef: Ref<View>;
}

/**
 * The scrolling columns lie beneath the gutter and the frozen ones. Scrolling
 * moves a few layers on the UI thread, however many cells they hold.
 */
export function Panes({
  props,
  columns,
  geometry,
  scroll,
  paint,
  bounds,
  density,
  focusRef,
}: PanesProps) {
  const {
    feed,
    label,
    view,
    selection,
    references,
    showsLetters = false,
  } = props;
  const { pinnedWidth, headerHeight, edges } = geometry;
  const { x } = scroll;
  const styles = useStyles();

  // Whole device pixels keep text and hairlines sharp.
  const { committed, shift } = useRowShift(scroll);
  const down = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.round(shift.get() * density) / density }],
  }));
  const across = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.round(-x.get() * density) / density }],
  }));

  const headers = { paint, view, bounds, showsLetters, scrollX: x };
  const outlines = (
    <Outlines
      paint={paint}
      bounds={bounds}
      references={references}
      hasHandles={!!props.onSelect}
    />
  );
  const hasOutlines = !!bounds || !!references?.length;
  const body = [styles.body, { top: headerHeight }];

  return (
    <DrawnProvider {...{ feed, columns, geometry, scroll, committed }}>
      <View style={[paint.styles.header, styles.headerBand]} />

      <View testID="scrolled" style={[styles.pane, { left: pinnedWidth }]}>
        <Animated.View
          style={[
            styles.layer,
            { left: -pinnedWidth, width: edges[edges.length - 1] },
            across,
          ]}
        >
          <ColumnLines paint={paint} />
          <ScrolledHeaders {...headers} />
          <View style={body}>
            <Animated.View style={[styles.layer, down]}>
              <Rows paint={paint} selection={selection} part={ScrolledRow} />
            </Animated.View>
          </View>
        </Animated.View>
      </View>

      <FocusTarget
        ref={focusRef}
        aria-label={label}
        paint={paint}
        rowCount={geometry.rowCount}
        active={selection?.anchor}
        style={[styles.pane, !!bounds && styles.ringless]}
      >
        <View style={[styles.gutter, { width: geometry.gutterWidth }]} />
        <ColumnLines paint={paint} isPinned />
        <PinnedHeaders {...headers} hasCornerAction={!!props.onCornerPress} />
        <View style={body}>
          <Animated.View style={[styles.layer, down]}>
            <Rows paint={paint} selection={selection} part={PinnedRow} />
          </Animated.View>
        </View>
      </FocusTarget>

      {hasOutlines && (
        <View style={[body, styles.overlay, { left: pinnedWidth }]}>
          <Animated.View style={[styles.layer, { left: -pinnedWidth }, across]}>
            <Animated.View style={[styles.layer, down]}>
              {outlines}
            </Animated.View>
          </Animated.View>
        </View>
      )}
      {hasOutlines && geometry.frozenCount > 0 && (
        <View style={[body, styles.overlay, { width: pinnedWidth }]}>
          <Animated.View style={[styles.layer, down]}>{outlines}</Animated.View>
        </View>
      )}
    </DrawnProvider>
  );
}

const FILL = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
  pointerEvents: 'box-none',
} as const;

const useStyles = makeStyles(({ grid }) => ({
  headerBand: { left: 0, right: 0, borderRightWidth: 0 },
  pane: { ...FILL, ...CLIPPED, outlineOffset: -2 },
  // A selection shows where the keys act, so the grid needs no focus ring.
  ringless: { outlineWidth: 0, outlineStyle: 'solid' },
  body: { ...FILL, ...CLIPPED },
  overlay: { pointerEvents: 'none' },
  layer: {
    ...SLIDING,
    width: '100%',
    height: '100%',
  },
  gutter: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: grid.header,
  },
}));
