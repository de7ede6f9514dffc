import type { CellValue } from '../../../ports/records/edit';
import { sqlText } from '../../engine/sql';
import { matchKeys } from '../sql/comparison';
import type { Scope } from '../sql/Scope';
import { literal, slotOf, type Value } from '../sql/Value';
import { WILDCARD, wildcardRegex } from '../sql/wildcards';

export type Sought = Extract<CellValue, { kind: 'number' | 'text' | 'bool' }>;

/** Whether a cell equals a known value. NULL counts as no. */
export function equalsSql(
  cell: Value,
  sought: Sought,
  wildcards: boolean,
  scope: Scope,
): string {
  const keys = matchKeys(cell, cell, scope);

  if (wildcards && sought.kind === 'text' && WILDCARD.test(sought.value)) {
    const regex = wildcardRegex(`lower(${sqlText(sought.value)})`);
    return `regexp_full_match(${keys.text ?? 'NULL'}, ${regex})`;
  }

  // On the stored column itself, the engine can skip most of the file.
  if (cell.exact && Number.isSafeInteger(sought.value)) {
    return `${cell.exact} = ${sought.value}`;
  }

  const slot = cell.written ? 'text' : sought.kind;
  const soughtKeys = matchKeys(literal(sought), cell, scope);
  return keys[slot] ? `${keys[slot]} = ${soughtKeys[slot]}` : 'false';
}

/** What values of one type are ordered by. NULL for any other type. */
export function orderKey(value: Value, kind: Sought['kind']): string {
  const sql = slotOf(value, kind);
  return kind === 'text' ? `lower(${sql})` : sql;
}

/** `matchKeys` as a list, to group by or to join on. */
export function keyList(value: Value, cell: Value, scope: Scope): string[] {
  const { number, text, bool } = matchKeys(value, cell, scope);
  return [number, text, bool].flatMap(key => (key ? scope.bind(key) : []));
}

export function keyColumns(keys: string[]): string[] {
  return keys.map((key, index) => `${key} AS key${index}`);
}

/** The aliases of `keyColumns`. */
export function listKeyNames(keys: string[]): string[] {
  return keys.map((_, index) => `key${index}`);
}

/** Joins the row of a table with `keyColumns` that has these keys. */
export function joinOnKeys(table: string, keys: string[], scope: Scope) {
  return scope.join(
    'LEFT',
    table,
    alias =>
      keys
        .map((key, index) => `${key} IS NOT DISTINCT FROM ${alias}.key${index}`)
        .join(' AND ') || 'true',
  );
}
