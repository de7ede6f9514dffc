import { darkPalette, lightPalette } from '../../../src/theme/colors';

const WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Relative luminance, as WCAG defines it. */
function luminance(hex: string) {
  return WEIGHTS.reduce((sum, weight, channel) => {
    const value =
      parseInt(hex.slice(1 + channel * 2, 3 + channel * 2), 16) / 255;
    return (
      sum +
      weight *
        (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function contrast(pair: string[]) {
  const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const pairsOf = (inks: string[], grounds: string[]) =>
  inks.flatMap(ink => grounds.map(ground => [ink, ground]));

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('text meets WCAG AA in the %s theme', (_, { colors, tones, grid }) => {
  const surfaces = [
    colors.background,
    colors.surface,
    colors.surfaceAlt,
    colors.highlight,
  ];
  const inks = [colors.text, colors.textSecondary];

  const pairs = [
    ...pairsOf(inks, surfaces),
    ...pairsOf([colors.placeholder], [colors.surface, colors.background]),
    ...pairsOf(
      [colors.text],
      [
        grid.match,
        grid.matchRow,
        grid.currentMatch,
        grid.edited,
        grid.headerSelected,
      ],
    ),
    ...Object.values(tones).flatMap(tone => [
      [tone.onSolid, tone.solid],
      ...pairsOf([tone.text], surfaces),
      ...pairsOf([tone.text, ...inks], [tone.soft]),
    ]),
  ];

  expect(pairs.filter(pair => contrast(pair) < 4.5)).toEqual([]);
});
