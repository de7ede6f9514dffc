import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Mark,
  ProBadge,
  Row,
  RowGroup,
  Screen,
  Stack,
  useToast,
} from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useWatched } from '../../hooks/useWatched';
import { DownloadedModel } from './components/DownloadedModel';
import { ServerForm } from './components/ServerForm';
import { SystemModel } from './components/SystemModel';

const KINDS = [
  { kind: 'system', icon: 'cellphone', tone: 'primary' },
  { kind: 'downloaded', icon: 'tray-arrow-down', tone: 'violet' },
  { kind: 'server', icon: 'server-network', tone: 'success' },
] as const;

export function ModelSettingsScreen() {
  const { t } = useTranslation();
  const { models } = useServices();
  const toast = useToast();
  const chosen = useWatched(models.config).kind;

  return (
    <Screen title={t('models.title')} width="form">
      <Stack role="radiogroup" aria-label={t('models.group')}>
        <RowGroup footnote={t('models.intro')}>
          {KINDS.map(({ kind, ...look }) => (
            <Row
              {...look}
              key={kind}
              role="radio"
              aria-checked={kind === chosen}
              label={t(`models.kind.${kind}`)}
              description={t(`models.about.${kind}`)}
              trailing={
                <>
                  {kind === 'downloaded' && <ProBadge feature="model" />}
                  <Mark kind="radio" checked={kind === chosen} />
                </>
              }
              onPress={() => models.choose(kind).catch(toast.error)}
            />
          ))}
        </RowGroup>
      </Stack>

      {chosen === 'system' && <SystemModel />}
      {chosen === 'downloaded' && <DownloadedModel />}

      {/* Hidden and not unmounted, so that a look at another model loses no typing. */}
      <Stack gap="md" style={chosen !== 'server' && styles.hidden}>
        <ServerForm />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
