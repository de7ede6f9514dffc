import { View } from 'react-native';
import { Text } from '../../../components';
import { makeStyles } from '../../../theme';

export function AddressTag({ address }: { address: string }) {
  const styles = useStyles();

  return (
    <View style={styles.tag}>
      <Text variant="captionStrong" tone="primary">
        {address}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ radii, spacing, tones }) => ({
  tag: {
    alignItems: 'center',
    minWidth: spacing.xl,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: tones.primary.soft,
  },
}));
