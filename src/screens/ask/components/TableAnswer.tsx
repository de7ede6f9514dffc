import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Stack, Text } from '../../../components';
import { FeedFailure, TableGrid } from '../../../components/grid/TableGrid';
import type { Answer } from '../../../core/ask/Answers';
import type { Table } from '../../../core/sheets/Table';
import type { Query } from '../../../hooks/useQuery';
import { useAppNavigation } from '../../../navigation/hooks';
import type { AskRequest } from '../../../ports/records/ask';
import { makeStyles } from '../../../theme';
import { AnswerActions } from './AnswerActions';

const VISIBLE_ROWS = 10;

interface TableAnswerProps {
  request: AskRequest;
  answer: Answer;
  table: Query<Table>;
}

export function TableAnswer({ request, answer, table }: TableAnswerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();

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
            maxRows={VISIBLE_ROWS}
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
