import type { ScopeTable } from '../scope/Scope';
import { linkEnds, type LinkEnd } from './linkEnds';
import { isKey } from './roles';
import { stemsOf } from './words';

/** How strongly two columns' names say that they hold the same thing. */
export enum NameMatch {
  None,
  /** `tx_cust_id` and `crm_cust_id` */
  SharedEnding,
  /** `PULocationID` and `LocationID` */
  Qualified,
  /** `customer_id` and `customer_id`, or `id` in the sheet `customers` */
  Same,
}

export interface LinkCandidate {
  from: LinkEnd;
  to: LinkEnd;
  match: NameMatch;
}

const LEAST_ALIAS_LENGTH = 4;
const LEAST_SHARED_ENDING = 6;
const LEAST_UNNAMED_VALUES = 3;

/** The pairs of columns whose values are worth comparing. */
export function linkCandidates(tables: ScopeTable[]): LinkCandidate[] {
  const ends = linkEnds(tables);

  return ends.flatMap((to, rank) =>
    canBeTarget(to)
      ? ends
          .slice(rank + 1)
          .filter(from => from.table !== to.table)
          .map(from => ({ from, to, match: matchNames(from, to) }))
          .filter(isPlausible)
      : [],
  );
}

/** Numbers and dates are often unique by chance, but text such as an email is not. */
function canBeTarget({ column, isId, identifies }: LinkEnd): boolean {
  return isId || (isKey(column) && (identifies || column.type === 'text'));
}

function matchNames(from: LinkEnd, to: LinkEnd): NameMatch {
  const endsWithAlias = (alias: string) =>
    alias.length >= LEAST_ALIAS_LENGTH && from.spelling.endsWith(alias);

  if (to.aliases.includes(from.spelling)) {
    return NameMatch.Same;
  }
  if (to.aliases.some(endsWithAlias)) {
    return NameMatch.Qualified;
  }

  // `location_id` and `station_id` share letters, but not a word.
  const sharesEnding =
    to.isId &&
    to.spelling.length >= LEAST_SHARED_ENDING &&
    from.spelling.endsWith(to.spelling.slice(-LEAST_SHARED_ENDING)) &&
    stemsOf(from.column.name).at(-2) === stemsOf(to.column.name).at(-2);

  return sharesEnding ? NameMatch.SharedEnding : NameMatch.None;
}

function isPlausible({ from, to, match }: LinkCandidate): boolean {
  const { name, type } = from.column;
  const isTally = type === 'number' && !from.isId && /[^su]s$/i.test(name);

  if (isTally || (type === 'date') !== (to.column.type === 'date')) {
    return false;
  }
  if (match === NameMatch.Same) {
    return true;
  }

  const isOwnKey = from.isOwn && from.isId && isKey(from.column);

  return (
    isKey(to.column) &&
    !isOwnKey &&
    (match !== NameMatch.None || valuesCouldTell(from, to))
  );
}

/** Dates and counting numbers turn up in any sheet, so they prove nothing. */
function valuesCouldTell(from: LinkEnd, to: LinkEnd): boolean {
  const { type, facts } = from.column;
  const lengths = [facts.meanLength, to.column.facts.meanLength];

  const isSparseId =
    from.isId && to.isId && 10 ** facts.meanLength > 100 * to.table.rowCount;

  return (
    (type === 'text' || isSparseId) &&
    type === to.column.type &&
    facts.distinct >= LEAST_UNNAMED_VALUES &&
    Math.max(...lengths) <= 1.5 * Math.min(...lengths)
  );
}
