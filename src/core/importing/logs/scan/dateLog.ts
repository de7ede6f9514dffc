import { milliseconds } from 'date-fns/milliseconds';
import type { ImportTools } from '../../Format';
import { utf8Text } from '../../sources/encodings';
import type { Captures } from '../definitions/LogDefinition';
import { STAMP_PART, stampPattern, STAMPS } from '../definitions/stamps';
import { entriesIn, filledLines } from '../detectLog';
import type { FoundLog } from './FoundLog';

export interface LogDates {
  /** Of its first entry, or else of the file. */
  began: number;
  yearStart: number;
}

const MONTHS = 'JanFebMarAprMayJunJulAugSepOctNovDec';
const TAIL_BYTES = 4096;

/** A server's clock may be in any time zone. */
const CLOCK_SLACK = milliseconds({ days: 1 });

/** How far an entry may lie before the first one, and not be from the next year. */
const DISORDER = milliseconds({ days: 21 });

const READERS = STAMPS.map(stamp => ({
  regex: new RegExp(`^${stampPattern(stamp, part => `(${part})`)}$`),
  parts: (stamp.match(STAMP_PART) ?? []).map(part => part.slice(-1)),
}));

/** Stamps with no year get the latest years that end before the file last changed. */
export async function dateLog(
  found: FoundLog,
  tools: ImportTools,
): Promise<LogDates> {
  const { entries } = found.head;
  const changed = found.input.mtime || Date.now();

  const first = entries.find(lacksYear);
  if (!first) {
    const began = (entries[0] && timeOf(entries[0])) || changed;
    return { began, yearStart: began - DISORDER };
  }

  const [last = first] = [...entries, ...(await lastEntries(found, tools))]
    .filter(lacksYear)
    .slice(-1);
  const ended = latestBy(last, changed + CLOCK_SLACK);
  const began = latestBy(first, ended + DISORDER) || changed;

  return { began, yearStart: began - DISORDER };
}

function lacksYear({ time = '', year }: Captures): boolean {
  return /^\D/.test(time) && !year;
}

/** The end of a compressed file cannot be reached quickly. */
async function lastEntries(
  { input: { range, headBytes }, head, paddingBytes }: FoundLog,
  { sources }: ImportTools,
): Promise<Captures[]> {
  if (range.compression !== 'none') {
    return [];
  }

  const tail =
    range.length > paddingBytes + headBytes.length
      ? await sources.readBytes(range, range.length - TAIL_BYTES, TAIL_BYTES)
      : headBytes;
  return entriesIn(filledLines(utf8Text(tail)).slice(1), head.format);
}

function latestBy(entry: Captures, limit: number): number {
  const year = new Date(limit).getUTCFullYear();
  const inYear = (own: number) => timeOf({ ...entry, year: String(own) });

  return inYear(year) <= limit ? inYear(year) : inYear(year - 1);
}

/** NaN for a stamp that is no time. */
function timeOf({ time = '', year, zone = '' }: Captures): number {
  const reader = READERS.find(({ regex }) => regex.test(time));
  const [, ...texts] = reader?.regex.exec(time) ?? [];
  const text = (part: string) => texts[reader?.parts.indexOf(part) ?? -1];

  const offset = Number(zone.replace(':', '')) || 0;
  const month = text('b') ? MONTHS.indexOf(text('b')) / 3 : +text('m') - 1;

  return Date.UTC(
    Number(text('Y') ?? year),
    month,
    Number(text('d')),
    Number(text('H')) - Math.trunc(offset / 100),
    Number(text('M')) - (offset % 100),
    Number(text('S')),
  );
}
