import { useTranslation } from 'react-i18next';
import { HeroCard, LockedState, Row, RowGroup, Screen } from '../../components';
import { usePlanAllows } from '../../hooks/usePlanAllows';
import { useAppNavigation } from '../../navigation/hooks';
import { PairedDevices } from './components/PairedDevices';
import { PairingCard } from './components/PairingCard';
import { SharedItems } from './components/SharedItems';
import { SharingSwitch } from './components/SharingSwitch';
import { useShareSession } from './useShareSession';

export function SharingScreen() {
  const { t } = useTranslation();
  const isAllowed = usePlanAllows({ feature: 'sharing' });

  return (
    <Screen title={t('sharing.title')} width="form">
      {isAllowed ? <Sections /> : <LockedState feature="sharing" />}
    </Screen>
  );
}

function Sections() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { enabled } = useShareSession();

  return (
    <>
      <SharingSwitch />

      {enabled ? (
        <PairingCard />
      ) : (
        <HeroCard
          icon="access-point-network"
          title={t('sharing.heroTitle')}
          message={t('sharing.heroMessage')}
        />
      )}

      {enabled && <PairedDevices />}
      <SharedItems />

      <RowGroup>
        <Row
          icon="cellphone-link"
          tone="success"
          label={t('sharing.connect.title')}
          description={t('sharing.connect.hint')}
          onPress={() => navigate('ConnectDevice')}
        />
      </RowGroup>
    </>
  );
}
