import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { IconTile, Stack, Text } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useQuery } from '../../../hooks/useQuery';
import type { FormulaColumn } from '../../../ports/records/edit';
import { spacing } from '../../../theme';
import { useOpenSheet } from '../../sheet/SheetContext';

interface ColumnPreviewProps {
  column?: FormulaColumn;
  formula: string;
}

const PREVIEW_ROWS = 4;
const TYPING_PAUSE_MS = 300;

/** Names the column being written, and shows what its first rows would hold. */
export function ColumnPreview({ column, formula: typed }: ColumnPreviewProps) {
  const { t } = useTranslation();
  const { editor } = useServices();
  const { sheet, table, rowCount } = useOpenSheet();
  const [formula] = useDebounce(typed, TYPING_PAUSE_MS);

  const preview = useCallback(
    async (signal: AbortSignal) => {
      const range = { start: 0, end: Math.min(PREVIEW_ROWS, rowCount) };
      const rows = await table.sourceRows(range, signal);

      return editor.columns.preview(
        sheet.id,
        { col: column?.col, name: '', formula },
        rows,
        { table, signal },
      );
    },
    [editor, sheet.id, table, rowCount, column, formula],
  );
  // A formula is often refused while half typed. Saving it says why.
  const { data } = useQuery(preview);
  const values = data?.map(({ text }) => text || t('query.blank')).join(' · ');

  return (
    <Stack row gap="sm" style={styles.heading}>
      <IconTile icon="function-variant" tone="violet" size={36} />
      <Stack grow>
        <Text variant="captionStrong" numberOfLines={1}>
          {column?.name ?? t('editing.column.new')}
        </Text>
        <Text
          role="status"
          variant="caption"
          tone="secondary"
          numberOfLines={values ? 1 : 2}
        >
          {values
            ? t('editing.column.preview', { values })
            : t('editing.column.hint')}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.gap, paddingTop: spacing.sm },
});
