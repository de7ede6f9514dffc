import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Banner, BottomSheet, Row } from '../../components';
import type { ImportJob } from '../../core/importing/Importer';

export function SkippedFiles({
  job: { name, skipped },
}: {
  job: Pick<ImportJob, 'name' | 'skipped'>;
}) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const summary = t('library.activity.skipped', { count: skipped.length });

  return (
    <>
      <Banner
        tone="warning"
        message={summary}
        action={{
          label: t('library.activity.skippedWhy'),
          onPress: () => setOpen(true),
        }}
      />
      <BottomSheet
        visible={open}
        scroll={false}
        title={summary}
        subtitle={name}
        onClose={() => setOpen(false)}
      >
        <FlatList
          data={skipped}
          renderItem={({ item }) => (
            <Row
              icon="file-cancel-outline"
              tone="neutral"
              label={item.name}
              description={item.reason}
            />
          )}
        />
      </BottomSheet>
    </>
  );
}
