import type { Quoting, ReadOptions } from '../../../ports/records/sheet';
import { findHeader } from '../findHeader';
import { isFilled, looksLikeValue } from '../headLines';
import { utf8Text } from '../sources/encodings';
import type { Dialect } from './dialect';
import type { Head, SplitHead, Splitter } from './splitHead';

/** A tie goes to the earlier, since commas also occur inside cells. */
export const SEPARATORS = ['\t', ';', '|', ','] as const;

const SAMPLE_ROWS = 80;
const SAMPLE_COLUMNS = 40;

/** How much it counts against a separator that cells still hold others. */
const UNSPLIT_PENALTY = 0.6;

const PADDED_SHARE = 0.8;

/** The default of R's `write.table`: a header of quoted names with spaces between them. */
const SPACE_SEPARATED_START =
  /^\ufeff?"[^"\n]+"(( "[^"\n]+")+( "|[\r\n])|\r?\n"1" \S)/;
const START_BYTES = 256;

interface SeparatorScore {
  separator: string;
  rows: string[][];
  filledRows: string[][];
  /** The commonest number of fields above one, and the share of rows with it. */
  width: number;
  regularity: number;
  score: number;
}

/** The separator that a first line of `sep=;` names, as Excel reads it. */
export function declaredSeparator({ bytes }: Head): string | undefined {
  return /^\ufeff?"?sep=([\t !#-~])"?[\t,;|]*[\r\n]/i.exec(
    utf8Text(bytes.subarray(0, START_BYTES)),
  )?.[1];
}

export function detectDialect(
  head: Head,
  splitBy: Splitter,
  options: ReadOptions,
): Dialect {
  const chosen = options.separator ?? declaredSeparator(head);
  const { separator, filledRows, width } = chosen
    ? scoreSeparator(head, splitBy, chosen)
    : findBestSeparator(head, splitBy);
  const later = filledRows
    .filter(row => row.length === width)
    .flatMap(row => row.slice(1, SAMPLE_COLUMNS));

  const isPadded =
    shareOf(later.filter(isFilled), cell => cell.startsWith(' ')) >=
    PADDED_SHARE;
  const split = (quoting: Quoting) => splitBy({ separator, isPadded, quoting });

  return {
    separator,
    isPadded,
    quoting: options.quoting ?? quotingOf(split, separator),
  };
}

/** Another way of quoting is tried only where the usual one goes wrong. */
function quotingOf(
  split: (quoting: Quoting) => SplitHead,
  separator: string,
): Quoting {
  const isSound = (head: SplitHead) => !head.hasStrayQuote && !head.isUnclosed;

  const usual = split('doubled');
  if (isSound(usual)) {
    return 'doubled';
  }
  if (isSound(split('backslash'))) {
    return 'backslash';
  }

  // Many writers of tabs never quote. They leave rows of one length, and no cell that looks quoted.
  const [first, ...rest] = split('none').rows.filter(row => row.some(isFilled));
  const isNeverQuoted =
    separator === '\t' &&
    usual.hasStrayQuote &&
    rest.every(row => row.length === first.length) &&
    ![first, ...rest].flat().some(cell => /^".*"$/.test(cell));

  return isNeverQuoted ? 'none' : 'doubled';
}

function findBestSeparator(head: Head, splitBy: Splitter): SeparatorScore {
  if (
    SPACE_SEPARATED_START.test(utf8Text(head.bytes.subarray(0, START_BYTES)))
  ) {
    return scoreSeparator(head, splitBy, ' ');
  }

  const scores = SEPARATORS.map(separator =>
    scoreSeparator(head, splitBy, separator),
  );
  const best = scores.reduce((a, b) => (b.score > a.score ? b : a));
  const unused = scores.filter(({ score }) => score === 0);

  return isOneColumn(best) ? (unused.pop() ?? best) : best;
}

function scoreSeparator(
  head: Head,
  splitBy: Splitter,
  separator: string,
): SeparatorScore {
  const isUsed = head.bytes.includes(separator.charCodeAt(0));
  const dialect: Dialect = { separator, isPadded: false, quoting: 'doubled' };
  const rows = isUsed ? splitBy(dialect).rows.slice(0, SAMPLE_ROWS) : [];
  const filledRows = rows.filter(row => row.some(isFilled));

  const width = commonest(
    filledRows.map(row => row.length).filter(length => length > 1),
  );
  const regularity = shareOf(filledRows, row => row.length === width);
  const split = shareOf(filledRows, row => row.length > 1);
  const unsplit = shareOf(
    filledRows.flatMap(row => row.slice(0, SAMPLE_COLUMNS)),
    cell => /[\t;|]|,\S|^"/.test(cell) && !looksLikeValue(cell),
  );

  const score = ((regularity + split) / 2) * (1 - UNSPLIT_PENALTY * unsplit);
  return { separator, rows, filledRows, width, regularity, score };
}

/** A list of names or sentences has commas, yet nothing that heads columns. */
function isOneColumn({
  rows,
  filledRows,
  width,
  regularity,
}: SeparatorScore): boolean {
  const [first] = filledRows;
  if (first?.length > 1) {
    return false;
  }
  if (width === 0) {
    return true;
  }

  const header = findHeader(rows);
  if (header.names.length === 1) {
    return true;
  }

  const isSetApart = !rows[rows.indexOf(first) + 1].some(isFilled);
  const isTight = filledRows
    .slice(1)
    .every(row => row.length === width && !row[1].startsWith(' '));
  const isTable = isSetApart || isTight || header.headerRow > 2 || width > 2;
  return !header.isCertain && !(isTable && regularity >= 0.5);
}

function commonest(numbers: number[]): number {
  const count = (number: number) =>
    numbers.filter(other => other === number).length;
  return [...new Set(numbers)].reduce(
    (a, b) => (count(b) > count(a) ? b : a),
    0,
  );
}

function shareOf<T>(items: T[], test: (item: T) => boolean): number {
  return items.filter(test).length / Math.max(items.length, 1);
}
