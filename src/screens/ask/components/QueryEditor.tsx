import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  FormField,
  useConfirmDiscard,
} from '../../../components';
import { ownQuerySchema } from '../../../core/ask/requests';
import type { Scope } from '../../../core/ask/scope/Scope';
import { userMessage } from '../../../core/common/errors';
import { NamePalette } from './NamePalette';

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

  const { control, handleSubmit, setError, getValues, setValue, formState } =
    useForm({
      resolver: zodResolver(ownQuerySchema),
      defaultValues: { sql },
    });
  const { isDirty, isSubmitting } = formState;

  const submit = handleSubmit(values =>
    onSubmit(values.sql).then(onClose, error =>
      setError('sql', { message: userMessage(error) }),
    ),
  );

  // Counted from the end, so that it stays true as text goes in before it.
  const afterCaret = useRef(0);
  const insert = useCallback(
    (name: string) => {
      const text = getValues('sql');
      const caret = Math.max(0, text.length - afterCaret.current);
      const before = text.slice(0, caret).replace(/[^\s(.]$/, '$& ');
      const after = text.slice(caret).replace(/^[\w"']/, ' $&');

      setValue('sql', before + name + after, { shouldDirty: true });
    },
    [getValues, setValue],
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
        numberOfLines={sql ? 11 : 6}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        // The only iOS keyboard that leaves quotes straight.
        keyboardType="ascii-capable"
        onSelectionChange={({ nativeEvent: { selection } }) => {
          afterCaret.current = Math.max(
            0,
            getValues('sql').length - selection.end,
          );
        }}
      />

      {scope && <NamePalette tables={scope.tables} onPick={insert} />}
    </BottomSheet>
  );
}
