import type { FlatListProps } from 'react-native';
import { List } from '../../../components';
import { spacing } from '../../../theme';

const PADDING = { paddingHorizontal: spacing.edge, paddingBottom: spacing.md };

/** A virtualised list of plain rows that fills a tall BottomSheet. */
export function PanelList<Item>(props: FlatListProps<Item>) {
  return (
    <List
      initialNumToRender={16}
      windowSize={5}
      ItemSeparatorComponent={null}
      contentContainerStyle={PADDING}
      {...props}
    />
  );
}
