import type { LogFormatName } from '../../../ports/records/log';
import type { Input } from '../Format';
import { DEFINITIONS } from './definitions';
import { ALL_LEVELS } from './definitions/levels';
import type { Captures } from './definitions/LogDefinition';
import { capture } from './patterns';
import { hasNulPadding } from './scan/nulPadding';

/** What the first lines of a log show. */
export interface LogHead {
  format: LogFormatName;
  entries: Captures[];
}

const SAMPLE_LINES = 60;

/** A pattern is quick on this much of any line. */
const SAMPLE_LENGTH = 2000;

/** So many entries at the very top settle the format. */
const CONVINCING_RUN = 3;
const CONVINCING_SHARE = 0.2;
const LONGEST_BANNER = 5;

const LOG_NAME = /(^|[^a-z]|sys)log[^a-z]*$/i;

/** Redirected output, such as `catalina.out`. */
const OUTPUT_NAME = /(\.|std)(out|err)[^a-z]*$/i;

/** gzip's header and trailer, with the longest file name in the header. */
const MAX_EMPTY_GZIP_BYTES = 276;

const SEPARATORS = [',', ';', '\t', '|'];

/** In a table, a separator follows the time, or its `PM` or zone. */
const TIME_AS_CELL =
  /^[^,;\t|]*\d:\d\d:\d\d(?!,\d{3}[ :\]])[\w.:+-]*( [\w/:+-]{1,6})?"? *([,;\t|]|$)/;

const heads = new WeakMap<Input, LogHead | null>();

/** Null for a file that is no log. */
export function detectLog(input: Input): LogHead | null {
  if (!heads.has(input)) {
    heads.set(input, detect(input));
  }
  return heads.get(input) ?? null;
}

/** NUL padding can fill the whole head, which leaves only the name to judge by. */
export function mayBePaddedLog(input: Input): boolean {
  const { name } = input;
  return (
    hasNulPadding(input) && (LOG_NAME.test(name) || OUTPUT_NAME.test(name))
  );
}

/** Rotation also compresses a log to which nothing was written. */
export function isEmptyRotatedLog({ name, headBytes, size }: Input): boolean {
  return (
    headBytes.length === 0 &&
    size <= MAX_EMPTY_GZIP_BYTES &&
    LOG_NAME.test(name)
  );
}

export function filledLines(text: string): string[] {
  return text.split(/\r?\n/).filter(line => /\S/.test(line));
}

/** A W3C line starts with a stamp like any other, which is all that is read. */
export function entriesIn(lines: string[], format: LogFormatName): Captures[] {
  const definition = DEFINITIONS[format === 'w3c' ? 'plain' : format];

  return lines
    .map(line => capture(definition, line.slice(0, SAMPLE_LENGTH)))
    .filter(entry => entry !== null);
}

function detect({ headText, name }: Input): LogHead | null {
  const lines = filledLines(headText).slice(0, SAMPLE_LINES);
  const hasLogName = LOG_NAME.test(name);

  if (isW3c(lines, hasLogName)) {
    const dated = lines.map(line => line.replace(/^#Date: */, ''));
    const entries = entriesIn(dated.slice(0, 2 * LONGEST_BANNER), 'w3c');
    return { format: 'w3c', entries: entries.map(({ time }) => ({ time })) };
  }

  const isText = lines.length > 0 && !headText.includes('\0');
  return (
    asAccessLog(lines) ??
    asStampedLog(lines, hasLogName) ??
    (hasLogName && isText && !isTable(lines)
      ? { format: 'lines', entries: [] }
      : null)
  );
}

function isW3c(lines: string[], hasLogName: boolean): boolean {
  const hasOnlyBegun =
    hasLogName &&
    lines.length > 0 &&
    lines.every(line => /^#[\w-]*(:|$)/.test(line));

  return hasOnlyBegun || lines.some(line => /^#Fields:[^,]*$/.test(line));
}

function asAccessLog(lines: string[]): LogHead | null {
  const top = entriesIn(lines.slice(0, CONVINCING_RUN), 'access');
  if (top.length === CONVINCING_RUN) {
    return { format: 'access', entries: top };
  }

  const entries = entriesIn(lines, 'access');
  return entries.length > lines.length * CONVINCING_SHARE
    ? { format: 'access', entries }
    : null;
}

function asStampedLog(lines: string[], hasLogName: boolean): LogHead | null {
  const system = entriesIn(lines, 'syslog');
  const format =
    system.filter(isTypicalSyslog).length * 2 > system.length
      ? 'syslog'
      : 'plain';
  const entries = format === 'syslog' ? system : entriesIn(lines, format);

  const first = lines.findIndex(line => entriesIn([line], format).length > 0);
  if (first < 0) {
    return null;
  }

  const isSurelyLog = first === 0 && (hasLogName || entries[0].level);
  const isTitle = entries.length === 1 && isTable(lines.slice(first + 1));
  if (!isSurelyLog && (isTitle || isTableOfTimes(lines, first))) {
    return null;
  }

  const isConvincing =
    hasLogName ||
    first <= LONGEST_BANNER ||
    entries.length > lines.length * CONVINCING_SHARE;
  return isConvincing ? { format, entries } : null;
}

function isTypicalSyslog({ facility, time = '', host, program }: Captures) {
  const isSyslogStamp = /^\D|T/.test(time);
  const isHost = host && !ALL_LEVELS.includes(host.toLowerCase());

  return facility || (isSyslogStamp && isHost && program);
}

function isTableOfTimes(lines: string[], firstEntry: number): boolean {
  const rows = lines.slice(firstEntry, firstEntry + CONVINCING_RUN);
  const hasHeader = firstEntry > 0 && isTable(lines.slice(firstEntry - 1));
  const isInQuotes =
    lines.slice(0, firstEntry).join('').split('"').length % 2 === 0;

  return hasHeader || isInQuotes || rows.every(row => TIME_AS_CELL.test(row));
}

/** The first lines all have as many of one separator. */
function isTable(lines: string[]): boolean {
  const top = lines
    .slice(0, LONGEST_BANNER)
    .map(line => line.replace(/"[^"]*"/g, ''));

  return SEPARATORS.some(separator => {
    const widths = new Set(top.map(line => line.split(separator).length));
    return top.length > 1 && widths.size === 1 && !widths.has(1);
  });
}
