import { memo } from 'react';
import { Text } from 'react-native';
import { charactersIn } from '../layout/measure';
import type { CellLook } from '../types';
import { inBrowser } from './browserOnly';
import { oneLine, piecesOf, surelyFits } from './cellText';
import { activeCellId, type Paint } from './Paint';

interface CellProps extends CellLook {
  paint: Paint;
  place: number;
  isActive: boolean;
  isInMatchedRow: boolean;
}

/** One view, with no touch handler of its own. */
export const Cell = memo(function CellView(props: CellProps) {
  const { paint, place, mark, align, isActive, isInMatchedRow } = props;
  const { columns, edges, styles } = paint;

  const isRight = align ? align === 'right' : columns[place].type === 'number';
  const box = { width: edges[place + 1] - edges[place] };

  return (
    <Text
      role="cell"
      id={isActive ? activeCellId(paint) : undefined}
      accessibilityHint={columns[place].name}
      {...inBrowser({ 'aria-colindex': place + 2 })}
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.cell,
        surelyFits(props.text ?? '', charactersIn(box.width, paint.metrics)) &&
          styles.unclipped,
        isRight && styles.right,
        isInMatchedRow && styles.matchRow,
        mark && styles[mark],
        box,
      ]}
    >
      {contentOf(props)}
    </Text>
  );
});

function contentOf({ paint, place, text, isActive }: CellProps) {
  const { columns, edges, metrics, styles, findMatches } = paint;
  if (!text) {
    return '';
  }

  const matches = findMatches?.(text, columns[place].index);
  if (!matches?.length) {
    return oneLine(text);
  }

  const capacity = charactersIn(edges[place + 1] - edges[place], metrics);
  const highlight = isActive ? styles.currentMatch : styles.match;

  return piecesOf(text, matches, capacity).map((piece, index) =>
    piece.isMatch ? (
      <Text key={index} testID="match" style={highlight}>
        {piece.text}
      </Text>
    ) : (
      piece.text
    ),
  );
}
