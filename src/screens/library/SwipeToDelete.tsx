import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, Stack, Text } from '../../components';
import type { Sheet } from '../../ports/records/sheet';
import { makeStyles } from '../../theme';
import { useLibraryActions } from './useLibraryActions';

/** A swipe to the left asks to delete. The card's menu does the same by tap. */
export function SwipeToDelete({
  sheet,
  children,
}: {
  sheet: Sheet;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { deleteSheets } = useLibraryActions();
  const row = useRef<SwipeableMethods>(null);
  const [swiping, setSwiping] = useState(false);

  // The list reuses this row for other sheets.
  useEffect(() => {
    row.current?.reset();
    setSwiping(false);
  }, [sheet.id]);

  async function askToDelete() {
    await deleteSheets([sheet]);
    row.current?.close();
  }

  const sign = (
    <Stack aria-hidden center style={[styles.sign, !swiping && styles.unseen]}>
      <Icon name="trash-can-outline" tone="onSolid" />
      <Text variant="captionStrong" tone="onSolid">
        {t('common.delete')}
      </Text>
    </Stack>
  );

  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      renderRightActions={() => sign}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableWillOpen={askToDelete}
      onSwipeableClose={() => setSwiping(false)}
    >
      <View style={swiping && styles.unpressable}>{children}</View>
    </Swipeable>
  );
}

const useStyles = makeStyles(({ radii, spacing, tones }) => ({
  sign: {
    minWidth: 88,
    marginLeft: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: tones.danger.solid,
  },
  unseen: { opacity: 0 },
  // A mouse that lets go over the card would otherwise click it.
  unpressable: { pointerEvents: 'box-only' },
}));
