import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import {
  BottomSheet,
  Button,
  Chip,
  IconButton,
  MenuRow,
  SearchBar,
  Spinner,
  Stack,
  Text,
} from '../../../components';
import { userMessage } from '../../../core/common/errors';
import { useDismissKey } from '../../../hooks/useDismissKey';
import { spacing } from '../../../theme';
import { ColumnList, ColumnRow } from '../panels/ColumnList';
import { useOpenSheet } from '../SheetContext';
import type { SheetSearch } from './useSearch';

// On a phone, the Search key puts the keyboard away to show the match.
const ENTER_STEPS = Platform.OS === 'web';

interface SearchProps {
  search: SheetSearch;
}

/** Takes the header's place, so that searching costs the grid no room. */
export function SearchField({
  search,
  onClose,
  children,
}: SearchProps & { onClose(): void; children: ReactNode }) {
  const { t } = useTranslation();
  const { panel } = useOpenSheet();
  useDismissKey(useIsFocused() && !panel, onClose);

  return (
    <Stack row style={styles.field}>
      <SearchBar
        autoFocus
        selectTextOnFocus
        label={t('sheet.search.label')}
        value={search.text}
        onChangeText={search.setText}
        blurOnSubmit={!ENTER_STEPS}
        onSubmitEditing={() =>
          ENTER_STEPS && search.total && search.step(1, search.total)
        }
        style={styles.input}
      />
      {!!children && <Stack grow>{children}</Stack>}
      <Button
        compact
        variant="text"
        label={t('common.done')}
        onPress={onClose}
      />
    </Stack>
  );
}

/** Takes the toolbar's place, under the thumb. */
export function SearchSteps({ search }: SearchProps) {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const total = search.isCounting ? 0 : (search.total ?? 0);
  const scope = search.column?.name ?? t('sheet.search.allColumns');

  return (
    <Stack row style={styles.steps}>
      <Chip
        label={scope}
        aria-label={t('sheet.search.scopeIs', { scope })}
        trailingIcon="chevron-down"
        selected={!!search.column}
        onPress={() => setChoosing(true)}
        style={styles.scope}
      />
      <Stack grow role="status" aria-live="polite" style={styles.counter}>
        <Counter search={search} />
      </Stack>
      <IconButton
        icon="chevron-up"
        variant="soft"
        label={t('sheet.search.previous')}
        disabled={total === 0}
        onPress={() => search.step(-1, total)}
      />
      <IconButton
        icon="chevron-down"
        variant="soft"
        label={t('sheet.search.next')}
        disabled={total === 0}
        onPress={() => search.step(1, total)}
      />
      {isChoosing && (
        <ScopeChooser search={search} onClose={() => setChoosing(false)} />
      )}
    </Stack>
  );
}

function Counter({
  search: { error, isCounting, total, index = 0 },
}: SearchProps) {
  const { t } = useTranslation();
  const { isPartial } = useOpenSheet();

  if (error) {
    return (
      <Text variant="caption" tone="danger">
        {userMessage(error)}
      </Text>
    );
  }
  if (isCounting) {
    return <Spinner label={t('sheet.search.counting')} />;
  }
  if (total === undefined) {
    return null;
  }

  const amount =
    total === 0
      ? t('sheet.search.none')
      : t('sheet.search.counter', { index: index + 1, total });
  return (
    <Text variant="captionStrong" align="right">
      {isPartial ? t('sheet.soFar', { amount }) : amount}
    </Text>
  );
}

function ScopeChooser({ search, onClose }: SearchProps & { onClose(): void }) {
  const { t } = useTranslation();
  const { columns } = useOpenSheet();

  function choose(scope: number | null) {
    search.setScope(scope);
    onClose();
  }

  return (
    <BottomSheet
      tall
      scroll={false}
      title={t('sheet.search.scope')}
      onClose={onClose}
    >
      <ColumnList
        columns={columns}
        header={
          <MenuRow
            icon="table-large"
            label={t('sheet.search.allColumns')}
            selected={!search.column}
            onPress={() => choose(null)}
          />
        }
        renderColumn={column => (
          <ColumnRow
            column={column}
            selected={column === search.column}
            onPress={() => choose(column.index)}
          />
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 56, paddingLeft: spacing.gap, paddingRight: spacing.xs },
  input: { flex: 1 },
  steps: { minHeight: 56, paddingLeft: spacing.gap, paddingRight: spacing.sm },
  scope: { maxWidth: '38%' },
  counter: { alignItems: 'flex-end', paddingHorizontal: spacing.sm },
});
