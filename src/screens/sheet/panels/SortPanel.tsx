import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  IconButton,
  SectionTitle,
  SegmentedControl,
  Stack,
  Text,
} from '../../../components';
import { useIsSideways } from '../../../hooks/useIsShortWindow';
import type { SortKey } from '../../../ports/records/view';
import { makeStyles } from '../../../theme';
import { useOpenSheet } from '../SheetContext';
import { ColumnList, ColumnRow } from './ColumnList';
import { ResetAndApply } from './ResetAndApply';

export function SortPanel() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { table, view, setView, isPartial, closePanel } = useOpenSheet();
  const [keys, setKeys] = useState(view.sort);

  function apply() {
    if (keys !== view.sort) {
      setView({ ...view, sort: keys });
    }
    closePanel();
  }

  const unused = table.columns.filter(({ index }) =>
    keys.every(key => key.column !== index),
  );

  const header = (
    <Stack gap="sm" style={styles.keys}>
      {keys.map((key, rank) => (
        <KeyCard
          key={key.column}
          name={table.columns[key.column].name}
          keys={keys}
          rank={rank}
          onChange={setKeys}
        />
      ))}
      {unused.length > 0 && (
        <SectionTitle>
          {t(keys.length > 0 ? 'sheet.sort.thenBy' : 'sheet.sort.by')}
        </SectionTitle>
      )}
    </Stack>
  );

  return (
    <BottomSheet
      tall
      scroll={false}
      title={t('sheet.tools.sort')}
      subtitle={t(isPartial ? 'sheet.partial' : 'sheet.sort.hint')}
      footer={<ResetAndApply onReset={() => setKeys([])} onApply={apply} />}
      onClose={closePanel}
    >
      <ColumnList
        // Starts again from the top, where a new key appears.
        key={keys.length}
        columns={unused}
        header={header}
        renderColumn={column => (
          <ColumnRow
            column={column}
            onPress={() =>
              setKeys([...keys, { column: column.index, descending: false }])
            }
          />
        )}
      />
    </BottomSheet>
  );
}

interface KeyCardProps {
  name: string;
  keys: SortKey[];
  rank: number;
  onChange(keys: SortKey[]): void;
}

function KeyCard({ name, keys, rank, onChange }: KeyCardProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'sheet.sort' });
  const styles = useStyles();
  const isSideways = useIsSideways();
  const key = keys[rank];
  const others = keys.filter(other => other !== key);

  const put = (at: number, changed: SortKey) =>
    onChange([...others.slice(0, at), changed, ...others.slice(at)]);

  return (
    <Stack row={isSideways} style={[styles.card, isSideways && styles.line]}>
      <Stack row grow={isSideways} gap="sm" style={styles.heading}>
        <Text variant="strong" tone="primary">
          {rank + 1}
        </Text>
        <Stack grow>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
        </Stack>
        <Stack row>
          {rank > 0 && (
            <IconButton
              icon="chevron-up"
              label={t('raise', { name })}
              onPress={() => put(rank - 1, key)}
            />
          )}
          <IconButton
            icon="close"
            label={t('remove', { name })}
            onPress={() => onChange(others)}
          />
        </Stack>
      </Stack>
      <Stack grow={isSideways}>
        <SegmentedControl
          label={t('order', { name })}
          options={[
            { value: 'up', label: t('ascending'), icon: 'arrow-up' },
            { value: 'down', label: t('descending'), icon: 'arrow-down' },
          ]}
          value={key.descending ? 'down' : 'up'}
          onChange={way => put(rank, { ...key, descending: way === 'down' })}
        />
      </Stack>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  keys: { paddingTop: spacing.xs },
  card: {
    padding: spacing.sm,
    paddingTop: 0,
    borderWidth: 1,
    borderRadius: radii.group,
    borderColor: colors.border,
  },
  line: { paddingTop: spacing.xs, paddingBottom: spacing.xs },
  heading: { paddingLeft: spacing.sm },
}));
