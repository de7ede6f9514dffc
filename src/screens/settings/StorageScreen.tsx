import { sum } from 'd3-array';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  Card,
  EmptyState,
  ErrorState,
  IconButton,
  List,
  ListCard,
  ProgressBar,
  Screen,
  SkeletonList,
  Text,
} from '../../components';
import { useServices } from '../../context/ServicesContext';
import { formatSize } from '../../core/common/format';
import { useQuery } from '../../hooks/useQuery';
import { useAppSelector } from '../../redux/store';
import { spacing } from '../../theme';
import { useLibraryActions } from '../library/useLibraryActions';
import { measureStorage } from './measureStorage';

export function StorageScreen() {
  const { t } = useTranslation();
  const services = useServices();

  // A sheet that is still importing joins the list once its size is settled.
  const sheetIds = useAppSelector(
    state =>
      state.library.sheets
        .filter(sheet => sheet.status !== 'importing')
        .map(sheet => sheet.id),
    shallowEqual,
  );
  const { data, error, retry } = useQuery(
    useCallback(
      (signal: AbortSignal) => measureStorage(services, sheetIds, signal),
      [services, sheetIds],
    ),
  );

  function content() {
    if (sheetIds.length === 0) {
      return (
        <EmptyState
          icon="database-outline"
          title={t('settings.storage.emptyTitle')}
          message={t('settings.storage.emptyMessage')}
        />
      );
    }
    if (data) {
      return <Usage {...data} />;
    }
    return error ? (
      <ErrorState error={error} onRetry={retry} />
    ) : (
      <SkeletonList />
    );
  }

  return (
    <Screen
      title={t('settings.storage.title')}
      scroll={!data || sheetIds.length === 0}
    >
      {content()}
    </Screen>
  );
}

function Usage({
  bytesBySheet,
  freeBytes,
}: Awaited<ReturnType<typeof measureStorage>>) {
  const { t } = useTranslation();
  const { deleteSheets } = useLibraryActions();

  const largestFirst = useAppSelector(state => state.library.sheets)
    .filter(sheet => bytesBySheet.has(sheet.id))
    .map(sheet => ({ sheet, bytes: bytesBySheet.get(sheet.id) ?? 0 }))
    .sort((a, b) => b.bytes - a.bytes);
  const used = sum(largestFirst, ({ bytes }) => bytes);

  return (
    <List
      data={largestFirst}
      keyExtractor={({ sheet }) => sheet.id}
      ListHeaderComponent={
        <Card style={styles.summary}>
          <Text tone="secondary">
            <Text variant="title">{formatSize(used)}</Text>{' '}
            {t('settings.storage.used', { count: largestFirst.length })}
          </Text>
          <ProgressBar
            label={t('settings.storage.share')}
            value={Math.max(0.01, used / (used + freeBytes))}
          />
          <Text variant="caption" tone="secondary">
            {t('settings.storage.free', { size: formatSize(freeBytes) })}
          </Text>
        </Card>
      }
      renderItem={({ item: { sheet, bytes } }) => (
        <ListCard
          icon="table-large"
          title={sheet.name}
          figure={formatSize(bytes)}
          subtitle={t('common.rows', { count: sheet.rowCount })}
          accessory={
            <IconButton
              icon="trash-can-outline"
              label={t('settings.storage.delete', { name: sheet.name })}
              onPress={() => deleteSheets([sheet])}
            />
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, marginBottom: spacing.md },
});
