import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { makeStyles, type Tone } from '../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface RowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  value?: string;
  badge?: ReactNode;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
}

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text
      role="heading"
      variant="captionStrong"
      tone="secondary"
      style={useStyles().title}
    >
      {children}
    </Text>
  );
}

interface RowGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function RowGroup({ title, footnote, children }: RowGroupProps) {
  const styles = useStyles();

  return (
    <Stack gap="sm">
      {!!title && <SectionTitle>{title}</SectionTitle>}
      <Card flush style={styles.group}>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </>
        ))}
      </Card>
      {!!footnote && (
        <Text variant="caption" tone="secondary" style={styles.title}>
          {footnote}
        </Text>
      )}
    </Stack>
  );
}

export function Row({
  label,
  description,
  icon,
  tone,
  value,
  badge,
  trailing,
  style,
  ...props
}: RowProps) {
  const styles = useStyles();
  const chevron = props.onPress && <Icon name="chevron-right" />;

  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} size={36} />}
      <Stack grow>
        <Text
          variant="label"
          tone={tone === 'danger' ? tone : 'main'}
          numberOfLines={3}
        >
          {label}
        </Text>
        {!!description && (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        )}
      </Stack>
      {!!value && (
        <Text tone="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {badge}
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!props.onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }

  return (
    <Touchable {...props} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

/** An item of a menu in a BottomSheet or Dialog. */
export function MenuRow({
  selected,
  ...props
}: RowProps & { selected?: boolean }) {
  return (
    <Row
      aria-pressed={selected}
      accessibilityState={{ selected }}
      trailing={selected ? <Icon name="check" tone="primary" /> : null}
      style={useStyles().menuRow}
      {...props}
    />
  );
}

/** Stands alone, below the groups. */
export function DestructiveRow(props: RowProps) {
  return (
    <Row
      tone="danger"
      trailing={null}
      style={useStyles().destructive}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ colors, radii, spacing, tones }) => ({
  title: { paddingHorizontal: spacing.xs },
  group: { borderRadius: radii.group },
  divider: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: spacing.md,
    backgroundColor: colors.border,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gap,
    borderRadius: radii.group,
  },
  value: { maxWidth: '45%' },
  menuRow: {
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  destructive: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: tones.danger.text,
  },
}));
