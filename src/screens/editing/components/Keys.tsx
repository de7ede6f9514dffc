import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { Stack, Touchable } from '../../../components';
import { makeStyles } from '../../../theme';

interface KeyProps extends PropsWithChildren {
  label: string;
  tinted?: boolean;
  onPress(): void;
}

/** A line that scrolls sideways, and leaves the keyboard up when tapped. */
export function Strip({ children }: PropsWithChildren) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {children}
    </ScrollView>
  );
}

export function Key({ label, tinted, onPress, children }: KeyProps) {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <Stack row center gap="xs" style={[styles.cap, tinted && styles.tinted]}>
        {children}
      </Stack>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing, tones }) => ({
  strip: {
    alignItems: 'center',
    minHeight: sizes.target,
    paddingHorizontal: spacing.gap - spacing.xs / 2,
  },
  target: {
    minWidth: sizes.target,
    paddingHorizontal: spacing.xs / 2,
    paddingVertical: spacing.xs,
  },
  cap: {
    minHeight: sizes.target - spacing.sm,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceAlt,
  },
  tinted: { backgroundColor: tones.primary.soft },
}));
