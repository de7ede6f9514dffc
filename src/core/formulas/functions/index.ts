import { AGGREGATES } from './aggregates';
import { CONDITIONAL } from './conditional';
import { DATES } from './dates';
import type { FunctionDefinition } from './define';
import { LOGIC } from './logic';
import { LOOKUP } from './lookup';
import { MATH } from './math';
import { RANKED } from './ranked';
import { TEXTS } from './text';
import { TEXT_FORMAT } from './textFormat';
import { TEXT_SEARCH } from './textSearch';
import { WEEKS } from './weeks';

/** Every function by name, in the order in which they are suggested. */
export const FUNCTIONS: ReadonlyMap<string, FunctionDefinition> = new Map(
  Object.entries({
    ...AGGREGATES,
    ...CONDITIONAL,
    ...LOGIC,
    ...LOOKUP,
    ...MATH,
    ...TEXT_FORMAT,
    ...TEXTS,
    ...TEXT_SEARCH,
    ...DATES,
    ...WEEKS,
    ...RANKED,
  }),
);

const OLDER_NAMES = new Map([
  ['MODE', 'MODE.SNGL'],
  ['PERCENTILE', 'PERCENTILE.INC'],
  ['QUARTILE', 'QUARTILE.INC'],
  ['RANK', 'RANK.EQ'],
  ['STDEV', 'STDEV.S'],
  ['STDEVP', 'STDEV.P'],
  ['VAR', 'VAR.S'],
  ['VARP', 'VAR.P'],
]);

export function findFunction(name: string): FunctionDefinition | undefined {
  return FUNCTIONS.get(OLDER_NAMES.get(name) ?? name);
}
