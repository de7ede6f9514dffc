import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Icon, ListCard, Screen } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useQuery } from '../../hooks/useQuery';
import { useRouteParams } from '../../navigation/hooks';
import { NameList } from './NameList';
import { PROVIDER_LOOKS } from './providerLooks';
import { useCloudNavigation, useReturnOnRefusal } from './useCloudNavigation';

export function CloudBucketsScreen() {
  const { t } = useTranslation();
  const { cloud } = useServices();
  const { connectionId: id } = useRouteParams<'CloudBuckets'>();
  const { browse, edit } = useCloudNavigation();
  const [{ label, provider }] = useState(() => cloud.connections.get(id));

  const buckets = useQuery(
    useCallback(
      (signal: AbortSignal) => cloud.listBuckets(id, signal),
      [cloud, id],
    ),
  );
  useReturnOnRefusal(id, buckets.error);

  return (
    <Screen
      title={label}
      subtitle={t(`cloud.providers.${provider}`)}
      scroll={false}
    >
      <NameList
        {...buckets}
        items={(buckets.data ?? []).map(name => ({ key: name, name }))}
        filterLabel={t('cloud.buckets.filter')}
        renderItem={({ name }) => (
          <ListCard
            icon="pail-outline"
            tone={PROVIDER_LOOKS[provider].tone}
            title={name}
            trailing={<Icon name="chevron-right" tone="secondary" />}
            onPress={() => browse({ id, bucket: name })}
          />
        )}
        empty={
          <EmptyState
            icon="pail-outline"
            title={t('cloud.buckets.none')}
            message={t('cloud.buckets.noneHint')}
            action={{
              label: t('cloud.buckets.editConnection'),
              onPress: () => edit(id, 'replace'),
            }}
          />
        }
      />
    </Screen>
  );
}
