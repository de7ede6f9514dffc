import { t } from '../../i18n';
import type { CellValue, ErrorCode } from '../../ports/records/edit';
import { UserError } from '../common/errors';

type ErrorValue = Extract<CellValue, { kind: 'error' }>;

export const ERROR_CODES: readonly ErrorCode[] = [
  '#DIV/0!',
  '#N/A',
  '#NAME?',
  '#NULL!',
  '#NUM!',
  '#REF!',
  '#VALUE!',
];

const CODES = {
  divideByZero: '#DIV/0!',
  tooFewNumbers: '#DIV/0!',

  noMatch: '#N/A',
  noCase: '#N/A',
  noRepeat: '#N/A',
  noDelimiter: '#N/A',
  notAvailable: '#N/A',

  unknownFunction: '#NAME?',
  unknownName: '#NAME?',

  tooLarge: '#NUM!',
  outOfDomain: '#NUM!',
  dateOutOfRange: '#NUM!',
  datesReversed: '#NUM!',
  noSuchRank: '#NUM!',

  cycle: '#REF!',
  noSheet: '#REF!',
  noColumn: '#REF!',
  outsideRange: '#REF!',

  notNumber: '#VALUE!',
  notDate: '#VALUE!',
  notLogical: '#VALUE!',
  badArgument: '#VALUE!',
  textNotFound: '#VALUE!',
  textTooLong: '#VALUE!',
  sizesDiffer: '#VALUE!',
  notOneLine: '#VALUE!',
  manyValues: '#VALUE!',
  patternFromRow: '#VALUE!',
  unsupported: '#VALUE!',
} as const satisfies Record<string, ErrorCode>;

export type Fault = keyof typeof CODES;

export function isErrorCode(text: string | null): text is ErrorCode {
  return ERROR_CODES.some(code => code === text);
}

export function fault(cause: Fault, name = ''): ErrorValue {
  return {
    kind: 'error',
    code: CODES[cause],
    reason: t(`formulas.faults.${cause}`, { name }),
  };
}

/** Ends one function call early. The error becomes that call's value. */
export class Failure extends Error {
  constructor(readonly value: ErrorValue) {
    super(value.reason);
  }
}

export function fail(cause: Fault): never {
  throw new Failure(fault(cause));
}

/** A use of a function that works in a cell, but not once for every row. */
export class CannotFill extends UserError {
  constructor(functionName = '') {
    super(t('formulas.cannotFill', { name: functionName }));
  }
}
