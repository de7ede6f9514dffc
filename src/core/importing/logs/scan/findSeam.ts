import { Buffer } from 'buffer';
import type { KnownLog, LogEnd } from '../../../../ports/records/log';
import type { ImportTools } from '../../Format';
import { MAX_RECORD_BYTES } from '../../limits';
import { CUT_ANYWHERE } from '../../sources/cutTables';
import { utf8Text } from '../../sources/encodings';
import { leadsOf } from '../definitions';
import { openingPattern } from '../patterns';
import type { FoundLog } from './FoundLog';
import { reviseEncoding } from './reviseEncoding';

/** Where a grown log is read on from. */
export interface Seam {
  end: LogEnd;
  /** The whole of an entry that was only half written when it became a row. */
  completed?: { text: string; line: number };
}

/** Text around the old end, with one character for each byte. */
interface Window {
  text: string;
  oldEnd: number;
  isAtStart: boolean;
  isAtEnd: boolean;
}

const REACHES = [8_000, 500_000, MAX_RECORD_BYTES];

/** Null when the log has not grown. */
export async function findSeam(
  log: KnownLog,
  { input: { range }, start }: FoundLog,
  tools: ImportTools,
): Promise<Seam | null> {
  const end = await reviseEncoding(log.end, range, tools);
  const { offset, line, encoding } = end;

  for (const reach of REACHES) {
    const skip = Math.max(start, offset - reach);
    const length = offset - skip + reach;

    const spec = { range, encoding, skip, table: CUT_ANYWHERE };
    const bytes = await tools.sources.readFirstCut(spec, length, length);
    const text = Buffer.from(bytes).toString('latin1');
    const oldEnd = offset - skip - overcount(end, text.slice(0, offset - skip));
    if (bytes.length <= oldEnd) {
      return null;
    }

    const entry = lastEntry(log, {
      ...{ text, oldEnd },
      ...{ isAtStart: skip === start, isAtEnd: bytes.length < length },
    });
    if (!entry) {
      continue;
    }

    const lineFeeds = (at: number) => text.slice(0, at).split('\n').length;
    const endAt = (at: number) => ({
      ...end,
      offset: skip + at,
      line: line + lineFeeds(at) - lineFeeds(oldEnd),
    });

    if (!madeRow(log, text.slice(entry.from, oldEnd))) {
      return { end: endAt(entry.from) };
    }

    const completed = {
      text: utf8Text(bytes.subarray(entry.from, entry.to)),
      line: endAt(entry.from).line,
    };
    return { end: endAt(entry.to), ...(entry.to !== oldEnd && { completed }) };
  }

  // No row may be this long, so what follows starts a new one.
  return { end };
}

/** The bounds, now, of the entry that was last. Null if the window is too small. */
function lastEntry({ format }: KnownLog, window: Window) {
  const { text, oldEnd, isAtStart, isAtEnd } = window;
  const leads = leadsOf(format);

  const old = text.slice(0, oldEnd);
  const openings = leads ? lineStarts(old, openingPattern(leads)) : [];
  const [from] = (openings.length > 0 ? openings : lineStarts(old)).slice(-1);

  const isUnsure = from === 0 || (leads && openings.length === 0);
  if (isUnsure && !isAtStart) {
    return null;
  }

  // Above the first opening, each line stands alone.
  const openingsNow = leads ? lineStarts(text, openingPattern(leads)) : [];
  const starts = openingsNow.includes(from) ? openingsNow : lineStarts(text);
  const to = starts.find(at => at > from) ?? (isAtEnd ? text.length : null);

  return to === null ? null : { from, to };
}

function lineStarts(text: string, opening = ''): number[] {
  const lineFeeds = `\n${text}`.matchAll(
    new RegExp(`\n(?=\0*${opening})`, 'g'),
  );
  return [...lineFeeds].map(({ index }) => index);
}

/** Half of a two-byte character was counted as the three bytes of its stand-in. */
function overcount({ encoding }: LogEnd, read: string): number {
  return Number(encoding === 'utf-8-repaired' && /[\x80-\xff]\n$/.test(read));
}

function madeRow({ format }: KnownLog, entry: string): boolean {
  return (
    /[^\0 \t\r\n\f]/.test(entry) && !(format === 'w3c' && entry[0] === '#')
  );
}
