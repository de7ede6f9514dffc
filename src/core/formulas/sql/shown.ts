import type { DateFormat } from '../../../ports/records/edit';
import { endsAtPlaces, textFromNumber } from './numberText';
import type { Scope } from './Scope';
import { SECONDS_A_DAY, timestampOf } from './serials';
import { codeOf, firstOf, type Value } from './Value';

/** Results that end within this many decimal places are kept as exact decimals. */
export const MAX_EXACT_PLACES = 6;

/** A result as its cell shows it. NULL when blank or empty. */
export function shownSql(value: Value, { bind }: Scope): string {
  const { number, text, bool, error, written, format } = value;

  const shown = firstOf(
    written,
    number && format && dateText(number, format),
    number && textFromNumber(bind(tidied(number))),
    text,
    bool && `upper(${bool}::VARCHAR)`,
    error && codeOf(error),
  );
  return `nullif(${shown ?? "''"}, '')`;
}

function tidied(number: string): string {
  return `CASE WHEN ${endsAtPlaces(number, MAX_EXACT_PLACES)}
    THEN round(${number}, ${MAX_EXACT_PLACES}) ELSE ${number} END`;
}

function dateText(serial: string, format: DateFormat): string {
  if (format === 'time') {
    const seconds = `round(${serial} * ${SECONDS_A_DAY})::BIGINT`;

    return `CASE WHEN ${serial} BETWEEN 0 AND 1e9 THEN printf('%02d:%02d:%02d',
      ${seconds} // 3600, ${seconds} // 60 % 60, ${seconds} % 60) END`;
  }

  const type = format === 'date' ? 'DATE' : 'TIMESTAMP';
  return `(${timestampOf(serial)})::${type}::VARCHAR`;
}
