import type { BoundFormula, Reference } from '../../../ports/records/edit';
import type { OverlaidSheet } from '../../editing/Overlay';
import type { SheetTable } from '../../sheets/SheetTable';
import { ignoresOrder } from '../ignoresOrder';
import { columnSpan } from '../ranges/referencedRows';
import {
  findReferences,
  replaceReferences,
  writeReference,
  type Edge,
  type WrittenReference,
} from '../syntax/references';
import { reorders } from './bindFormula';

export interface ShownFormula {
  text: string;
  /** Whether a range counts its rows in a sort or filter that is not on screen. */
  isFromOtherView: boolean;
}

interface Viewer {
  table: SheetTable;
  openSheet(sheetId: string): Promise<OverlaidSheet | null>;
  signal?: AbortSignal;
}

/**
 * A formula with its references as they would be written now. Rows that the
 * view cannot number get the sheet's name before them, which means file order.
 */
export async function showFormula(
  { formula, references }: BoundFormula,
  viewer: Viewer,
): Promise<ShownFormula> {
  const isOrderFree = ignoresOrder(formula);
  const texts = await Promise.all(
    findReferences(formula).map((written, index) =>
      showReference(written, references[index], isOrderFree, viewer),
    ),
  );

  const view = JSON.stringify(viewer.table.view);
  return {
    text: replaceReferences(formula, (_, index) => texts[index]),
    isFromOtherView: references.some(
      ({ rows }) =>
        rows.kind === 'pinned' && JSON.stringify(rows.view) !== view,
    ),
  };
}

async function showReference(
  written: WrittenReference,
  reference: Reference,
  isOrderFree: boolean,
  viewer: Viewer,
): Promise<string> {
  const sheet = await viewer.openSheet(reference.sheetId);
  const span = sheet && columnSpan(reference, sheet.layout);
  if (!sheet || !span) {
    return sheet ? '#REF!' : writeReference(written);
  }

  const inView =
    written.sheetName === null &&
    (await rowsInView(sheet, reference, isOrderFree, viewer));

  return writeReference({
    sheetName: inView ? null : sheet.sheet.name,
    cols: moved(written.cols, span),
    rows: moved(written.rows, inView || rowsAsStored(sheet, reference)),
  });
}

/** The first and last row. None where the written ones still hold. */
function rowsAsStored(
  { layout }: OverlaidSheet,
  { rows }: Reference,
): number[] {
  return rows.kind === 'span'
    ? [rows.first, rows.last].map(row => layout.sourceRow(row))
    : [];
}

async function rowsInView(
  sheet: OverlaidSheet,
  reference: Reference,
  isOrderFree: boolean,
  { table, signal }: Viewer,
): Promise<number[] | null> {
  const { rows } = reference;
  const { rowCount } = sheet.layout;
  const stored = rowsAsStored(sheet, reference);

  if (
    !reorders(table.view) ||
    rows.kind === 'current' ||
    rows.kind === 'pinned'
  ) {
    return stored;
  }

  const shown = await table.rowCount(signal);
  const [first = 0, last = rowCount - 1] = stored;

  if (
    isOrderFree &&
    shown === rowCount &&
    first === 0 &&
    last >= rowCount - 1
  ) {
    return stored;
  }
  if (first >= rowCount) {
    return stored.map(row => row - rowCount + shown);
  }

  const position =
    rows.kind === 'span' && first === last
      ? await table.positionOf(first, signal)
      : null;
  return position === null ? null : [position, position];
}

function moved(edges: Edge[], indexes: number[]): Edge[] {
  return edges.map((edge, end) => ({
    ...edge,
    index: indexes[end] ?? edge.index,
  }));
}
