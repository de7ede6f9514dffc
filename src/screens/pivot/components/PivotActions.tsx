import { useTranslation } from 'react-i18next';
import {
  Button,
  Stack,
  Text,
  useNamePrompt,
  useToast,
} from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { formatCount } from '../../../core/common/format';
import { MAX_COLUMN_GROUPS } from '../../../core/pivots/computePivot';
import { pivotTitle } from '../../../core/pivots/names';
import type { PivotRequest } from '../../../core/pivots/PivotPlan';
import type { PivotTable } from '../../../core/pivots/PivotTable';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import {
  useAppNavigation,
  useBottomClearance,
} from '../../../navigation/hooks';
import { makeStyles } from '../../../theme';
import type { PivotQuery } from '../hooks/usePivotTable';

interface PivotActionsProps {
  request: PivotRequest;
  query: PivotQuery;
  folderId: string | null;
}

export function PivotActions({ request, query, folderId }: PivotActionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pivots } = useServices();
  const navigation = useAppNavigation();
  const promptForName = useNamePrompt();
  const toast = useToast();
  const clearance = useBottomClearance();
  const isShort = useIsShortWindow();

  const { table, loading } = query;
  const title = pivotTitle(request.layout);
  const count = table?.pivot.groupCount ?? 0;
  const disabled = loading || count === 0;

  const chart = () =>
    navigation.navigate('Chart', {
      title,
      source: { kind: 'pivot', ...request },
    });

  async function save(saved: PivotTable, name: string) {
    const { id } = await pivots.saveAsSheet(saved, { name, folderId });
    const onPress = () => navigation.push('Sheet', { sheetId: id });

    toast.show(t('pivot.saved', { name }), {
      tone: 'success',
      action: { label: t('pivot.open'), onPress },
    });
  }

  const askForName = () =>
    promptForName({
      title: t('pivot.save'),
      label: t('pivot.sheetName'),
      initialName: title,
      confirmLabel: t('common.save'),
      onSubmit: name => table && save(table, name),
    });

  return (
    <Stack gap="sm" style={[styles.bar, clearance]}>
      {count > 0 && (!isShort || table?.hasOther) && (
        <Text variant="caption" tone="secondary" align="center">
          {t('pivot.groups', { count, amount: formatCount(count) })}
          {' · '}
          {table?.hasOther
            ? t('pivot.topColumns', { limit: MAX_COLUMN_GROUPS })
            : t('pivot.tapForRows')}
        </Text>
      )}

      <Stack row gap="sm" style={styles.buttons}>
        <Button
          flex={1}
          compact
          variant="soft"
          icon="table-plus"
          label={t('pivot.save')}
          disabled={disabled}
          onPress={askForName}
        />
        <Button
          flex={1}
          compact
          icon="chart-bar"
          label={t('pivot.chart')}
          disabled={disabled}
          onPress={chart}
        />
      </Stack>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  bar: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  buttons: { alignSelf: 'center', width: '100%', maxWidth: sizes.form },
}));
