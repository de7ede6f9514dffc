import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, useTheme, type Tone } from '../theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Stack } from './Stack';
import { Text } from './Text';

const ICONS: Partial<Record<Tone, IconName>> = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  onDismiss?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  tone = 'primary',
  icon = ICONS[tone] ?? 'information-outline',
  action,
  onDismiss,
  style,
}: BannerProps) {
  const { t } = useTranslation();
  const backgroundColor = useTheme().tones[tone].soft;

  return (
    <Stack row style={[styles.banner, { backgroundColor }, style]}>
      <View
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.words}
      >
        <Icon name={icon} size={18} tone={tone} />
        <Stack grow>
          {!!title && (
            <Text variant="captionStrong" tone={tone}>
              {title}
            </Text>
          )}
          <Text variant="caption">{message}</Text>
        </Stack>
      </View>
      {action && (
        <Button
          compact
          variant="text"
          tone={tone}
          style={styles.action}
          {...action}
        />
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.card },
  words: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.gap,
  },
  action: { maxWidth: '40%' },
});
