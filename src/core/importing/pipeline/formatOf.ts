import type { ImportRecipe } from '../../../ports/records/sheet';
import { t } from '../../../i18n';
import { UserError } from '../../common/errors';
import type { Format } from '../Format';
import { FORMATS } from '../formats';

export function formatOf(recipe: ImportRecipe): Format {
  const format = FORMATS.find(({ name }) => name === recipe.format);
  if (!format) {
    throw new UserError(t('importing.noSource'));
  }
  return format;
}
