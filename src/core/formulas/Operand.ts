import type { CellValue } from '../../ports/records/edit';
import { ROW } from '../storage/rowColumns';
import { CannotFill, fail, Failure } from './faults';
import { POSITION, type Scope } from './sql/Scope';
import { choose, literal, type Value } from './sql/Value';

/** What part of a formula stands for: one value, or a rectangle of them. */
export interface Operand {
  height: number;
  width: number;
  /** In a formula column: whether it depends on the row being filled. */
  perRow: boolean;
  /** One column's value, in whichever row the scope is at. */
  read(scope: Scope, column: number): Value;
  /** Set for a single value that has been worked out. */
  known?: CellValue;
  /** Set for a reference to cells. */
  reference?: {
    /** Each row's number in the source, from 1. */
    rowNumbers: Operand;
    /** The first source row. Null unless the rows are in file order. */
    top: number | null;
    left: number;
    /** Reads one row without scanning the others. */
    row(index: number): Promise<Operand>;
  };
}

export const CURRENT_ROW_NUMBER: Operand = {
  height: 1,
  width: 1,
  perRow: true,
  read: ({ bind }) => ({ number: bind(`${ROW} + 1e0`), neverBlank: true }),
};

export function constant(known: CellValue): Operand {
  return { ...constants([[known]]), known };
}

export function numberConstant(value: number): Operand {
  return constant({ kind: 'number', value });
}

export function constants(rows: CellValue[][]): Operand {
  return {
    height: rows.length,
    width: rows[0].length,
    perRow: false,
    read(scope, column) {
      const [first, ...others] = rows.map(row => literal(row[column]));

      return choose(
        others.map((value, index) => [`${POSITION} = ${index + 1}`, value]),
        first,
        scope,
      );
    },
  };
}

export function isSingle({ height, width }: Operand): boolean {
  return height === 1 && width === 1;
}

export function columnOf(operand: Operand, index: number): Operand {
  const { reference } = operand;

  return {
    ...operand,
    width: 1,
    read: scope => operand.read(scope, index),
    reference: reference && {
      ...reference,
      left: reference.left + index,
      row: async row => columnOf(await reference.row(row), index),
    },
  };
}

export function columnsOf(operand: Operand): Operand[] {
  return Array.from({ length: operand.width }, (_, index) =>
    columnOf(operand, index),
  );
}

/** Ends the call unless the operand is the same for every row being filled. */
export function requireFixed(operand: Operand): void {
  if (operand.perRow) {
    throw new CannotFill();
  }
}

/** Ends the call if an error stands where a range should. */
export function requireNoError({ known }: Operand): void {
  if (known?.kind === 'error') {
    throw new Failure(known);
  }
}

export function requireSameSize([first, ...others]: Operand[]): void {
  const differs = ({ height, width }: Operand) =>
    height !== first.height || width !== first.width;

  if (others.some(differs)) {
    fail('sizesDiffer');
  }
}
