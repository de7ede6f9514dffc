import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme, type Tone } from '../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TintedCardProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
  tone: Tone;
}

/** One of about three that share a `<TintedCards>` row. */
export function TintedCard({ icon, label, tone, ...props }: TintedCardProps) {
  const backgroundColor = useTheme().tones[tone].soft;

  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.card, { backgroundColor }]}
    >
      <IconTile icon={icon} tone={tone} size={36} round solid />
      <Text variant="captionStrong" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function TintedCards({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
});
