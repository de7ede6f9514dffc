export type HeadRow = readonly (string | null | undefined)[];

type Kind = 'blank' | 'label' | 'year' | 'number' | 'date' | 'bool' | 'address';

/** One of a file's first rows, with a rough idea of each cell. */
export interface Line {
  index: number;
  cells: HeadRow;
  kinds: Kind[];
  filled: number;
}

const COLUMNS_LOOKED_AT = 40;
const MOST = 0.7;

// A rough look is enough here: a column's real type is judged on all of it.
const KINDS: [Kind, RegExp][] = [
  ['blank', /^(|n\/?a|null|nan|none|unknown|tb[acd]|\\N|[-–—.?]+|#n\/a)$/i],
  ['year', /^(19|20)\d\d$/],
  [
    'date',
    /^(\d{4}-\d\d$|\d{1,4}[-/.]\d\d?[-/.]\d|\d\d?[- ][a-z]{3,9}[- ]\d\d|[a-z]{3,9} \d\d?,? \d{4}|\d\d?:\d\d)/i,
  ],
  ['number', /^[-+−($€£¥ ]*[.,]?\d[\d.,'\s]*(e[-+]?\d+)?[-)%$€£ ]*$/i],
  ['bool', /^(true|false)$/i],
  [
    'address',
    /^([\w.+-]+@[\w-]+\.[\w.]+|https?:\/\/[^\s,;|]+|[\da-f]{8}-[\da-f-]{27})$/i,
  ],
];

/** Leaves out the blank rows. */
export function linesOf(rows: readonly HeadRow[]): Line[] {
  return rows
    .map((cells, index) => ({
      index,
      cells,
      kinds: Array.from(cells.slice(0, COLUMNS_LOOKED_AT), kindOf),
      filled: cells.filter(isFilled).length,
    }))
    .filter(line => line.filled > 0);
}

export function isFilled(cell: HeadRow[number]): boolean {
  return Boolean(cell?.trim());
}

export function looksLikeValue(cell: string): boolean {
  return isValue(kindOf(cell));
}

export function hasValue({ kinds }: Line): boolean {
  return kinds.some(isValue);
}

export function startsWithValue({ kinds }: Line): boolean {
  return isValue(kinds.find(kind => kind !== 'blank'));
}

/** Whether a word stands over a column of values. */
export function labelsValues(line: Line, below: Line[]): boolean {
  return line.kinds.some(
    (kind, column) =>
      kind === 'label' && shareOf(below, column, isValue) >= MOST,
  );
}

/** As in `Country,2019,2020`, `Player,1,2,3` or `0,1,2`. */
export function namesPeriods(line: Line, below: Line[]): boolean {
  const columns = line.kinds.flatMap((kind, column) =>
    isValue(kind) ? [column] : [],
  );
  if (below.length === 0 || columns.length === 0) {
    return false;
  }

  const countsUp = ({ cells }: Line) =>
    columns.every(
      (column, at) => Number(cells[column]) === Number(cells[columns[0]]) + at,
    );
  const isPeriod = (column: number) =>
    ['year', 'date'].includes(line.kinds[column]) &&
    shareOf(below, column, kind => kind === line.kinds[column]) < 1 - MOST;

  const arePeriods = columns.every(isPeriod);
  const isCount = columns.length > 2 && countsUp(line) && !countsUp(below[0]);

  return columns[0] === 0
    ? isCount && (arePeriods || line.cells[0] === '0')
    : isCount || arePeriods;
}

export function quantile(numbers: number[], share: number): number | undefined {
  return numbers.sort((a, b) => a - b)[Math.floor(numbers.length * share)];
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

function kindOf(cell: HeadRow[number]): Kind {
  const text = cell?.trim() ?? '';
  return KINDS.find(kind => kind[1].test(text))?.[0] ?? 'label';
}

function isValue(kind: Kind = 'blank'): boolean {
  return kind !== 'blank' && kind !== 'label';
}
