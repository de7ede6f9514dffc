import type { NumberNotation } from '../../../ports/records/sheet';
import { anyOf, matchesSql } from './matchesSql';
import { MAX_WHOLE_DIGITS, numberType, type Places } from './readings';

const { raw } = String;

const WHOLE = raw`(?:0|[1-9]\d{0,${MAX_WHOLE_DIGITS - 1}})`;
export const SPACES = raw` \t\x{a0}\x{202f}\x{2009}`;
const GAP = `[${SPACES}]*`;
export const CURRENCY = anyOf(
  '[$£¥฿₠-₿]',
  raw`[A-Z]{1,2}\$`,
  'USD|EUR|GBP|CHF|JPY|CNY|INR|CAD|AUD|NZD|SEK|NOK|DKK|PLN|CZK|BRL|MXN|ZAR',
  'kr|zł|Kč',
);

const OCTET = raw`(?:1\d\d|2[0-4]\d|25[0-5])`;
const PHONE_OR_ADDRESS = raw` *(?:\+[\d ]{8,}|\d{1,3}(?:\.${OCTET}){3}) *`;

/** Stands for the places of a number with an exponent. */
const COUNTLESS_PLACES = 99;

/** The number that `text` spells, or NULL when it needs more places. */
export function numberSql(
  text: string,
  notation: NumberNotation,
  places: Places,
): string {
  const cast = (digits: string) =>
    `TRY_CAST(${digits} AS ${numberType(places)})`;
  const withPoint = (digits: string) =>
    markOf(notation) === ',' ? `replace(${digits}, ',', '.')` : digits;

  const bare = `WHEN ${matchesSql(text, barePattern(notation, places))}
    THEN ${cast(withPoint(text))}`;
  if (notation !== 'point' && notation !== 'comma') {
    return `CASE ${bare} END`;
  }

  const sign = `CASE WHEN regexp_matches(${text}, '[-−–(]') THEN '-' ELSE '' END`;
  const digits = `regexp_replace(${text}, '[^0-9${markOf(notation)}]+', '', 'g')`;
  const scaling = `CASE WHEN contains(${text}, '%') THEN 'e-2' ELSE '' END`;
  const narrowed = `translate(${text}, '０１２３４５６７８９．－', '0123456789.-')`;

  // The census reads few cells, as floats, so a fast path would only slow its planning.
  const fastPath =
    places === 'float'
      ? ''
      : `WHEN ${matchesSql(text, buildCommonMoneyPattern(notation, places))}
        THEN ${cast(withPoint(stripCommonMoneySql(text, notation)))}`;

  return `CASE ${bare} ${fastPath}
    WHEN ${matchesSql(text, dressedPattern(notation, places))}
      AND NOT ${matchesSql(text, PHONE_OR_ADDRESS)}
    THEN ${cast(`concat(${sign}, ${withPoint(digits)}, ${scaling})`)}
    WHEN regexp_matches(${text}, '[０-９]')
    THEN ${numberSql(narrowed, 'plain', places)} END`;
}

/** The decimal places and whole digits of a cell that spells a number. */
export function numberSizeSql(text: string, notation: NumberNotation) {
  const mark = markOf(notation);
  const shift = `2 * contains(${text}, '%')::INTEGER`;
  const digitsOf = (part: number) =>
    `strlen(regexp_replace(split_part(replace(${text}, '．', '${mark}'), '${mark}', ${part}), '[^0-9０-９]+', '', 'g'))`;

  return {
    precision: raw`CASE WHEN regexp_matches(${text}, '\d[eE][-+\d]')
      THEN ${COUNTLESS_PLACES} ELSE ${digitsOf(2)} + ${shift} END`,
    digits: `${digitsOf(1)} - ${shift}`,
  };
}

function markOf(notation: NumberNotation): string {
  return notation.startsWith('comma') ? ',' : '.';
}

function fractionPattern(notation: NumberNotation, places: Places) {
  const count = places === 'float' ? '+' : `{1,${places}}`;
  return places !== 0 && raw`[${markOf(notation)}]\d${count}`;
}

/** As programs write numbers. */
function barePattern(notation: NumberNotation, places: Places): string {
  const fraction = fractionPattern(notation, places);
  const anyDigits =
    places === 'float' ? raw`\d+` : raw`\d{1,${MAX_WHOLE_DIGITS}}`;
  const whole = notation === 'padded' ? anyDigits : WHOLE;

  const amount = anyOf(
    whole,
    fraction && raw`(?:${whole}|[1-9]\d*)?${fraction}`,
    places === 'float' && raw`(?:\d|\d+${fraction})[eE][-+]?\d{1,3}`,
  );

  return notation === 'padded' ? ` *[-+]?${amount} *` : ` *-?${amount} *`;
}

/** `$1,234.50` or `1.234,50 €`, with too few groups to be an IP address. */
function buildCommonMoneyPattern(
  notation: 'point' | 'comma',
  places: number,
): string {
  const separator = notation === 'comma' ? '[.]' : ',';
  const whole = anyOf(WHOLE, raw`[1-9]\d{0,2}(?:${separator}\d{3}){1,2}`);
  const amount = `${whole}${anyOf(fractionPattern(notation, places))}?`;

  return notation === 'comma' ? `-?${amount}(?: €)?` : `-?[$]?${amount}`;
}

function stripCommonMoneySql(
  text: string,
  notation: 'point' | 'comma',
): string {
  const [separator, symbol] = notation === 'comma' ? ['.', ' €'] : [',', '$'];
  return `replace(replace(${text}, '${separator}', ''), '${symbol}', '')`;
}

/** As people write them: grouped, in brackets, with a currency or percent sign. */
function dressedPattern(notation: NumberNotation, places: Places): string {
  const amount = amountPattern(notation, places);
  const money = `(?:${CURRENCY}${GAP})?${amount}(?:${GAP}${CURRENCY})?`;

  const percentPlaces = places === 'float' ? places : places - 2;
  const percent =
    (percentPlaces === 'float' || percentPlaces >= 0) &&
    `${amountPattern(notation, percentPlaces)}${GAP}%`;
  const unsigned = anyOf(money, percent);

  const signed = anyOf(
    `(?:[-+−–]${GAP})?${unsigned}`,
    raw`\(${unsigned}\)`,
    raw`${CURRENCY}${GAP}(?:[-−–]${amount}|\(${amount}\))`,
    `${amount}-`,
  );

  return GAP + signed + GAP;
}

function amountPattern(notation: NumberNotation, places: Places): string {
  const fraction = fractionPattern(notation, places);
  const separator = `[${notation === 'comma' ? '.' : ','}'’${SPACES}]`;
  const lakhs = notation === 'point' && raw`[1-9]\d?(?:,\d\d){1,5},\d{3}`;
  const whole = anyOf(
    WHOLE,
    raw`[1-9]\d{0,2}(?:${separator}\d{3}){1,4}`,
    lakhs,
  );

  return fraction ? anyOf(`${whole}(?:${fraction})?`, fraction) : whole;
}
