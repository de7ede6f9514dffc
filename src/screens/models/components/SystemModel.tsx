import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  Skeleton,
  Switch,
  Text,
  useToast,
} from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useQuery } from '../../../hooks/useQuery';
import { useWatched } from '../../../hooks/useWatched';
import { sizes } from '../../../theme';

export function SystemModel() {
  const { t } = useTranslation();
  const { models, ports } = useServices();
  const toast = useToast();
  const { agreedToUsageReports } = useWatched(models.config);
  const { name, reportsUsage } = ports.models.system;

  if (!reportsUsage) {
    return <Status />;
  }

  return (
    <>
      <Card>
        <Switch
          label={t('models.system.allow', { name })}
          checked={agreedToUsageReports}
          onChange={agreed =>
            models.agreeToUsageReports(agreed).catch(toast.error)
          }
        />
        <Text variant="caption" tone="secondary">
          {t('models.system.usageReports')}
        </Text>
      </Card>
      {agreedToUsageReports && <Status />}
    </>
  );
}

function Status() {
  const { t } = useTranslation();
  const { models, ports } = useServices();
  const toast = useToast();
  const [isInstalling, setInstalling] = useState(false);

  const check = useQuery(useCallback(() => models.systemStatus(), [models]));
  const status = check.data ?? 'unsupportedDevice';
  const { system } = ports.models;
  const { name } = system;

  async function install(): Promise<void> {
    setInstalling(true);
    await system.install?.().catch(toast.error);
    setInstalling(false);
    check.retry();
  }

  if (check.loading) {
    return <Skeleton height={sizes.target} />;
  }

  return (
    <>
      <Banner
        tone={status === 'ready' ? 'success' : 'warning'}
        message={t(`models.system.${status}`, { name })}
      />

      {status === 'notInstalled' && (
        <Button
          label={t('models.system.install', { name })}
          loading={isInstalling}
          onPress={install}
        />
      )}
      {(status === 'installing' || status === 'switchedOff') && (
        <Button
          variant="soft"
          label={t('models.system.checkAgain')}
          onPress={check.retry}
        />
      )}
    </>
  );
}
