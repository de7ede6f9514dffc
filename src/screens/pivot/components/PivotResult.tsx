import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  Banner,
  Button,
  IconTile,
  Spinner,
  Stack,
  Text,
  useToast,
  type IconName,
} from '../../../components';
import { TableGrid } from '../../../components/grid/TableGrid';
import { userMessage } from '../../../core/common/errors';
import type { PivotCell } from '../../../core/pivots/PivotTable';
import { useAppNavigation } from '../../../navigation/hooks';
import { makeStyles } from '../../../theme';
import type { PivotQuery } from '../hooks/usePivotTable';

interface PivotResultProps {
  sheetId: string;
  query: PivotQuery;
}

/** The table, which stays in sight while the next one is worked out. */
export function PivotResult({ sheetId, query }: PivotResultProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.result}>
      <Stack grow style={query.loading && styles.outdated}>
        <Outcome sheetId={sheetId} query={query} />
      </Stack>

      {query.loading && (
        <Stack row gap="sm" role="status" style={styles.working}>
          <Spinner />
          <Text variant="caption">{t('pivot.working')}</Text>
          <Button
            compact
            variant="text"
            label={t('common.cancel')}
            onPress={query.cancel}
          />
        </Stack>
      )}
    </View>
  );
}

function Outcome({ sheetId, query }: PivotResultProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const toast = useToast();
  const { table, error, loading, retry } = query;

  if (error) {
    return (
      <Banner
        tone="danger"
        title={t('pivot.failed')}
        message={userMessage(error)}
        action={{ label: t('common.retry'), onPress: retry }}
        style={styles.failure}
      />
    );
  }
  if (!table) {
    return loading ? null : <Hint icon="table-pivot" about="start" />;
  }
  if (table.pivot.groupCount === 0) {
    return <Hint icon="filter-off-outline" about="noRows" />;
  }

  const showRows = (cell: PivotCell) =>
    table
      .filtersBehind(cell)
      .then(
        filters => navigation.push('Sheet', { sheetId, filters }),
        toast.error,
      );

  return (
    <TableGrid
      table={table}
      label={t('pivot.result')}
      frozenCount={1}
      isTotal={table.isTotal}
      onCellPress={showRows}
    />
  );
}

/** Smaller than a screen's empty state, since the builder has the other half. */
function Hint({ icon, about }: { icon: IconName; about: 'start' | 'noRows' }) {
  const { t } = useTranslation();

  return (
    <ScrollView contentContainerStyle={useStyles().hint}>
      <IconTile icon={icon} size={64} round />
      <Stack gap="xs">
        <Text role="heading" variant="subheading" align="center">
          {t(`pivot.${about}.title`)}
        </Text>
        <Text tone="secondary" align="center">
          {t(`pivot.${about}.message`)}
        </Text>
      </Stack>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, grid, radii, shadows, spacing }) => ({
  result: {
    flex: 1,
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: grid.background,
  },
  outdated: { opacity: 0.4, pointerEvents: 'none' },
  working: {
    position: 'absolute',
    alignSelf: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  failure: { margin: spacing.md },
  hint: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xxl,
  },
}));
