import { makeStyles } from '../../../theme';

/** A pairing code looks alike where it is shown and where it is typed. */
export const useDigitStyles = makeStyles(
  ({ colors, fonts, radii, spacing, tones }) => ({
    row: { gap: spacing.sm },
    box: { flex: 1, height: 'auto', minHeight: 58, borderRadius: radii.card },
    shown: { backgroundColor: tones.primary.soft },
    typed: { borderColor: colors.border, backgroundColor: colors.surface },
    invalid: { borderColor: tones.danger.text },
    focused: { borderWidth: 2, borderColor: colors.primary },
    digit: { fontFamily: fonts.monoMedium, fontSize: 28, lineHeight: 36 },
    typedDigit: { color: colors.text },
  }),
);
