import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { OtpInputRef } from 'react-native-otp-entry';
import { Button, FormField, Screen, Stack, Text } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { userMessage } from '../../../core/common/errors';
import { connectSchema } from '../../../core/sharing/copies/connectForm';
import { Refused } from '../../../core/sharing/copies/OtherDevice';
import { USUAL_PORT } from '../../../core/sharing/http/Endpoint';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { CodeField } from './CodeField';

export function DeviceForm({ initialAddress }: { initialAddress: string }) {
  const { t } = useTranslation();
  const { otherDevice } = useServices().sharing;

  const { control, formState, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(connectSchema),
    defaultValues: { address: initialAddress, code: '' },
  });
  const code = useController({ control, name: 'code' });
  const codeInput = useRef<OtpInputRef>(null);

  useDiscardGuard(formState.isDirty);

  function showError(error: unknown) {
    const isCodeRefused = error instanceof Refused;

    // Submitting the same code again would spend another of the five attempts.
    if (isCodeRefused) {
      codeInput.current?.clear();
      setValue('code', '');
    }
    setError(isCodeRefused ? 'code' : 'address', {
      message: userMessage(error),
    });
  }

  const submit = handleSubmit(form => {
    Keyboard.dismiss();
    return otherDevice.connect(form).catch(showError);
  });

  return (
    <Screen
      title={t('sharing.connect.title')}
      width="form"
      footer={
        <Button
          icon="cellphone-link"
          label={t('sharing.connect.submit')}
          loading={formState.isSubmitting}
          onPress={() => submit()}
        />
      }
    >
      <Stack gap="xs">
        <Text variant="heading">{t('sharing.connect.heading')}</Text>
        <Text tone="secondary">{t('sharing.connect.intro')}</Text>
      </Stack>

      <FormField
        mono
        control={control}
        name="address"
        icon="lan"
        label={t('sharing.connect.address')}
        placeholder={t('sharing.connect.addressPlaceholder', {
          port: USUAL_PORT,
        })}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />

      <CodeField
        ref={codeInput}
        error={code.fieldState.error?.message}
        onChange={code.field.onChange}
        onSubmit={() => submit()}
      />
    </Screen>
  );
}
