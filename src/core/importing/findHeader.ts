export type HeadRow = readonly (string | null | undefined)[];

export interface Header {
  /** Counted from 1. 0 when the table has no header. */
  headerRow: number;
  /** The index of the first row after the titles and the header. */
  firstDataRow: number;
  /** One for each column that the first rows use. Some may be empty. */
  names: string[];
  /** Whether words stand over columns of numbers or dates. */
  isCertain: boolean;
  /** Whether the first data row only gives units, such as `kg`. */
  hasUnits?: boolean;
}

type Kind = 'blank' | 'label' | 'year' | 'number' | 'date' | 'bool';

interface Line {
  index: number;
  cells: HeadRow;
  kinds: Kind[];
  filled: number;
}

const MAX_TITLE_LINES = 60;
const COLUMNS_LOOKED_AT = 40;

// A rough look is enough here: a column's real type is judged on all of it.
const KINDS: [Kind, RegExp][] = [
  ['blank', /^(|n\/?a|null|nan|none|-+|#n\/a)$/i],
  ['year', /^(19|20)\d\d$/],
  [
    'date',
    /^(\d{4}-\d\d$|\d{1,4}[-/.]\d\d?[-/.]\d|\d\d?[- ][a-z]{3,9}[- ]\d\d|[a-z]{3,9} \d\d?,? \d{4}|\d\d?:\d\d)/i,
  ],
  ['number', /^[-+−($€£¥ ]*[.,]?\d[\d.,'\s]*(e[-+]?\d+)?[-)%$€£ ]*$/i],
  ['bool', /^(true|false)$/i],
];

const UNIT = /^\s*([([].+[)\]]|[^\s\d]{1,3}|\S+\/\S+|units?|count|days)\s*$/i;

export function looksLikeValue(cell: string): boolean {
  return isValue(kindOf(cell));
}

/** Finds where a table begins among its first rows, blank ones included. */
export function findHeader(
  rows: readonly HeadRow[],
  chosenRow?: number,
): Header {
  const lines = rows.map(toLine).filter(line => line.filled > 0);
  if (chosenRow !== undefined || lines.length === 0) {
    const headerRow = chosenRow ?? 0;
    return {
      headerRow,
      firstDataRow: headerRow,
      names: namesOf(rows, headerRow),
      isCertain: true,
    };
  }

  const [first, ...below] = lines.slice(countTitles(lines));
  const isCertain = labelsValues(first, below);
  const isHeader =
    isCertain || !first.kinds.some(isValue) || namesPeriods(first, below);
  const headerRow = isHeader ? first.index + 1 : 0;

  return {
    headerRow,
    firstDataRow: headerRow || first.index,
    names: namesOf(rows, headerRow),
    isCertain,
    hasUnits: isHeader && below[0]?.index === headerRow && namesUnits(below),
  };
}

/** Titles are the lines above the table, each narrower than it. */
function countTitles(lines: Line[]): number {
  if (isValue(lines[0].kinds.find(kind => kind !== 'blank'))) {
    return 0;
  }

  let titles = 0;
  let widest = lines[0].filled;

  for (let at = 1; at < Math.min(lines.length, MAX_TITLE_LINES); at++) {
    const line = lines[at];

    if (line.filled > widest && startsTable(lines, at, widest)) {
      titles = at;
    }
    widest = Math.max(widest, line.filled);
  }

  return titles;
}

function startsTable(lines: Line[], at: number, widestAbove: number): boolean {
  const [above, line, ...below] = lines.slice(at - 1);
  const usualWidth =
    quantile(
      below.map(({ filled }) => filled),
      0.75,
    ) ?? line.filled;
  const isSetApart = above.index < line.index - 1;

  if (usualWidth <= widestAbove || line.filled * 2 <= usualWidth) {
    return false;
  }
  if (labelsValues(line, below) || namesPeriods(line, below)) {
    return true;
  }

  // Straight above a row of values, a narrow line is a header that lacks names.
  return line.kinds.some(isValue)
    ? isSetApart && widestAbove === 1
    : isSetApart || widestAbove * 2 <= line.filled;
}

function labelsValues(line: Line, below: Line[]): boolean {
  return line.kinds.some(
    (kind, column) =>
      kind === 'label' && shareOf(below, column, isValue) >= 0.7,
  );
}

function namesUnits([line, ...below]: Line[]): boolean {
  return (
    below.length > 1 &&
    !line.kinds.some(isValue) &&
    labelsValues(line, below) &&
    line.kinds.every(
      (kind, column) => kind === 'blank' || UNIT.test(line.cells[column] ?? ''),
    )
  );
}

/** As in `Country,2019,2020` or `Player,1,2,3`. */
function namesPeriods(line: Line, below: Line[]): boolean {
  const columns = line.kinds.flatMap((kind, column) =>
    isValue(kind) ? [column] : [],
  );
  if (below.length === 0 || columns.length === 0 || columns[0] === 0) {
    return false;
  }

  const countsUp = ({ cells }: Line) =>
    columns.every(
      (column, at) => Number(cells[column]) === Number(cells[columns[0]]) + at,
    );
  const isPeriod = (column: number) =>
    ['year', 'date'].includes(line.kinds[column]) &&
    shareOf(below, column, kind => kind === line.kinds[column]) < 0.3;

  return (
    columns.every(isPeriod) ||
    (columns.length > 2 && countsUp(line) && !countsUp(below[0]))
  );
}

function shareOf(
  lines: Line[],
  column: number,
  test: (kind: Kind) => boolean,
): number {
  const kinds = lines
    .map(line => line.kinds[column])
    .filter(kind => kind && kind !== 'blank');
  return kinds.filter(test).length / Math.max(kinds.length, 1);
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

function toLine(cells: HeadRow, index: number): Line {
  return {
    index,
    cells,
    kinds: Array.from(cells.slice(0, COLUMNS_LOOKED_AT), kindOf),
    filled: cells.filter(isFilled).length,
  };
}

function kindOf(cell: HeadRow[number]): Kind {
  const text = cell?.trim() ?? '';
  return KINDS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'label';
}

function isValue(kind: Kind = 'blank'): boolean {
  return kind !== 'blank' && kind !== 'label';
}

export function isFilled(cell: HeadRow[number]): boolean {
  return Boolean(cell?.trim());
}

function extentOf(row: HeadRow): number {
  return row.map(isFilled).lastIndexOf(true) + 1;
}

function quantile(numbers: number[], share: number): number | undefined {
  return numbers.sort((a, b) => a - b)[Math.floor(numbers.length * share)];
}
