import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { BottomSheet, Button, FormField, Stack } from '../../../components';
import { useOpenSheet } from '../SheetContext';
import { leftmostColumn } from '../state/useCursor';

/** A row number as the gutter shows it, with or without its commas. */
function rowSchema(last: number, message: string) {
  const row = z
    .string()
    .overwrite(text => text.replace(/[,\s]/g, ''))
    .regex(/^\d+$/, message)
    .transform(Number)
    .refine(number => number >= 1 && number <= last, message);

  return z.object({ row });
}

export function GoToPanel() {
  const { t } = useTranslation(undefined, { keyPrefix: 'sheet.goTo' });
  const {
    columns,
    arrangement,
    rowCount: last,
    reveal,
    scrollTo,
    closePanel,
  } = useOpenSheet();

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(rowSchema(last, t('outOfRange', { last }))),
    defaultValues: { row: '' },
  });

  const go = handleSubmit(({ row }) => {
    reveal({ row: row - 1, column: leftmostColumn(columns, arrangement) });
    closePanel();
  });

  function jump(row: number) {
    scrollTo({ row, align: 'middle' });
    closePanel();
  }

  return (
    <BottomSheet
      title={t('title')}
      footer={<Button label={t('go')} onPress={() => go()} />}
      onClose={closePanel}
    >
      <Stack row gap="sm">
        <Button
          flex={1}
          variant="soft"
          icon="arrow-collapse-up"
          label={t('top')}
          onPress={() => jump(0)}
        />
        <Button
          flex={1}
          variant="soft"
          icon="arrow-collapse-down"
          label={t('end')}
          onPress={() => jump(last - 1)}
        />
      </Stack>
      <FormField
        mono
        control={control}
        name="row"
        label={t('label')}
        placeholder={t('range', { last })}
        inputMode="numeric"
        enterKeyHint="go"
        onSubmitEditing={() => go()}
      />
    </BottomSheet>
  );
}
