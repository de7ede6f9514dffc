import { sum } from 'd3-array';
import type { SqlType } from '../../../ports/records/sheet';
import { endsAtPlaces, toFifteenDigits } from '../../formulas/sql/numberText';
import type { Scope } from '../../formulas/sql/Scope';
import { timestampOf } from '../../formulas/sql/serials';
import { MAX_EXACT_PLACES, shownSql } from '../../formulas/sql/shown';
import { slotOf, type Value } from '../../formulas/sql/Value';
import {
  columnTypeOf,
  readingFor,
  sqlTypeOf,
} from '../../storage/typing/readings';
import type { ResultCensus } from '../../../ports/records/edit';

const INEXACT = 99;

/** Selects a `ResultCensus` of a formula's values. */
export function censusSql(value: Value): string {
  const number = slotOf(value, 'number');
  const places = Array.from(
    { length: MAX_EXACT_PLACES + 1 },
    (_, count) => `WHEN ${endsAtPlaces(number, count)} THEN ${count}`,
  );

  return `count(${number}), count(nullif(${slotOf(value, 'text')}, '')),
    count(${slotOf(value, 'bool')}),
    coalesce(max(CASE WHEN ${number} IS NULL THEN 0 ${places.join(' ')} ELSE ${INEXACT} END), 0),
    coalesce(max(abs(${number})), 0)`;
}

/** The commonest type wins. Numbers that end within a few places are kept exact. */
export function resultType(
  censuses: ResultCensus[],
  { format }: Value,
): SqlType {
  const [numbers, texts, bools] = [0, 1, 2].map(at =>
    sum(censuses, census => census[at]),
  );
  const [precision, largest] = [3, 4].map(at =>
    Math.max(0, ...censuses.map(census => census[at])),
  );

  if (bools > Math.max(numbers, texts)) {
    return 'BOOLEAN';
  }
  if (numbers === 0 || texts > numbers || format === 'time') {
    return 'VARCHAR';
  }
  if (format) {
    return format === 'date' && precision === 0 ? 'DATE' : 'TIMESTAMP';
  }

  const digits = Math.ceil(Math.log10(largest + 2));
  return sqlTypeOf(readingFor('plain', { precision, digits }));
}

/** A result as a column of this type stores it. Other types keep their text. */
export function storedResult(result: Value, sqlType: SqlType, scope: Scope) {
  if (sqlType === 'VARCHAR') {
    return { value: shownSql(result, scope), spelling: 'NULL::VARCHAR' };
  }

  const number = slotOf(result, 'number');
  const typed = {
    bool: slotOf(result, 'bool'),
    date: timestampOf(number),
    number: sqlType === 'DOUBLE' ? `${toFifteenDigits(number)} + 0` : number,
    text: null,
  }[columnTypeOf(sqlType)];

  const value = scope.bind(`TRY_CAST(${typed} AS ${sqlType})`);
  // The engine would print a whole DOUBLE with a trailing ".0".
  const isWhole = sqlType === 'DOUBLE' && `${value} = trunc(${value})`;

  return {
    value,
    spelling: `CASE WHEN ${value} IS NULL OR ${isWhole} THEN ${shownSql(result, scope)} END`,
  };
}
