import type { DateNotation, DatePrecision } from '../../../ports/records/sheet';
import { sqlText, sqlTextList } from '../../engine/sql';
import { matchesSql } from './matchesSql';

const { raw } = String;

const WEEKDAY = raw`(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\.?,? )?`;
const MONTH_NAME = raw`(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?\.?`;
const DAY = raw`(\d\d?)(?:st|nd|rd|th|\.)?`;

/** Such as `12.1.3`, which is not read as a date with the year first. */
const VERSION_NUMBER = raw`\s*\d\d[-.](?:\d[-.]\d\d?|\d\d[-.]\d)\s*`;

const OFFSET = raw`[-+]\d\d(?::?\d\d)?`;

/** A zone's name counts only after its offset, since `CST` names several zones. */
const ZONE = raw` ?(?:z|utc|gmt)?(?:[-+]\d\d?(?::?\d\d)?(?: [a-z]{3,5}| \([^)]+\))?)?`;

const CLOCKS = [
  '%H:%M:%S',
  '%H:%M',
  '%H:%M:%S.%f',
  '%I:%M:%S%p',
  '%I:%M%p',
  '%I:%M:%S.%f%p',
];

/**
 * A way to spell a moment: a pattern, what its three groups for the day hold,
 * and how to put its groups in the order of those fields and then the clock.
 */
type Spelling = [pattern: string, fields: string, groups: string];

/** Patterns for a day with no time, each with the fields that its groups capture. */
function getDayPatterns(notation: DateNotation): string[][] {
  // One pattern, since every import plans it. A four-digit year keeps its century.
  if (notation === 'ymd') {
    return [[raw`(\d\d|\d{4})[-/.](\d\d?)[-/.](\d\d?)`, '%y %m %d']];
  }

  const order = notation === 'mdy' ? '%m %d' : '%d %m';
  return [
    [raw`(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4})\.?`, `${order} %Y`],
    [raw`(\d{4})[-/.年년] ?(\d\d?)[-/.月월] ?(\d\d?)[.日일]?`, '%Y %m %d'],
    [raw`(\d\d?)/(\d\d?)/(\d\d)`, `${order} %y`],
    // Unpadded, these would be version numbers or scores.
    [raw`(\d\d)[-.](\d\d)[-.](\d\d)`, `${order} %y`],
    [raw`${DAY}[-/ ]?${MONTH_NAME},?[-/ ]?(\d{4})`, '%d %b %Y'],
    [raw`${DAY}[-/ ]${MONTH_NAME}[-/ ](\d\d)`, '%d %b %y'],
    [raw`${MONTH_NAME}[-/ ]+${DAY},?[-/ ](\d{4})`, '%b %d %Y'],
    [raw`(\d{4})[-/ ]${MONTH_NAME}[-/ ](\d\d?)`, '%Y %b %d'],
  ];
}

function listDatePatterns(notation: DateNotation, precision: DatePrecision) {
  const days = getDayPatterns(notation);
  if (precision === 'date') {
    return days.map(([day, fields]): Spelling => [day, fields, '1 2 3;']);
  }

  const time = timePattern(precision);
  const yearLast: Spelling = [
    raw`${MONTH_NAME} +${DAY} ${time} (\d{4})`,
    '%b %d %Y',
    '1 2 6;345',
  ];

  return [
    ...days.map(([day, fields]): Spelling => [
      `${day}(?:(?:[T:]|,? +|,? at | @ )${time})?`,
      fields,
      '1 2 3;456',
    ]),
    ...(notation === 'ymd' ? [] : [yearLast]),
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
    const spelled = listDatePatterns(notation, precision).map(spelling =>
      spelledBranch(text, spelling, precision),
    );
    const toUtc = precision === 'zoned' ? `+ ${zoneShiftSql(text)}` : '';

    branches.unshift(
      notation === 'ymd'
        ? `WHEN ${matchesSql(text, VERSION_NUMBER)} THEN NULL`
        : shortcut(text, notation, precision),
    );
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

  // The engine's `%y` agrees with `addCenturySql` on these years.
  const shortYear = `WHEN ${matchesSql(text, raw`(?:\d\d?/\d\d?/|\d\d\.\d\d\.)[0-4]\d`)}
    THEN try_strptime(replace(${text}, '.', '/'), '${day.replace('%Y', '%y')}')`;

  return precision === 'date'
    ? `${dayAlone} ${shortYear}`
    : `${withTime} ${dayAlone}`;
}

function spelledBranch(
  text: string,
  [moment, fields, groups]: Spelling,
  precision: DatePrecision,
): string {
  const pattern = raw`(?i)^\s*${WEEKDAY}${moment}\s*$`;
  const references = groups.replace(/\d/g, '\\$&');
  const tidied = `regexp_replace(${text}, ${sqlText(pattern)}, '${references}')`;
  const whole = fields.includes('%y') ? addCenturySql(tidied, fields) : tidied;

  const formats = [...(precision === 'date' ? [] : CLOCKS), ''].map(
    clock => `${fields.replace('%y', '%Y')};${clock}`,
  );

  return `WHEN ${matchesSql(text, pattern)}
    THEN try_strptime(replace(${whole}, ',', '.'), ${sqlTextList(formats)})`;
}

/** From 1950 to 2049. The engine's `%y` would put a birthday in 2065. */
function addCenturySql(tidied: string, fields: string): string {
  const [before, after] = fields.startsWith('%y') ? ['^', ' '] : [' ', ';'];
  const prefixed = (text: string, tens: string, century: number) =>
    `regexp_replace(${text}, '(${before})(${tens}.${after})', '\\1${century}\\2')`;

  return prefixed(prefixed(tidied, '[0-4]', 20), '[5-9]', 19);
}

function timePattern(precision: DatePrecision): string {
  const clock = raw`(\d\d?:\d\d(?::\d\d(?:[.,]\d{1,6})?)?)\d{0,3}(?:[ \x{202f}]?([ap])\.?(m)\.?)?`;
  return precision === 'zoned' ? clock + ZONE : clock;
}

/** Not left to `%z`, with which one row's zone leaks into later rows that have none. */
function zoneShiftSql(text: string): string {
  const offset = raw`regexp_extract(${text}, ':[^-+]*([-+][\d:]+)', 1)`;
  const padded = `regexp_replace(${offset}, '^(.)(.(?::?..)?)$', '\\10\\2')`;

  return `to_microseconds(epoch_us(TRY_CAST('1970-01-01 00:00:00' || ${padded} AS TIMESTAMPTZ)))`;
}
