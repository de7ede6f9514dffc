import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  FormField,
  Stack,
  Text,
  useConfirmDiscard,
} from '../../../components';
import { ownQuerySchema } from '../../../core/ask/requests';
import { readableName } from '../../../core/ask/scope/identifiers';
import type { Scope } from '../../../core/ask/scope/Scope';
import { userMessage } from '../../../core/common/errors';

interface QueryEditorProps {
  title: string;
  sql: string;
  scope: Scope | undefined;
  /** A rejection is shown under the field. */
  onSubmit(sql: string): Promise<void>;
  onClose(): void;
}

export function QueryEditor({
  title,
  sql,
  scope,
  onSubmit,
  onClose,
}: QueryEditorProps) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();

  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(ownQuerySchema),
    defaultValues: { sql },
  });
  const { isDirty, isSubmitting } = formState;

  const submit = handleSubmit(values =>
    onSubmit(values.sql).then(onClose, error =>
      setError('sql', { message: userMessage(error) }),
    ),
  );

  async function close(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <BottomSheet
      tall
      title={title}
      onClose={close}
      footer={
        <Button
          tone="ask"
          label={t('ask.editor.review')}
          loading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormField
        control={control}
        name="sql"
        label={t('ask.editor.label')}
        hint={t('ask.editor.hint')}
        mono
        multiline
        numberOfLines={11}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        // The only iOS keyboard that leaves quotes straight.
        keyboardType="ascii-capable"
      />

      <Text role="heading" variant="captionStrong">
        {t('ask.editor.tables')}
      </Text>
      {scope?.tables.map(({ name, columns }) => (
        <Stack key={name}>
          <Text selectable variant="mono" tone="primary">
            {readableName(name)}
          </Text>
          <Text selectable variant="mono" tone="secondary">
            {columns.map(column => readableName(column.name)).join(', ')}
          </Text>
        </Stack>
      ))}
    </BottomSheet>
  );
}
