import { MenuRow, Stack, type Action } from '../../../components';
import type { Tone } from '../../../theme';
import { closing } from '../../library/closing';

export type MenuAction =
  (Action & { description?: string; tone?: Tone }) | false;

/** The items of a menu, which closes before an item acts. False ones are left out. */
export function ActionRows({
  actions,
  onClose,
}: {
  actions: MenuAction[];
  onClose(): void;
}) {
  const afterClosing = closing(onClose);

  return (
    <Stack>
      {actions.map(
        action =>
          action && (
            <MenuRow
              key={action.label}
              {...action}
              onPress={afterClosing(action.onPress)}
            />
          ),
      )}
    </Stack>
  );
}
