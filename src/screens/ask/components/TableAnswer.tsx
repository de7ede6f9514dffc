import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton, Stack, Text } from '../../../components';
import { useGridMetrics } from '../../../components/grid/Grid';
import { FeedFailure, TableGrid } from '../../../components/grid/TableGrid';
import type { Answer } from '../../../core/ask/Answers';
import type { Table } from '../../../core/sheets/Table';
import type { Query } from '../../../hooks/useQuery';
import { useAppNavigation } from '../../../navigation/hooks';
import type { AskRequest } from '../../../ports/records/ask';
import { makeStyles } from '../../../theme';
import { AnswerActions } from './AnswerActions';

const LEAST_ROWS = 3;
const MOST_ROWS = 10;

/** The screen's bars, the question, and the card's own heading and buttons. */
const HEIGHT_AROUND_ROWS = 340;

interface TableAnswerProps {
  request: AskRequest;
  answer: Answer;
  table: Query<Table>;
}

export function TableAnswer({ request, answer, table }: TableAnswerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();

  // The grid takes every drag on it, so Chart and Save must stay in reach.
  const room = useWindowDimensions().height - HEIGHT_AROUND_ROWS;
  const fitting = Math.floor(room / useGridMetrics().rowHeight);

  return (
    <>
      <Stack row style={styles.heading}>
        <Stack row grow gap="sm" role="status" aria-live="polite">
          <Text variant="captionStrong" tone="ask">
            {t('ask.answer.title')}
          </Text>
          <Text variant="caption" tone="secondary">
            {t('common.rows', { count: answer.rowCount })}
          </Text>
        </Stack>
        <IconButton
          icon="arrow-expand"
          label={t('ask.answer.open')}
          onPress={() =>
            navigation.navigate('Answer', { requestId: request.id })
          }
        />
      </Stack>

      <View style={styles.grid}>
        {!!table.error && (
          <FeedFailure error={table.error} onRetry={table.retry} />
        )}
        {table.data && (
          <TableGrid
            table={table.data}
            label={t('ask.answer.title')}
            maxRows={Math.max(LEAST_ROWS, Math.min(fitting, MOST_ROWS))}
          />
        )}
      </View>

      <View style={styles.actions}>
        <AnswerActions request={request} answer={answer} table={table.data} />
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  heading: { paddingLeft: spacing.md, paddingRight: spacing.xs },
  grid: { borderTopWidth: 1, borderColor: colors.border },
  actions: { padding: spacing.gap },
}));
