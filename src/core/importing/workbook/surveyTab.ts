import type { Cut } from '../../../ports/ByteMover';
import type {
  ReadOptions,
  SourceRange,
  TablePlan,
} from '../../../ports/records/sheet';
import { findHeader } from '../findHeader';
import type { ImportTools } from '../Format';
import { MAX_RECORD_BYTES } from '../limits';
import type { Segment } from '../sources/Segment';
import { withTabRows, type Workbook } from './tabRows';
import { damagedWorkbook } from './WorkbookParts';
import { hasFinished, xmlMachine } from './xmlMachine';

/** One tab, and where its table lies in it. */
export interface Tab extends Segment {
  workbook: Workbook;
  /** As Excel numbers its rows. */
  firstDataLine: number;
  firstColumn: number;
  /** From `firstColumn` on. */
  names: string[];
}

type Cell = [line: number, column: number, text: string];

const HEAD_BYTES = 500_000;
const HEAD_ROWS = 100;
const LONGEST_NAME = 1000;

/** Null for a tab with nothing in it. */
export async function surveyTab(
  range: SourceRange,
  workbook: Workbook,
  tools: ImportTools,
  { headerRow: chosen }: ReadOptions,
): Promise<Omit<TablePlan<Tab>, 'name'> | null> {
  const segment: Segment = { range, encoding: 'utf-8', skip: 0, firstLine: 1 };
  const cells = await firstCells(segment, chosen || 1, workbook, tools);
  if (cells.length === 0 && !chosen) {
    return null;
  }

  // The table may start far from A1, so rows count from the first that is filled.
  const above = (chosen || cells[0][0]) - 1;
  const left = span(cells).first;
  const header = findHeader(rowsOf(cells, above, left), chosen && 1);

  const headerRow = header.headerRow && above + header.headerRow;
  const firstDataLine = above + header.firstDataRow + 1;
  const { first, count } = span(
    cells.filter(([line]) => line >= (headerRow || firstDataLine)),
  );
  const names = Array.from(
    { length: count },
    (_, at) => header.names[first - left + at] ?? '',
  );

  return {
    settings: {
      ...segment,
      workbook,
      firstDataLine,
      firstColumn: first,
      names,
    },
    detected: { headerRow },
  };
}

export function checkTabEnd({ stop, state }: Cut): void {
  if (stop === 'end' && !hasFinished(state)) {
    throw damagedWorkbook();
  }
}

/** The filled cells of the first rows that have any, from `fromLine` on. */
async function firstCells(
  segment: Segment,
  fromLine: number,
  workbook: Workbook,
  tools: ImportTools,
): Promise<Cell[]> {
  const { database, signal, sources } = tools;
  const stream = await sources.openStream({
    ...segment,
    table: xmlMachine().table,
  });
  const path = tools.newScratch();
  let firstLine = 1;

  try {
    for (let targetBytes = HEAD_BYTES; ; targetBytes = MAX_RECORD_BYTES / 2) {
      const cut = await stream.next({
        path,
        targetBytes,
        maxBytes: targetBytes + MAX_RECORD_BYTES,
      });
      if (cut.stop !== 'cut' && cut.stop !== 'end') {
        throw damagedWorkbook();
      }

      const cells = await withTabRows(
        { path, cut, firstLine },
        fromLine,
        workbook,
        tools,
        ({ cellsSql }) =>
          database.rows<Cell>(
            `SELECT line, col, left(text, ${LONGEST_NAME}) FROM (${cellsSql}) WHERE text IS NOT NULL
          QUALIFY line < min(line) OVER () + ${HEAD_ROWS} ORDER BY line, col`,
            { lane: 'chunk', signal },
          ),
      );
      if (cells.length > 0 || cut.stop === 'end') {
        return cells;
      }

      firstLine += cut.records;
    }
  } finally {
    await stream.close();
  }
}

function span(cells: Cell[]) {
  const columns = [...new Set(cells.map(([, column]) => column))];
  const first = columns.length > 0 ? Math.min(...columns) : 0;

  return { first, count: Math.max(-1, ...columns) - first + 1 };
}

function rowsOf(
  cells: Cell[],
  above: number,
  left: number,
): (string | null)[][] {
  const rows: (string | null)[][] = [];
  const width = span(cells).count;

  for (const [line, column, text] of cells.filter(
    cell => cell[0] <= above + HEAD_ROWS,
  )) {
    while (rows.length < line - above) {
      rows.push(new Array(width).fill(null));
    }
    rows[line - above - 1][column - left] = text;
  }

  return rows;
}
