import type { DateNotation, DatePrecision } from '../../../ports/records/sheet';
import { sqlText, sqlTextList } from '../../engine/sql';
import { matchesSql } from './matchesSql';

const { raw } = String;

const WEEKDAY = raw`(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\.?,? )?`;
const MONTH_NAME = raw`(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?\.?`;
const DAY = raw`(\d\d?)(?:st|nd|rd|th|\.)?`;

const OFFSET = raw`[-+]\d\d(?::?\d\d)?`;

const CLOCKS = [
  '%H:%M:%S',
  '%H:%M',
  '%H:%M:%S.%f',
  '%I:%M:%S%p',
  '%I:%M%p',
  '%I:%M:%S.%f%p',
];

/** A way to spell a day: a pattern with three groups, and what each one holds. */
type Spelling = [pattern: string, fields: string];

function spellings(notation: DateNotation): Spelling[] {
  const order = notation === 'mdy' ? '%m %d' : '%d %m';

  return [
    [raw`(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4})`, `${order} %Y`],
    [raw`(\d{4})[-/.](\d\d?)[-/.](\d\d?)`, '%Y %m %d'],
    [raw`(\d\d?)/(\d\d?)/(\d\d)`, `${order} %y`],
    // Unpadded, these would be version numbers or scores.
    [raw`(\d\d)[-.](\d\d)[-.](\d\d)`, `${order} %y`],
    [raw`${DAY}[-/ ]?${MONTH_NAME},?[-/ ]?(\d{4})`, '%d %b %Y'],
    [raw`${DAY}[-/ ]${MONTH_NAME}[-/ ](\d\d)`, '%d %b %y'],
    [raw`${MONTH_NAME}[-/ ]+${DAY},?[-/ ](\d{4})`, '%b %d %Y'],
    [raw`(\d{4})[-/ ]${MONTH_NAME}[-/ ](\d\d?)`, '%Y %b %d'],
  ];
}

/** The day or moment that `text` spells, in UTC where it gives a zone. */
export function dateSql(
  text: string,
  notation: DateNotation,
  precision: DatePrecision,
): string {
  const branches = [isoBranch(text, precision)];

  if (notation !== 'iso') {
    const spelled = spellings(notation).map(spelling =>
      spelledBranch(text, spelling, precision),
    );
    const toUtc = precision === 'zoned' ? `+ ${zoneShiftSql(text)}` : '';

    branches.unshift(shortcut(text, notation, precision));
    branches.push(`ELSE CASE ${spelled.join(' ')} END ${toUtc}`);
  }

  const moment = `CASE ${branches.join(' ')} END`;
  return precision === 'date' ? `CAST(${moment} AS DATE)` : moment;
}

/** For a cell that spells a date: 0 for a day, 1 with a time, 2 with a zone. */
export function datePrecisionSql(text: string): string {
  return raw`CASE WHEN NOT contains(${text}, ':') THEN 0
    WHEN regexp_matches(${text}, '(?i):.*(?:[-+z]|utc|gmt)') THEN 2 ELSE 1 END`;
}

function isoBranch(text: string, precision: DatePrecision): string {
  const zone = precision === 'zoned' ? `(?:Z|${OFFSET})?` : '';
  const time =
    precision === 'date'
      ? ''
      : raw`(?:[T ]\d\d:\d\d(?::\d\d(?:\.\d{1,9})?${zone})?)?`;
  const moment =
    precision === 'zoned'
      ? `make_timestamp(epoch_us(TRY_CAST(${text} AS TIMESTAMPTZ)))`
      : `TRY_CAST(${text} AS TIMESTAMP)`;

  return `WHEN ${matchesSql(text, raw`\d{4}-\d\d-\d\d${time}`)} THEN ${moment}`;
}

/**
 * What spreadsheets save. Capturing groups, or trying formats that fail, would
 * take several times as long.
 */
function shortcut(
  text: string,
  notation: DateNotation,
  precision: DatePrecision,
): string {
  const day = notation === 'mdy' ? '%m/%d/%Y' : '%d/%m/%Y';
  const parsed = (clock = '') =>
    `try_strptime(replace(${text}, '.', '/'), '${day}${clock}')`;
  const when = (time = '') =>
    `WHEN ${matchesSql(text, raw`\d\d?[/.]\d\d?[/.]\d{4}${time}`)}`;

  const dayAlone = `${when()} THEN ${parsed()}`;
  const withTime = `${when(raw` \d\d?:\d\d(?::\d\d)?(?: [AP]M)?`)} THEN CASE
    WHEN ${text} LIKE '%:%:%M' THEN ${parsed(' %I:%M:%S %p')}
    WHEN ${text} LIKE '%M' THEN ${parsed(' %I:%M %p')}
    WHEN ${text} LIKE '%:%:%' THEN ${parsed(' %H:%M:%S')}
    ELSE ${parsed(' %H:%M')} END`;

  return precision === 'date' ? dayAlone : `${withTime} ${dayAlone}`;
}

function spelledBranch(
  text: string,
  [day, fields]: Spelling,
  precision: DatePrecision,
): string {
  const pattern = raw`(?i)^\s*${WEEKDAY}${day}${timePattern(precision)}\s*$`;
  const [time, clocks] = precision === 'date' ? ['', []] : [raw`\4\5`, CLOCKS];
  const tidied = raw`regexp_replace(${text}, ${sqlText(pattern)}, '\1 \2 \3;${time}')`;
  const formats = [...clocks, ''].map(clock => `${fields};${clock}`);

  return `WHEN ${matchesSql(text, pattern)}
    THEN try_strptime(replace(${tidied}, ',', '.'), ${sqlTextList(formats)})`;
}

function timePattern(precision: DatePrecision): string {
  const clock = raw`(\d\d?:\d\d(?::\d\d(?:[.,]\d{1,6})?)?)\d{0,3}(?:[ \x{202f}]?([ap]m))?`;
  const zone = precision === 'zoned' ? ` ?(?:z|utc|gmt)?(?:${OFFSET})?` : '';

  return precision === 'date' ? '' : `(?:(?:[T:]|,? +|,? at )${clock}${zone})?`;
}

/** Not left to `%z`, with which one row's zone leaks into later rows that have none. */
function zoneShiftSql(text: string): string {
  const offset = raw`regexp_extract(${text}, ':.*(${OFFSET})\s*$', 1)`;
  return `to_microseconds(epoch_us(TRY_CAST('1970-01-01 00:00:00' || ${offset} AS TIMESTAMPTZ)))`;
}
