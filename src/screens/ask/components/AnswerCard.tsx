import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  IconButton,
  Row,
  Stack,
  Text,
} from '../../../components';
import { QueryDetails } from '../../../components/query/QueryDetails';
import { useCopy } from '../../../hooks/useCopy';
import { useAppNavigation } from '../../../navigation/hooks';
import type { AskRequest } from '../../../ports/records/ask';
import { makeStyles } from '../../../theme';
import { useAnswer } from '../useAnswer';
import { useSheets } from '../useScope';
import { TableAnswer } from './TableAnswer';

const MAX_HEADLINE_LENGTH = 40;

interface AnswerCardProps {
  request: AskRequest;
  /** Puts a query up for approval, as a new turn. */
  onReview(sql: string): void;
}

export function AnswerCard({ request, onReview }: AnswerCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { answer, table } = useAnswer(request.id);
  const navigation = useAppNavigation();
  const [saved] = useSheets(sheet => sheet.id === request.resultSheetId);
  const [showsQuery, setShowsQuery] = useState(false);

  const { answerText, proposedQuery, outline } = request;
  const correction = answer?.correction;

  function renderResult() {
    if (answerText !== null) {
      return <TextAnswer text={answerText} />;
    }
    if (answer && answer.rowCount > 0) {
      return <TableAnswer request={request} answer={answer} table={table} />;
    }
    if (saved) {
      return (
        <Row
          icon="table-large"
          label={t('ask.answer.saved', { name: saved.name })}
          description={t('common.rows', { count: saved.rowCount })}
          onPress={() => navigation.navigate('Sheet', { sheetId: saved.id })}
        />
      );
    }
    return (
      <Text role="status" tone="secondary" style={styles.note}>
        {t(answer ? 'ask.answer.noRows' : 'ask.answer.expired')}
      </Text>
    );
  }

  return (
    <Card flush>
      {renderResult()}

      {correction && (
        <Stack gap="sm" style={styles.below}>
          <Banner
            icon="lightbulb-on-outline"
            tone="ask"
            message={correction.changes
              .map(change => t('ask.answer.misspelled', change))
              .join(' ')}
          />
          <Button
            compact
            tone="ask"
            label={t('ask.answer.correct')}
            onPress={() => onReview(correction.sql)}
          />
        </Stack>
      )}

      <Stack row wrap style={styles.footer}>
        <Button
          compact
          variant="text"
          tone="neutral"
          icon={showsQuery ? 'chevron-up' : 'chevron-down'}
          label={t(
            showsQuery ? 'ask.answer.hideQuery' : 'ask.answer.showQuery',
          )}
          onPress={() => setShowsQuery(!showsQuery)}
        />
        <Button
          compact
          variant="text"
          tone="neutral"
          icon="refresh"
          label={t('ask.answer.runAgain')}
          onPress={() => onReview(proposedQuery)}
        />
      </Stack>

      {showsQuery && (
        <Stack gap="gap" style={styles.below}>
          <QueryDetails sql={proposedQuery} outline={outline} />
        </Stack>
      )}
    </Card>
  );
}

function TextAnswer({ text }: { text: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const copy = useCopy();

  return (
    <Stack row style={styles.value}>
      <Stack grow role="status" aria-live="polite">
        <Text variant="captionStrong" tone="ask">
          {t('ask.answer.title')}
        </Text>
        <Text
          selectable
          variant={text.length > MAX_HEADLINE_LENGTH ? 'body' : 'title'}
        >
          {text}
        </Text>
      </Stack>
      <IconButton
        icon="content-copy"
        label={t('common.copy')}
        onPress={() => copy(text)}
      />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  note: { padding: spacing.md },
  value: { padding: spacing.md, paddingRight: spacing.xs },
  below: { padding: spacing.md, paddingTop: 0 },
  footer: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
