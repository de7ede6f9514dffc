import { useTranslation } from 'react-i18next';
import {
  Badge,
  ProBadge,
  Row,
  RowGroup,
  Screen,
  SectionTitle,
  SegmentedControl,
  Stack,
  Text,
} from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useWatched } from '../../hooks/useWatched';
import { useAppNavigation } from '../../navigation/hooks';
import { themeChosen } from '../../redux/slice/preferencesSlice';
import { useAppDispatch, useAppSelector } from '../../redux/store';
import { describeEntitlement } from '../upgrade/planWords';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const entitlement = useAppSelector(state => state.plan.entitlement);

  return (
    <Screen title={t('settings.title')}>
      <RowGroup title={t('settings.plan')}>
        <Row
          icon="crown-outline"
          tone="warning"
          label={t('settings.planName', {
            tier: t(`plans.tier.${entitlement.tier}`),
          })}
          description={describeEntitlement(entitlement)}
          badge={
            entitlement.tier === 'free' && <Badge label={t('plans.title')} />
          }
          onPress={() => navigate('Upgrade')}
        />
      </RowGroup>

      <Connections />
      <ThemeChooser />

      <RowGroup title={t('settings.device')}>
        <Row
          icon="database-outline"
          label={t('settings.storage.title')}
          description={t('settings.storage.hint')}
          onPress={() => navigate('Storage')}
        />
        <Row
          icon="shield-lock-outline"
          tone="success"
          label={t('settings.privacy.title')}
          description={t('settings.privacy.hint')}
          onPress={() => navigate('Privacy')}
        />
      </RowGroup>

      <RowGroup title={t('settings.about')}>
        <Row
          icon="book-open-page-variant-outline"
          tone="neutral"
          label={t('guide.title')}
          description={t('library.add.guideHint')}
          onPress={() => navigate('Guide')}
        />
        <Row
          icon="scale-balance"
          tone="neutral"
          label={t('settings.licences.title')}
          description={t('settings.licences.hint')}
          onPress={() => navigate('Licences')}
        />
      </RowGroup>

      <Text variant="caption" tone="secondary" align="center">
        {t('settings.promise')}
      </Text>
    </Screen>
  );
}

function Connections() {
  const { t } = useTranslation();
  const { plans, sharing } = useServices();
  const { navigate } = useAppNavigation();
  const isSharing = useWatched(sharing.session.state).enabled;

  return (
    <RowGroup title={t('settings.connections')}>
      <Row
        icon="creation"
        tone="ask"
        label={t('settings.model')}
        description={t('settings.modelHint')}
        onPress={() => navigate('ModelSettings')}
      />
      <Row
        icon="access-point-network"
        tone="violet"
        label={t('settings.sharing')}
        description={t('settings.sharingHint')}
        badge={
          isSharing ? (
            <Badge tone="success" label={t('sharing.on')} />
          ) : (
            <ProBadge feature="sharing" />
          )
        }
        onPress={async () =>
          (await plans.require({ feature: 'sharing' })) && navigate('Sharing')
        }
      />
      <Row
        icon="cloud-outline"
        label={t('settings.cloud')}
        description={t('settings.cloudHint')}
        badge={<ProBadge feature="cloud" />}
        onPress={async () =>
          (await plans.require({ feature: 'cloud' })) &&
          navigate('Cloud', { folderId: null })
        }
      />
    </RowGroup>
  );
}

function ThemeChooser() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const theme = useAppSelector(state => state.preferences.theme);

  return (
    <Stack gap="sm">
      <SectionTitle>{t('settings.theme.title')}</SectionTitle>
      <SegmentedControl
        label={t('settings.theme.title')}
        options={[
          {
            value: 'system',
            icon: 'cellphone',
            label: t('settings.theme.system'),
          },
          {
            value: 'light',
            icon: 'white-balance-sunny',
            label: t('settings.theme.light'),
          },
          {
            value: 'dark',
            icon: 'weather-night',
            label: t('settings.theme.dark'),
          },
        ]}
        value={theme}
        onChange={choice => dispatch(themeChosen(choice))}
      />
    </Stack>
  );
}
