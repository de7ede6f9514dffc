import type {
  ReadOptions,
  SourceRange,
  TablePlan,
} from '../../../ports/records/sheet';
import { findHeader } from '../findHeader';
import type { Heading } from '../flagSql';
import type { ImportTools } from '../Format';
import { MAX_RECORD_BYTES } from '../limits';
import type { Segment } from '../sources/Segment';
import {
  rowNumbersSql,
  withTabRows,
  type Lines,
  type Workbook,
} from './tabRows';
import { damagedWorkbook } from './WorkbookParts';
import { xmlMachine } from './xmlMachine';

/** One tab. Its lines count the rows that are saved, which leaves out most blank ones. */
export interface Tab extends Segment, Heading {
  workbook: Workbook;
  /** The column of the first of the `names`. */
  firstColumn: number;
}

interface Row {
  line: number;
  /** As Excel shows it. */
  number: number;
  /** By column, with holes for blanks. */
  cells: string[];
}

const HEAD_BYTES = 200_000;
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
  const rows = await firstRows(segment, chosen ?? 0, workbook, tools);
  if (rows.length === 0 && !chosen) {
    return null;
  }

  const { headerRow, start, traits } =
    chosen === undefined
      ? findTable(rows)
      : {
          headerRow: chosen,
          start: chosen,
          traits: { startsWithFigures: false },
        };
  const table = rows.filter(row => row.number >= start);
  const header = table.find(row => row.number === headerRow);
  const firstDataLine = header
    ? header.line + 1
    : (table[0]?.line ?? Number.MAX_SAFE_INTEGER);

  const firstColumn = leftEdge(table);
  const width = Math.max(
    0,
    ...table.map(({ cells }) => cells.length - firstColumn),
  );
  const names = Array.from(
    { length: width },
    (_, at) => header?.cells[firstColumn + at] ?? '',
  );

  return {
    settings: {
      ...segment,
      workbook,
      firstDataLine,
      ...traits,
      firstColumn,
      names,
    },
    detected: { headerRow },
    decimalPoint: 'likely',
  };
}

/** The numbers of the header row, or 0, and of the table's first row. */
function findTable(rows: Row[]) {
  // The table may lie far from A1, so each gap counts as one blank row.
  const spaced = rows.flatMap((row, at) =>
    at > 0 && row.number > rows[at - 1].number + 1
      ? [{ ...row, cells: [] }, row]
      : [row],
  );
  const left = leftEdge(rows);
  const { headerRow, firstDataRow, traits } = findHeader(
    spaced.map(({ cells }) => [...cells].slice(left)),
  );

  const start = spaced[headerRow ? headerRow - 1 : firstDataRow].number;
  return { headerRow: headerRow && start, start, traits };
}

function leftEdge(rows: Row[]): number {
  return rows.length > 0
    ? Math.min(...rows.map(({ cells }) => cells.findIndex(Boolean)))
    : 0;
}

/** The first rows that hold anything, from Excel's row `from` on. */
async function firstRows(
  segment: Segment,
  from: number,
  workbook: Workbook,
  tools: ImportTools,
): Promise<Row[]> {
  const { table } = xmlMachine();
  const stream = await tools.sources.openStream({
    ...segment,
    encoding: 'utf-8-repaired',
    table,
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

      const rows = await rowsIn(
        { path, cut, firstLine },
        from,
        workbook,
        tools,
      );
      if (rows.length > 0 || cut.stop === 'end') {
        return rows;
      }
      firstLine += cut.records;
    }
  } finally {
    await stream.close();
  }
}

async function rowsIn(
  lines: Lines,
  from: number,
  workbook: Workbook,
  tools: ImportTools,
): Promise<Row[]> {
  const cells = await withTabRows(lines, 0, workbook, tools, ({ cellsSql }) =>
    tools.database.rows<[number, number, number, string]>(
      `SELECT line, number, col, left(text, ${LONGEST_NAME})
      FROM (${cellsSql}) JOIN (${rowNumbersSql(lines)}) USING (line)
      WHERE text IS NOT NULL AND number >= ${from}
      QUALIFY dense_rank() OVER (ORDER BY line) <= ${HEAD_ROWS} ORDER BY line`,
      { lane: 'chunk', signal: tools.signal },
    ),
  );

  const rows = new Map<number, Row>();
  for (const [line, number, column, text] of cells) {
    const row = rows.get(line) ?? { line, number, cells: [] };
    row.cells[column] = text;
    rows.set(line, row);
  }
  return [...rows.values()];
}
