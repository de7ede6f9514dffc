import type { Column, ColumnType } from '../../ports/records/sheet';
import type { IconName } from '../Icon';

const TYPE_ICONS: Record<ColumnType, IconName> = {
  text: 'format-text',
  number: 'pound',
  date: 'calendar-blank-outline',
  bool: 'checkbox-marked-outline',
};

export function columnIcon(column: Column): IconName {
  return column.isFileColumn ? 'file-outline' : TYPE_ICONS[column.type];
}
