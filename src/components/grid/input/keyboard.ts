import { nearestCell, type Spot } from '../layout/geometry';
import { placeOf, singleCell } from '../layout/selection';
import type { KeyPress } from '../types';
import { cellAt, type Controls } from './Controls';
import { spotAfterKey, type Extent } from './keys';

/** True when the key was used. */
export function handleKey(controls: Controls, press: KeyPress): boolean {
  const { selection, onSelect, onHeaderPress, onKey } = controls.props;

  if (selection && press.key === 'Escape') {
    onSelect?.(null);
    return true;
  }
  if (selection && press.key === 'ArrowDown' && press.altKey) {
    onHeaderPress?.(selection.anchor.column);
    return true;
  }

  return moveSelection(controls, press) || (onKey?.(press) ?? false);
}

function moveSelection(controls: Controls, press: KeyPress): boolean {
  const { props, geometry, scroll } = controls;
  const { selection } = props;

  const spot = spotAfterKey(
    press,
    movingSpot(controls, press),
    extentOf(controls),
  );
  if (!spot || geometry.rowCount === 0) {
    return false;
  }

  const cell = cellAt(controls, spot);
  props.onSelect?.(
    selection && press.shiftKey
      ? { ...selection, focus: cell }
      : singleCell(cell),
  );

  scroll.toRow(spot.row, press.key.startsWith('Page') ? 'top' : 'nearest');
  scroll.toPlace(spot.place);
  return true;
}

/** With nothing selected, keys start from the first cell on screen. */
function movingSpot(
  { props, columns, geometry, scroll }: Controls,
  press: KeyPress,
): Spot {
  const cell = props.selection?.[press.shiftKey ? 'focus' : 'anchor'];
  if (cell) {
    return { row: cell.row, place: placeOf(columns, cell.column) };
  }

  return nearestCell(
    geometry,
    { x: scroll.x.get(), y: scroll.y.get() },
    { x: geometry.pinnedWidth, y: geometry.headerHeight },
  );
}

function extentOf({ props, columns, geometry }: Controls): Extent {
  const last = { row: geometry.rowCount - 1, place: columns.length - 1 };

  return {
    last,
    lastFilled: {
      row: last.row - (props.margins?.rows ?? 0),
      place: last.place - (props.margins?.columns ?? 0),
    },
    pageRows: Math.max(1, Math.floor(geometry.bodyHeight / geometry.rowHeight)),
  };
}
