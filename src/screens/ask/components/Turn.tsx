import { useTranslation } from 'react-i18next';
import { Banner, Button, Stack, Text } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import type { AskRequest } from '../../../ports/records/ask';
import { makeStyles } from '../../../theme';
import type { Conversation } from '../useConversation';
import { AnswerCard } from './AnswerCard';
import { ApprovalCard } from './ApprovalCard';
import { FailureCard } from './FailureCard';
import { Orb } from './Orb';

interface TurnProps {
  request: AskRequest;
  conversation: Conversation;
}

/** A question, and whatever has come of it so far. */
export function Turn({ request, conversation }: TurnProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { question, state, unfitSheets, proposedQuery, originalQuery } =
    request;

  const review = (sql: string) =>
    conversation.offer(question, sql, originalQuery);
  const again = {
    label: t(
      proposedQuery ? 'ask.approval.reviewAgain' : 'ask.approval.askAgain',
    ),
    onPress: () =>
      proposedQuery ? review(proposedQuery) : conversation.ask(question),
  };

  return (
    <Stack gap="sm">
      <Text selectable tone="onSolid" style={styles.question}>
        {question}
      </Text>

      {unfitSheets.length > 0 && (
        <Banner
          tone="warning"
          message={t('ask.draft.unfit', { names: unfitSheets.join(', ') })}
        />
      )}

      {state === 'drafting' && <Drafting request={request} />}
      {(state === 'awaiting_approval' || state === 'running') && (
        <ApprovalCard request={request} scope={conversation.scope.data} />
      )}
      {state === 'done' && <AnswerCard request={request} onReview={review} />}
      {state === 'failed' && (
        <FailureCard
          request={request}
          conversation={conversation}
          again={again}
        />
      )}
      {state === 'rejected' && (
        <Banner
          tone="neutral"
          icon="cancel"
          message={t(
            request.failure ? 'ask.approval.stopped' : 'ask.approval.rejected',
          )}
          action={again}
        />
      )}
    </Stack>
  );
}

function Drafting({ request }: { request: AskRequest }) {
  const { t } = useTranslation();
  const { ask } = useServices();

  return (
    <Stack row gap="sm">
      <Orb busy size={44} />
      <Stack grow>
        <Text role="status" aria-live="polite" tone="secondary">
          {t('ask.draft.working')}
        </Text>
      </Stack>
      <Button
        compact
        variant="text"
        tone="neutral"
        label={t('ask.approval.stop')}
        onPress={() => ask.cancel(request.id)}
      />
    </Stack>
  );
}

const useStyles = makeStyles(({ radii, spacing, tones }) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.group,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: tones.primary.solid,
  },
}));
