const light = {
  page: '#FFFFFF',
  surface: '#F0EFED',
  raised: '#FFFFFF',
  chip: '#F3F4F6',
  border: '#E5E7EB',
  fieldBorder: '#8A909A',
  text: '#1F2937',
  secondary: '#5F6672',
  /** For icons and progress. Too light for text on a white page: use `action`. */
  accent: '#C4632B',
  action: '#A85223',
  onAction: '#FFFFFF',
  tint: '#FFF0E0',
  error: '#B91C1C',
  errorTint: '#FEF2F2',
  caution: '#854D0E',
  cautionTint: '#FEF9C3',
  good: '#166534',
  goodTint: '#ECFDF3',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;
export type Scheme = 'light' | 'dark';

const dark: Colors = {
  page: '#1A1A1A',
  surface: '#2A2A2A',
  raised: '#242424',
  chip: '#333333',
  border: '#444444',
  fieldBorder: '#7A7A7A',
  text: '#FFFFFF',
  secondary: '#ADADAD',
  accent: '#E08A52',
  action: '#E08A52',
  onAction: '#1A1A1A',
  tint: '#3A2A1F',
  error: '#FCA5A5',
  errorTint: '#3F2020',
  caution: '#FCD34D',
  cautionTint: '#3A3218',
  good: '#86EFAC',
  goodTint: '#1C3325',
};

export const palettes: Record<Scheme, Colors> = { light, dark };

/** Behind and over video, the same in both schemes. */
export const stage = {
  backdrop: '#000000',
  text: '#FFFFFF',
  scrim: 'rgba(0,0,0,0.6)',
  clear: 'rgba(0,0,0,0)',
  track: 'rgba(255,255,255,0.35)',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 } as const;

export const corners = { small: 8, field: 12, card: 16, sheet: 20, pill: 999 } as const;

export const sizes = { touch: 44, control: 52, tabBar: 56, column: 560 } as const;

export type FontWeight = 'Regular' | 'SemiBold' | 'Bold';

export const textVariants = {
  title: { fontSize: 24, lineHeight: 32, weight: 'Bold' },
  heading: { fontSize: 20, lineHeight: 28, weight: 'Bold' },
  body: { fontSize: 16, lineHeight: 24, weight: 'Regular' },
  strong: { fontSize: 16, lineHeight: 24, weight: 'SemiBold' },
  small: { fontSize: 14, lineHeight: 20, weight: 'Regular' },
  label: { fontSize: 14, lineHeight: 20, weight: 'SemiBold' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'Regular' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;
export type TextVariant = keyof typeof textVariants;
