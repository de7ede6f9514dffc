import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirmDiscard } from '../context/ConfirmContext';

/** Asks before the user leaves a screen that holds unsaved text. */
export function useDiscardGuard(hasUnsavedText: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
}
