import { CutAction, type CutTable } from '../../../ports/ByteMover';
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

export type Splitter = (dialect: Dialect) => SplitHead;

interface Cursor {
  at: number;
  state: number;
  lineFeeds: number;
  records: number;
}

const BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];
const RETURN = 13;
const LINE_FEED = 10;

/** Splits the head once for each dialect that is tried. */
export function createSplitter(head: Head, maxRows: number): Splitter {
  const splits = new Map<CutTable, SplitHead>();

  return dialect => {
    const table = cutTableOf(dialect);
    const split = splits.get(table) ?? splitHead(head, table, maxRows);

    splits.set(table, split);
    return split;
  };
}

/** The first whole records, by the same table that will cut the rest. */
function splitHead(
  { bytes, isWhole }: Head,
  table: CutTable,
  maxRows: number,
): SplitHead {
  const hasMark = BYTE_ORDER_MARK.every((byte, at) => bytes[at] === byte);
  const skip = hasMark ? BYTE_ORDER_MARK.length : 0;

  const cursor = { at: skip, state: 0, lineFeeds: 0, records: 0 };
  const rows: string[][] = [];
  const starts = [{ skip, firstLine: 1 }];
  let hasStrayQuote = false;

  while (cursor.at < bytes.length && rows.length < maxRows) {
    const { text, isEnded } = readRecord(bytes, table, cursor);
    const { at, state } = cursor;
    const isLast = isWhole && text !== '' && !isInQuotes(state);
    if (!isEnded && !isLast) {
      break;
    }

    const isHalfOfPair = bytes[at - 1] === RETURN && bytes[at] === LINE_FEED;
    hasStrayQuote ||=
      text.includes(EARLY_QUOTE) && text.search(STRAY_QUOTE) >= 0;
    rows.push(splitCells(text));
    starts.push({
      skip: at + Number(isHalfOfPair),
      firstLine: 1 + countLines(cursor, 0),
    });
  }

  const isUnclosed = isWhole && isInQuotes(cursor.state);
  return { rows, starts, hasStrayQuote, isUnclosed };
}

/** Advances `cursor` by one record. The loop uses locals because Hermes has no JIT. */
function readRecord(bytes: Uint8Array, table: CutTable, cursor: Cursor) {
  const { next, action, output } = table;
  const { End } = CutAction;
  const record: number[] = [];
  let { at, state, lineFeeds } = cursor;
  let isEnded = false;

  while (at < bytes.length && !isEnded) {
    const byte = bytes[at++];
    const entry = state * 256 + byte;
    const written = output ? output[entry] : byte;

    if (written > 255) {
      record.push(written % 256, Math.floor(written / 256));
    } else if (written >= 0) {
      record.push(written);
    }

    state = next[entry];
    lineFeeds += byte === LINE_FEED ? 1 : 0;
    isEnded = action[entry] === End;
  }

  Object.assign(cursor, { at, state, lineFeeds, records: cursor.records + 1 });
  return { text: utf8Text(isEnded ? record.slice(0, -1) : record), isEnded };
}

function splitCells(record: string): string[] {
  const cells = record.split(FIELD_END);
  const isPlain = !record.includes(ESCAPE) && !record.includes(EARLY_QUOTE);

  return isPlain ? cells : cells.map(unescaped);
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
