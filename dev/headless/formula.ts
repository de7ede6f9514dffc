import { UserError } from '../../src/core/common/errors';
import type { TypedInput } from '../../src/core/editing/typedInput';
import type { Services } from '../../src/core/services';
import { importPath } from './importPath';

/** Formulas stand in the file's first sheet, and may name its others. */
export async function formulaCommand(
  services: Services,
  [path, ...formulas]: string[],
) {
  if (formulas.length === 0) {
    throw new UserError('Give at least one formula, such as "=SUM(B:B)".');
  }

  const [sheet] = await importPath(services, path);
  const values = [];

  for (const formula of formulas) {
    values.push(printed(await services.editor.calculate(sheet.id, formula)));
  }
  return values;
}

/** Dates and errors print as their cells show them. */
function printed({ typed, value }: TypedInput): string | number | boolean {
  if (typed.kind === 'bool') {
    return typed.value;
  }
  if (typed.kind !== 'number' || typed.format || typed.written) {
    return value;
  }
  return Number.isInteger(typed.value) ? typed.value : Number(value);
}
