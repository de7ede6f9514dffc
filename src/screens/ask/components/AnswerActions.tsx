import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Stack, useToast } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import type { Answer } from '../../../core/ask/Answers';
import { canChart } from '../../../core/charts/canChart';
import { Cancelled } from '../../../core/common/errors';
import type { Table } from '../../../core/sheets/Table';
import { useAppNavigation } from '../../../navigation/hooks';
import type { AskRequest } from '../../../ports/records/ask';
import { useSheets } from '../useScope';

interface AnswerActionsProps {
  request: AskRequest;
  answer: Answer;
  table: Table | undefined;
}

export function AnswerActions({ request, answer, table }: AnswerActionsProps) {
  const { t } = useTranslation();
  const { ask } = useServices();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [isSaving, setSaving] = useState(false);
  const [saved] = useSheets(sheet => sheet.id === request.resultSheetId);

  function openChart(): void {
    const { parquetPath, aggregations } = answer;

    navigation.navigate('Chart', {
      title: request.question,
      source: { kind: 'result', parquetPath, aggregations },
    });
  }

  async function save(): Promise<void> {
    setSaving(true);

    try {
      const { name } = await ask.save(request.id);
      toast.show(t('ask.answer.saved', { name }), { tone: 'success' });
    } catch (error) {
      if (!(error instanceof Cancelled)) {
        toast.error(error);
      }
    } finally {
      setSaving(false);
    }
  }

  return (
    <Stack row gap="sm">
      {table && canChart(table.columns) && (
        <Button
          compact
          flex={2}
          variant="soft"
          icon="chart-bar"
          label={t('ask.answer.chart')}
          onPress={openChart}
        />
      )}

      {saved ? (
        <Button
          compact
          flex={3}
          variant="soft"
          tone="success"
          icon="check"
          label={t('ask.answer.openSaved')}
          onPress={() => navigation.navigate('Sheet', { sheetId: saved.id })}
        />
      ) : (
        <Button
          compact
          flex={3}
          icon="table-plus"
          label={t(isSaving ? 'ask.answer.saving' : 'ask.answer.save')}
          loading={isSaving}
          onPress={save}
        />
      )}

      {isSaving && (
        <IconButton
          icon="close"
          label={t('common.cancel')}
          onPress={() => ask.cancelSave(request.id)}
        />
      )}
    </Stack>
  );
}
