import { useTranslation } from 'react-i18next';
import {
  Banner,
  EmptyState,
  IconButton,
  ListCard,
  LockedState,
  Screen,
  SectionTitle,
  Stack,
  TintedCard,
  TintedCards,
} from '../../components';
import { useServices } from '../../context/ServicesContext';
import { usePlanAllows } from '../../hooks/usePlanAllows';
import { useWatched } from '../../hooks/useWatched';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import { PROVIDER_LOOKS, PROVIDERS } from './providerLooks';
import { useCloudNavigation } from './useCloudNavigation';

const NEED = { feature: 'cloud' } as const;

export function CloudScreen() {
  const { t } = useTranslation();
  const { cloud, plans } = useServices();
  const navigation = useAppNavigation();
  const { folderId } = useRouteParams<'Cloud'>();
  const { browse, edit } = useCloudNavigation();
  const connections = useWatched(cloud.connections.state);

  // On a lapsed plan the connections stay listed, so that they can be removed.
  const withPlan = (action: () => void) => async () => {
    if (await plans.require(NEED)) {
      action();
    }
  };

  return (
    <Screen title={t('cloud.title')}>
      <Stack gap="sm">
        <SectionTitle>{t('cloud.connect')}</SectionTitle>
        <TintedCards>
          {PROVIDERS.map(provider => (
            <TintedCard
              key={provider}
              {...PROVIDER_LOOKS[provider]}
              label={t(`cloud.providers.${provider}`)}
              onPress={withPlan(() =>
                navigation.push('CloudForm', { folderId, provider }),
              )}
            />
          ))}
        </TintedCards>
      </Stack>

      {connections.length === 0 ? (
        <NoConnections />
      ) : (
        <Stack gap="sm">
          <SectionTitle>{t('cloud.connections')}</SectionTitle>
          {connections.map(({ id, provider, label, bucket }) => (
            <ListCard
              key={id}
              {...PROVIDER_LOOKS[provider]}
              title={label}
              subtitle={[t(`cloud.providers.${provider}`), bucket]
                .filter(Boolean)
                .join(' · ')}
              onPress={withPlan(() => browse({ id, bucket }))}
              accessory={
                <IconButton
                  icon="pencil-outline"
                  label={t('cloud.edit', { name: label })}
                  onPress={() => edit(id, 'push')}
                />
              }
            />
          ))}
        </Stack>
      )}

      <Banner
        icon="shield-lock-outline"
        tone="neutral"
        message={t('cloud.keychainNote')}
      />
    </Screen>
  );
}

function NoConnections() {
  const { t } = useTranslation();

  return usePlanAllows(NEED) ? (
    <EmptyState
      icon="cloud-outline"
      title={t('cloud.noConnections')}
      message={t('cloud.noConnectionsHint')}
    />
  ) : (
    <LockedState feature={NEED.feature} />
  );
}
