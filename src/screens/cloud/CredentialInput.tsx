import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormField,
  IconButton,
  ListCard,
  Stack,
  Text,
  useToast,
} from '../../components';
import { useServices } from '../../context/ServicesContext';
import type {
  ConnectionForm,
  CredentialField,
} from '../../core/cloud/connectionForm';
import { parseKeyFile } from '../../core/cloud/providers/google';
import { readText } from '../../core/common/readText';

const PLAIN_FIELDS: CredentialField[] = [
  'keyId',
  'region',
  'endpoint',
  'account',
];

const KEY_FILE_MAX_BYTES = 16_384;

type FormControl = Control<ConnectionForm, unknown, ConnectionForm>;

export function CredentialInput({
  control,
  name,
}: {
  control: FormControl;
  name: CredentialField;
}) {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);

  if (name === 'keyFile') {
    return <KeyFileInput control={control} />;
  }

  const label = t(`cloud.fields.${name}`);
  const isSecret = !PLAIN_FIELDS.includes(name);
  const isAddress = name === 'endpoint' || name === 'sasUrl';

  const reveal = (
    <IconButton
      icon={revealed ? 'eye-off-outline' : 'eye-outline'}
      label={t(revealed ? 'cloud.hide' : 'cloud.reveal', { label })}
      onPress={() => setRevealed(!revealed)}
    />
  );

  return (
    <FormField
      control={control}
      name={name}
      label={label}
      hint={
        isAddress || name === 'region' ? t(`cloud.hints.${name}`) : undefined
      }
      inputMode={isAddress ? 'url' : 'text'}
      secureTextEntry={isSecret && !revealed}
      trailing={isSecret && reveal}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}

function KeyFileInput({ control }: { control: FormControl }) {
  const { t } = useTranslation();
  const { documents, files } = useServices().ports;
  const toast = useToast();
  const { field, fieldState } = useController({ control, name: 'keyFile' });
  const account = parseKeyFile(field.value);

  async function pick(): Promise<void> {
    for (const { uri } of await documents.pickFiles()) {
      field.onChange(
        await readText(files, uri, KEY_FILE_MAX_BYTES).finally(() =>
          files.release(uri),
        ),
      );
    }
  }

  return (
    <Stack gap="xs">
      <ListCard
        icon={account ? 'file-check-outline' : 'file-key-outline'}
        tone={account ? 'success' : 'primary'}
        title={t(account ? 'cloud.fields.keyFile' : 'cloud.chooseKeyFile')}
        subtitle={account?.client_email ?? t('cloud.keyFileHint')}
        onPress={() => pick().catch(toast.error)}
      />
      {!account && (fieldState.invalid || !!field.value) && (
        <Text role="alert" variant="caption" tone="danger">
          {t('cloud.invalid.keyFile')}
        </Text>
      )}
    </Stack>
  );
}
