export const lightColors = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  muted: '#F1F3F8',
  border: '#E5E7EB',
  outline: '#8A92A3',
  foreground: '#111827',
  secondary: '#5F6776',
  primary: '#4F46E5',
  'primary-tint': '#EEF0FF',
  success: '#047857',
  'success-tint': '#DDF7EC',
  warning: '#B45309',
  'warning-tint': '#FEF3C7',
  danger: '#C81E1E',
  'danger-tint': '#FEE9E9',
  'danger-solid': '#DC2626',
  accent: '#4F46E5',
  star: '#F59E0B',
  white: '#FFFFFF',
  scrim: '#111827',
  toast: '#21243F',
  'backdrop-start': '#D5D3F8',
  'backdrop-end': '#EAE0FD',
  'progress-start': '#3933C6',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#0E1020',
  surface: '#1A1D31',
  raised: '#363B5E',
  muted: '#252941',
  border: '#2F3450',
  outline: '#7B83A0',
  foreground: '#F3F4F6',
  secondary: '#A6ADC0',
  primary: '#A5B4FC',
  'primary-tint': '#2A2C5C',
  success: '#6EE7B7',
  'success-tint': '#123A31',
  warning: '#FCD34D',
  'warning-tint': '#40320F',
  danger: '#FCA5A5',
  'danger-tint': '#47202A',
  'danger-solid': '#DC2626',
  accent: '#6366F1',
  star: '#F59E0B',
  white: '#FFFFFF',
  scrim: '#000000',
  toast: '#33385C',
  'backdrop-start': '#211F55',
  'backdrop-end': '#2E1F55',
  'progress-start': '#6366F1',
};

export type GradientColors = readonly [start: string, end: string];

export const gradients = {
  /** Dark enough at both ends for white text. */
  brand: ['#3933C6', '#8B4DF0'],
  decorative: ['#3933C6', '#A05FFF'],
} as const satisfies Record<string, GradientColors>;

export const avatarGradients: readonly GradientColors[] = [
  ['#4F46E5', '#8B4DF0'],
  ['#0369A1', '#2563EB'],
  ['#BE185D', '#9333EA'],
  ['#047857', '#0E7490'],
  ['#C2410C', '#BE123C'],
  ['#7C3AED', '#C026D3'],
  ['#0E7490', '#4F46E5'],
  ['#DB2777', '#BE123C'],
];

/** Solid fills that carry a white icon in both themes. */
export const badgeColors = {
  indigo: '#4F46E5',
  green: '#059669',
  blue: '#2563EB',
  amber: '#D97706',
  purple: '#9333EA',
  pink: '#DB2777',
} as const;

export const shadows = {
  card: { boxShadow: '0 2px 10px rgba(57, 51, 198, 0.06)' },
  /** Cast downwards only, so that a row does not shade the one above it. */
  cardRow: { boxShadow: '0 5px 5px rgba(57, 51, 198, 0.05)' },
  raisedCard: { boxShadow: '0 16px 32px rgba(57, 51, 198, 0.14)' },
  control: { boxShadow: '0 1px 4px rgba(17, 24, 39, 0.1)' },
  brand: { boxShadow: '0 6px 16px rgba(79, 70, 229, 0.3)' },
  overlay: { boxShadow: '0 8px 20px rgba(14, 16, 32, 0.3)' },
} as const;

export const ANIMATION_DURATION_MS = 220;
