import { sqlText } from '../../engine/sql';
import { anyOf, matchesSql } from './matchesSql';
import { CURRENCY, SPACES } from './numberSql';
import { tellsTypeSql } from './valueSql';

const UNIT_SYMBOL = anyOf(CURRENCY, '%');
const NUMERIC_TEXT = `[-+−–()0-9.,'’${SPACES}]*`;

const CURRENCY_CODES: Record<string, string | undefined> = {
  $: 'USD',
  US$: 'USD',
  C$: 'CAD',
  CA$: 'CAD',
  A$: 'AUD',
  AU$: 'AUD',
  NZ$: 'NZD',
  MX$: 'MXN',
  R$: 'BRL',
  '€': 'EUR',
  '£': 'GBP',
  '¥': 'JPY',
  '₹': 'INR',
  zł: 'PLN',
  Kč: 'CZK',
};

/**
 * The unit of the number in `text`: its symbols, such as `€`, `%` or `$ CAD`.
 * NULL if it has none. Cells in `knownUnits` skip the slow extraction as NULL too.
 */
export function buildUnitSql(
  text: string,
  knownUnits: readonly string[],
): string {
  const knownPatterns = knownUnits.map(unit =>
    unit
      .split(' ')
      .map(symbol => `\\Q${symbol}\\E${NUMERIC_TEXT}`)
      .join(''),
  );
  const symbols = `regexp_extract_all(${text}, ${sqlText(UNIT_SYMBOL)})`;

  return `CASE
    WHEN ${matchesSql(text, `${NUMERIC_TEXT}${anyOf(...knownPatterns)}?`)} THEN NULL
    WHEN ${tellsTypeSql(text)} THEN nullif(array_to_string(${symbols}, ' '), '') END`;
}

/** False when all of `units` are spellings of one unit, as `$` and `USD` are. */
export function areUnitsMixed(units: readonly string[]): boolean {
  return new Set(units.map(normalizeUnit)).size > 1;
}

function normalizeUnit(unit: string): string {
  return /[A-Z]{3}/.exec(unit)?.[0] ?? CURRENCY_CODES[unit] ?? unit;
}
