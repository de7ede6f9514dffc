import { placeAt, type Geometry, type Point } from './geometry';
import { clamp } from './numbers';

const SPARE_ROWS = 5;
const SPARE_WIDTH = 100;

// A column touches every row, so columns come and go together, at these steps.
const SIDEWAYS_STEP = 240;

// Keeps a row's top under a million pixels, where a 32-bit float is still exact.
const FARTHEST_FROM_ORIGIN = 4096;

/** What the screen shows, in whole rows and columns. */
export interface Viewport {
  topRow: number;
  firstPlace: number;
  endPlace: number;
}

/** The rows and scrolling columns that exist as views. Ends are excluded. */
export interface DrawnWindow extends Omit<Viewport, 'topRow'> {
  /** The row laid out at y = 0. */
  origin: number;
  firstRow: number;
  endRow: number;
  /** How many row views take turns. */
  slots: number;
}

export function viewportAt(grid: Geometry, scroll: Point): Viewport {
  'worklet';
  const x = Math.floor(scroll.x / SIDEWAYS_STEP) * SIDEWAYS_STEP;
  const first = placeAt(grid.edges, x + grid.pinnedWidth - SPARE_WIDTH);
  const last = placeAt(
    grid.edges,
    x + SIDEWAYS_STEP + grid.width + SPARE_WIDTH,
  );

  return {
    topRow: Math.floor(scroll.y / grid.rowHeight),
    firstPlace: first,
    endPlace: last + 1,
  };
}

export function windowFor(
  grid: Geometry,
  viewport: Viewport,
  previous?: DrawnWindow,
): DrawnWindow {
  const slots =
    Math.ceil(grid.bodyHeight / grid.rowHeight) + 1 + 2 * SPARE_ROWS;
  const firstRow = clamp(
    viewport.topRow - SPARE_ROWS,
    0,
    grid.rowCount - slots,
  );
  const endRow = Math.min(firstRow + slots, grid.rowCount);

  // After a jump every view stays where it is, and only its text changes.
  const keepsOrigin =
    previous &&
    Math.abs(firstRow - previous.firstRow) < slots &&
    Math.abs(firstRow - previous.origin) < FARTHEST_FROM_ORIGIN;
  const origin = keepsOrigin ? previous.origin : firstRow;

  // The viewport comes from the UI thread, and may predate a change of columns.
  const endPlace = Math.min(viewport.endPlace, grid.edges.length - 1);
  const firstPlace = clamp(viewport.firstPlace, grid.frozenCount, endPlace);

  return { origin, firstRow, endRow, firstPlace, endPlace, slots };
}

/** The rows in the order of their views. One that leaves hands its view on. */
export function rowsBySlot({ origin, firstRow, endRow, slots }: DrawnWindow) {
  const rows: { slot: number; row: number }[] = [];

  for (let row = firstRow; row < endRow; row++) {
    rows.push({ slot: (((row - origin) % slots) + slots) % slots, row });
  }
  return rows.sort((a, b) => a.slot - b.slot);
}
