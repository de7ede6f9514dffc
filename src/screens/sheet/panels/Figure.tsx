import { Stack, Text } from '../../../components';
import { fonts } from '../../../theme';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

interface FigureProps {
  label: string;
  value: string;
  style?: StyleProp<ViewStyle>;
}

export function Figure({ label, value, style }: FigureProps) {
  return (
    <Stack
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={style}
    >
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant="mono" numberOfLines={3} style={styles.value}>
        {value}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ value: { fontFamily: fonts.monoMedium } });
