import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../theme';
import { Mark, type MarkProps } from './Mark';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChoiceProps extends Omit<TouchableProps, 'children'> {
  label: string;
  description?: string;
  checked: MarkProps['checked'];
  onChange(checked: boolean): void;
  trailing?: ReactNode;
}

export function Checkbox(props: ChoiceProps) {
  return <Choice kind="checkbox" {...props} />;
}

export function Switch(props: ChoiceProps) {
  return <Choice kind="switch" {...props} />;
}

function Choice({
  kind,
  label,
  description,
  checked,
  onChange,
  trailing,
  style,
  ...props
}: ChoiceProps & { kind: 'checkbox' | 'switch' }) {
  const mark = <Mark kind={kind} checked={checked} />;

  return (
    <Touchable
      role={kind}
      aria-checked={checked}
      onPress={() => onChange(checked !== true)}
      {...props}
      style={[styles.row, style]}
    >
      {kind !== 'switch' && mark}
      <Stack grow>
        <Text numberOfLines={3}>{label}</Text>
        {!!description && (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        )}
      </Stack>
      {trailing}
      {kind === 'switch' && mark}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: sizes.target,
    paddingVertical: spacing.xs,
  },
});
