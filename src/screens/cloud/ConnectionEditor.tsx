import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import {
  Banner,
  Button,
  DestructiveRow,
  FormField,
  Screen,
  SegmentedControl,
} from '../../components';
import {
  METHOD_FIELDS,
  PROVIDER_METHODS,
  type ConnectionForm,
} from '../../core/cloud/connectionForm';
import { Refusal } from '../../core/cloud/failures';
import { OfflineError, userMessage } from '../../core/common/errors';
import { useRouteParams } from '../../navigation/hooks';
import { CredentialInput } from './CredentialInput';
import { useConnectionForm } from './useConnectionForm';

export function ConnectionEditor({ initial }: { initial: ConnectionForm }) {
  const { t } = useTranslation();
  const { provider, connectionId } = useRouteParams<'CloudForm'>();
  const { form, failure, submit, remove } = useConnectionForm(initial);
  const { control, formState } = form;
  const method = useController({ control, name: 'method' }).field;
  const methods = PROVIDER_METHODS[provider];

  const scroll = useRef<ScrollView>(null);
  useEffect(() => {
    if (failure) {
      scroll.current?.scrollTo({ y: 0 });
    }
  }, [failure]);

  return (
    <Screen
      title={t(`cloud.providers.${provider}`)}
      width="form"
      scrollRef={scroll}
      footer={
        <Button
          label={t('cloud.save')}
          loading={formState.isSubmitting}
          onPress={() => submit()}
        />
      }
    >
      {!!failure && (
        <FailureBanner failure={failure} onRetry={() => submit()} />
      )}

      {methods.length > 1 && (
        <SegmentedControl
          label={t('cloud.signInWith')}
          options={methods.map(value => ({
            value,
            label: t(`cloud.methods.${value}`),
          }))}
          value={method.value}
          onChange={method.onChange}
        />
      )}

      {METHOD_FIELDS[method.value].map(name => (
        <CredentialInput key={name} control={control} name={name} />
      ))}

      <FormField
        control={control}
        name="bucket"
        label={t(
          provider === 'azure'
            ? 'cloud.fields.container'
            : 'cloud.fields.bucket',
        )}
        hint={t('cloud.hints.bucket')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="label"
        label={t('cloud.fields.label')}
      />

      {!!connectionId && (
        <DestructiveRow
          icon="trash-can-outline"
          label={t('cloud.remove')}
          onPress={() => remove(connectionId)}
        />
      )}
    </Screen>
  );
}

function FailureBanner({
  failure,
  onRetry,
}: {
  failure: unknown;
  onRetry(): void;
}) {
  const { t } = useTranslation();

  if (failure instanceof OfflineError) {
    return (
      <Banner
        icon="wifi-off"
        tone="warning"
        title={failure.message}
        message={t('common.offlineHint')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }

  return (
    <Banner
      icon="alert-circle-outline"
      tone="danger"
      title={failure instanceof Refusal ? t('cloud.refusedTitle') : undefined}
      message={userMessage(failure)}
    />
  );
}
