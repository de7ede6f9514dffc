import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Chip,
  FormField,
  Stack,
  Text,
  useToast,
} from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import {
  serverAddressSchema,
  serverSettingsSchema,
} from '../../../core/ask/models/serverSettings';
import { userMessage } from '../../../core/common/errors';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useQuery } from '../../../hooks/useQuery';

type Test = (signal: AbortSignal) => Promise<string[]>;

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function ServerForm() {
  const { t } = useTranslation();
  const { models } = useServices();
  const toast = useToast();

  const form = useForm({
    resolver: zodResolver(serverSettingsSchema),
    defaultValues: () => models.serverSettings(),
  });
  const { control, formState } = form;
  const chosenModel = form.watch('modelName');
  useDiscardGuard(formState.isDirty);

  // A saved key belongs to the saved address, and must not go to a new one.
  const { serverUrl: isNewAddress } = formState.dirtyFields;
  useEffect(() => {
    if (isNewAddress && !form.getFieldState('key').isDirty) {
      form.setValue('key', '', { shouldDirty: true });
    }
  }, [form, isNewAddress]);

  const [test, setTest] = useState<Test | null>(null);
  const listed = useQuery(test);

  const chooseModel = (name: string) =>
    form.setValue('modelName', name, {
      shouldDirty: true,
      shouldValidate: true,
    });

  async function testConnection(): Promise<void> {
    if (!(await form.trigger(['serverUrl', 'key']))) {
      return;
    }

    const address = serverAddressSchema.parse(form.getValues());

    setTest((): Test => async signal => {
      const names = await models.listServerModels(address, signal);
      if (names.length > 0 && !form.getValues('modelName')) {
        chooseModel(names[0]);
      }
      return names;
    });
  }

  const save = form.handleSubmit(async settings => {
    await models.saveServer(settings);
    form.reset(settings);
    toast.show(t('models.server.saved'), { tone: 'success' });
  });

  return (
    <>
      <FormField
        {...VERBATIM}
        control={control}
        name="serverUrl"
        label={t('models.server.url')}
        placeholder={t('models.server.urlExample')}
        inputMode="url"
      />
      <FormField
        {...VERBATIM}
        control={control}
        name="key"
        label={t('models.server.key')}
        hint={t('models.server.keyHint')}
        secureTextEntry
      />
      <FormField
        {...VERBATIM}
        control={control}
        name="modelName"
        label={t('models.server.model')}
        hint={listed.data ? undefined : t('models.server.modelHint')}
      />

      {!!listed.error && (
        <Banner tone="danger" message={userMessage(listed.error)} />
      )}
      {listed.data && !listed.loading && (
        <Stack gap="xs">
          <Banner
            tone="success"
            message={t('models.server.connected', {
              count: listed.data.length,
            })}
          />
          <Stack row wrap gap="xs">
            {listed.data.map(name => (
              <Chip
                key={name}
                label={name}
                selected={name === chosenModel}
                onPress={() => chooseModel(name)}
              />
            ))}
          </Stack>
        </Stack>
      )}

      <Stack row gap="sm">
        <Button
          flex={3}
          variant="soft"
          label={t('models.server.test')}
          loading={listed.loading}
          onPress={testConnection}
        />
        <Button
          flex={2}
          label={t('common.save')}
          loading={formState.isSubmitting}
          onPress={() => save().catch(toast.error)}
        />
      </Stack>
      <Text variant="caption" tone="secondary">
        {t('models.server.privacy')}
      </Text>
    </>
  );
}
