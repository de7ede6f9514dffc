import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '../theme';
import { inkColor, type Ink } from './Text';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
  color?: string;
}

/** Decorative: the control around it carries the label. */
export function Icon({
  name,
  size = 20,
  tone = 'secondary',
  color,
}: IconProps) {
  const theme = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? inkColor(theme, tone)}
    />
  );
}
