import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
  const { deleteSheets } = useLibraryActions();
  const row = useRef<SwipeableMethods>(null);

  // The list reuses this row for other sheets.
  useEffect(() => row.current?.reset(), [sheet.id]);

  async function askToDelete() {
    await deleteSheets([sheet]);
    row.current?.close();
  }

  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      renderRightActions={renderDeleteSign}
      onSwipeableWillOpen={askToDelete}
    >
      {children}
    </Swipeable>
  );
}

const renderDeleteSign = () => <DeleteSign />;

function DeleteSign() {
  const { t } = useTranslation();

  return (
    <Stack aria-hidden center style={useStyles().sign}>
      <Icon name="trash-can-outline" tone="onSolid" />
      <Text variant="captionStrong" tone="onSolid">
        {t('common.delete')}
      </Text>
    </Stack>
  );
}

const useStyles = makeStyles(({ radii, spacing, tones }) => ({
  sign: {
    minWidth: 88,
    marginLeft: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: tones.danger.solid,
  },
}));
