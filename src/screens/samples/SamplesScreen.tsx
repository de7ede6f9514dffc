import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button, Screen, Text } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { formatSize } from '../../core/common/format';
import { downloadSize, findSample } from '../../core/samples/catalog';
import { useSelection } from '../../hooks/useSelection';
import { useRouteParams } from '../../navigation/hooks';
import type { SampleDataset } from '../../ports/SampleDataset';
import { useAppSelector } from '../../redux/store';
import { RecentActivity } from '../importing/RecentActivity';
import { useRemoteImport } from '../importing/useRemoteImport';
import { SampleCard } from './SampleCard';

export function SamplesScreen() {
  const { t } = useTranslation();
  const { samples } = useServices().ports;
  const { folderId, selected } = useRouteParams<'Samples'>();
  const { importSamples, show } = useRemoteImport(folderId);
  const sheets = useAppSelector(state => state.library.sheets);
  const selection = useSelection(selected ? [selected] : []);
  const scroll = useRef<ScrollView>(null);

  const chosen = samples.filter(({ id }) => selection.ids.has(id));
  const isSelecting = chosen.length > 0;

  function download(wanted: SampleDataset[]): void {
    selection.select([]);
    scroll.current?.scrollTo({ y: 0 });
    void importSamples(wanted);
  }

  function open(sample: SampleDataset): void {
    const place = findSample(sample, sheets);

    if (place) {
      show({ sheetIds: [place.sheetId], newFolderId: place.folderId });
    } else {
      download([sample]);
    }
  }

  const downloadButton = (
    <Button
      icon="tray-arrow-down"
      label={t('downloads.samples.download', {
        count: chosen.length,
        size: formatSize(downloadSize(chosen)),
      })}
      onPress={() => download(chosen)}
    />
  );

  return (
    <Screen
      title={t('downloads.samples.title')}
      width="form"
      scrollRef={scroll}
      footer={isSelecting && downloadButton}
    >
      <RecentActivity />
      <Text tone="secondary">{t('downloads.samples.intro')}</Text>

      {samples.map(sample => (
        <SampleCard
          key={sample.id}
          sample={sample}
          selected={selection.ids.has(sample.id)}
          isInLibrary={!!findSample(sample, sheets)}
          onToggle={() => selection.toggle(sample.id)}
          onPress={() =>
            isSelecting ? selection.toggle(sample.id) : open(sample)
          }
        />
      ))}
    </Screen>
  );
}
