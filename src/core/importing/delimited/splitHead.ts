import { CutAction } from '../../../ports/ByteMover';
import { utf8Text } from '../sources/encodings';
import {
  countLines,
  cutTableOf,
  EARLY_QUOTE,
  ESCAPE,
  ESCAPE_CODES,
  FIELD_END,
  isInQuotes,
  STRAY_QUOTE,
  type Dialect,
} from './dialect';

/** The first bytes of a source, in UTF-8. */
export interface Head {
  bytes: Uint8Array;
  isWhole: boolean;
}

export interface SplitHead {
  rows: string[][];
  /** Where each row begins, and then where the last one ends. */
  starts: { skip: number; firstLine: number }[];
  hasStrayQuote: boolean;
  /** The whole source was read, and ends inside quotes. */
  isUnclosed: boolean;
}

const BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];
const RETURN = 13;
const LINE_FEED = 10;

/** The first whole records, by the same table that will cut the rest. */
export function splitHead(
  { bytes, isWhole }: Head,
  dialect: Dialect,
  maxRows: number,
): SplitHead {
  const { next, action, output } = cutTableOf(dialect);
  const hasMark = BYTE_ORDER_MARK.every((byte, at) => bytes[at] === byte);

  const passed = { state: 0, lineFeeds: 0, records: 0 };
  const rows: string[][] = [];
  let at = hasMark ? BYTE_ORDER_MARK.length : 0;
  let record: number[] = [];
  let hasStrayQuote = false;
  const starts = [{ skip: at, firstLine: 1 }];

  function endRecord(): void {
    const isHalfOfPair = bytes[at - 1] === RETURN && bytes[at] === LINE_FEED;
    const text = utf8Text(record).replace(/\n$/, '');

    passed.records++;
    hasStrayQuote ||= text.search(STRAY_QUOTE) >= 0;
    rows.push(text.split(FIELD_END).map(unescaped));
    starts.push({
      skip: at + Number(isHalfOfPair),
      firstLine: 1 + countLines(passed, 0),
    });
    record = [];
  }

  while (at < bytes.length && rows.length < maxRows) {
    const byte = bytes[at++];
    const entry = passed.state * 256 + byte;
    const written = output?.[entry] ?? byte;

    if (written > 255) {
      record.push(written % 256, Math.floor(written / 256));
    } else if (written >= 0) {
      record.push(written);
    }

    passed.state = next[entry];
    passed.lineFeeds += Number(byte === LINE_FEED);
    if (action[entry] === CutAction.End) {
      endRecord();
    }
  }

  const isUnclosed = isWhole && at === bytes.length && isInQuotes(passed.state);
  if (isWhole && record.length > 0 && !isUnclosed) {
    endRecord();
  }

  return { rows, starts, hasStrayQuote, isUnclosed };
}

function unescaped(cell: string): string {
  const [quoted, after] = cell.split(EARLY_QUOTE);
  const whole = after?.trim() ? `"${quoted}"${after}` : quoted;

  return whole.includes(ESCAPE)
    ? [...ESCAPE_CODES].reduce(
        (text, [plain, code]) => text.replaceAll(ESCAPE + code, plain),
        whole,
      )
    : whole;
}
