import { makeStyles, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** A button that another component lays out. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress(): void;
}

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: 'solid' | 'soft' | 'outline' | 'text';
  tone?: Tone;
  compact?: boolean;
  loading?: boolean;
  /** Its share of a row. */
  flex?: number;
}

export function Button({
  label,
  icon,
  variant = 'solid',
  tone = 'primary',
  compact,
  loading,
  flex,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const shades = useTheme().tones[tone];

  const color = variant === 'solid' ? shades.onSolid : shades.text;
  const isFilled = variant === 'solid' || variant === 'soft';
  const isRaised = variant === 'solid' && tone === 'primary' && !disabled;

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      {...props}
      style={[
        styles.button,
        compact && styles.compact,
        variant === 'outline' && styles.outline,
        isFilled && { backgroundColor: shades[variant] },
        isRaised && styles.raised,
        { flex },
        style,
      ]}
    >
      {loading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text variant="strong" align="center" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.target, paddingHorizontal: spacing.gap },
  outline: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  raised: { boxShadow: shadows.primary },
  label: { flexShrink: 1 },
}));
