const FIXED_COLORS = {
  /** Dims the screen behind a sheet or a dialog. */
  backdrop: 'rgba(0, 0, 0, 0.45)',
  /** Lies over a photo, under `onMedia` text. */
  scrim: 'rgba(11, 16, 32, 0.68)',
  /** The page behind a full-screen photo. */
  media: '#000000',
  /** Text and icons over a gradient, `scrim`, `media` or `badge`. */
  onMedia: '#FFFFFF',
  badge: '#C81E1E',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  page: '#FFFFFF',
  surface: '#F4F6F8',
  field: '#F3F4FB',
  /** Sheets and dialogs. */
  raised: '#FFFFFF',
  skeleton: '#E9ECF2',
  text: '#0F172A',
  muted: '#566479',
  label: '#21357C',
  action: '#0000FF',
  onAction: '#FFFFFF',
  tint: '#E9EEFF',
  hairline: '#E5E7EB',
  /** The track of a switch that is off. */
  control: '#8A94A6',
  danger: '#C81E1E',
  dangerSurface: '#FEF2F2',
  success: '#137A3A',
  successSurface: '#ECFDF5',
  warning: '#92400E',
  warningSurface: '#FFF4E5',
  /** The action colour on a `text`-coloured background, such as a toast. */
  inverseAction: '#B4B4FF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  page: '#0B1020',
  surface: '#151D33',
  field: '#1B2440',
  raised: '#10172B',
  skeleton: '#1B2440',
  text: '#F8FAFC',
  muted: '#9AA8BC',
  label: '#C3CCFF',
  action: '#9C9CFF',
  onAction: '#0B1020',
  tint: '#232B55',
  hairline: '#28324D',
  control: '#5B688A',
  danger: '#FCA5A5',
  dangerSurface: '#3A1620',
  success: '#6EE7A0',
  successSurface: '#0F2E22',
  warning: '#FCD38A',
  warningSurface: '#3A2A10',
  inverseAction: '#0000FF',
};

export const GRADIENTS = {
  price: { stops: ['#2B4BFF', '#6B2FFF', '#B514D6'], isDiagonal: false },
  brand: { stops: ['#1E00FF', '#B000E6'], isDiagonal: true },
} as const;

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export const TONE_COLORS: Record<Tone, ColorPair> = {
  neutral: { foreground: 'muted', background: 'surface' },
  info: { foreground: 'label', background: 'tint' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};
