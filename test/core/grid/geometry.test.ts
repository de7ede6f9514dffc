import fc from 'fast-check';
import { piecesOf } from '../../../src/components/grid/drawing/cellText';
import {
  rowsBySlot,
  viewportAt,
  windowFor,
} from '../../../src/components/grid/layout/drawnWindow';
import { boxOf, spotAt } from '../../../src/components/grid/layout/geometry';
import {
  geometryOf,
  gutterWidthFor,
  metricsFor,
  placeColumns,
} from '../../../src/components/grid/layout/measure';

const ROWS = 50_000_000;
const PHONE = { width: 390, height: 700 };
const WIDTHS = Array.from(
  { length: 2000 },
  (_, index) => 80 + (index % 7) * 20,
);

function gridOf({ fontScale = 1, frozen = 0 } = {}) {
  const metrics = metricsFor(fontScale);
  const placed = placeColumns(
    WIDTHS,
    frozen,
    gutterWidthFor(ROWS, metrics),
    PHONE.width,
  );

  return geometryOf(PHONE, metrics, placed, ROWS);
}

const windowAt = (grid, y, previous?) =>
  windowFor(grid, viewportAt(grid, { x: 0, y }), previous);

test('any cell of 50,000,000 rows by 2,000 columns is drawn where a tap finds it', () => {
  const cells = [
    fc.nat(ROWS - 1),
    fc.nat(WIDTHS.length - 1),
    fc.constantFrom(1, 1.35, 2),
  ] as const;

  fc.assert(
    fc.property(...cells, (row, place, fontScale) => {
      const grid = gridOf({ fontScale, frozen: 1 });
      const scroll = {
        x: Math.max(
          0,
          Math.min(grid.edges[place] - grid.pinnedWidth, grid.maxX),
        ),
        y: Math.min(row * grid.rowHeight, grid.maxY),
      };
      const { left, top } = boxOf(grid, scroll, { row, place });
      const drawn = windowFor(grid, viewportAt(grid, scroll));

      expect(spotAt(grid, scroll, { x: left + 1, y: top + 1 })).toEqual({
        row,
        place,
      });
      expect(rowsBySlot(drawn).map(slot => slot.row)).toContain(row);
      expect(
        place === 0 || (drawn.firstPlace <= place && place < drawn.endPlace),
      ).toBe(true);
      expect(drawn.endPlace - drawn.firstPlace).toBeLessThan(12);
    }),
    { seed: 7, examples: [[ROWS - 1, WIDTHS.length - 1, 1]] },
  );
});

test('however far a scroll runs on, no row is laid out beyond what a 32-bit float holds', () => {
  const grid = gridOf({ fontScale: 2 });
  let drawn;
  let farthest = 0;

  for (let row = ROWS - 100_000; row < ROWS; row += 10) {
    drawn = windowAt(grid, row * grid.rowHeight, drawn);
    farthest = Math.max(
      farthest,
      Math.abs(drawn.endRow - drawn.origin) * grid.rowHeight,
    );
  }

  expect(farthest * 4).toBeLessThan(2 ** 20);
});

test('scrolling by one row gives one view a new row', () => {
  const grid = gridOf();
  const before = windowAt(grid, 500 * grid.rowHeight);

  for (const row of [499, 501]) {
    const after = rowsBySlot(windowAt(grid, row * grid.rowHeight, before));
    expect(
      after.filter((slot, at) => slot.row !== rowsBySlot(before)[at].row),
    ).toHaveLength(1);
  }
});

test('frozen columns leave room for the others', () => {
  const grid = gridOf({ frozen: 6 });

  expect(grid.frozenCount).toBeGreaterThan(0);
  expect(grid.width - grid.pinnedWidth).toBeGreaterThan(100);
});

test('a match beyond the edge of its cell is brought into sight', () => {
  const text = `${'x'.repeat(5000)} the\nneedle is here, and the text goes on`;
  const start = text.indexOf('needle');

  expect(piecesOf(text, [{ start, end: start + 6 }], 20).slice(0, 3)).toEqual([
    { text: '…', isMatch: false },
    { text: 'the ', isMatch: false },
    { text: 'needle', isMatch: true },
  ]);
});
