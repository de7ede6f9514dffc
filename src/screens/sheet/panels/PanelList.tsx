import type { FlashListProps } from '@shopify/flash-list';
import { List } from '../../../components';
import { spacing } from '../../../theme';

const PADDING = { paddingHorizontal: spacing.edge, paddingBottom: spacing.md };

/** A virtualised list of plain rows that fills a tall BottomSheet. */
export function PanelList<Item>(props: FlashListProps<Item>) {
  return (
    <List
      ItemSeparatorComponent={null}
      contentContainerStyle={PADDING}
      {...props}
    />
  );
}
