import type { ScopeColumn } from '../scope/Scope';
import { stemsOf, wordSet } from './words';

const IDENTIFYING = wordSet(`
  id key code no nr num number ref reference uuid guid sku isbn zip zipcode
  postcode phone account index`);

/** Numbers that place or classify a row, and are meaningless when added up. */
const NOT_QUANTITIES = wordSet(`
  year month day week weekday quarter hour date time timestamp epoch status type
  class category flag level rank order version port pid line lat latitude lon
  lng longitude coord x y district ward precinct`);

const ENDS_LIKE_AN_ID = /(^|[^aeiou]|[^v]o|e|[^q]u)id$/;
const WORDS_ENDING_IN_ID = wordSet('acid bid grid humid hybrid solid valid');

// A lookup sheet with a few repeated entries is still a lookup sheet.
const LEAST_KEY_SHARE = 0.9;

export function hasIdName(column: ScopeColumn): boolean {
  const last = stemsOf(column.name).at(-1) ?? '';

  return (
    IDENTIFYING.has(last) ||
    (ENDS_LIKE_AN_ID.test(last) && !WORDS_ENDING_IN_ID.has(last))
  );
}

export function isKey({ facts }: ScopeColumn): boolean {
  return facts.filled > 0 && facts.distinct >= facts.filled * LEAST_KEY_SHARE;
}

/** A number that it makes sense to add up or average. */
export function isQuantity(column: ScopeColumn): boolean {
  const last = stemsOf(column.name).at(-1) ?? '';

  return (
    column.type === 'number' && !hasIdName(column) && !NOT_QUANTITIES.has(last)
  );
}
