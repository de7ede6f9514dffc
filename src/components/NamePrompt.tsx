import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useConfirmDiscard } from '../context/ConfirmContext';
import { userMessage } from '../core/common/errors';
import { nameSchema } from '../core/library/nameSchema';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Stack } from './Stack';
import { FormField } from './TextField';

const resolver = zodResolver(z.object({ name: nameSchema }));

export interface NameRequest {
  title: string;
  message?: string;
  label: string;
  initialName?: string;
  confirmLabel: string;
  /** If this fails, the prompt stays open and says why. */
  onSubmit(name: string): Promise<unknown> | void;
}

export function NamePrompt({
  title,
  message,
  label,
  initialName = '',
  confirmLabel,
  onSubmit,
  onClose,
}: NameRequest & { onClose(): void }) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver,
    defaultValues: { name: initialName },
  });
  const { isDirty, isSubmitting } = formState;

  const submit = handleSubmit(async ({ name }) => {
    try {
      await onSubmit(name);
      onClose();
    } catch (error) {
      setError('name', { message: userMessage(error) });
    }
  });

  async function dismiss() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Dialog
      title={title}
      message={message}
      onClose={dismiss}
      footer={
        <Stack row gap="sm">
          <Button
            variant="soft"
            tone="neutral"
            label={t('common.cancel')}
            onPress={onClose}
          />
          <Button
            flex={1}
            label={confirmLabel}
            loading={isSubmitting}
            onPress={() => submit()}
          />
        </Stack>
      }
    >
      <FormField
        control={control}
        name="name"
        label={label}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => isSubmitting || submit()}
      />
    </Dialog>
  );
}
