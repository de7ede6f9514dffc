import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components';
import { formatSize } from '../../../core/common/format';
import type { SharedSheet } from '../../../core/sharing/copies/wire';

interface SheetSummaryProps extends Partial<ComponentProps<typeof ListCard>> {
  sheet: SharedSheet;
}

export function SheetSummary({ sheet, ...props }: SheetSummaryProps) {
  const { t } = useTranslation();

  return (
    <ListCard
      icon="table-large"
      title={sheet.name}
      figure={t('common.rows', { count: sheet.rowCount })}
      subtitle={formatSize(sheet.byteSize)}
      {...props}
    />
  );
}
