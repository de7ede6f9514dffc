import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { useBottomClearance } from '../navigation/hooks';
import { spacing } from '../theme';

const SCREENS_DRAWN = 7;

/**
 * A virtualised list of cards that fills a `<Screen scroll={false}>`. It is not
 * a FlashList: under another screen in the browser, that measures its rows as
 * empty, draws them all and loses its place.
 */
export function List<Item>(props: FlatListProps<Item>) {
  const clearance = useBottomClearance();

  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      windowSize={SCREENS_DRAWN}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={[styles.content, clearance]}
      {...props}
    />
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  separator: { height: spacing.sm },
});
