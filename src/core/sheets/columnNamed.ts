import { t } from '../../i18n';
import type { Column } from '../../ports/records/sheet';
import { UserError } from '../common/errors';

export function columnNamed(columns: Column[], name: string): Column {
  const wanted = name.toLowerCase();
  const column = columns.find(other => other.name.toLowerCase() === wanted);

  if (!column) {
    throw new UserError(t('query.noSuchColumn', { name }));
  }
  return column;
}
