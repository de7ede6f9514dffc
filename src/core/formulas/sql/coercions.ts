import { numberFromText, textFromNumber } from './numberText';
import type { Scope } from './Scope';
import { LAST_SERIAL } from './serials';
import { errorWhen, firstOf, has, type Check, type Value } from './Value';

/** A value as the one type that a function wants. `sql` is safe to use even beside an error. */
export interface Coerced {
  sql: string;
  error?: string;
}

export type Coercion = (value: Value, scope: Scope) => Coerced;

export const NUMBER: Coercion = (value, scope) => {
  const parsed = value.text && scope.bind(numberFromText(value.text));
  const fromBool = value.bool && `${value.bool}::DOUBLE`;

  return coerced(value, scope, [value.number, parsed, fromBool], '0e0', [
    `${has(value, 'text')} AND ${parsed} IS NULL`,
    'notNumber',
  ]);
};

export const TEXT: Coercion = (value, scope) => {
  const { number, text, bool, written } = value;
  const forms = written
    ? [written]
    : [
        text,
        number && textFromNumber(number),
        bool && `upper(${bool}::VARCHAR)`,
      ];

  return coerced(value, scope, forms, "''");
};

export const LOGICAL: Coercion = (value, scope) => {
  const { number, text, bool } = value;
  const parsed =
    text &&
    `CASE lower(${text}) WHEN 'true' THEN true WHEN 'false' THEN false END`;

  return coerced(
    value,
    scope,
    [bool, number && `${number} <> 0`, parsed],
    'false',
    [`${has(value, 'text')} AND ${parsed} IS NULL`, 'notLogical'],
  );
};

/** A BIGINT without its fraction, held to a size that the engine's functions take. */
export const WHOLE: Coercion = (value, scope) => {
  const { sql, error } = NUMBER(value, scope);
  const whole = `trunc(least(greatest(${sql}, -2e9), 2e9))::BIGINT`;

  return { sql: scope.bind(whole), error };
};

/** A date's serial, with its time of day. */
export const MOMENT: Coercion = (value, scope) => {
  const { sql, error } = NUMBER(value, scope);
  const outside = `${sql} < 0 OR ${sql} >= ${LAST_SERIAL + 1}`;

  return {
    sql: scope.bind(`CASE WHEN ${outside} THEN 0 ELSE ${sql} END`),
    error: firstOf(error, errorWhen([outside, 'dateOutOfRange'])),
  };
};

/** A date's serial as a BIGINT. */
export const DAY: Coercion = (value, scope) => {
  const { sql, error } = MOMENT(value, scope);
  return { sql: scope.bind(`floor(${sql})::BIGINT`), error };
};

/** Some of Excel's functions refuse TRUE and FALSE in place of a number. */
export function noLogical(coercion: Coercion): Coercion {
  return (value, scope) => {
    const { sql, error } = coercion(value, scope);
    const refusal = value.bool && errorWhen([has(value, 'bool'), 'notNumber']);

    return { sql, error: firstOf(refusal, error) };
  };
}

function coerced(
  value: Value,
  { bind }: Scope,
  forms: (string | undefined)[],
  blank: string,
  badText?: Check,
): Coerced {
  const refusal = value.text && badText && errorWhen(badText);
  const error = firstOf(value.error, refusal);
  const isCertain = value.neverBlank && !error;

  return {
    sql: bind(firstOf(...forms, isCertain ? undefined : blank) ?? blank),
    error: error && bind(error),
  };
}
