import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  BottomSheet,
  Button,
  Icon,
  LongText,
  Skeleton,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import { columnIcon } from '../../../components/grid/columnIcon';
import { FeedFailure } from '../../../components/grid/TableGrid';
import { useCopy } from '../../../hooks/useCopy';
import { useQuery } from '../../../hooks/useQuery';
import type { Column } from '../../../ports/records/sheet';
import { makeStyles } from '../../../theme';
import { useOpenSheet } from '../SheetContext';
import { ColumnList } from './ColumnList';
import { describeFlag } from './describeFlag';

// Laying out megabytes of text at once would freeze the screen.
const CHARACTERS_AT_ONCE = 10_000;

/** Every field of one row in full, hidden columns included. */
export function RowCard({ row }: { row: number }) {
  const { t } = useTranslation();
  const {
    table,
    rowCount,
    selection,
    reveal,
    scrollTo,
    openPanel,
    closePanel,
  } = useOpenSheet();

  const { data, error, retry } = useQuery(
    useCallback(
      async (signal: AbortSignal) => {
        const columns = table.columns.map(({ index }) => index);
        const [found] = await table.page(
          { start: row, end: row + 1, columns },
          signal,
        );
        return found && { ...found, row };
      },
      [table, row],
    ),
  );

  function turnTo(next: number) {
    openPanel({ kind: 'row', row: next });

    if (selection) {
      reveal({ ...selection.anchor, row: next });
    } else {
      scrollTo({ row: next });
    }
  }

  // The title changes with the fields, so that it never names another row's.
  const shownRow = data?.row ?? row;
  const facts = [
    t('sheet.row.of', { total: rowCount }),
    data &&
      data.sourceRow !== shownRow &&
      t('sheet.row.source', { row: data.sourceRow + 1 }),
  ];

  return (
    <BottomSheet
      tall
      scroll={false}
      title={t('sheet.row.title', { row: shownRow + 1 })}
      subtitle={facts.filter(Boolean).join(' · ')}
      onClose={closePanel}
      footer={
        <Stack row gap="gap">
          <Button
            flex={1}
            variant="soft"
            icon="chevron-up"
            label={t('sheet.row.previous')}
            disabled={row === 0}
            onPress={() => turnTo(row - 1)}
          />
          <Button
            flex={1}
            variant="soft"
            icon="chevron-down"
            label={t('sheet.row.next')}
            disabled={row >= rowCount - 1}
            onPress={() => turnTo(row + 1)}
          />
        </Stack>
      }
    >
      {error ? (
        <FeedFailure error={error} onRetry={retry} />
      ) : (
        <ColumnList
          columns={table.columns}
          header={
            data?.flag && (
              <Banner
                tone="warning"
                icon="flag-outline"
                {...describeFlag(data)}
              />
            )
          }
          renderColumn={column => (
            <Field
              key={`${shownRow} ${column.index}`}
              column={column}
              text={data?.cells[column.index]}
            />
          )}
        />
      )}
    </BottomSheet>
  );
}

/** `text` is undefined until the row has loaded. */
function Field({
  column,
  text,
}: {
  column: Column;
  text: string | null | undefined;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const copy = useCopy();
  const [length, setLength] = useState(CHARACTERS_AT_ONCE);

  return (
    <Stack row style={styles.field}>
      <Stack grow>
        <Stack row gap="xs">
          <Icon name={columnIcon(column)} size={14} />
          <Text variant="caption" tone="secondary" style={styles.name}>
            {column.isUtc
              ? `${column.name} · ${t('sheet.grid.utc')}`
              : column.name}
          </Text>
        </Stack>
        {text === undefined ? (
          <Skeleton width="60%" height={20} />
        ) : (
          <LongText variant="mono" tone={text === null ? 'secondary' : 'main'}>
            {text?.slice(0, length) ?? t('query.blank')}
          </LongText>
        )}
        {!!text && text.length > length && (
          <Button
            compact
            variant="text"
            label={t('sheet.row.more')}
            onPress={() => setLength(length * 2)}
          />
        )}
      </Stack>
      {!!text && (
        <Touchable
          aria-label={t('sheet.row.copy', { name: column.name })}
          onPress={() => copy(text)}
          style={styles.copy}
        >
          <Icon name="content-copy" size={16} />
        </Touchable>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  field: {
    alignItems: 'flex-start',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    minHeight: 56,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  name: { flexShrink: 1 },
  copy: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
