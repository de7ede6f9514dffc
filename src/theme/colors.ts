export type Tone =
  'primary' | 'success' | 'warning' | 'danger' | 'violet' | 'neutral' | 'ask';

interface ToneColors {
  /** A fill that `onSolid` can be read on. */
  solid: string;
  onSolid: string;
  /** A tint for tiles, badges and notices. */
  soft: string;
  /** Readable on `soft` and on every surface. */
  text: string;
}

const WHITE = '#FFFFFF';
const INK = '#111827';

function tone(
  solid: string,
  soft: string,
  text: string,
  onSolid = WHITE,
): ToneColors {
  return { solid, onSolid, soft, text };
}

export const lightPalette = {
  colors: {
    primary: '#2563EB',
    background: '#F9FAFB',
    surface: WHITE,
    surfaceAlt: '#F3F4F6',
    highlight: '#EFF6FF',
    border: '#E5E7EB',
    /** The outline of a checkbox or radio, which must stand out at 3:1. */
    outline: '#848C9A',
    text: INK,
    textSecondary: '#5F6675',
    placeholder: '#687080',
    skeleton: '#D1D5DB',
    scrim: '#11182799',
    /** Translucent shapes on a solid fill. */
    glaze: '#FFFFFF1A',
    onSolid: WHITE,
  },
  tones: {
    primary: tone('#2563EB', '#EFF6FF', '#2563EB'),
    success: tone('#15803D', '#ECFDF3', '#147638'),
    warning: tone('#F59E0B', '#FEF6DC', '#92400E', INK),
    danger: tone('#DC2626', '#FEF2F2', '#B91C1C'),
    violet: tone('#7C3AED', '#F5F3FF', '#6D28D9'),
    neutral: tone('#374151', '#F3F4F6', '#4B5563'),
    ask: tone('#FF9800', '#FFF4E3', '#9A4A00', INK),
  } satisfies Record<Tone, ToneColors>,
  grid: {
    background: WHITE,
    header: '#F9FAFB',
    headerSelected: '#DBEAFE',
    line: '#E5E7EB',
    selection: '#2563EB1F',
    selectionBorder: '#2563EB',
    match: '#FEF08A',
    matchRow: '#FEFCE8',
    currentMatch: '#FACC15',
    edited: '#F5F3FF',
    thumb: '#6B7280',
  },
  chart: {
    series: [
      '#2563EB',
      '#10B981',
      '#F59E0B',
      '#8B5CF6',
      '#EC4899',
      '#0891B2',
      '#DC2626',
      '#65A30D',
      '#92400E',
      '#64748B',
    ],
    gridline: '#E5E7EB',
    axis: '#9CA3AF',
  },
  shadows: {
    card: '0 1px 3px #1118270D',
    floating: '0 8px 28px #11182724',
    primary: '0 4px 12px #2563EB47',
  },
};

export const darkPalette: typeof lightPalette = {
  colors: {
    primary: '#3B82F6',
    background: INK,
    surface: '#1F2937',
    surfaceAlt: '#374151',
    highlight: '#1E3A5F',
    border: '#374151',
    outline: '#8B94A3',
    text: '#F9FAFB',
    textSecondary: '#B0B7C3',
    placeholder: '#9CA3AF',
    skeleton: '#4B5563',
    scrim: '#030712B8',
    glaze: '#FFFFFF1A',
    onSolid: WHITE,
  },
  tones: {
    primary: tone('#2563EB', '#1E3A5F', '#8ABEFD'),
    success: tone('#15803D', '#173D32', '#5FDD93'),
    warning: tone('#F59E0B', '#41361F', '#FCD34D', INK),
    danger: tone('#DC2626', '#47262E', '#FCA5A5'),
    violet: tone('#7C3AED', '#342F5E', '#C4B5FD'),
    neutral: tone('#4B5563', '#374151', '#D1D5DB'),
    ask: tone('#FF9800', '#43321D', '#FFB74D', INK),
  },
  grid: {
    background: INK,
    header: '#1F2937',
    headerSelected: '#1E3A5F',
    line: '#2D3748',
    selection: '#3B82F638',
    selectionBorder: '#60A5FA',
    match: '#5C4A12',
    matchRow: '#262820',
    currentMatch: '#8A6508',
    edited: '#27254A',
    thumb: '#9CA3AF',
  },
  chart: {
    series: [
      '#3B82F6',
      '#10B981',
      '#F59E0B',
      '#A78BFA',
      '#EC4899',
      '#22D3EE',
      '#F87171',
      '#A3E635',
      '#D6A57C',
      '#94A3B8',
    ],
    gridline: '#374151',
    axis: '#6B7280',
  },
  shadows: {
    card: '0 1px 3px #00000033',
    floating: '0 8px 28px #00000073',
    primary: '0 4px 12px #2563EB38',
  },
};
