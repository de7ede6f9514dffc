import { useContext } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../../../theme';
import type { DrawnWindow } from '../layout/drawnWindow';
import { clamp } from '../layout/numbers';
import { boundsOf, type Bounds } from '../layout/selection';
import type { Selection } from '../types';
import { DrawnContext } from './DrawnProvider';
import type { Paint } from './Paint';

const BORDER = 2;
const HANDLE = 14;

interface OutlinesProps {
  paint: Paint;
  bounds: Bounds | null;
  hasHandles: boolean;
  references: Selection[] | undefined;
}

/** The selection with its handles, and the cells that a formula refers to. */
export function Outlines({
  paint,
  bounds,
  references = [],
  hasHandles,
}: OutlinesProps) {
  const { drawn } = useContext(DrawnContext);
  const styles = useStyles();
  const isRange =
    bounds && (bounds.top < bounds.bottom || bounds.left < bounds.right);
  const [, ...inks] = useTheme().chart.series;

  return (
    <>
      {references
        .flatMap(reference => boundsOf(reference, paint.columns) ?? [])
        .map((reference, index) => (
          <View
            key={index}
            style={[
              styles.outline,
              boxWithin(drawn, reference, paint),
              { borderColor: inks[index % inks.length] },
            ]}
          />
        ))}
      {bounds &&
        bounds.bottom >= drawn.firstRow &&
        bounds.top < drawn.endRow && (
          <View
            style={[
              styles.outline,
              styles.selection,
              isRange && styles.range,
              boxWithin(drawn, bounds, paint),
            ]}
          >
            {hasHandles && <View style={[styles.handle, styles.firstHandle]} />}
            {hasHandles && <View style={[styles.handle, styles.lastHandle]} />}
          </View>
        )}
    </>
  );
}

/** A box of millions of rows is cut to those drawn, with its cut ends unseen. */
function boxWithin(
  drawn: DrawnWindow,
  bounds: Bounds,
  { edges, metrics }: Paint,
) {
  const [top, bottom] = [bounds.top, bounds.bottom + 1].map(
    row =>
      (clamp(row, drawn.firstRow - 1, drawn.endRow + 1) - drawn.origin) *
      metrics.rowHeight,
  );

  return {
    top,
    height: bottom - top,
    left: edges[bounds.left],
    width: edges[bounds.right + 1] - edges[bounds.left],
  };
}

const useStyles = makeStyles(({ grid, radii }) => ({
  outline: { position: 'absolute', borderWidth: BORDER, pointerEvents: 'none' },
  selection: {
    borderColor: grid.selectionBorder,
  },
  range: { backgroundColor: grid.selection },
  handle: {
    position: 'absolute',
    width: HANDLE,
    height: HANDLE,
    margin: -(HANDLE + BORDER) / 2,
    borderWidth: BORDER,
    borderRadius: radii.pill,
    borderColor: grid.background,
    backgroundColor: grid.selectionBorder,
  },
  firstHandle: { top: 0, left: 0 },
  lastHandle: { right: 0, bottom: 0 },
}));
