import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Stack, Text, Touchable } from '../../components';
import { oneLine } from '../../components/grid/drawing/cellText';
import { logRoles, type LogRole } from '../../core/logs/logRoles';
import { useQuery } from '../../hooks/useQuery';
import { makeStyles } from '../../theme';
import { useOpenSheet } from '../sheet/SheetContext';

const LINES: LogRole[][] = [
  ['status', 'level', 'time', 'ip', 'program'],
  ['url', 'message'],
];

interface EntrySummaryProps {
  row: number;
  isError: boolean;
}

/** The main fields of one row, since a phone shows few of its cells at once. */
export function EntrySummary({ row, isError }: EntrySummaryProps) {
  const styles = useStyles();
  const { table, readCell, openPanel } = useOpenSheet();
  const tone = isError ? 'danger' : 'primary';

  const { data: [facts, detail] = [] } = useQuery(
    useCallback(
      (signal: AbortSignal) => {
        const roles = logRoles(table.columns);

        async function readLine(line: LogRole[]): Promise<string> {
          const cells = await Promise.all(
            line
              .flatMap(role => roles[role]?.index ?? [])
              .map(column => readCell({ row, column }, signal)),
          );
          return oneLine(cells.flatMap(({ text }) => text ?? []).join(' · '));
        }

        return Promise.all(LINES.map(readLine));
      },
      [table, readCell, row],
    ),
  );

  return (
    <Touchable
      aria-live="polite"
      onPress={() => openPanel({ kind: 'row', row })}
      style={[styles.summary, isError ? styles.error : styles.entry]}
    >
      <Stack grow>
        <Text variant="captionStrong" tone={tone} numberOfLines={1}>
          {facts}
        </Text>
        <Text variant="mono" numberOfLines={1}>
          {detail}
        </Text>
      </Stack>
      <Icon name="chevron-right" tone={tone} />
    </Touchable>
  );
}

/** As tall as a summary, so that selecting a row does not move the grid. */
export function EntrySummaryPlaceholder() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Stack row gap="sm" style={[styles.summary, styles.placeholder]}>
      <Icon name="gesture-tap" />
      <Stack grow>
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {t('logs.summaryHint')}
        </Text>
      </Stack>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing, tones }) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 54,
    marginHorizontal: spacing.gap,
    marginBottom: spacing.sm,
    paddingLeft: spacing.gap,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
  },
  error: { backgroundColor: tones.danger.soft },
  entry: { backgroundColor: tones.primary.soft },
  placeholder: { borderWidth: 1, borderColor: colors.border },
}));
