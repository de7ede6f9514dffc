import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components';
import { describeFilter } from '../../../core/sheets/filters/describeFilter';
import type { Column } from '../../../ports/records/sheet';
import type { Filter } from '../../../ports/records/view';
import { spacing } from '../../../theme';

interface PivotFiltersProps {
  filters: Filter[];
  columns: Column[];
  onChange(filters: Filter[]): void;
}

/** The filters that the sheet had. Lifting one here leaves the sheet as it is. */
export function PivotFilters({
  filters,
  columns,
  onChange,
}: PivotFiltersProps) {
  const { t } = useTranslation();

  if (filters.length === 0) {
    return null;
  }

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('pivot.filteredBy')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {filters.map((filter, at) => (
        <Chip
          key={at}
          icon="filter-variant"
          label={describeFilter(filter, columns)}
          trailingIcon="close"
          accessibilityHint={t('pivot.liftFilter')}
          onPress={() => onChange(filters.filter(other => other !== filter))}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  chip: { maxWidth: 280 },
});
