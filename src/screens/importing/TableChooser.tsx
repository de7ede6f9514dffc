import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { BottomSheet, Button, Checkbox, Text } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { formatSize } from '../../core/common/format';
import type { ImportJob } from '../../core/importing/Importer';
import { useSelection } from '../../hooks/useSelection';
import { spacing } from '../../theme';

/** Asks which of an archive's tables to import. */
export function TableChooser({ job }: { job: ImportJob }) {
  const { t } = useTranslation();
  const { imports } = useServices();
  const [open, setOpen] = useState(true);

  const tables = job.choices ?? [];
  const names = tables.map(table => table.name);
  const { ids, select, toggle } = useSelection(names);
  const chosen = names.filter(name => ids.has(name));

  return (
    <>
      <Button
        compact
        variant="soft"
        label={t('library.activity.choose')}
        onPress={() => setOpen(true)}
      />
      <BottomSheet
        visible={open}
        scroll={false}
        title={t('library.activity.choose')}
        subtitle={job.name}
        onClose={() => setOpen(false)}
        footer={
          <Button
            label={t('library.activity.importChosen', { count: chosen.length })}
            disabled={chosen.length === 0}
            onPress={() => imports.choose(job.id, chosen)}
          />
        }
      >
        <FlatList
          data={tables}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Checkbox
              label={t('library.activity.chooseAll', { count: names.length })}
              checked={
                chosen.length === names.length || (chosen.length > 0 && 'mixed')
              }
              onChange={all => select(all ? names : [])}
            />
          }
          renderItem={({ item }) => (
            <Checkbox
              label={item.name}
              checked={ids.has(item.name)}
              onChange={() => toggle(item.name)}
              trailing={
                <Text variant="caption" tone="secondary">
                  {formatSize(item.size)}
                </Text>
              }
            />
          )}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.edge, paddingBottom: spacing.sm },
});
