import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LockedState, Screen, SkeletonList } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { usePlanAllows } from '../../hooks/usePlanAllows';
import { useQuery } from '../../hooks/useQuery';
import { useWatched } from '../../hooks/useWatched';
import { DeviceForm } from './components/DeviceForm';
import { DeviceSheets } from './components/DeviceSheets';

export function ConnectDeviceScreen() {
  const { t } = useTranslation();
  const { otherDevice } = useServices().sharing;
  const isAllowed = usePlanAllows({ feature: 'sharing' });

  const { loading } = useQuery(otherDevice.recall);
  const link = useWatched(otherDevice.link);
  const [initialAddress, setInitialAddress] = useState('');

  if (loading || !isAllowed) {
    return (
      <Screen title={t('sharing.connect.title')} width="form">
        {isAllowed ? <SkeletonList /> : <LockedState feature="sharing" />}
      </Screen>
    );
  }

  return link ? (
    <DeviceSheets link={link} onPairAgain={setInitialAddress} />
  ) : (
    <DeviceForm initialAddress={initialAddress} />
  );
}
