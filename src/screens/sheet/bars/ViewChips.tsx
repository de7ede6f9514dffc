import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components';
import { describeFilter } from '../../../core/sheets/filters/describeFilter';
import { spacing } from '../../../theme';
import { useOpenSheet } from '../SheetContext';

const WIDEST_CHIP = 280;

/** Whatever makes the grid differ from the file, and the flagged rows. */
export function ViewChips() {
  const { t } = useTranslation();
  const { sheet, table, columns, view, setView, openPanel } = useOpenSheet();
  const { sort, filters } = view;
  const hiddenCount = table.columns.length - columns.length;

  if (sort.length + filters.length + hiddenCount + sheet.flaggedCount <= 0) {
    return null;
  }

  const filterChips = filters.map((filter, index) => {
    const label = describeFilter(filter, table.columns);

    return (
      <Chip
        key={index}
        selected
        icon="filter-outline"
        trailingIcon="close"
        label={label}
        aria-label={t('sheet.filter.remove', { label })}
        onPress={() =>
          setView({ sort, filters: filters.filter(other => other !== filter) })
        }
        style={styles.chip}
      />
    );
  });

  const sortChips = sort.map(key => {
    const name = table.columns[key.column]?.name ?? '';

    return (
      <Chip
        key={key.column}
        selected
        icon={key.descending ? 'arrow-down' : 'arrow-up'}
        trailingIcon="close"
        label={name}
        aria-label={t('sheet.sort.remove', { name })}
        onPress={() =>
          setView({ filters, sort: sort.filter(other => other !== key) })
        }
        style={styles.chip}
      />
    );
  });

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {sheet.flaggedCount > 0 && (
        <Chip
          selected
          tone="warning"
          icon="flag-outline"
          label={t('sheet.flagged.count', { count: sheet.flaggedCount })}
          onPress={() => openPanel({ kind: 'flagged' })}
        />
      )}
      {filterChips}
      {sortChips}
      {hiddenCount > 0 && (
        <Chip
          icon="eye-off-outline"
          label={t('sheet.columns.hidden', { count: hiddenCount })}
          onPress={() => openPanel({ kind: 'columns' })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.xs, marginBottom: 2 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gap },
  chip: { maxWidth: WIDEST_CHIP },
});
