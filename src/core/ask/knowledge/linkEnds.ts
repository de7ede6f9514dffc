import type { ScopeColumn, ScopeTable, TableColumn } from '../scope/Scope';
import { hasIdName, isKey } from './roles';
import { GENERIC_NAMES, stemsOf } from './words';

/** A column that could be either end of a link. */
export interface LinkEnd extends TableColumn {
  /** The column's name without case, plurals or separators. */
  spelling: string;
  /** What a column of another sheet would be called if it pointed here. */
  aliases: string[];
  isId: boolean;
  /** It is named for its sheet, as `id` or `order_id` is in `orders`. */
  isOwn: boolean;
  /** Its name or place says that it identifies things. */
  identifies: boolean;
  /** The higher, the likelier that this sheet is where the values are defined. */
  standing: number;
}

const MAX_KEY_LENGTH = 64;

/** In falling order of standing. */
export function linkEnds(tables: ScopeTable[]): LinkEnd[] {
  return tables
    .flatMap(table =>
      table.columns.filter(canLink).map(column => endOf(table, column)),
    )
    .sort((a, b) => b.standing - a.standing);
}

function canLink({ sqlType, facts }: ScopeColumn): boolean {
  // Tools that have no blank integer write ids as 7.0.
  const isWhole = facts.values.every(value => /^-?\d+(\.0+)?$/.test(value));

  return (
    (isWhole || sqlType === 'VARCHAR' || sqlType === 'DATE') &&
    facts.filled > 0 &&
    facts.meanLength <= MAX_KEY_LENGTH
  );
}

function endOf(table: ScopeTable, column: ScopeColumn): LinkEnd {
  const spelling = stemsOf(column.name).join('');
  const tableWords = stemsOf(table.name).filter(word => !/^\d/.test(word));
  const thing = tableWords.join('');

  // `customers_export` and `dim_customer` both hold customers.
  const things = [thing, ...tableWords];

  const isId = hasIdName(column);
  const isFirst = table.columns[0] === column;
  const isGeneric = GENERIC_NAMES.has(spelling);
  const isOwn = isGeneric || namesThing(spelling, thing);

  return {
    table,
    column,
    spelling,
    aliases: isGeneric
      ? things.flatMap(name => [name, name + spelling])
      : [spelling, ...(isOwn ? [thing] : [])],
    isId,
    isOwn,
    identifies: isId || isOwn || isFirst,
    standing:
      (isKey(column) ? 100 : 0) +
      (isOwn ? 50 - 10 * Math.min(tableWords.length, 3) : 0) +
      Math.log2(isKey(column) ? table.rowCount : column.facts.distinct) +
      (isFirst ? 0.01 : 0),
  };
}

/** For the thing `author`: `author`, `author_id`, `author_name` or `aid`. */
function namesThing(spelling: string, thing: string): boolean {
  return (
    spelling === thing ||
    [thing, thing.charAt(0)].some(
      start =>
        spelling.startsWith(start) &&
        GENERIC_NAMES.has(spelling.slice(start.length)),
    )
  );
}
