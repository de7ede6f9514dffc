import {
  hasValue,
  labelsValues,
  namesPeriods,
  quantile,
  startsWithValue,
  type Line,
} from './headLines';

const MAX_TITLE_LINES = 60;

/** How many lines stand above the table. */
export function countTitles(lines: Line[]): number {
  let titles = 0;

  for (let at = 1; at < Math.min(lines.length, MAX_TITLE_LINES); at++) {
    if (startsTable(lines.slice(titles, at), lines[at], lines.slice(at + 1))) {
      titles = at;
    }
  }

  return titles;
}

/** Whether lines above a table may be another table's rows. */
export function holdRows(lines: Line[]): boolean {
  const rows = lines.filter(line => !isCaption(line)).slice(1);
  return rows.length > 2 || rows.some(({ kinds }) => kinds.includes('number'));
}

function startsTable(above: Line[], line: Line, below: Line[]): boolean {
  const widths = (lines: Line[]) => lines.map(({ filled }) => filled);
  const widestAbove = Math.max(...widths(above));

  // Nearly every line ends here, as one more row of values.
  const followsRows =
    startsWithValue(above[0]) ||
    (line.filled <= widestAbove && !above.every(isCaption));
  if (followsRows && hasValue(line)) {
    return false;
  }

  const usualWidth = quantile(widths(below), 0.75) ?? line.filled;
  const previous = above[above.length - 1];
  const isSetApart = followsGap(previous, line, below[0]);

  if (line.filled * 2 <= usualWidth) {
    return false;
  }
  if (Math.min(line.filled, usualWidth) <= widestAbove) {
    return followsWideTitles(above, line, below, isSetApart);
  }
  if (labelsValues(line, below) || namesPeriods(line, below)) {
    return true;
  }

  // Straight above a row of values, a narrow line is a header that lacks names.
  return hasValue(line)
    ? isSetApart && widestAbove === 1
    : isSetApart ||
        (widestAbove * 2 <= line.filled && !lacksFirstName(previous));
}

function lacksFirstName({ kinds, filled }: Line): boolean {
  return filled > 1 && kinds[0] === 'blank';
}

/** Where width does not tell titles from the table, it takes two other signs. */
function followsWideTitles(
  above: Line[],
  line: Line,
  below: Line[],
  isSetApart: boolean,
): boolean {
  const isPeriods = above.every(isCaption) && namesPeriods(line, below);
  const hasRowsAbove =
    line.filled === 1 ? above.some(hasValue) : holdRows(above);
  if (
    hasRowsAbove ||
    opensWithHeader(above[0], below) ||
    (hasValue(line) && !isPeriods) ||
    above.some(earlier => isRepeat(earlier, line))
  ) {
    return false;
  }

  const signs = [
    isSetApart,
    isPeriods || labelsValues(line, below),
    line.filled > 1 && above.every(isCaption) && !isCaption(line),
  ];
  return signs.filter(Boolean).length >= 2;
}

function isRepeat(earlier: Line, line: Line): boolean {
  return `${earlier.cells}` === `${line.cells}`;
}

/** Below a title, two words may also be a key and its value. */
function opensWithHeader(first: Line, below: Line[]): boolean {
  return (
    (first.index === 0 || first.filled > 2) &&
    !isCaption(first) &&
    !hasValue(first) &&
    below.some(({ filled }) => filled >= first.filled)
  );
}

/** In a file with a blank line after every row, one sets nothing apart. */
function followsGap(previous: Line, line: Line, next?: Line): boolean {
  const gap = line.index - previous.index;
  const isEvenlySpaced =
    previous.filled > 1 && next?.index === line.index + gap;

  return gap > 1 && !isEvenlySpaced;
}

/** A lone cell, a `# comment`, a `Key:` and its value, or a sentence with commas. */
function isCaption({ cells, filled }: Line): boolean {
  return (
    filled === 1 ||
    /^#\D|:$/.test(cells[0] ?? '') ||
    cells.every((cell, at) => at === 0 || !cell || cell.startsWith(' '))
  );
}
