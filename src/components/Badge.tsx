import { StyleSheet } from 'react-native';
import { radii, spacing, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'primary', icon }: BadgeProps) {
  const backgroundColor = useTheme().tones[tone].soft;

  return (
    <Stack row gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="micro" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});
