import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Side by side, centred on each other. */
  row?: boolean;
  wrap?: boolean;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  center?: boolean;
}

export function Stack({
  gap,
  row,
  wrap,
  grow,
  center,
  style,
  ...props
}: StackProps) {
  return (
    <View
      {...props}
      style={[
        row && styles.row,
        wrap && styles.wrap,
        grow && styles.grow,
        center && styles.center,
        gap && { gap: spacing[gap] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
});
