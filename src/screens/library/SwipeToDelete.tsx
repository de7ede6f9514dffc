import {
  createContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, Stack, Text } from '../../components';
import type { Sheet } from '../../ports/records/sheet';
import { makeStyles } from '../../theme';
import { useLibraryActions } from './useLibraryActions';

/** Lets the card ignore the click that a mouse makes as it ends a swipe. */
export const SwipingContext = createContext({ current: false });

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
  const swiping = useRef(false);
  const [signShown, setSignShown] = useState(false);

  function setSwiping(value: boolean) {
    swiping.current = value;
    setSignShown(value);
  }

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
    <Stack
      aria-hidden
      center
      style={[styles.sign, !signShown && styles.unseen]}
    >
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
      <SwipingContext value={swiping}>{children}</SwipingContext>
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
}));
