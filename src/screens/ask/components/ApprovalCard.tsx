import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconTile, Stack, Text, useToast } from '../../../components';
import { QueryApproval } from '../../../components/query/QueryApproval';
import { useServices } from '../../../context/ServicesContext';
import { opensAsSheet } from '../../../core/ask/requests';
import type { Scope } from '../../../core/ask/scope/Scope';
import { useAppNavigation } from '../../../navigation/hooks';
import type { AskRequest } from '../../../ports/records/ask';
import { QueryEditor } from './QueryEditor';

interface ApprovalCardProps {
  request: AskRequest;
  scope: Scope | undefined;
}

export function ApprovalCard({ request, scope }: ApprovalCardProps) {
  const { t } = useTranslation();
  const { ask } = useServices();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [isEditing, setEditing] = useState(false);

  const { id, proposedQuery, outline, state } = request;

  async function run(): Promise<void> {
    await ask.run(id);

    const answer = ask.answers.state.get().get(id);
    if (
      answer &&
      navigation.isFocused() &&
      opensAsSheet(ask.history.get(id), answer)
    ) {
      navigation.navigate('Answer', { requestId: id });
    }
  }

  return (
    <Card>
      <Stack row gap="gap" aria-live="polite">
        <IconTile icon="shield-check-outline" tone="ask" size={36} />
        <Stack grow>
          <Text role="heading" variant="strong">
            {t('ask.approval.title')}
          </Text>
          <Text variant="caption" tone="secondary">
            {t(
              state === 'running'
                ? 'ask.approval.approved'
                : 'ask.approval.promise',
            )}
          </Text>
        </Stack>
      </Stack>

      <QueryApproval
        tone="ask"
        sql={proposedQuery}
        outline={outline}
        running={state === 'running'}
        onRun={() => run().catch(toast.error)}
        onCancel={() => ask.cancel(id).catch(toast.error)}
        onEdit={() => setEditing(true)}
      />

      {isEditing && (
        <QueryEditor
          title={t('ask.editor.edit')}
          sql={proposedQuery}
          scope={scope}
          onSubmit={sql => ask.edit(id, sql)}
          onClose={() => setEditing(false)}
        />
      )}
    </Card>
  );
}
