import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { typography, useTheme, type Theme, type Tone } from '../theme';

export type Ink = Tone | 'main' | 'secondary' | 'onSolid';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: Ink;
  /** A theme colour that no tone gives. */
  color?: string;
  align?: 'center' | 'right';
}

export function inkColor({ colors, tones }: Theme, ink: Ink): string {
  switch (ink) {
    case 'main':
      return colors.text;
    case 'secondary':
      return colors.textSecondary;
    case 'onSolid':
      return colors.onSolid;
    default:
      return tones[ink].text;
  }
}

export function Text({
  variant = 'body',
  tone = 'main',
  color,
  align,
  style,
  ...props
}: TextProps) {
  const theme = useTheme();
  const live = props['aria-live'];
  const ink = { color: color ?? inkColor(theme, tone) };

  return (
    <NativeText
      // Unlike View, Text ignores `aria-live` on a phone.
      accessibilityLiveRegion={live === 'off' ? 'none' : live}
      {...props}
      style={[styles.base, styles[variant], align && styles[align], ink, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  base: { includeFontPadding: false },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
