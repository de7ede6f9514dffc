import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { findSample } from '../../core/samples/catalog';
import { useAppNavigation } from '../../navigation/hooks';
import { useAppSelector } from '../../redux/store';
import { useAskFolder } from '../folder/useAskFolder';

/** Leads to Ask on the taxi sample, or to its download if it is not here yet. */
export function TrySampleButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const askFolder = useAskFolder();

  const taxi = useServices().ports.samples.find(({ id }) => id === 'taxi');
  const folderId = useAppSelector(
    state => taxi && findSample(taxi, state.library.sheets)?.folderId,
  );

  return folderId ? (
    <Button
      flex={1}
      tone="ask"
      icon="creation"
      label={t('guide.askSample')}
      onPress={() => askFolder(folderId)}
    />
  ) : (
    <Button
      flex={1}
      label={t('guide.getSample')}
      onPress={() =>
        navigation.navigate('Samples', { folderId: null, selected: 'taxi' })
      }
    />
  );
}
