import { useTranslation } from 'react-i18next';
import { BottomSheet, Stack } from '../../../components';
import type { Column } from '../../../ports/records/sheet';
import { ColumnList, ColumnRow } from '../../sheet/panels/ColumnList';

interface TotalChooserProps {
  columns: Column[];
  onChoose(column: number): void;
  onClose(): void;
}

const SHORT_LIST = 8;

/** What AutoSum asks when no cell is selected. */
export function TotalChooser({
  columns,
  onChoose,
  onClose,
}: TotalChooserProps) {
  const { t } = useTranslation();
  const isLong = columns.length > SHORT_LIST;

  const row = (column: Column) => (
    <ColumnRow
      key={column.index}
      column={column}
      onPress={() => onChoose(column.index)}
    />
  );

  return (
    <BottomSheet
      title={t('editing.autoSum.title')}
      subtitle={t('editing.autoSum.subtitle')}
      tall={isLong}
      scroll={!isLong}
      onClose={onClose}
    >
      {isLong ? (
        <ColumnList columns={columns} renderColumn={row} />
      ) : (
        <Stack>{columns.map(row)}</Stack>
      )}
    </BottomSheet>
  );
}
