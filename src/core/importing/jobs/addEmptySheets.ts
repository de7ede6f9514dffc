import type { ImportRecipe, Sheet } from '../../../ports/records/sheet';
import type { Change } from '../../../ports/SheetStore';
import { newId } from '../../common/ids';
import type { Library } from '../../library/Library';
import { uniqueName } from '../../library/names';
import type { NewSheet } from '../../library/records';

export interface EmptySheet {
  fields: NewSheet;
  recipe: Omit<ImportRecipe, 'sheetId' | 'next' | 'columns'>;
}

/** Adds sheets to one folder together, so that a kill never loses a workbook's later tabs. */
export function addEmptySheets(
  library: Library,
  empty: EmptySheet[],
  newFolderName?: string,
): Promise<Sheet[]> {
  const beside = newFolderName
    ? []
    : library.sheetsIn(empty[0].fields.folderId);
  const taken = beside.map(sheet => sheet.name);
  const sheets: NewSheet[] = [];
  const recipes: Change[] = [];

  for (const { fields, recipe } of empty) {
    const id = fields.id ?? newId();
    const name = uniqueName(fields.name, taken);
    const columns = recipe.plan.columns ?? [];

    taken.push(name);
    sheets.push({ ...fields, id, name });
    recipes.push({
      put: 'importRecipes',
      record: { ...recipe, sheetId: id, next: null, columns },
    });
  }

  return library.addSheets(sheets, recipes, newFolderName);
}
