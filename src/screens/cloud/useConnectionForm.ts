import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components';
import { useServices } from '../../context/ServicesContext';
import {
  connectionSchema,
  type ConnectionForm,
} from '../../core/cloud/connectionForm';
import { Refusal } from '../../core/cloud/failures';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { CloudConnection } from '../../ports/records/cloud';
import { useCloudNavigation } from './useCloudNavigation';

export function useConnectionForm(initial: ConnectionForm) {
  const { t } = useTranslation();
  const { cloud, plans } = useServices();
  const { provider, connectionId, refusal } = useRouteParams<'CloudForm'>();
  const navigation = useAppNavigation();
  const { browse } = useCloudNavigation();
  const confirm = useConfirm();

  const form = useForm({
    resolver: zodResolver(connectionSchema),
    defaultValues: initial,
  });
  const [failure, setFailure] = useState<unknown>(
    refusal && new Refusal(refusal),
  );
  const [outcome, setOutcome] = useState<CloudConnection | 'removed'>();
  const attempt = useRef<AbortController>(undefined);

  // Leaving waits for a render, so that the guard has already let go.
  useDiscardGuard(form.formState.isDirty && !outcome);
  useEffect(() => {
    if (outcome === 'removed') {
      navigation.goBack();
    } else if (outcome) {
      browse(outcome, 'replace');
    }
  }, [browse, navigation, outcome]);

  useEffect(() => () => attempt.current?.abort(), []);

  const submit = form.handleSubmit(async values => {
    attempt.current = new AbortController();
    setFailure(null);

    if (await plans.require({ feature: 'cloud' })) {
      await cloud
        .connect(provider, values, attempt.current.signal, connectionId)
        .then(setOutcome, setFailure);
    }
  });

  async function remove(id: string): Promise<void> {
    const confirmed = await confirm({
      title: t('cloud.removeTitle', { name: initial.label }),
      message: t('cloud.removeMessage'),
      confirmLabel: t('cloud.removeConfirm'),
      icon: 'cloud-off-outline',
      tone: 'danger',
    });

    if (confirmed) {
      await cloud.connections
        .remove(id)
        .then(() => setOutcome('removed'), setFailure);
    }
  }

  return { form, failure, submit, remove };
}
