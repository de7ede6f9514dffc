import {
  hasValue,
  isFilled,
  labelsValues,
  linesOf,
  namesPeriods,
  quantile,
  type HeadRow,
  type Line,
} from './headLines';
import { countTitles, holdRows } from './titles';

export interface Header {
  /** Counted from 1. 0 when the table has no header. */
  headerRow: number;
  /** The index of the first row after the titles and the header. */
  firstDataRow: number;
  /** One for each column that the first rows use. Some may be empty. */
  names: string[];
  /** Whether words stand over columns of numbers or dates. */
  isCertain: boolean;
  traits: TableTraits;
}

/** What the first rows tell about which rows to flag. */
export interface TableTraits {
  /** The first row only gives units, a table above it was left out, or row names were assumed. */
  firstRowFlag?: 'units' | 'tableAbove' | 'rowNames';
  /** The first column has only figures, so a lone sentence in it is a note. */
  startsWithFigures: boolean;
}

const UNIT = /^\s*([([].+[)\]]|[^\s\d]{1,3}|\S+\/\S+|units?|count|days)\s*$/i;
const FIGURES = /^[-+\d\s.,/:TZ]+$/;

/** Finds where a table begins among its first rows, blank ones included. */
export function findHeader(
  rows: readonly HeadRow[],
  chosenRow?: number,
): Header {
  const lines = linesOf(rows);
  if (chosenRow !== undefined || lines.length === 0) {
    const headerRow = chosenRow ?? 0;
    return {
      headerRow,
      firstDataRow: headerRow,
      names: namesOf(rows, headerRow),
      isCertain: true,
      traits: { startsWithFigures: startsWithFigures(lines, headerRow) },
    };
  }

  const titles = lines.slice(0, countTitles(lines));
  const [first, ...below] = lines.slice(titles.length);
  const isCertain = labelsValues(first, below);
  const isHeader = isCertain || !hasValue(first) || namesPeriods(first, below);

  const headerRow = isHeader ? first.index + 1 : 0;
  const firstDataRow = headerRow || first.index;
  const hasUnits = below[0]?.index === headerRow && namesUnits(below);

  return {
    headerRow,
    firstDataRow,
    names: namesOf(rows, headerRow),
    isCertain,
    traits: {
      startsWithFigures: startsWithFigures(lines, firstDataRow),
      ...(hasUnits && { firstRowFlag: 'units' }),
      ...(holdRows(titles) && { firstRowFlag: 'tableAbove' }),
    },
  };
}

function namesUnits([line, ...below]: Line[]): boolean {
  return (
    below.length > 1 &&
    !hasValue(line) &&
    labelsValues(line, below) &&
    line.kinds.every(
      (kind, column) => kind === 'blank' || UNIT.test(line.cells[column] ?? ''),
    )
  );
}

function startsWithFigures(lines: Line[], firstDataRow: number): boolean {
  const firstCells = lines
    .filter(({ index, filled }) => index >= firstDataRow && filled > 1)
    .map(({ cells }) => cells[0] ?? '');

  // The last row may be the totals.
  return (
    firstCells.length > 1 &&
    firstCells.slice(0, -1).every(cell => FIGURES.test(cell))
  );
}

/** Leaves out unnamed columns at the right that hold nothing. */
function namesOf(rows: readonly HeadRow[], headerRow: number): string[] {
  const header = rows[headerRow - 1] ?? [];
  const body = rows.slice(headerRow).filter(row => row.some(isFilled));

  const usualLength =
    quantile(
      body.map(row => row.length),
      0.5,
    ) ?? 0;
  const used = Math.min(
    Math.max(0, ...body.map(extentOf)),
    header.length || usualLength,
  );

  return Array.from(
    { length: Math.max(extentOf(header), used) },
    (_, column) => header[column]?.trim() ?? '',
  );
}

function extentOf(row: HeadRow): number {
  return row.map(isFilled).lastIndexOf(true) + 1;
}
