import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  BottomSheet,
  Button,
  Mark,
  MenuRow,
  Stack,
} from '../../../components';
import { spacing } from '../../../theme';
import type { Shareable } from '../useShareables';

interface SharedPickerProps {
  items: Shareable[];
  onClose(): void;
}

export function SharedPicker({ items, onClose }: SharedPickerProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      title={t('sharing.shared.choose')}
      subtitle={t('sharing.shared.pickerHint')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {items.length === 0 ? (
        <Banner message={t('sharing.shared.emptyLibrary')} />
      ) : (
        <Stack>
          {items.map(item => (
            <Option key={item.id} {...item} />
          ))}
        </Stack>
      )}
    </BottomSheet>
  );
}

function Option({ look, isInFolder, isChosen, isIncluded, choose }: Shareable) {
  const isShared = isChosen || isIncluded;

  return (
    <Stack style={isInFolder && styles.nested}>
      <MenuRow
        {...look}
        role="checkbox"
        aria-checked={isShared}
        disabled={isIncluded}
        trailing={<Mark kind="checkbox" checked={isShared} />}
        onPress={() => choose(!isChosen)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ nested: { paddingLeft: spacing.lg } });
