import { View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: 'plain' | 'soft' | 'solid';
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  tone = variant === 'solid' ? 'primary' : 'neutral',
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  const shades = useTheme().tones[tone];
  const fill = variant !== 'plain' && { backgroundColor: shades[variant] };

  return (
    <Touchable aria-label={label} {...props} style={[styles.target, style]}>
      <View style={[styles.disc, fill]}>
        <Icon
          name={icon}
          size={22}
          color={variant === 'solid' ? shades.onSolid : shades.text}
        />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ radii, sizes }) => ({
  target: {
    width: sizes.target,
    height: sizes.target,
    padding: 2,
    borderRadius: radii.pill,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));
