import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Skeleton, useToast } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useQuery } from '../../../hooks/useQuery';
import { sizes } from '../../../theme';

export function SystemModel() {
  const { t } = useTranslation();
  const { system } = useServices().ports.models;
  const toast = useToast();
  const [isInstalling, setInstalling] = useState(false);

  const check = useQuery(useCallback(() => system.status(), [system]));
  const status = check.data ?? 'unsupportedDevice';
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
