import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  BottomSheet,
  MenuRow,
  SearchBar,
  Stack,
  Text,
} from '../../../components';
import { columnIcon } from '../../../components/grid/columnIcon';
import type { Column } from '../../../ports/records/sheet';
import { spacing } from '../../../theme';

interface FieldSearchProps {
  columns: Column[];
  onChoose(column: Column): void;
  onClose(): void;
}

export function FieldSearch({ columns, onChoose, onClose }: FieldSearchProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  const wanted = text.trim().toLowerCase();
  const found = columns.filter(({ name }) =>
    name.toLowerCase().includes(wanted),
  );

  return (
    <BottomSheet
      tall
      scroll={false}
      title={t('pivot.fields')}
      onClose={onClose}
    >
      <Stack grow gap="sm" style={styles.body}>
        <SearchBar
          label={t('pivot.searchFields')}
          value={text}
          onChangeText={setText}
        />

        {found.length === 0 && (
          <Text tone="secondary">{t('pivot.noFields')}</Text>
        )}
        <FlashList
          data={found}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item }) => (
            <MenuRow
              icon={columnIcon(item)}
              label={item.name}
              onPress={() => onChoose(item)}
            />
          )}
        />
      </Stack>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.edge },
});
