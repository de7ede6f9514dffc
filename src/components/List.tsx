import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useBottomClearance } from '../navigation/hooks';
import { spacing } from '../theme';

const PADDING = { paddingHorizontal: spacing.md, paddingTop: spacing.sm };

/** A virtualised list of cards that fills a `<Screen scroll={false}>`. */
export function List<Item>(props: FlashListProps<Item>) {
  const clearance = useBottomClearance();

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // Rows added at the top should come into view, not be scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={{ ...PADDING, ...clearance }}
      {...props}
    />
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({ separator: { height: spacing.sm } });
