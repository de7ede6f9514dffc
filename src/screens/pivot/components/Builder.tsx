import { ScrollView, StyleSheet, View } from 'react-native';
import { ZONES } from '../../../core/pivots/layout';
import { spacing } from '../../../theme';
import { DropZone } from './DropZone';
import { FieldPalette, type FieldPaletteProps } from './FieldPalette';

export function Builder(props: FieldPaletteProps) {
  const { columns, host, isBeside } = props;

  return (
    <ScrollView
      scrollEnabled={host.drag.field === null}
      alwaysBounceVertical={false}
      style={isBeside ? styles.beside : styles.above}
    >
      <FieldPalette {...props} />

      <View style={styles.zones}>
        {ZONES.map(zone => (
          <DropZone key={zone} {...{ zone, columns, host }} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  above: { flexGrow: 0, flexShrink: 0, maxHeight: '48%' },
  beside: { flexGrow: 0, flexShrink: 0, width: 340, maxWidth: '45%' },
  zones: {
    gap: 6,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.gap,
  },
});
