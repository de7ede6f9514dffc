import { useTranslation } from 'react-i18next';
import { Button, Dialog, Stack } from '../../components';
import type { DialogProps } from '../../components/Dialog';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';

/** A dialog of choices that ends in Cancel. */
export function MenuDialog({ children, footer, ...dialog }: DialogProps) {
  const { t } = useTranslation();

  // On a phone's side, a fixed Cancel would hide the last of the choices.
  const cancelScrolls = useIsShortWindow() && !footer;
  const cancel = (
    <Button
      variant="soft"
      tone="neutral"
      label={t('common.cancel')}
      onPress={dialog.onClose}
    />
  );

  return (
    <Dialog
      {...dialog}
      footer={
        !cancelScrolls && (
          <>
            {footer}
            {cancel}
          </>
        )
      }
    >
      {!!children && <Stack>{children}</Stack>}
      {cancelScrolls && cancel}
    </Dialog>
  );
}
