import { findNamed } from '../scope/identifiers';
import type { ScopeColumn, ScopeTable } from '../scope/Scope';
import { conjunctsOf, nodesOf, ownNodesOf, type SqlNode } from './parseTree';

/** One SELECT of a query, with its names traced back to the sheets. */
export interface Select {
  node: SqlNode;
  sources: Source[];
  joins: Join[];
  /** Its conditions, other than those that are joins. */
  filters: SqlNode[];
}

export interface Source {
  /** Its alias, or else its own name. */
  name: string;
  /** Not set for a subquery or a CTE. */
  table?: ScopeTable;
}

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
    .map(({ key, value }) => ({ name: key, inside: nodesOf(value) }));

  return nodes
    .filter(node => node.type === 'SELECT_NODE')
    .map(node => {
      const hiding = ctes.filter(cte => !cte.inside.includes(node));
      const visible = tables.filter(table => !findNamed(hiding, table.name));
      return readSelect(node, visible);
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

  const source = sources.find(({ table }) => !table);
  return source && { source, name };
}

function readSelect(node: SqlNode, tables: ScopeTable[]): Select {
  const sources = sourcesOf(node.from_table, tables);
  const joinNodes = ownNodesOf(node)
    .filter(({ type }) => type === 'JOIN')
    .reverse();

  const joins = joinNodes.flatMap(join => joinsByName(join, tables));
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

function sourcesOf(from: SqlNode | undefined, tables: ScopeTable[]): Source[] {
  if (from?.type === 'JOIN') {
    return [...sourcesOf(from.left, tables), ...sourcesOf(from.right, tables)];
  }
  if (!from || from.type === 'EMPTY') {
    return [];
  }

  const { alias, table_name: name = '' } = from;
  return [{ name: alias ?? name, table: findNamed(tables, name) }];
}

/** The joins of USING and NATURAL JOIN. */
function joinsByName(join: SqlNode, tables: ScopeTable[]): Join[] {
  const lefts = sourcesOf(join.left, tables);
  const rights = sourcesOf(join.right, tables);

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
