import { useId, useImperativeHandle, useMemo, useRef, useState } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { formatCount } from '../../core/common/format';
import { columnLetter } from '../../core/editing/address';
import { makeStyles, useTheme } from '../../theme';
import { CLIPPED } from './drawing/browserOnly';
import { gridStyles } from './drawing/gridStyles';
import type { Paint } from './drawing/Paint';
import { Panes } from './drawing/Panes';
import { PressedMark } from './drawing/PressedMark';
import { Thumb } from './drawing/Thumb';
import type { GridProps } from './GridProps';
import type { Controls } from './input/Controls';
import { useInput } from './input/useInput';
import { useScroll } from './input/useScroll';
import { useScrollReport } from './input/useScrollReport';
import { metricsFor, type Metrics, type Size } from './layout/measure';
import { boundsOf, placeOf } from './layout/selection';
import { useLayout } from './layout/useLayout';

const LARGEST_FONT_SCALE = 2;

/** Any number of rows and columns, in the room that its parent gives. */
export function Grid(props: GridProps) {
  const styles = useStyles();
  const [size, setSize] = useState<Size>();

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A covered screen measures nothing in a browser, and must keep its place.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View testID="grid" style={styles.grid} onLayout={measure}>
      {size && <SizedGrid props={props} size={size} />}
    </View>
  );
}

export function useGridMetrics(): Metrics {
  const { fontScale } = useWindowDimensions();
  return useMemo(
    () => metricsFor(Math.min(fontScale, LARGEST_FONT_SCALE)),
    [fontScale],
  );
}

function SizedGrid({ props, size }: { props: GridProps; size: Size }) {
  const { selection, feed } = props;
  const metrics = useGridMetrics();
  const density = useWindowDimensions().scale;
  const focusRef = useRef<View>(null);

  const { columns, geometry } = useLayout(props, size, metrics);
  const scroll = useScroll(
    geometry,
    props.initialPosition,
    selection?.anchor.row,
  );
  useScrollReport(scroll, props.onScroll);

  const controls = { props, columns, geometry, scroll };
  const bounds = useMemo(
    () => (selection ? boundsOf(selection, columns) : null),
    [selection, columns],
  );
  const input = useInput(controls, bounds, () => focusRef.current?.focus());
  const paint = usePaint(controls, metrics);

  useImperativeHandle(props.ref, () => ({
    focus: () => focusRef.current?.focus(),

    widthOf(column) {
      const place = placeOf(columns, column);
      return geometry.edges[place + 1] - geometry.edges[place];
    },

    scrollTo({ row, column, align = 'nearest' }) {
      if (row !== undefined) {
        scroll.toRow(row, align);
      }
      if (column !== undefined) {
        scroll.toPlace(placeOf(columns, column));
      }
    },
  }));

  return (
    <GestureDetector
      gesture={input.gesture}
      touchAction={input.takesVertical ? 'none' : 'pan-y'}
    >
      <View
        collapsable={false}
        style={StyleSheet.absoluteFill}
        {...input.listeners}
      >
        <Panes {...controls} {...{ paint, bounds, density, focusRef }} />
        <PressedMark box={input.pressed} />
        {geometry.maxX > 0 && (
          <Thumb
            axis="x"
            scroll={scroll}
            describe={place => columnLetter(columns[place].index)}
          />
        )}
        {geometry.maxY > 0 && (
          <Thumb
            axis="y"
            scroll={scroll}
            describe={row =>
              formatCount(Math.min(row + 1, feed.state.get().rowCount))
            }
          />
        )}
      </View>
    </GestureDetector>
  );
}

function usePaint(
  { props, columns, geometry }: Controls,
  metrics: Metrics,
): Paint {
  const { feed, cellLook, findMatches } = props;
  const { edges, frozenCount } = geometry;
  const { pages } = feed;

  const id = useId();
  const theme = useTheme();
  const styles = useMemo(() => gridStyles(theme, metrics), [theme, metrics]);

  return useMemo(
    () => ({
      id,
      pages,
      columns,
      edges,
      frozenCount,
      metrics,
      styles,
      cellLook,
      findMatches,
    }),
    [
      id,
      pages,
      columns,
      edges,
      frozenCount,
      metrics,
      styles,
      cellLook,
      findMatches,
    ],
  );
}

const useStyles = makeStyles(({ grid }) => ({
  grid: { flex: 1, backgroundColor: grid.background, ...CLIPPED },
}));
