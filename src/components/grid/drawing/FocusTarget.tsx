import { useContext, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { placeOf } from '../layout/selection';
import type { CellPosition } from '../types';
import { inBrowser } from './browserOnly';
import { DrawnContext } from './DrawnProvider';
import { activeCellId, type Paint } from './Paint';

interface FocusTargetProps extends ViewProps {
  ref: Ref<View>;
  paint: Paint;
  rowCount: number;
  active: CellPosition | undefined;
}

/** The view that screen readers know as the grid, and that takes the keys. */
export function FocusTarget({
  paint,
  rowCount,
  active,
  ...props
}: FocusTargetProps) {
  const { drawn } = useContext(DrawnContext);

  function isDrawn({ row, column }: CellPosition): boolean {
    const place = placeOf(paint.columns, column);
    const hasPlace =
      place < paint.frozenCount ||
      (drawn.firstPlace <= place && place < drawn.endPlace);

    return hasPlace && drawn.firstRow <= row && row < drawn.endRow;
  }

  return (
    <View
      role="grid"
      tabIndex={0}
      {...inBrowser({
        'aria-rowcount': rowCount + 1,
        'aria-colcount': paint.columns.length + 1,
        'aria-activedescendant':
          active && isDrawn(active) ? activeCellId(paint) : undefined,
      })}
      {...props}
    />
  );
}
