import { useTranslation } from 'react-i18next';
import { Button, Dialog, Stack } from '../../components';
import type { DialogProps } from '../../components/Dialog';

/** A dialog of choices that ends in Cancel. */
export function MenuDialog({ children, footer, ...dialog }: DialogProps) {
  const { t } = useTranslation();

  return (
    <Dialog
      {...dialog}
      footer={
        <>
          {footer}
          <Button
            variant="soft"
            tone="neutral"
            label={t('common.cancel')}
            onPress={dialog.onClose}
          />
        </>
      }
    >
      {!!children && <Stack>{children}</Stack>}
    </Dialog>
  );
}
