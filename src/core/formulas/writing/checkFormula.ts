import type { AstExpression } from '@borgar/fx';
import { t } from '../../../i18n';
import { UserError } from '../../common/errors';
import { findFunction } from '../functions';
import { takes } from '../functions/define';
import { calleeName, parseFormula } from '../syntax/parseFormula';
import { withoutQuoted } from '../syntax/references';

/**
 * A typed formula as it is kept: with the curly quotes of phone keyboards made
 * straight, and open brackets closed. Refuses one that could never be worked out.
 */
export function checkFormula(typed: string): string {
  const straight = typed
    .trim()
    .replace(/"[^"]*"|[“”„]([^“”"]*)[“”"]/g, (text, curly?: string) =>
      curly === undefined ? text : `"${curly}"`,
    );

  const bare = withoutQuoted(straight);
  const unclosed = bare.split('(').length - bare.split(')').length;
  const formula =
    straight.replace(/^=?/, '=') + ')'.repeat(Math.max(unclosed, 0));

  checkCalls(parseFormula(formula));
  return formula;
}

function checkCalls(node: AstExpression | null): void {
  if (!node || !('arguments' in node)) {
    return;
  }

  const name = node.type === 'CallExpression' ? calleeName(node) : '';
  const definition = findFunction(name);

  if (definition && !takes(definition, node.arguments.length)) {
    const usage = `${name}(${definition.signature})`;
    throw new UserError(t('formulas.wrongArguments', { usage }));
  }
  node.arguments.forEach(checkCalls);
}
