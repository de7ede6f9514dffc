import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';
import type { CellPosition } from '../../../components/grid/types';
import { useOpenSheet } from '../SheetContext';

/** At the end of the formula bar, for the selected cell. */
export function CellButtons({ cell }: { cell: CellPosition }) {
  const { t } = useTranslation();
  const { rowCount, openPanel } = useOpenSheet();

  return (
    <>
      {cell.row < rowCount && (
        <IconButton
          icon="card-text-outline"
          label={t('sheet.row.open')}
          onPress={() => openPanel({ kind: 'row', row: cell.row })}
        />
      )}
      <IconButton
        icon="dots-vertical"
        label={t('sheet.cell.menu')}
        onPress={() => openPanel({ kind: 'cell', cell })}
      />
    </>
  );
}
