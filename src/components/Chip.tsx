import { View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Says what a tap does, such as `close` or `chevron-down`. */
  trailingIcon?: IconName;
  selected?: boolean;
  tone?: Tone;
}

/** Without `onPress`, a chip is only a label. */
export function Chip({
  label,
  icon,
  trailingIcon,
  selected,
  tone = 'primary',
  style,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const { soft, text } = useTheme().tones[tone];
  const iconTone = selected ? tone : 'secondary';

  const pill = (
    <View
      style={[
        styles.pill,
        selected && { backgroundColor: soft, borderColor: text },
      ]}
    >
      {icon && <Icon name={icon} size={16} tone={iconTone} />}
      <Text
        variant="caption"
        tone={selected ? tone : 'main'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} tone={iconTone} />}
    </View>
  );

  if (!props.onPress) {
    return <View style={[styles.target, style]}>{pill}</View>;
  }

  return (
    <Touchable
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      {...props}
      style={[styles.target, style]}
    >
      {pill}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, fonts, radii, sizes, spacing }) => ({
  target: {
    justifyContent: 'center',
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: spacing.gap,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1, fontFamily: fonts.medium },
}));
