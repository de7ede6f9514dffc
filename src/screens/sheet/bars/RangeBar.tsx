import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { IconButton, Spinner, Stack, Text } from '../../../components';
import { wholeRange } from '../../../components/grid/layout/selection';
import type { Selection } from '../../../components/grid/types';
import { useCopyCells } from '../../../components/grid/useCopyCells';
import { userMessage } from '../../../core/common/errors';
import {
  DOUBLE_DIGITS,
  percentText,
  readableNumber,
} from '../../../core/sheets/figures';
import type { RangeSummary } from '../../../core/sheets/Table';
import { useQuery } from '../../../hooks/useQuery';
import { makeStyles } from '../../../theme';
import { Figure } from '../panels/Figure';
import { useOpenSheet } from '../SheetContext';
import { useTableWithMargins } from '../state/useMargins';

const SUMMED_AFTER_MS = 80;

const exact = new Intl.NumberFormat('en-US', {
  maximumSignificantDigits: DOUBLE_DIGITS,
});

/** The sum, average and count of several selected cells, and Copy. */
export function RangeBar({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { table, columns, settledRevision, isPartial } = useOpenSheet();
  const cells = useTableWithMargins();
  const copy = useCopyCells(cells);

  const wanted = useMemo(
    () => ({
      range: wholeRange(selection, columns, table.columns.length),
      settledRevision,
    }),
    [selection, columns, table, settledRevision],
  );
  const [asked] = useDebounce(wanted, SUMMED_AFTER_MS);
  const { data, error, loading } = useQuery(
    useCallback(
      (signal: AbortSignal) => cells.summarize(asked.range, signal),
      [cells, asked],
    ),
  );
  const isCurrent = !loading && asked === wanted;
  const isPercent = wanted.range.columns.every(
    index => table.columns[index]?.isPercent,
  );

  return (
    <Stack row style={styles.bar}>
      <ScrollView
        horizontal
        tabIndex={0}
        aria-live="polite"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.figures}
      >
        {!isCurrent && <Spinner />}
        {isCurrent && !!error && (
          <Text variant="caption" tone="danger">
            {userMessage(error)}
          </Text>
        )}
        {isCurrent &&
          data &&
          figuresOf(data, isPercent).map(([name, value]) => {
            const amount = t(`sheet.selection.${name}`);
            return (
              <Figure
                key={name}
                label={isPartial ? t('sheet.soFar', { amount }) : amount}
                value={value}
              />
            );
          })}
      </ScrollView>
      <IconButton
        icon="content-copy"
        label={t('common.copy')}
        onPress={() => copy(wanted.range)}
      />
    </Stack>
  );
}

function figureText(value: number): string {
  const losesCents =
    Math.abs(value) >= 1e13 &&
    Number(value.toPrecision(DOUBLE_DIGITS)) !== value;
  return `${losesCents ? '≈ ' : ''}${exact.format(value)}`;
}

function figuresOf(
  { count, numbers, sum }: RangeSummary,
  isPercent: boolean,
): ['sum' | 'average' | 'count', string][] {
  if (numbers === 0) {
    return [['count', figureText(count)]];
  }

  const average = sum / numbers;
  return [
    ['sum', isPercent ? percentText(sum) : figureText(sum)],
    ['average', isPercent ? percentText(average) : readableNumber(average)],
    ['count', figureText(count)],
  ];
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  bar: {
    minHeight: 52,
    paddingRight: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  figures: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
  },
}));
