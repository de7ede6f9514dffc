import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Icon,
  SectionTitle,
  SkeletonList,
  Stack,
  Text,
  Touchable,
  type IconName,
} from '../../../components';
import {
  suggestQuestions,
  type Suggestion,
} from '../../../core/ask/suggestions/suggest';
import { userMessage } from '../../../core/common/errors';
import type { AskState } from '../../../ports/records/ask';
import { makeStyles } from '../../../theme';
import type { Conversation } from '../useConversation';

const ICONS: Record<Suggestion['kind'], IconName> = {
  breakdown: 'chart-bar',
  ranking: 'podium',
  trend: 'chart-line',
  rows: 'table-large',
};

const UNDER_WAY: AskState[] = ['drafting', 'awaiting_approval', 'running'];
const NEXT_COUNT = 2;

export function Suggestions({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scope, turns, offer } = conversation;

  const all = useMemo(
    () => scope.data && suggestQuestions(scope.data),
    [scope.data],
  );
  const latest = turns.at(-1);

  if (scope.error) {
    return (
      <Banner
        tone="danger"
        message={userMessage(scope.error)}
        action={{ label: t('common.retry'), onPress: scope.retry }}
      />
    );
  }
  if (!all) {
    return <SkeletonList count={3} />;
  }

  const shown = all
    .filter(({ question }) => turns.every(turn => turn.question !== question))
    .slice(0, latest && NEXT_COUNT);

  if (shown.length === 0 || (latest && UNDER_WAY.includes(latest.state))) {
    return null;
  }

  return (
    <Stack gap="sm">
      <SectionTitle>{t(latest ? 'ask.tryNext' : 'ask.suggested')}</SectionTitle>

      {shown.map(({ kind, question, sql, tables }) => (
        <Touchable
          key={question}
          style={styles.chip}
          onPress={() => offer(question, sql, sql)}
        >
          <Icon name={ICONS[kind]} size={18} tone="ask" />
          <Stack grow>
            <Text variant="label">{question}</Text>
            {conversation.scopeSheetIds.length > 1 && (
              <Text variant="caption" tone="secondary" numberOfLines={1}>
                {tables.join(' + ')}
              </Text>
            )}
          </Stack>
        </Touchable>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.group,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
