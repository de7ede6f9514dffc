import { sqlTextList } from '../../engine/sql';

/** How each known key is found in a record's `keys`. Positions count from 1. */
export interface KeyLookup {
  /** Nested projections that the other two members read. */
  projections: string[];
  /** The key's position in `keys`, from its position among the known keys. */
  getPositionSql(knownPosition: number): string;
  /** How many different known keys the record has. */
  matchCountSql: string;
}

/** Keys nearly always come in the same order, which saves the search. */
export function buildDenseLookup(knownKeys: string[]): KeyLookup {
  const known = `${sqlTextList(knownKeys)}::VARCHAR[]`;

  return {
    projections: [
      `CASE WHEN keys = ${known} THEN [${knownKeys.map((_, index) => index + 1)}]
      ELSE list_transform(${known}, lambda name: list_position(keys, name))
      END AS positions`,
    ],
    getPositionSql: knownPosition => `positions[${knownPosition}]`,
    matchCountSql: 'list_count(positions)',
  };
}

/** Builds a list as long as the record's keys, not as long as `knownKeys`. */
export function buildSparseLookup(knownKeys: string[]): KeyLookup {
  return {
    projections: [
      // Inside the lambda, the engine would build this list again for every key.
      `${sqlTextList(knownKeys)}::VARCHAR[] AS known_keys`,
      'list_transform(keys, lambda name: list_position(known_keys, name)) AS known_positions',
    ],
    getPositionSql: knownPosition =>
      `list_position(known_positions, ${knownPosition})`,
    matchCountSql: 'list_unique(known_positions)',
  };
}
