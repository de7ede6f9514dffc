import { View } from 'react-native';
import { makeStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const checked = option.value === value;
        const tone = checked ? 'primary' : 'secondary';

        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, checked && styles.checked]}>
              {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
              <Text
                variant="captionStrong"
                tone={tone}
                align="center"
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceAlt,
  },
  target: {
    flex: 1,
    minHeight: sizes.target,
    padding: 3,
    borderRadius: radii.card,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.search,
  },
  checked: { backgroundColor: colors.surface, boxShadow: shadows.card },
  label: { flexShrink: 1 },
}));
