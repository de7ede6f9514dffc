import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { Banner, Button, ProgressBar, Stack, Text } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { userMessage } from '../../../core/common/errors';
import { useWatched } from '../../../hooks/useWatched';
import { makeStyles } from '../../../theme';
import { useOpenSheet } from '../../sheet/SheetContext';

const SHOWN_AFTER_MS = 400;

/** The progress of a formula column being filled, or why formulas are out of date. */
export function RecalculationBar({ onCancel }: { onCancel?(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { recalculator } = useServices().overlays;
  const { sheet } = useOpenSheet();

  const { filling, failures } = useWatched(recalculator.state);
  const [isSlow] = useDebounce(!!filling, SHOWN_AFTER_MS);

  if (filling && isSlow) {
    const label = t('editing.column.filling', { name: filling.column.name });

    return (
      <Stack row style={styles.bar}>
        <Stack grow gap="xs" style={styles.progress}>
          <Stack row gap="sm">
            <Text
              variant="captionStrong"
              numberOfLines={1}
              style={styles.label}
            >
              {label}
            </Text>
            <Text variant="caption" tone="secondary">
              {t('editing.column.percent', {
                percent: Math.floor(filling.progress * 100),
              })}
            </Text>
          </Stack>
          <ProgressBar label={label} value={filling.progress || null} />
        </Stack>
        {onCancel && (
          <Button
            compact
            variant="text"
            label={t('common.cancel')}
            aria-label={t('editing.column.cancelFill')}
            onPress={onCancel}
          />
        )}
      </Stack>
    );
  }

  return (
    failures.has(sheet.id) && (
      <Banner
        tone="danger"
        title={t('editing.recalculationFailed')}
        message={userMessage(failures.get(sheet.id))}
        action={{
          label: t('common.retry'),
          onPress: () => recalculator.request(),
        }}
        style={styles.failure}
      />
    )
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  bar: {
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  progress: { padding: spacing.gap },
  label: { flex: 1 },
  failure: { margin: spacing.sm },
}));
