import { useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
  solid?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 44,
  round,
  solid,
}: IconTileProps) {
  const shades = useTheme().tones[tone];
  const tile = {
    width: size,
    height: size,
    borderRadius: size * (round ? 0.5 : 0.27),
    backgroundColor: solid ? shades.solid : shades.soft,
  };

  return (
    <Stack center style={tile}>
      <Icon
        name={icon}
        size={Math.round(size * 0.52)}
        color={solid ? shades.onSolid : shades.text}
      />
    </Stack>
  );
}
