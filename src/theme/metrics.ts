export const spacing = {
  xs: 4,
  sm: 8,
  gap: 12,
  md: 16,
  /** The padding of sheets, dialogs and hero cards. */
  edge: 20,
  lg: 24,
  xl: 32,
  xxl: 40,
};

export const radii = {
  button: 8,
  search: 10,
  card: 12,
  group: 20,
  toast: 28,
  sheet: 32,
  pill: 999,
};

export const sizes = {
  target: 44,
  button: 48,
  tabBar: 64,
  tabBarInset: 10,
  dialog: 340,
  form: 520,
  list: 768,
};

export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
  mono: 'IBMPlexMono-Regular',
  monoMedium: 'IBMPlexMono-Medium',
};

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 29 },
  heading: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 26 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 21 },
  strong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 18 },
  micro: { fontFamily: fonts.semiBold, fontSize: 10, lineHeight: 15 },
  mono: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 20 },
};
