import { sum } from 'd3-array';
import { foldName } from '../scope/identifiers';
import {
  childrenOf,
  isQuery,
  numberConstant,
  textConstant,
  type SqlNode,
} from './parseTree';

// The engine's memory limit does not count the text that an expression builds,
// and thirty doublings make gigabytes. So the guard estimates lengths instead.
const CELL_LENGTH = 50;
const MAX_LENGTH = 50_000;

interface Lengths {
  /** The longest column among the rows being read. */
  column: number;
  /** The CTEs and the output columns that can be named here. */
  named: Map<string, number>;
}

export function buildsRunawayText(tree: SqlNode): boolean {
  return lengthOf(tree, { column: CELL_LENGTH, named: new Map() }) > MAX_LENGTH;
}

/** The longest text built anywhere in the node. */
function lengthOf(node: SqlNode, known: Lengths): number {
  if (isQuery(node)) {
    return queryLength(node, known);
  }
  if (node.type === 'JOIN') {
    // Each side and the condition can read what came before it.
    return childrenOf(node).reduce(
      (column, part) => Math.max(column, lengthOf(part, { ...known, column })),
      known.column,
    );
  }
  if (node.class === 'CONSTANT') {
    return textConstant(node)?.length || 1;
  }

  const { children: operands = [], ...rest } = node;
  const lengths = operands.map(operand => lengthOf(operand, known));
  const others = childrenOf(rest).map(child => lengthOf(child, known));

  if (operands.length > 0) {
    return Math.max(resultLength(node, lengths), ...lengths, ...others);
  }

  const names = node.column_names ?? [node.table_name ?? ''];
  const named = names.map(name => known.named.get(foldName(name)) ?? 0);
  return Math.max(known.column, ...named, ...others);
}

function queryLength(query: SqlNode, outer: Lengths): number {
  const { cte_map, from_table, select_list = [], ...clauses } = query;
  const known = { ...outer, named: new Map(outer.named) };
  let longest = known.column;

  function measure(node: SqlNode, name?: string): number {
    const length = lengthOf(node, known);
    longest = Math.max(longest, length);

    if (name) {
      const key = foldName(name);
      known.named.set(key, Math.max(length, known.named.get(key) ?? 0));
    }
    return length;
  }

  cte_map?.map?.forEach(({ key, value }) => measure(value, key));
  if (from_table) {
    known.column = measure(from_table);
  }
  select_list.forEach(output => measure(output, output.alias));
  childrenOf(clauses).forEach(clause => measure(clause));

  // A recursive step that doubles its input does so again on every round.
  const doubles = query.cte_name && longest >= 2 * outer.column;
  return doubles ? Infinity : longest;
}

function resultLength(call: SqlNode, lengths: number[]): number {
  const [, second] = call.children ?? [];
  const [subject, , replacement = 1] = lengths;
  const total = sum(lengths);

  switch (call.function_name) {
    case '||':
    case 'concat':
      return total;
    case 'list_value':
    case 'row':
      return 2 * total;
    case 'concat_ws':
      return total + subject * lengths.length;
    case 'replace':
      return (subject * replacement) / (textConstant(second)?.length || 1);
    case 'regexp_replace':
      return subject * replacement;
    case 'lpad':
    case 'rpad':
      return numberConstant(second) ?? Infinity;
    default:
      return 0;
  }
}
