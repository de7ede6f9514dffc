import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Chip,
  FormField,
  Stack,
  Text,
} from '../../../components';
import { userMessage } from '../../../core/common/errors';
import type { ServerFormState } from '../useServerForm';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function ServerFields({
  control,
  listed,
  chooseModel,
}: ServerFormState) {
  const { t } = useTranslation();
  const chosenModel = useWatch({ control, name: 'modelName' });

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

      <Text variant="caption" tone="secondary">
        {t('models.server.privacy')}
      </Text>
    </>
  );
}

export function ServerButtons({
  listed,
  isSaving,
  testConnection,
  save,
}: ServerFormState) {
  const { t } = useTranslation();

  return (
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
        loading={isSaving}
        onPress={save}
      />
    </Stack>
  );
}
