import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../theme';

interface CardProps extends ViewProps {
  /** No padding: the children reach the edges. */
  flush?: boolean;
  selected?: boolean;
}

export function Card({ flush, selected, style, ...props }: CardProps) {
  const styles = useStyles();

  return (
    <View
      {...props}
      style={[
        styles.card,
        !flush && styles.padded,
        selected && styles.selected,
        style,
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  padded: { gap: spacing.gap, padding: spacing.md },
  selected: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
}));
