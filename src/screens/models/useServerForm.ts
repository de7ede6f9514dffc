import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import {
  serverAddressSchema,
  serverSettingsSchema,
} from '../../core/ask/models/serverSettings';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useQuery } from '../../hooks/useQuery';

type Test = (signal: AbortSignal) => Promise<string[]>;

export type ServerFormState = ReturnType<typeof useServerForm>;

export function useServerForm() {
  const { t } = useTranslation();
  const { models } = useServices();
  const toast = useToast();

  const form = useForm({
    resolver: zodResolver(serverSettingsSchema),
    defaultValues: () => models.serverSettings(),
  });
  const { control, formState } = form;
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

  return {
    control,
    listed,
    isSaving: formState.isSubmitting,
    chooseModel,
    testConnection,
    save: () => save().catch(toast.error),
  };
}
