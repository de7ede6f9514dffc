import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  IconTile,
  Stack,
  Text,
  type Action,
} from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useAppNavigation } from '../../../navigation/hooks';
import type { AskRequest } from '../../../ports/records/ask';
import type { Conversation } from '../useConversation';
import { QueryEditor } from './QueryEditor';

interface FailureCardProps {
  request: AskRequest;
  conversation: Conversation;
  again: Action;
}

export function FailureCard({
  request,
  conversation,
  again,
}: FailureCardProps) {
  const { t } = useTranslation();
  const { queries } = useServices().ask;
  const navigation = useAppNavigation();
  const [isEditing, setEditing] = useState(false);

  const { question, proposedQuery, originalQuery, failure } = request;

  const remedy = proposedQuery
    ? { label: t('ask.editor.edit'), onPress: () => setEditing(true) }
    : {
        label: t('models.title'),
        onPress: () => navigation.navigate('ModelSettings'),
      };

  async function offerEdited(sql: string): Promise<void> {
    await queries.check(conversation.scopeSheetIds, sql);
    await conversation.offer(question, sql, originalQuery);
  }

  return (
    <Card>
      <Stack role="alert" aria-live="polite" gap="sm">
        <Stack row gap="sm">
          <IconTile icon="alert-circle-outline" tone="danger" size={32} />
          <Stack grow>
            <Text variant="strong">{t(titleKey(request))}</Text>
          </Stack>
        </Stack>
        <Text tone="secondary">{failure?.reason}</Text>
      </Stack>

      <Stack row wrap gap="sm">
        <Button compact variant="soft" tone="ask" {...again} />
        <Button compact variant="outline" tone="neutral" {...remedy} />
      </Stack>

      {isEditing && (
        <QueryEditor
          title={t('ask.editor.edit')}
          sql={proposedQuery}
          scope={conversation.scope.data}
          onSubmit={originalQuery ? offerEdited : conversation.offerOwn}
          onClose={() => setEditing(false)}
        />
      )}
    </Card>
  );
}

function titleKey({ failure, proposedQuery }: AskRequest) {
  if (failure?.stage === 'running') {
    return 'ask.run.failed';
  }
  return proposedQuery ? 'ask.draft.outdated' : 'ask.draft.failed';
}
