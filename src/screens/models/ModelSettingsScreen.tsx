import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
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
import { ServerButtons, ServerFields } from './components/ServerForm';
import { SystemModel } from './components/SystemModel';
import { useServerForm } from './useServerForm';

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
  const isServer = chosen === 'server';

  const server = useServerForm();
  const scroller = useRef<ScrollView>(null);
  const testResult = server.listed.error ?? server.listed.data;

  useEffect(() => {
    if (testResult) {
      scroller.current?.scrollToEnd();
    }
  }, [testResult]);

  return (
    <Screen
      title={t('models.title')}
      width="form"
      scrollRef={scroller}
      footer={isServer && <ServerButtons {...server} />}
    >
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
      {isServer && <ServerFields {...server} />}
    </Screen>
  );
}
