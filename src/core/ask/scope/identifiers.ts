import { sqlName } from '../../engine/sql';
import { wordSet } from '../knowledge/words';

/** The words that DuckDB does not take as a bare name. */
export const RESERVED_WORDS = wordSet(`
  all analyse analyze and anti any array as asc asof asymmetric at authorization
  binary both by case cast check collate collation column columns concurrently
  constraint create cross default deferrable desc describe distinct do else end
  except false fetch for foreign freeze from full generated glob group having
  ilike in initially inner intersect into is isnull join lambda lateral leading
  left like limit map natural not notnull null offset on only or order outer
  overlaps pivot pivot_longer pivot_wider placing positional primary qualify
  references returning right select semi show similar some struct summarize
  symmetric table tablesample then to trailing true try_cast union unique unpack
  unpivot using variadic verbose when where window with`);

/** A name in SQL that people and models read: quoted only where it must be. */
export function readableName(name: string): string {
  const isPlain =
    /^[a-z_][a-z0-9_]*$/i.test(name) && !RESERVED_WORDS.has(foldName(name));

  return isPlain ? name : sqlName(name);
}

/** The engine ignores the case of ASCII letters in a name, and of no others. */
export function foldName(name: string): string {
  return name.replace(/[A-Z]+/g, letters => letters.toLowerCase());
}

export function findNamed<T extends { name: string }>(
  items: readonly T[],
  name: string,
): T | undefined {
  const wanted = foldName(name);
  return items.find(item => foldName(item.name) === wanted);
}
