import { sqlTextList } from '../../engine/sql';
import { SECONDS_A_DAY, serialOf } from './serials';

const DIGITS = String.raw`(\d+(,\d{3})*(\.\d*)?|\.\d+)([eE][+-]?\d+)?`;
const AMOUNT = String.raw`[+-]?[$€£]?[+-]?${DIGITS} ?[%€]?|\([$€£]?${DIGITS}\)`;
const TIME = String.raw`(?i)(?:^|[ T])(\d{1,4}):(\d\d?)(?::(\d\d?(?:\.\d+)?))? ?([AP]M)?Z?$`;

// Separators are turned into spaces first. Two-digit years must be tried first.
const DATE_FORMATS = sqlTextList([
  ...['%y', '%Y'].flatMap(year => [
    `%m %d ${year}`,
    `%d %b ${year}`,
    `%d %B ${year}`,
    `%b %d ${year}`,
    `%B %d ${year}`,
  ]),
  '%Y %m %d',
  '%b %Y',
  '%B %Y',
]);

/** The number that Excel takes a text for in arithmetic, or NULL. */
export function numberFromText(text: string): string {
  const trimmed = `trim(${text})`;
  const digits = `regexp_replace(${text}, '[$€£%,() ]', '', 'g')`;

  return `CASE
    WHEN ${text} IS NULL THEN NULL
    WHEN regexp_full_match(${trimmed}, '${AMOUNT}')
      THEN TRY_CAST(${digits} AS DOUBLE)
        / CASE WHEN contains(${text}, '%') THEN 100
               WHEN contains(${text}, '(') THEN -1 ELSE 1 END
    ELSE ${serialFromText(text)} END`;
}

/** The serial of a date, a time of day or both, or NULL. */
export function serialFromText(text: string): string {
  const trimmed = `trim(${text})`;
  const datePart = `regexp_replace(${trimmed}, '${TIME}', '')`;
  const words = `trim(regexp_replace(${datePart}, '[-/, ]+', ' ', 'g'))`;

  const days = `list_transform([try_strptime(${words}, ${DATE_FORMATS})],
    lambda d: CASE WHEN year(d) >= 1900 THEN ${serialOf('d')} END)[1]`;

  return `CASE WHEN regexp_matches(${text}, '^\\w.*\\d') THEN
    CASE WHEN ${datePart} = '' THEN 0 ELSE ${days} END + ${timeOfDay(trimmed)} END`;
}

function timeOfDay(text: string): string {
  const part = (group: number) =>
    `regexp_extract(${text}, '${TIME}', ${group})`;
  const [hours, minutes, seconds] = [1, 2, 3].map(
    group => `coalesce(TRY_CAST(${part(group)} AS DOUBLE), 0)`,
  );

  const hoursOfDay = `CASE upper(${part(4)})
    WHEN 'AM' THEN ${hours} % 12 WHEN 'PM' THEN ${hours} % 12 + 12 ELSE ${hours} END`;
  return `(${hoursOfDay} * 3600 + ${minutes} * 60 + ${seconds}) / ${SECONDS_A_DAY}`;
}

/** A number as Excel joins it to text, with up to 15 digits. */
export function textFromNumber(number: string): string {
  return `CASE
    WHEN ${number} = trunc(${number}) AND abs(${number}) < 1e15
      THEN ${number}::BIGINT::VARCHAR
    WHEN abs(${number}) BETWEEN 1e-9 AND 1e-4
      THEN rtrim(printf('%.19f', ${number}), '0')
    ELSE upper(printf('%.15g', ${number})) END`;
}

/** Drops the binary noise past the 15 digits that Excel keeps. */
export function toFifteenDigits(number: string): string {
  return `CASE WHEN abs(${number}) BETWEEN 1e-8 AND 1e15
    THEN round(${number}, 14 - floor(log10(abs(${number})))::INTEGER)
    ELSE ${number} END`;
}

/** Whether all that follows these decimal places is the noise of subtraction. */
export function endsAtPlaces(number: string, places: number): string {
  return `abs(${number} * 1e${places} - round(${number} * 1e${places})) / 1e${places}
    <= least(abs(${number}), 1) * 1e-9 + abs(${number}) * 4e-16`;
}
