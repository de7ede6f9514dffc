import { memo, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { makeStyles } from '../../../theme';
import { sequence } from '../layout/numbers';
import { DrawnContext } from './DrawnProvider';
import type { Paint } from './Paint';

/** One line down each column serves all of its rows. */
export function ColumnLines({
  paint,
  isPinned,
}: {
  paint: Paint;
  isPinned?: boolean;
}) {
  const { drawn } = useContext(DrawnContext);
  const edges = isPinned
    ? sequence(0, paint.frozenCount + 1)
    : sequence(drawn.firstPlace + 1, drawn.endPlace + 1);

  return edges.map(edge => (
    <Line
      key={edge}
      left={paint.edges[edge]}
      endsFrozen={edge > 0 && edge === paint.frozenCount}
    />
  ));
}

const Line = memo(function LineView({
  left,
  endsFrozen,
}: {
  left: number;
  endsFrozen: boolean;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.line, endsFrozen && styles.frozenEdge, { left }]} />
  );
});

const useStyles = makeStyles(({ colors, grid }) => ({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: StyleSheet.hairlineWidth,
    marginLeft: -StyleSheet.hairlineWidth,
    backgroundColor: grid.line,
  },
  frozenEdge: { backgroundColor: colors.outline },
}));
