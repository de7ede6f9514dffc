import { t } from '../../../i18n';
import type { OutlineStepKind, QueryOutline } from '../../../ports/records/ask';
import type { Aggregation } from '../../../ports/records/pivot';
import { capitalised } from '../knowledge/words';
import { foldName } from '../scope/identifiers';
import type { ScopeTable } from '../scope/Scope';
import { AGGREGATES } from './allowList';
import { numberConstant, ownNodesOf, type SqlNode } from './parseTree';
import { phrase } from './phrase';
import {
  hasStar,
  resolveColumn,
  selectsOf,
  type Join,
  type Select,
} from './selects';

const CHART_AGGREGATIONS = new Map<string | undefined, Aggregation>([
  ['count_star', 'count'],
  ['count', 'count'],
  ['sum', 'sum'],
  ['avg', 'avg'],
  ['min', 'min'],
  ['max', 'max'],
  ['median', 'median'],
]);

/** What a query does, from its parse tree and not from anyone's say-so. */
export function outlineSteps(
  tree: SqlNode,
  tables: ScopeTable[],
  selects: Select[],
): QueryOutline['steps'] {
  const steps: [OutlineStepKind, string[]][] = [
    ['sheets', tables.map(tablePhrase)],
    ['links', selects.flatMap(select => select.joins).map(joinPhrase)],
    ['filters', selects.flatMap(select => select.filters).map(phrase)],
    ['grouping', selects.flatMap(groupsOf).map(phrase)],
    ['figures', selects.flatMap(({ node }) => aggregatesIn(node)).map(phrase)],
    ['order', (tree.modifiers ?? []).flatMap(part => orderPhrases(part, tree))],
  ];

  return steps
    .filter(([, lines]) => lines.length > 0)
    .map(([kind, lines]) => ({ kind, lines: [...new Set(lines)] }));
}

/** A few words to list a query by, such as "Sum of amount by region". */
export function titleOf(tree: SqlNode, tables: ScopeTable[]): string {
  const steps = outlineSteps(tree, tables, selectsOf(tree, tables));
  const firstOf = (wanted: OutlineStepKind) =>
    steps.find(({ kind }) => kind === wanted)?.lines[0];

  const a = firstOf('figures') ?? t('ask.suggest.rows');
  const b = firstOf('grouping');
  const sheet = tables.at(0)?.name;

  if (b) {
    return capitalised(t('ask.suggest.breakdown', { a, b }));
  }
  return sheet
    ? capitalised(t('ask.editor.title', { a, sheet }))
    : t('ask.editor.ownQuestion');
}

export function aggregatesIn(node: SqlNode): SqlNode[] {
  return ownNodesOf(node).filter(
    own => own.class === 'FUNCTION' && AGGREGATES.has(own.function_name ?? ''),
  );
}

/** How each output column was aggregated, so that a chart can merge points. */
export function aggregationsOf(tree: SqlNode): (Aggregation | null)[] {
  return hasStar(tree) ? [] : (tree.select_list ?? []).map(aggregationOf);
}

function aggregationOf(node: SqlNode): Aggregation | null {
  const wrapped =
    node.function_name === 'round' ? node.children?.[0] : node.child;

  if (wrapped) {
    return aggregationOf(wrapped);
  }
  if (node.class !== 'FUNCTION') {
    return null;
  }
  return node.distinct
    ? 'distinct'
    : (CHART_AGGREGATIONS.get(node.function_name) ?? null);
}

function tablePhrase({ name, unionOf }: ScopeTable): string {
  return unionOf.length > 0
    ? t('ask.outline.union', { name, count: unionOf.length })
    : name;
}

function joinPhrase(join: Join): string {
  const [a, b] = join.map(({ source, name: column }) => {
    const sheet = source.table?.name ?? source.name;
    return sheet ? t('ask.outline.columnIn', { column, sheet }) : column;
  });

  return t('ask.outline.link', { a, b });
}

export function groupsOf({ node, sources }: Select): SqlNode[] {
  if (node.aggregate_handling === 'FORCE_AGGREGATES') {
    const outputs = node.select_list ?? [];
    return outputs.filter(output => aggregatesIn(output).length === 0);
  }

  return (node.group_expressions ?? []).map(group => {
    const alias = foldName(group.column_names?.join('.') ?? '');
    const aliased = resolveColumn(group, sources)?.column
      ? undefined
      : node.select_list?.find(
          output => output.alias && foldName(output.alias) === alias,
        );

    return aliased ?? byPosition(group, node);
  });
}

/** `GROUP BY 1` and `ORDER BY 2` stand for output columns. */
function byPosition(key: SqlNode, query: SqlNode): SqlNode {
  return query.select_list?.[(numberConstant(key) ?? 0) - 1] ?? key;
}

function orderPhrases(modifier: SqlNode, query: SqlNode): string[] {
  const count = numberConstant(modifier.limit);
  const skipped = numberConstant(modifier.offset);

  if (modifier.type === 'LIMIT_MODIFIER') {
    return [
      ...(skipped ? [t('ask.outline.offset', { count: skipped })] : []),
      ...(count === undefined ? [] : [t('ask.outline.limit', { count })]),
    ];
  }

  return (modifier.orders ?? []).map(({ type, expression }) => {
    const key = byPosition(expression, query);
    const a = key.alias ?? phrase(key);

    return type === 'DESCENDING'
      ? t('ask.outline.descending', { a })
      : t('ask.outline.ascending', { a });
  });
}
