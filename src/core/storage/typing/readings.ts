import type {
  Column,
  ColumnType,
  DateNotation,
  DatePrecision,
  Notation,
  NotationFit,
  NumberNotation,
  Reading,
  SqlType,
} from '../../../ports/records/sheet';

/** A longer run of digits is an id: a double would not hold it exactly. */
export const MAX_WHOLE_DIGITS = 15;

/** The widest decimal that the engine keeps in 64 bits. */
const MAX_DECIMAL_DIGITS = 18;
export const MAX_DECIMAL_PLACES = 9;

const DATE_PRECISIONS: DatePrecision[] = ['date', 'time', 'zoned'];

export type Places = number | 'float';

type ReadingParts =
  | { kind: 'text' | 'bool' }
  | { kind: 'number'; notation: NumberNotation; places: Places }
  | { kind: 'date'; notation: DateNotation; precision: DatePrecision }
  | { kind: 'given'; sqlType: SqlType };

export function isDateNotation(notation: string): notation is DateNotation {
  return ['iso', 'dmy', 'mdy', 'ymd'].includes(notation);
}

/** Whether `reading` takes the last field of `15/03/24` as the year. */
export function isYearLast(reading: Reading): boolean {
  return /^(dmy|mdy):/.test(reading);
}

export function partsOf(reading: Reading): ReadingParts {
  const [notation, detail] = reading.split(':');

  if (detail === undefined) {
    return { kind: reading === 'bool' ? 'bool' : 'text' };
  }
  if (notation === 'given') {
    return { kind: 'given', sqlType: detail as SqlType };
  }
  if (isDateNotation(notation)) {
    return { kind: 'date', notation, precision: detail as DatePrecision };
  }

  const places = detail === 'float' ? detail : Number(detail);
  return { kind: 'number', notation: notation as NumberNotation, places };
}

/** The narrowest reading that holds every cell of a fit. */
export function readingFor(
  notation: Notation,
  { precision, digits }: NotationFit,
): Reading {
  if (notation === 'bool') {
    return notation;
  }
  if (isDateNotation(notation)) {
    return `${notation}:${DATE_PRECISIONS[precision]}`;
  }

  const isExact =
    precision <= MAX_DECIMAL_PLACES && digits <= wholeDigitsBeside(precision);
  return `${notation}:${isExact ? precision : 'float'}`;
}

/**
 * A column's reading, given that of its chunks. `commaPlain` only records that
 * no stored cell has a unit, so the column still accepts `1.234,50 €` as input.
 */
export function toColumnReading(chunkReading: Reading): Reading {
  return chunkReading.replace('commaPlain', 'comma') as Reading;
}

export function givenReading(sqlType: SqlType): Reading {
  return sqlType === 'VARCHAR' ? 'text' : `given:${sqlType}`;
}

/** The reading that a chunk written for this column is stored by. */
export function readingOf({ reading, sqlType }: Column): Reading {
  return reading && sqlTypeOf(reading) === sqlType
    ? reading
    : givenReading(sqlType);
}

export function sqlTypeOf(reading: Reading): SqlType {
  const parts = partsOf(reading);

  switch (parts.kind) {
    case 'text':
      return 'VARCHAR';
    case 'bool':
      return 'BOOLEAN';
    case 'number':
      return numberType(parts.places);
    case 'date':
      return parts.precision === 'date' ? 'DATE' : 'TIMESTAMP';
    case 'given':
      return parts.sqlType;
  }
}

export function numberType(places: Places): SqlType {
  if (places === 'float') {
    return 'DOUBLE';
  }

  return places === 0
    ? 'BIGINT'
    : `DECIMAL(${wholeDigitsBeside(places) + places},${places})`;
}

export function columnTypeOf(sqlType: SqlType): ColumnType {
  switch (sqlType) {
    case 'VARCHAR':
      return 'text';
    case 'BOOLEAN':
      return 'bool';
    case 'DATE':
    case 'TIMESTAMP':
      return 'date';
    default:
      return 'number';
  }
}

/** Whether cells in this notation are seldom written as their values print. */
export function needsSpellings(reading: Reading): boolean {
  return /^(point|comma|padded|dmy|mdy|ymd|iso:zoned)/.test(reading);
}

/** Whether every cell that `narrow` reads has the same value under `wide`. */
export function widensTo(narrow: Reading, wide: Reading): boolean {
  const from = partsOf(narrow);
  const to = partsOf(wide);

  if (from.kind === 'number' && to.kind === 'number') {
    const keepsNotation =
      from.notation === to.notation ||
      narrow === 'plain:0' ||
      (from.notation === 'plain' && to.notation === 'point') ||
      (from.notation === 'commaPlain' && to.notation === 'comma');

    return keepsNotation && holdsPlaces(to.places, from.places);
  }

  if (from.kind === 'date' && to.kind === 'date') {
    return (
      (from.notation === to.notation || from.notation === 'iso') &&
      DATE_PRECISIONS.indexOf(from.precision) <=
        DATE_PRECISIONS.indexOf(to.precision)
    );
  }

  return narrow === wide;
}

function holdsPlaces(wide: Places, narrow: Places): boolean {
  if (wide === 'float' || narrow === 'float') {
    return narrow === wide || narrow === 0;
  }

  return narrow <= wide && wholeDigitsBeside(narrow) <= wholeDigitsBeside(wide);
}

function wholeDigitsBeside(places: number): number {
  return Math.min(MAX_WHOLE_DIGITS, MAX_DECIMAL_DIGITS - places);
}
