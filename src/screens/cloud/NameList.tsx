import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  ErrorState,
  List,
  SearchBar,
  SkeletonList,
  Stack,
  Text,
} from '../../components';
import { formatCount } from '../../core/common/format';
import { spacing } from '../../theme';

interface Props<Item> {
  items: Item[];
  loading: boolean;
  error: unknown;
  retry(): void;
  /** Given while the provider has more pages. */
  loadMore?(): void;
  filterLabel: string;
  empty: ReactNode;
  renderItem(item: Item): ReactElement;
}

/** Buckets or objects, with a filter, paging and every state of loading. */
export function NameList<Item extends { key: string; name: string }>(
  props: Props<Item>,
) {
  const { items, loading, error, retry, loadMore } = props;
  const { t } = useTranslation();
  const [filter, setFilter] = useState('');

  const wanted = filter.trim().toLowerCase();
  const shown = items.filter(({ name }) => name.toLowerCase().includes(wanted));

  function ending(): ReactNode {
    if (error) {
      return <ErrorState error={error} onRetry={retry} />;
    }
    if (loading) {
      return <SkeletonList />;
    }
    if (loadMore) {
      return (
        <>
          <Text variant="caption" tone="secondary" align="center">
            {t('cloud.objects.loaded', { total: formatCount(items.length) })}
          </Text>
          <Button
            variant="soft"
            label={t('cloud.objects.more')}
            onPress={loadMore}
          />
        </>
      );
    }
    if (items.length === 0) {
      return props.empty;
    }
    return (
      shown.length === 0 && (
        <EmptyState
          icon="magnify"
          title={t('cloud.objects.noMatch')}
          message={t('cloud.objects.noMatchHint')}
        />
      )
    );
  }

  return (
    <List
      data={shown}
      keyExtractor={item => item.key}
      renderItem={({ item }) => props.renderItem(item)}
      // A filter that matches little would otherwise page through the whole bucket.
      onEndReached={wanted ? undefined : loadMore}
      ListHeaderComponent={
        <Stack style={styles.header}>
          <SearchBar
            label={props.filterLabel}
            value={filter}
            onChangeText={setFilter}
          />
        </Stack>
      }
      ListFooterComponent={
        <Stack gap="sm" style={shown.length > 0 && styles.footer}>
          {ending()}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.gap },
  footer: { paddingTop: spacing.sm },
});
