import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';
import { CELL_PADDING, GUTTER_PADDING, type Metrics } from '../layout/measure';
import { inBrowser } from './browserOnly';

export type GridStyles = ReturnType<typeof gridStyles>;

/** The styles of rows and headers, which depend on the system's text size. */
export function gridStyles(
  { colors, fonts, grid, radii, spacing, tones }: Theme,
  metrics: Metrics,
) {
  const hairline = StyleSheet.hairlineWidth;
  const line = {
    position: 'static',
    height: metrics.rowHeight,
    paddingTop: (metrics.rowHeight - metrics.lineHeight) / 2,
    lineHeight: metrics.lineHeight,
    includeFontPadding: false,
    fontFamily: fonts.mono,
  } as const;

  return StyleSheet.create({
    row: {
      position: 'absolute',
      flexDirection: 'row',
      left: 0,
      height: metrics.rowHeight,
      pointerEvents: 'box-none',
    },
    pinnedRow: { right: 0 },
    rule: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      height: hairline,
      backgroundColor: grid.line,
    },
    placeholder: {
      position: 'absolute',
      top: '38%',
      right: spacing.lg,
      height: '24%',
      marginLeft: CELL_PADDING,
      borderRadius: radii.pill,
      opacity: 0.6,
      backgroundColor: grid.line,
    },

    cell: {
      ...line,
      paddingHorizontal: CELL_PADDING,
      fontSize: metrics.cellFont,
      textAlign: 'left',
      color: colors.text,
      ...inBrowser({ maxWidth: 'none', whiteSpace: 'pre' }),
    },
    // Each clipped box costs a browser time in every frame.
    unclipped: inBrowser({ overflow: 'visible' }),
    right: { textAlign: 'right' },
    edited: {
      backgroundColor: grid.edited,
      color: tones.violet.text,
      fontFamily: fonts.monoMedium,
    },
    error: { backgroundColor: tones.danger.soft, color: tones.danger.text },
    total: { backgroundColor: grid.header, fontFamily: fonts.monoMedium },
    faded: { color: colors.textSecondary },
    matchRow: { backgroundColor: grid.matchRow },
    match: { backgroundColor: grid.match, color: colors.text },
    currentMatch: { backgroundColor: grid.currentMatch, color: colors.text },

    rowNumber: {
      ...line,
      paddingHorizontal: GUTTER_PADDING,
      fontSize: metrics.smallFont,
      textAlign: 'right',
      color: colors.textSecondary,
    },
    flagged: { backgroundColor: tones.warning.soft, color: tones.warning.text },
    flag: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: 3,
      backgroundColor: tones.warning.solid,
    },
    selected: { backgroundColor: grid.headerSelected },
    selectedNumber: { color: colors.text },

    headers: { height: metrics.headerHeight, pointerEvents: 'box-none' },
    header: {
      position: 'absolute',
      top: 0,
      height: metrics.headerHeight,
      justifyContent: 'center',
      paddingLeft: CELL_PADDING,
      paddingRight: CELL_PADDING - hairline,
      borderRightWidth: hairline,
      borderBottomWidth: 1,
      borderColor: grid.line,
      backgroundColor: grid.header,
    },
    corner: { alignItems: 'center' },
    headerMarks: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      height: metrics.lineHeight,
    },
    headerNote: {
      includeFontPadding: false,
      fontFamily: fonts.monoMedium,
      fontSize: metrics.smallFont,
      color: colors.textSecondary,
    },
    shrinking: { flexShrink: 1 },
    viewMarks: { flexDirection: 'row', alignItems: 'center' },
    headerName: {
      height: metrics.lineHeight,
      includeFontPadding: false,
      fontFamily: fonts.semiBold,
      fontSize: metrics.nameFont,
      lineHeight: metrics.lineHeight,
      color: colors.text,
    },
  });
}
