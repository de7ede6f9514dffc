import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ZONES } from '../../../core/pivots/layout';
import { spacing } from '../../../theme';
import { DropZone } from './DropZone';
import { FieldPalette, type FieldPaletteProps } from './FieldPalette';

export function Builder({
  footer,
  ...props
}: FieldPaletteProps & { footer: ReactNode }) {
  const { columns, host, isBeside } = props;

  return (
    <View style={isBeside ? styles.beside : styles.above}>
      <ScrollView
        scrollEnabled={host.drag.field === null}
        alwaysBounceVertical={false}
      >
        <FieldPalette {...props} />

        <View style={styles.zones}>
          {ZONES.map(zone => (
            <DropZone key={zone} {...{ zone, columns, host }} />
          ))}
        </View>
      </ScrollView>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  above: { maxHeight: '48%' },
  beside: { width: 340, maxWidth: '45%' },
  zones: {
    gap: 6,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.gap,
  },
});
