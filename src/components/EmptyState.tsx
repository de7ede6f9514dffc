import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineError, userMessage } from '../core/common/errors';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { radii, sizes, spacing, type Tone } from '../theme';
import { Button, type Action } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
  children,
}: EmptyStateProps) {
  const isShort = useIsShortWindow();

  return (
    <View style={styles.frame}>
      <Card style={styles.card}>
        <Stack center gap="md">
          {!isShort && <IconTile icon={icon} tone={tone} size={80} round />}
          <Stack gap="xs" aria-live="polite">
            <Text role="heading" variant="heading" align="center">
              {title}
            </Text>
            {!!message && (
              <Text tone="secondary" align="center">
                {message}
              </Text>
            )}
          </Stack>
        </Stack>
        {children}
        {(action || secondaryAction) && (
          <Stack gap="sm">
            {action && <Button {...action} />}
            {secondaryAction && <Button variant="soft" {...secondaryAction} />}
          </Stack>
        )}
      </Card>
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry?(): void;
  secondaryAction?: Action;
}

export function ErrorState({
  error,
  title,
  onRetry,
  secondaryAction,
}: ErrorStateProps) {
  const { t } = useTranslation();
  const offline = error instanceof OfflineError;

  return (
    <EmptyState
      icon={offline ? 'wifi-off' : 'alert-circle-outline'}
      tone={offline ? 'warning' : 'danger'}
      title={offline ? error.message : (title ?? t('common.failed'))}
      message={offline ? t('common.offlineHint') : userMessage(error)}
      action={
        onRetry && {
          label: t('common.retry'),
          icon: 'refresh',
          onPress: onRetry,
        }
      }
      secondaryAction={secondaryAction}
    />
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    gap: spacing.lg,
    width: '100%',
    maxWidth: sizes.form,
    padding: spacing.lg,
    borderRadius: radii.sheet,
  },
});
