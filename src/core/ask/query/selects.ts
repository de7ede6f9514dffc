import { findNamed, foldName } from '../scope/identifiers';
import type { ScopeColumn, ScopeTable } from '../scope/Scope';
import {
  childrenOf,
  conjunctsOf,
  isQuery,
  nodesOf,
  ownNodesOf,
  type SqlNode,
} from './parseTree';

/** One SELECT of a query, with its names traced back to the sheets. */
export interface Select {
  node: SqlNode;
  sources: Source[];
  joins: Join[];
  /** Its conditions, other than those that are joins. */
  filters: SqlNode[];
}

export interface Source {
  node: SqlNode;
  /** Its alias, or else its own name. */
  name: string;
  /** Not set for a subquery or a CTE. */
  table?: ScopeTable;
  /** What a subquery or a CTE stands for. */
  query?: SqlNode;
}

/** What the names in a FROM clause can mean. */
type Known = Pick<Source, 'name' | 'table' | 'query'>[];

export interface SourceColumn {
  source: Source;
  name: string;
  column?: ScopeColumn;
}

/** Two columns of different sources that must be equal. */
export type Join = [SourceColumn, SourceColumn];

export function selectsOf(tree: SqlNode, tables: ScopeTable[]): Select[] {
  const nodes = nodesOf(tree);
  const ctes = nodes
    .flatMap(node => node.cte_map?.map ?? [])
    .map(({ key, value }) => ({
      name: key,
      query: childrenOf(value).find(isQuery),
      inside: nodesOf(value),
    }));
  const sheets = tables.map(table => ({ name: table.name, table }));

  return nodes
    .filter(node => node.type === 'SELECT_NODE')
    .map(node => {
      const visible = ctes.filter(cte => !cte.inside.includes(node));
      return readSelect(node, [...visible, ...sheets]);
    });
}

export function resolveColumn(
  node: SqlNode | undefined,
  sources: Source[],
): SourceColumn | undefined {
  if (node?.class === 'CAST') {
    return resolveColumn(node.child, sources);
  }

  const [name, qualifier] = [...(node?.column_names ?? [])].reverse();
  if (name === undefined) {
    return undefined;
  }

  const named =
    qualifier === undefined ? sources : findNamed(sources, qualifier);
  return named && columnAmong([named].flat(), name);
}

function columnAmong(
  sources: Source[],
  name: string,
): SourceColumn | undefined {
  for (const source of sources) {
    const column = findNamed(source.table?.columns ?? [], name);
    if (column) {
      return { source, name: column.name, column };
    }
  }

  const inner = sources.filter(({ table }) => !table);
  const source =
    inner.find(({ query }) => query && outputNamed(query, name)) ??
    inner.find(({ query }) => query && hasStar(query)) ??
    inner.at(0);

  return source && { source, name };
}

export function outputNamed(query: SqlNode, name: string): SqlNode | undefined {
  return query.select_list?.find(
    ({ alias, column_names: path }) =>
      foldName(alias ?? path?.at(-1) ?? '') === foldName(name),
  );
}

export function hasStar(query: SqlNode): boolean {
  return query.select_list?.some(output => output.class === 'STAR') ?? false;
}

function readSelect(node: SqlNode, known: Known): Select {
  const sources = sourcesOf(node.from_table, known);
  const joinNodes = ownNodesOf(node)
    .filter(({ type }) => type === 'JOIN')
    .reverse();

  const joins = joinNodes.flatMap(join => joinsByName(join, known));
  const filters: SqlNode[] = [];

  const conditions = [
    ...joinNodes.map(join => join.condition),
    node.where_clause,
    node.having,
    node.qualify,
  ];

  for (const condition of conditions.flatMap(conjunctsOf)) {
    const left = resolveColumn(condition.left, sources);
    const right = resolveColumn(condition.right, sources);
    const isEquality = condition.type === 'COMPARE_EQUAL';

    if (isEquality && left && right && left.source !== right.source) {
      joins.push([left, right]);
    } else {
      filters.push(condition);
    }
  }

  return { node, sources, joins, filters };
}

function sourcesOf(from: SqlNode | undefined, known: Known): Source[] {
  if (from?.type === 'JOIN') {
    return [...sourcesOf(from.left, known), ...sourcesOf(from.right, known)];
  }
  if (!from || from.type === 'EMPTY') {
    return [];
  }

  const { alias, table_name: name = '' } = from;
  const meant =
    from.type === 'SUBQUERY'
      ? { query: childrenOf(from).find(isQuery) }
      : findNamed(known, name);

  return [{ ...meant, node: from, name: alias ?? name }];
}

/** The joins of USING and NATURAL JOIN. */
function joinsByName(join: SqlNode, known: Known): Join[] {
  const lefts = sourcesOf(join.left, known);
  const rights = sourcesOf(join.right, known);

  const names =
    join.ref_type === 'NATURAL'
      ? rights
          .flatMap(({ table }) => table?.columns ?? [])
          .map(({ name }) => name)
      : (join.using_columns ?? []);

  return names.flatMap((name): Join[] => {
    const left = columnAmong(lefts, name);
    const right = columnAmong(rights, name);
    return left && right ? [[left, right]] : [];
  });
}
