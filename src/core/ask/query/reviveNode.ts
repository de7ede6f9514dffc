import type { SqlNode } from './parseTree';

interface Serialized extends SqlNode {
  arguments?: { expression: SqlNode }[];
}

/** A JSON reviver that gives the trees of DuckDB 1.4 and 2 the same shape. */
export function reviveNode(_key: string, node: Serialized | null) {
  // A MATERIALIZED CTE wraps its query in a node that repeats the definition.
  if (node?.type === 'CTE_NODE') {
    return node.child;
  }

  if (node?.arguments) {
    const { arguments: given, ...call } = node;
    return { ...call, children: given.map(({ expression }) => expression) };
  }

  if (node?.literal) {
    const { kind, text } = node.literal;
    const value = {
      type: { id: kind === 'STRING' ? 'VARCHAR' : kind },
      is_null: kind === 'NULL_LITERAL',
      value: kind === 'INTEGER' || kind === 'NUMERIC' ? Number(text) : text,
    };
    return { ...node, value };
  }

  return node;
}
