import {
  isFunction,
  parse,
  tokenize,
  type AstExpression,
  type CallExpression,
} from '@borgar/fx';
import { t } from '../../../i18n';
import { UserError } from '../../common/errors';
import { formatCount } from '../../common/format';
import { replaceReferences } from './references';

const MAX_LENGTH = 8192;

export function isFormula(input: string): boolean {
  return input.length > 1 && input.startsWith('=');
}

/** In the tree, each reference is a stand-in that `referenceIndex` reads. */
export function parseFormula(formula: string): AstExpression {
  if (formula.length > MAX_LENGTH) {
    const limit = formatCount(MAX_LENGTH);
    throw new UserError(t('formulas.tooLong', { limit }));
  }

  try {
    return parse(tokensOf(formula));
  } catch {
    const usesSemicolons = /;/.test(formula.replace(/"[^"]*"|{.*}/g, ''));
    throw new UserError(
      t(usesSemicolons ? 'formulas.semicolons' : 'formulas.unreadable'),
    );
  }
}

/** Which of the formula's references, in order, a stand-in is. */
export function referenceIndex(standIn: string): number {
  return Number(/^A(\d+)$/.exec(standIn)?.[1]) - 1;
}

export function calleeName({ callee }: CallExpression): string {
  return 'name' in callee ? functionName(callee.name) : '';
}

/** Workbooks put a prefix before the newer functions. */
function functionName(written: string): string {
  return written.toUpperCase().replace(/^_XLFN\./, '');
}

export function functionsIn(formula: string): string[] {
  return tokensOf(formula)
    .filter(isFunction)
    .map(token => functionName(token.value));
}

function tokensOf(formula: string) {
  return tokenize(replaceReferences(formula, (_, index) => `(A${index + 1})`));
}
