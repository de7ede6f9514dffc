import { t } from '../../../i18n';
import { numberConstant, textConstant, type SqlNode } from './parseTree';

/** Node types and function names that have a wording, over operands a, b, c. */
const WORDINGS = {
  COMPARE_EQUAL: 'is',
  COMPARE_NOT_DISTINCT_FROM: 'is',
  COMPARE_NOTEQUAL: 'isNot',
  COMPARE_DISTINCT_FROM: 'isNot',
  COMPARE_LESSTHAN: 'below',
  COMPARE_LESSTHANOREQUALTO: 'atMost',
  COMPARE_GREATERTHAN: 'above',
  COMPARE_GREATERTHANOREQUALTO: 'atLeast',
  COMPARE_BETWEEN: 'between',
  COMPARE_IN: 'among',
  COMPARE_NOT_IN: 'notAmong',
  OPERATOR_IS_NULL: 'blank',
  OPERATOR_IS_NOT_NULL: 'notBlank',
  OPERATOR_NOT: 'not',
  OPERATOR_COALESCE: 'orElse',
  CASE_EXPR: 'cases',
  STAR: 'everything',
  '~~': 'like',
  '~~*': 'like',
  '!~~': 'notLike',
  '!~~*': 'notLike',
  count_star: 'rows',
  count: 'count',
  sum: 'sum',
  avg: 'average',
  min: 'lowest',
  max: 'highest',
  median: 'median',
} as const;

const DATE_PARTS = ['date_trunc', 'date_part'];

/** An expression in plain words. */
export function phrase(node: SqlNode): string {
  switch (node.class) {
    case 'COLUMN_REF':
      return node.column_names?.at(-1) ?? '';
    case 'CONSTANT':
      return constantPhrase(node);
    case 'CAST':
      return castPhrase(node);
    case 'CONJUNCTION':
      return operandsOf(node)
        .map(nestedPhrase)
        .join(
          t(
            node.type === 'CONJUNCTION_OR' ? 'ask.phrase.or' : 'ask.phrase.and',
          ),
        );
    case 'SUBQUERY':
      return subqueryPhrase(node);
    case 'WINDOW':
      return t('ask.phrase.window', { a: callPhrase(node) });
    default:
      return node.filter
        ? t('ask.phrase.where', { a: callPhrase(node), b: phrase(node.filter) })
        : callPhrase(node);
  }
}

function operandsOf(node: SqlNode): SqlNode[] {
  const { left, right, input, lower, upper, child, children = [] } = node;

  return [left, right, input, lower, upper, child, ...children].filter(
    operand => operand !== undefined,
  );
}

function nestedPhrase(node: SqlNode): string {
  const isArithmetic = node.is_operator && !wordingOf(node);
  const needsBrackets = node.class === 'CONJUNCTION' || isArithmetic;

  return needsBrackets ? `(${phrase(node)})` : phrase(node);
}

function wordingOf({ function_name: name, type = '' }: SqlNode) {
  const key = name ?? type;
  return key in WORDINGS ? WORDINGS[key as keyof typeof WORDINGS] : undefined;
}

function callPhrase(node: SqlNode): string {
  const name = node.function_name ?? '';
  const operands = operandsOf(node).map(nestedPhrase);
  const [first, b, c] = operands;

  const wording = wordingOf(node);
  if (wording) {
    const a = node.distinct ? t('ask.phrase.distinct', { a: first }) : first;
    const rest = operands.slice(1).join(', ');
    return t(`ask.phrase.${wording}`, { a, b, c, rest });
  }

  const part = textConstant(node.children?.[0]);
  if (part && DATE_PARTS.includes(name)) {
    return t('ask.phrase.datePart', { a: part.toLowerCase(), b });
  }
  if (name === 'round' || name === '') {
    return first ?? '';
  }

  return node.is_operator && b
    ? `${first} ${name} ${b}`
    : `${name}(${operands.join(', ')})`;
}

function constantPhrase(node: SqlNode): string {
  const text = textConstant(node);
  if (text !== undefined) {
    return `“${text}”`;
  }

  return node.value?.is_null
    ? t('ask.phrase.nothing')
    : String(numberConstant(node) ?? node.literal?.text ?? '…');
}

function castPhrase(node: SqlNode): string {
  const text = textConstant(node.child);

  // The parser reads TRUE as the text 't', cast.
  if (text !== undefined && node.cast_type?.id === 'BOOLEAN') {
    return t(/^[t1y]/i.test(text) ? 'ask.phrase.true' : 'ask.phrase.false');
  }
  return text ?? operandsOf(node).map(nestedPhrase).join();
}

function subqueryPhrase(node: SqlNode): string {
  if (node.child) {
    return t('ask.phrase.amongResult', { a: phrase(node.child) });
  }

  return node.subquery_type === 'EXISTS'
    ? t('ask.phrase.exists')
    : t('ask.phrase.result');
}
