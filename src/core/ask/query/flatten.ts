import type { ScopeColumn, ScopeTable } from '../scope/Scope';
import { aggregatesIn, groupsOf } from './outline';
import { ownNodesOf, type SqlNode } from './parseTree';
import {
  outputNamed,
  resolveColumn,
  type Select,
  type Source,
  type SourceColumn,
} from './selects';

/** A sheet, or an inner query whose rows are not those of its sheets. */
export interface Leaf {
  name: string;
  table?: ScopeTable;
  /** Set when the table is read as one row for each group of these columns. */
  groups?: ScopeColumn[];
}

export interface LeafColumn {
  leaf: Leaf;
  name: string;
  column?: ScopeColumn;
  /** The value is worked out from the column, and is not the column's own. */
  isComputed?: boolean;
}

/** A SELECT's rows, as if its subqueries and CTEs were written as plain joins. */
export interface Flat {
  leaves: Leaf[];
  joins: LeafColumn[][];
  /** The columns that an expression is made from. */
  columnsIn(expression: SqlNode): LeafColumn[];
}

interface Opened extends Omit<Flat, 'columnsIn'> {
  trace(name: string): LeafColumn[];
}

/** CTEs that each read the one before twice would double the work at every step. */
const MAX_INNER_QUERIES = 32;

export function flatten(outermost: Select, selects: Select[]): Flat {
  let innerCount = 0;

  function flat(select: Select): Flat {
    const opened = new Map(
      rowSources(select).map(source => [source.node, open(source)]),
    );
    const parts = [...opened.values()];

    const trace = (named?: SourceColumn) =>
      (named && opened.get(named.source.node)?.trace(named.name)) ?? [];
    const ownJoins = select.joins.map(join =>
      join.flatMap(end => trace(end).slice(0, 1)),
    );

    return {
      leaves: parts.flatMap(part => part.leaves),
      joins: [...parts.flatMap(part => part.joins), ...ownJoins],
      columnsIn: expression =>
        ownNodesOf(expression)
          .filter(node => node.column_names)
          .flatMap(node => trace(resolveColumn(node, select.sources))),
    };
  }

  function open({ name, table, query }: Source): Opened {
    const inner = selects.find(({ node }) => node === query);

    if (!inner || picksRows(inner) || ++innerCount > MAX_INNER_QUERIES) {
      return single({ name: table?.name ?? name, table });
    }

    const keys = groupKeys(inner);
    const rows = flat(inner);
    const plain = { ...rows, trace: outputTracer(inner, rows) };

    return keys ? grouped(name, keys.flatMap(rows.columnsIn), plain) : plain;
  }

  return flat(outermost);
}

/** A semi or anti join only tests for a match, so it never adds rows. */
function rowSources({ node, sources }: Select): Source[] {
  const tested = ownNodesOf(node)
    .filter(({ join_type: type }) => type === 'SEMI' || type === 'ANTI')
    .map(({ right }) => right);

  return sources.filter(source => !tested.includes(source.node));
}

/** Ranks and limits keep rows in ways that only running the query would tell. */
function picksRows({ node, sources }: Select): boolean {
  return (
    sources.length === 0 ||
    ownNodesOf(node).some(
      own =>
        own.class === 'WINDOW' ||
        own.type === 'LIMIT_MODIFIER' ||
        own.distinct_on_targets,
    )
  );
}

/** What the SELECT has one row for each of, unless it keeps every row. */
function groupKeys(select: Select): SqlNode[] | undefined {
  const { node } = select;
  if (node.modifiers?.some(({ type }) => type === 'DISTINCT_MODIFIER')) {
    return node.select_list;
  }

  const keys = groupsOf(select);
  return keys.length > 0 || aggregatesIn(node).length > 0 ? keys : undefined;
}

function outputTracer({ node }: Select, rows: Flat): Opened['trace'] {
  const traced = new Map<string, LeafColumn[]>();

  function trace(name: string): LeafColumn[] {
    // An output that is not listed comes through a star.
    const output = outputNamed(node, name) ?? { column_names: [name] };
    const columns = [...new Set(rows.columnsIn(output))];

    if (columns.length === 0) {
      return rows.leaves.map(leaf => ({ leaf, name }));
    }
    return output.column_names
      ? columns
      : columns.map(own =>
          own.isComputed ? own : { ...own, isComputed: true },
        );
  }

  return name => {
    const columns = traced.get(name) ?? trace(name);
    traced.set(name, columns);
    return columns;
  };
}

function single(
  leaf: Leaf,
  columnFor = (name: string) =>
    leaf.table?.columns.find(column => column.name === name),
): Opened {
  return {
    leaves: [leaf],
    joins: [],
    trace: name => [{ leaf, name, column: columnFor(name) }],
  };
}

/** The groups of one sheet can be looked up in it. Any others are unknown. */
function grouped(name: string, keys: LeafColumn[], rows: Opened): Opened {
  const home = keys.at(0)?.leaf;
  const groups = keys.flatMap(({ leaf, column }) =>
    leaf === home && column ? column : [],
  );

  if (!home || groups.length < keys.length) {
    return single({ name });
  }

  return single({ name, table: home.table, groups }, output => {
    const [{ leaf, column, isComputed }] = rows.trace(output);
    return leaf === home && !isComputed ? column : undefined;
  });
}
