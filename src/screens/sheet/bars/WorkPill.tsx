import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Spinner, Stack, Text } from '../../../components';
import { makeStyles } from '../../../theme';

const SHOWN_AFTER_MS = 400;

/** Floats over the grid once work has gone on long enough to notice. */
export function WorkPill({
  label,
  onCancel,
}: {
  label: string;
  onCancel(): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isShown, setShown] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setShown(true), SHOWN_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isShown && (
      <Stack row gap="sm" role="status" style={styles.pill}>
        <Spinner label={label} />
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Button
          compact
          variant="text"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      </Stack>
    )
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, spacing }) => ({
  pill: {
    position: 'absolute',
    bottom: spacing.xxl,
    alignSelf: 'center',
    maxWidth: '92%',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.toast,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  label: { flexShrink: 1 },
}));
