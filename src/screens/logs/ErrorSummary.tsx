import { useCallback } from 'react';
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

/** The gist of the error that was stepped to, since a phone shows few of its cells. */
export function ErrorSummary({ row }: { row: number }) {
  const styles = useStyles();
  const { table, readCell, openPanel } = useOpenSheet();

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
      style={styles.summary}
    >
      <Stack grow>
        <Text variant="captionStrong" tone="danger" numberOfLines={1}>
          {facts}
        </Text>
        <Text variant="mono" numberOfLines={1}>
          {detail}
        </Text>
      </Stack>
      <Icon name="chevron-right" tone="danger" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ radii, spacing, tones }) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 54,
    marginHorizontal: spacing.gap,
    marginBottom: spacing.sm,
    paddingLeft: spacing.gap,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: tones.danger.soft,
  },
}));
