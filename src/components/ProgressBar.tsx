import { View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '../theme';
import { Pulse } from './Skeleton';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1, or null while the total is unknown. */
  value: number | null;
  tone?: Tone;
}

export function ProgressBar({ label, value, tone }: ProgressBarProps) {
  const styles = useStyles();
  const { colors, tones } = useTheme();

  const percent =
    value === null
      ? undefined
      : Math.round(100 * Math.min(1, Math.max(0, value || 0)));
  const fill = [
    styles.fill,
    { backgroundColor: tone ? tones[tone].solid : colors.primary },
  ];

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      {percent === undefined ? (
        <Pulse style={fill} />
      ) : (
        <View style={[fill, { width: `${percent}%` }]} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { height: 5, borderRadius: radii.pill },
}));
