/**
 * A node of the tree that DuckDB's `json_serialize_sql` gives: a query, a
 * source of rows or an expression. Only the fields that we read are listed.
 */
export interface SqlNode {
  type?: string;
  /** Set on expressions only. */
  class?: string;
  alias?: string;
  /** In bytes of UTF-8 from the start of the query. */
  query_location?: number;

  cte_map?: { map?: { key: string; value: SqlNode }[] };
  cte_name?: string;
  select_list?: SqlNode[];
  from_table?: SqlNode;
  where_clause?: SqlNode;
  group_expressions?: SqlNode[];
  aggregate_handling?: string;
  having?: SqlNode;
  qualify?: SqlNode;
  modifiers?: SqlNode[];
  orders?: { type: string; expression: SqlNode }[];
  distinct_on_targets?: SqlNode[];
  limit?: SqlNode;
  offset?: SqlNode;

  table_name?: string;
  schema_name?: string;
  catalog_name?: string;
  function?: SqlNode;
  condition?: SqlNode;
  using_columns?: string[];
  join_type?: string;
  ref_type?: string;

  column_names?: string[];
  function_name?: string;
  schema?: string;
  catalog?: string;
  is_operator?: boolean;
  distinct?: boolean;
  filter?: SqlNode;
  children?: SqlNode[];
  child?: SqlNode;
  left?: SqlNode;
  right?: SqlNode;
  input?: SqlNode;
  lower?: SqlNode;
  upper?: SqlNode;
  subquery_type?: string;
  cast_type?: { id: string };
  value?: SqlConstant;
  /** How DuckDB 2 writes a constant. */
  literal?: { kind: string; text?: string };
}

interface SqlConstant {
  type: { id: string; type_info?: { scale?: number } };
  is_null: boolean;
  value?: string | number;
}

/** Everything directly below a node, whether or not `SqlNode` lists its field. */
export function childrenOf(node: object): SqlNode[] {
  return Object.values(node).flatMap((field: unknown) => {
    if (typeof field !== 'object' || field === null) {
      return [];
    }

    const isNode = 'type' in field && typeof field.type === 'string';
    return isNode ? [field as SqlNode] : childrenOf(field);
  });
}

/** The node and all below it. */
export function nodesOf(node: SqlNode): SqlNode[] {
  return [node, ...childrenOf(node).flatMap(nodesOf)];
}

/** The node and all below it, short of any query nested in it. */
export function ownNodesOf(node: SqlNode): SqlNode[] {
  const own = childrenOf(node).filter(child => !isQuery(child));
  return [node, ...own.flatMap(ownNodesOf)];
}

export function isQuery(node: SqlNode): boolean {
  return node.type?.endsWith('_NODE') ?? false;
}

/** The parts of a condition that must all hold. */
export function conjunctsOf(condition: SqlNode | undefined): SqlNode[] {
  if (condition?.type === 'CONJUNCTION_AND') {
    return (condition.children ?? []).flatMap(conjunctsOf);
  }
  return condition ? [condition] : [];
}

export function textConstant(node: SqlNode | undefined): string | undefined {
  const isText =
    node?.class === 'CONSTANT' && node.value?.type.id === 'VARCHAR';
  return isText ? String(node.value?.value ?? '') : undefined;
}

export function numberConstant(node: SqlNode | undefined): number | undefined {
  const constant = node?.class === 'CONSTANT' ? node.value : undefined;

  return typeof constant?.value === 'number'
    ? constant.value / 10 ** (constant.type.type_info?.scale ?? 0)
    : undefined;
}
