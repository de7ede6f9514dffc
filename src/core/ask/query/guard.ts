import { t } from '../../../i18n';
import { findNamed, foldName } from '../scope/identifiers';
import type { ScopeTable } from '../scope/Scope';
import { CLAUSES, EXPRESSIONS, FUNCTIONS } from './allowList';
import { childrenOf, type SqlNode } from './parseTree';
import { QueryRefused } from './QueryRefused';
import { buildsRunawayText } from './textGrowth';

const MAX_DEPTH = 200;

/**
 * Refuses a query that holds anything not on the allow-list, or that names a
 * table outside the scope. Gives the tables that it reads.
 */
export function guard(tree: SqlNode, tables: ScopeTable[]): ScopeTable[] {
  const read = new Set<ScopeTable>();

  function visit(node: SqlNode, outerCtes: string[], depth: number): void {
    if (depth > MAX_DEPTH) {
      throw new QueryRefused(t('ask.refusal.tooDeep'));
    }
    checkAllowed(node);

    // A CTE is known to the ones after it and to its query, and nowhere else.
    const { cte_map: definitions, ...body } = node;
    let ctes = outerCtes;

    for (const { key, value } of definitions?.map ?? []) {
      childrenOf(value).forEach(child => visit(child, ctes, depth + 1));
      ctes = [...ctes, foldName(key)];
    }

    if (node.type === 'BASE_TABLE' && !namesCte(node, ctes)) {
      read.add(scopedTable(node, tables));
    }

    for (const child of childrenOf(body)) {
      const itself = child === node.right ? node.cte_name : undefined;
      visit(child, itself ? [...ctes, foldName(itself)] : ctes, depth + 1);
    }
  }

  visit(tree, [], 0);

  if (buildsRunawayText(tree)) {
    throw new QueryRefused(t('ask.refusal.runawayText'));
  }
  return [...read];
}

function checkAllowed(node: SqlNode): void {
  const isAllowed = node.class
    ? EXPRESSIONS.has(node.class)
    : CLAUSES.has(node.type ?? '');

  if (!isAllowed) {
    throw new QueryRefused(t('ask.refusal.construct'));
  }

  const name = refusedFunction(node);
  if (name !== undefined) {
    throw new QueryRefused(t('ask.refusal.function', { name }));
  }
}

function refusedFunction(node: SqlNode): string | undefined {
  if (node.type === 'TABLE_FUNCTION') {
    const name = node.function?.function_name ?? '';
    return name === 'unnest' ? undefined : name;
  }
  if (node.class !== 'FUNCTION' && node.class !== 'WINDOW') {
    return undefined;
  }

  // The parser itself writes `main.` before the functions behind SQL's syntax.
  const schema = node.schema === 'main' ? undefined : node.schema;
  const name = qualified(node.catalog, schema, node.function_name);

  return FUNCTIONS.has(name) ? undefined : name;
}

function namesCte(node: SqlNode, ctes: string[]): boolean {
  return !isQualified(node) && ctes.includes(foldName(node.table_name ?? ''));
}

function scopedTable(node: SqlNode, tables: ScopeTable[]): ScopeTable {
  const table = findNamed(tables, node.table_name ?? '');

  if (!table || isQualified(node)) {
    const name = qualified(
      node.catalog_name,
      node.schema_name,
      node.table_name,
    );
    throw new QueryRefused(t('ask.refusal.table', { name }));
  }
  return table;
}

function isQualified(node: SqlNode): boolean {
  return Boolean(node.catalog_name || node.schema_name);
}

function qualified(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join('.');
}
