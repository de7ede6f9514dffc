import { StyleSheet } from 'react-native';
import {
  Icon,
  Spinner,
  Stack,
  Text,
  Touchable,
  type Action,
} from '../../components';
import { radii, sizes, spacing, type Tone } from '../../theme';

const ICON_SIZE = 18;

interface LogToolProps extends Required<Action> {
  tone?: Tone;
  isBusy?: boolean;
}

export function LogTool({
  icon,
  label,
  tone = 'primary',
  isBusy,
  onPress,
}: LogToolProps) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.tool}
    >
      <Stack center style={styles.icon}>
        {isBusy ? (
          <Spinner />
        ) : (
          <Icon name={icon} size={ICON_SIZE} tone={tone} />
        )}
      </Stack>
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.target,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
  },
  icon: { width: ICON_SIZE, height: ICON_SIZE },
});
