import { t } from '../../../i18n';
import type { Column } from '../../../ports/records/sheet';
import { sqlText, sqlTextList } from '../../engine/sql';
import { ERROR_CODES } from '../faults';
import type { Scope } from '../sql/Scope';
import { serialOf } from '../sql/serials';
import { firstOf, type Value } from '../sql/Value';

// Leading zeros and more than 15 digits mark an id, which stays text.
const PLAIN_NUMBER = String.raw`-?(0|[1-9]\d{0,14})(\.\d+)?`;

/** A stored cell as formulas see it, from the names of its value and spelling. */
export function storedValue(
  column: Column,
  value: string,
  spelling: string,
  scope: Scope,
): Value {
  if (column.type === 'text') {
    return { ...looseValue(value, scope), written: value };
  }

  const stray = scope.bind(`CASE WHEN ${value} IS NULL THEN ${spelling} END`);

  if (column.type === 'number') {
    return {
      ...textOrError(stray, scope),
      number: scope.bind(`${value}::DOUBLE`),
      exact: column.sqlType === 'DOUBLE' ? undefined : value,
    };
  }

  const loose = looseValue(stray, scope);
  if (column.type === 'bool') {
    return { ...loose, bool: value };
  }

  return {
    ...loose,
    number: scope.bind(`${firstOf(serialOf(value), loose.number)}`),
    format: column.sqlType === 'DATE' ? 'date' : 'datetime',
  };
}

/** A number among text counts as one, as when Excel opens the file. */
function looseValue(written: string, scope: Scope): Value {
  const number = scope.bind(`CASE WHEN ${written} < ':'
    AND regexp_full_match(${written}, '${PLAIN_NUMBER}')
    THEN TRY_CAST(${written} AS DOUBLE) END`);
  const { text, error } = textOrError(written, scope);

  return {
    number,
    text: scope.bind(`CASE WHEN ${number} IS NULL THEN ${text} END`),
    error,
  };
}

function textOrError(written: string, { bind }: Scope): Value {
  const reason = sqlText(` ${t('formulas.faults.inCell')}`);
  const error = bind(`CASE WHEN starts_with(${written}, '#')
    AND list_contains(${sqlTextList(ERROR_CODES)}, ${written})
    THEN ${written} || ${reason} END`);

  return {
    text: bind(`CASE WHEN ${error} IS NULL THEN ${written} END`),
    error,
  };
}
