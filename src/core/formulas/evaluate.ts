import type { AstExpression } from '@borgar/fx';
import { t } from '../../i18n';
import type {
  BoundFormula,
  CellEdit,
  CellValue,
} from '../../ports/records/edit';
import {
  Cancelled,
  isDiskFull,
  UserError,
  userMessage,
} from '../common/errors';
import type { OverlaidSheet } from '../editing/Overlay';
import type { Workspace } from '../sheets/Workspace';
import type { Calculation } from './Calculation';
import { CannotFill, ERROR_CODES, Failure, fault } from './faults';
import { findFunction } from './functions';
import type { FunctionDefinition } from './functions/define';
import { BINARY_OPERATORS, UNARY_OPERATORS } from './functions/operators';
import { ignoresOrder } from './ignoresOrder';
import {
  columnOf,
  constant,
  constants,
  isSingle,
  numberConstant,
  type Operand,
} from './Operand';
import { referencedCells } from './ranges/referencedCells';
import { Scope } from './sql/Scope';
import { shownSql } from './sql/shown';
import { literal } from './sql/Value';
import {
  calleeName,
  parseFormula,
  referenceIndex,
} from './syntax/parseFormula';

type OpenSheet = (sheetId: string) => Promise<OverlaidSheet | null>;

/** Works out all that is the same in every row. Gives one value, or one for each row. */
export async function evaluate(
  { formula, references }: BoundFormula,
  calculation: Calculation,
  openSheet: OpenSheet,
): Promise<Operand> {
  const isOrderFree = ignoresOrder(formula);
  const cells = await Promise.all(
    references.map(async reference =>
      referencedCells(
        await openSheet(reference.sheetId),
        reference,
        calculation,
        isOrderFree,
      ),
    ),
  );

  async function call(
    name: string,
    definition: FunctionDefinition | undefined,
    nodes: (AstExpression | null)[],
  ): Promise<Operand> {
    if (!definition) {
      return constant(
        fault(/^\w/.test(name) ? 'unknownFunction' : 'unsupported', name),
      );
    }

    const args = await Promise.all(nodes.map(visit));
    try {
      return await definition.call(args, calculation);
    } catch (error) {
      if (error instanceof Failure) {
        return constant(error.value);
      }
      throw error instanceof CannotFill ? new CannotFill(name) : error;
    }
  }

  async function visit(node: AstExpression | null): Promise<Operand> {
    switch (node?.type) {
      case 'ReferenceIdentifier':
        return (
          cells[referenceIndex(node.value)] ??
          constant(fault('unknownName', node.value))
        );
      case 'ArrayExpression':
        return arrayOf(node.elements.map(row => row.map(valueOf)));
      case 'UnaryExpression':
        return call(
          node.operator,
          UNARY_OPERATORS[node.operator],
          node.arguments,
        );
      case 'BinaryExpression':
        return call(
          node.operator,
          BINARY_OPERATORS[node.operator],
          node.arguments,
        );
      case 'CallExpression':
        return call(
          calleeName(node),
          findFunction(calleeName(node)),
          node.arguments,
        );
      default:
        return constant(valueOf(node));
    }
  }

  const result = await visit(parseFormula(formula));
  const single = await intersect(result, cells, calculation);

  // As in Excel. A formula column keeps its blanks, for filters and averages to see.
  return single.known?.kind === 'blank' ? numberConstant(0) : single;
}

/** A cell's formula always ends in a value, even when the engine gives up on it. */
export async function cellResult(
  work: Workspace,
  evaluation: Promise<Operand>,
): Promise<Pick<CellEdit, 'value' | 'typed' | 'canonical'>> {
  const typed = await evaluation.then(
    ({ known }) => known ?? fault('manyValues'),
    (error): CellValue => {
      // These pass, so they must not be stored as the formula's result.
      if (error instanceof Cancelled || isDiskFull(error)) {
        throw error;
      }
      return { kind: 'error', code: '#VALUE!', reason: userMessage(error) };
    },
  );

  const scope = Scope.ofHeight(1);
  const [[value]] = await work.rows<[string]>(
    scope.select(`coalesce(${shownSql(literal(typed), scope)}, '')`),
    { lane: 'page' },
  );
  return { typed, value, canonical: value };
}

/** Nothing spills. Of many values, a cell takes the one in its own row or column. */
async function intersect(
  result: Operand,
  ranges: Operand[],
  calculation: Calculation,
): Promise<Operand> {
  if (isSingle(result)) {
    return calculation.settle(result);
  }

  const offset = (
    size: 'height' | 'width',
    edge: 'top' | 'left',
    own: number | null,
  ) => {
    const first = ranges.find(range => range[size] === result[size])
      ?.reference?.[edge];
    const index = result[size] === 1 ? 0 : (own ?? NaN) - (first ?? NaN);

    return index >= 0 && index < result[size] ? index : null;
  };
  const row = offset('height', 'top', calculation.home.row);
  const column = offset('width', 'left', calculation.home.col);

  if (calculation.home.row === null) {
    throw new UserError(t('formulas.oneValueEachRow'));
  }
  return row === null || column === null
    ? constant(fault('manyValues'))
    : calculation.settle(await calculation.row(columnOf(result, column), row));
}

function arrayOf(rows: CellValue[][]): Operand {
  const isRectangle = rows.every(row => row.length === rows[0].length);
  return isRectangle ? constants(rows) : constant(fault('sizesDiffer'));
}

function valueOf(node: AstExpression | null): CellValue {
  if (!node) {
    return { kind: 'blank' };
  }
  if (node.type === 'ErrorLiteral') {
    const code = ERROR_CODES.find(each => each === node.value) ?? '#VALUE!';
    return { kind: 'error', code, reason: t('formulas.faults.inFormula') };
  }
  if (node.type !== 'Literal') {
    return fault('unsupported');
  }

  const { value } = node;
  if (typeof value === 'number') {
    return Number.isFinite(value)
      ? { kind: 'number', value }
      : fault('tooLarge');
  }
  return typeof value === 'string'
    ? { kind: 'text', value }
    : { kind: 'bool', value };
}
