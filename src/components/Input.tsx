import { useState, type ReactNode, type Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  mono?: boolean;
  invalid?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** A text box whose label is only spoken. Forms use TextField. */
export function Input({
  label,
  icon,
  trailing,
  mono,
  invalid,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);

  return (
    <View
      style={[
        styles.box,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    >
      {icon && <Icon name={icon} />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.placeholder}
        keyboardAppearance={dark ? 'dark' : 'light'}
        {...props}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          mono && styles.mono,
          props.multiline && styles.multiline,
        ]}
      />
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(
  ({ colors, fonts, radii, sizes, spacing, tones, typography }) => ({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: spacing.gap,
      borderWidth: 1,
      borderRadius: radii.search,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: tones.danger.text },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.target,
      padding: 0,
      paddingRight: spacing.sm,
      // The box shows the focus instead.
      outlineWidth: 0,
      outlineStyle: 'solid',
      includeFontPadding: false,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: typography.body.fontSize,
    },
    mono: { fontFamily: fonts.mono },
    multiline: {
      minHeight: 132,
      paddingVertical: spacing.gap,
      verticalAlign: 'top',
    },
  }),
);
