import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Stack, Text, Touchable } from '../../../components';
import type { CellPosition } from '../../../components/grid/types';
import { formatAddress } from '../../../core/editing/address';
import { isErrorCode } from '../../../core/formulas/faults';
import { useQuery } from '../../../hooks/useQuery';
import { useWatched } from '../../../hooks/useWatched';
import { makeStyles } from '../../../theme';
import { useOpenSheet } from '../../sheet/SheetContext';
import { useCellReader } from '../useCellReader';
import { AddressTag } from './AddressTag';
import { CellNotes } from './CellNotes';

interface CellBarProps {
  cell: CellPosition;
  trailing: ReactNode;
  onEdit(): void;
  onPutBack(): void;
}

/** More than the bar's two lines can show. */
const MAX_SHOWN_LENGTH = 400;

/** The formula bar at rest: what the selected cell holds. */
export function CellBar({ cell, trailing, onEdit, onPutBack }: CellBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sheet, rowCount } = useOpenSheet();
  const contents = useContents(cell);

  const address = formatAddress({ row: cell.row, col: cell.column });
  const shown = (contents?.formula?.text ?? contents?.text)?.slice(
    0,
    MAX_SHOWN_LENGTH,
  );
  const result =
    contents?.formula && !isErrorCode(contents.text) && contents.text;
  const isImported = cell.row < rowCount && cell.column < sheet.columns.length;

  return (
    <View style={styles.bar}>
      {contents && <CellNotes contents={contents} />}
      <Stack row style={styles.line}>
        <Touchable
          aria-label={t('editing.edit', { address })}
          accessibilityHint={shown}
          onPress={onEdit}
          style={styles.field}
        >
          <AddressTag address={address} />
          <Stack grow>
            <Text
              variant="mono"
              tone={shown ? 'main' : 'secondary'}
              numberOfLines={result ? 1 : 2}
            >
              {shown === '' ? t('editing.placeholder') : shown}
            </Text>
            {!!result && (
              <Text variant="mono" tone="secondary" numberOfLines={1}>
                {result}
              </Text>
            )}
          </Stack>
        </Touchable>
        {contents?.edit && isImported && (
          <IconButton
            icon="restore"
            tone="violet"
            label={t('editing.putBack')}
            onPress={onPutBack}
          />
        )}
        {trailing}
      </Stack>
    </View>
  );
}

function useContents(cell: CellPosition) {
  const readContents = useCellReader();
  const { revision } = useWatched(useOpenSheet().feed.state);

  const load = useCallback(
    async (signal: AbortSignal) => ({
      revision,
      ...(await readContents(cell, signal)),
    }),
    [readContents, cell, revision],
  );
  return useQuery(load).data;
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.border },
  line: { paddingRight: spacing.xs },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.target + spacing.sm,
    paddingLeft: spacing.gap,
  },
}));
