import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Spinner, Text } from '../../../components';
import { FeedFailure } from '../../../components/grid/TableGrid';
import { useServices } from '../../../context/ServicesContext';
import { useQuery } from '../../../hooks/useQuery';
import type { View } from '../../../ports/records/view';
import { useOpenSheet } from '../SheetContext';
import { ActionRows, type MenuAction } from './ActionRows';
import { describeFlag } from './describeFlag';

const MOST_LISTED = 50;
const FLAGGED: View = { sort: [], filters: [{ kind: 'flagged' }] };

export function FlaggedPanel() {
  const { t } = useTranslation();
  const { sheets } = useServices();
  const { sheet, view, setView, isPartial, revealSourceRow, closePanel } =
    useOpenSheet();

  const {
    data: rows = [],
    error,
    loading,
    retry,
  } = useQuery(
    useCallback(
      async (signal: AbortSignal) => {
        const table = await sheets.open(sheet.id, FLAGGED);
        const range = { start: 0, end: MOST_LISTED, columns: [] };
        return table.page(range, signal).finally(() => table.close());
      },
      [sheets, sheet.id],
    ),
  );

  const actions = rows.map((row): MenuAction => {
    const { title, message } = describeFlag(row);
    return {
      icon: 'flag-outline',
      tone: 'warning',
      label: title,
      description: message,
      onPress: () => revealSourceRow(row.sourceRow),
    };
  });

  function showOnly() {
    setView({ ...view, filters: FLAGGED.filters });
    closePanel();
  }

  return (
    <BottomSheet
      title={t('sheet.flagged.count', { count: sheet.flaggedCount })}
      subtitle={t(isPartial ? 'sheet.partial' : 'sheet.flagged.hint')}
      footer={
        <Button
          icon="filter-outline"
          label={t('sheet.flagged.showOnly')}
          onPress={showOnly}
        />
      }
      onClose={closePanel}
    >
      {loading && <Spinner />}
      {!!error && <FeedFailure error={error} onRetry={retry} />}
      <ActionRows actions={actions} onClose={closePanel} />
      {rows.length > 0 && sheet.flaggedCount > rows.length && (
        <Text variant="caption" tone="secondary">
          {t('sheet.flagged.more', { listed: rows.length })}
        </Text>
      )}
    </BottomSheet>
  );
}
