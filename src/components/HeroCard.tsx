import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface HeroCardProps {
  title: string;
  message: string;
  icon?: IconName;
  children?: ReactNode;
}

export function HeroCard({ title, message, icon, children }: HeroCardProps) {
  const styles = useStyles();

  return (
    <View style={styles.card}>
      <View style={[styles.circle, styles.large]} />
      <View style={[styles.circle, styles.small]} />

      <Stack row gap="md">
        <Stack grow gap="xs">
          <Text role="heading" variant="heading" tone="onSolid">
            {title}
          </Text>
          <Text tone="onSolid">{message}</Text>
        </Stack>
        {icon && (
          <Stack center style={styles.tile}>
            <Icon name={icon} size={30} tone="onSolid" />
          </Stack>
        )}
      </Stack>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing, tones }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.edge,
    overflow: 'hidden',
    borderRadius: radii.group,
    backgroundColor: tones.primary.solid,
  },
  circle: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.glaze,
  },
  large: { top: -70, right: -70, width: 170, height: 170 },
  small: { right: 30, bottom: -62, width: 96, height: 96 },
  tile: {
    width: 56,
    height: 56,
    borderRadius: spacing.md,
    backgroundColor: colors.glaze,
  },
}));
