export const colors = {
  primary: '#1A2151',
  primaryLight: '#2D3672',
  text: '#0D112B',
  textSecondary: '#5F6580',
  accent: '#94C23C',
  accentSoft: '#DFFFA0',
  link: '#4A6B0F',

  page: '#F8F9FC',
  card: '#FFFFFF',
  border: '#E5E7EF',
  controlBorder: '#C9CEDD',
  inputBorder: '#858B9A',
  fill: '#F0F2F8',
  selectedFill: '#EEF2FF',
  scrim: 'rgba(13, 17, 43, 0.55)',
  transparent: 'transparent',

  dark: '#0D112B',
  onDark: '#FFFFFF',
  onDarkSecondary: '#C7D2FE',
  onDarkFill: 'rgba(255, 255, 255, 0.13)',

  success: '#15703A',
  danger: '#B91C1C',
  warning: '#9A4A06',
  info: '#1D4ED8',
  review: '#6941C6',
  dangerBorder: '#F3B4B4',
  warningBorder: '#EFC77E',
} as const;

export type ColorName = keyof typeof colors;

/** Pairs of text and fill with a contrast ratio of at least 4.5. */
export const tones = {
  neutral: { text: colors.primary, fill: colors.fill },
  accent: { text: colors.text, fill: colors.accentSoft },
  success: { text: colors.success, fill: '#E2F7E9' },
  danger: { text: colors.danger, fill: '#FDECEC' },
  warning: { text: colors.warning, fill: '#FEF3DC' },
  info: { text: colors.info, fill: '#E7EFFF' },
  review: { text: colors.review, fill: '#EFEBFF' },
  live: { text: colors.onDark, fill: '#CC1C1C' },
  onDark: { text: colors.onDark, fill: colors.onDarkFill },
} as const;

export type Tone = keyof typeof tones;

const SERIES_COLOR_NAMES = ['info', 'review', 'success', 'warning', 'primary'] as const;

/** The colour of the chart series or subject at `index`. */
export function getSeriesColor(index: number): ColorName {
  return SERIES_COLOR_NAMES[index % SERIES_COLOR_NAMES.length] ?? 'primary';
}
