import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, type Tone } from '../theme';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListCardProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** The key figure, in green before the subtitle. */
  figure?: string;
  subtitle?: string;
  /** A badge or mark, inside the pressable part. */
  trailing?: ReactNode;
  /** A control of its own, beside the pressable part. */
  accessory?: ReactNode;
  selected?: boolean;
  /** Shown below, such as a progress bar. */
  children?: ReactNode;
}

export function ListCard({
  icon,
  tone,
  title,
  figure,
  subtitle,
  trailing,
  accessory,
  selected,
  children,
  style,
  ...props
}: ListCardProps) {
  const mainStyle = [styles.main, !!accessory && styles.besideAccessory];

  const summary = (
    <>
      <IconTile icon={icon} tone={tone} />
      <Stack grow>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {!!(figure || subtitle) && (
          <Text variant="caption" tone="secondary">
            {!!figure && (
              <Text variant="captionStrong" tone="success">
                {figure}
              </Text>
            )}
            {!!figure && !!subtitle && ' · '}
            {subtitle}
          </Text>
        )}
      </Stack>
      {trailing}
    </>
  );

  return (
    <Card flush selected={selected} style={style}>
      <Stack row>
        {props.onPress ? (
          <Touchable {...props} style={mainStyle}>
            {summary}
          </Touchable>
        ) : (
          <View style={mainStyle}>{summary}</View>
        )}
        {accessory}
      </Stack>
      {Children.toArray(children).length > 0 && (
        <View style={styles.below}>{children}</View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gap,
    borderRadius: radii.card,
  },
  besideAccessory: { paddingRight: 0 },
  below: { gap: spacing.sm, padding: spacing.gap, paddingTop: 0 },
});
