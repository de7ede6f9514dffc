import { findFunction } from './functions';
import { functionsIn } from './syntax/parseFormula';
import { findReferences } from './syntax/references';

/** Whether sorting all of a range's rows could not change the formula's value. */
export function ignoresOrder(formula: string): boolean {
  return (
    !formula.includes('{') &&
    findReferences(formula).every(({ sheetName }) => sheetName === null) &&
    !functionsIn(formula).some(name => findFunction(name)?.readsOrder)
  );
}
