import type { ColorName } from '@/theme/tokens';

/** A tinted background and the content colour that has AA contrast on it. */
export const tones = {
  neutral: { className: 'bg-muted', color: 'secondary' },
  primary: { className: 'bg-primary-tint', color: 'primary' },
  success: { className: 'bg-success-tint', color: 'success' },
  warning: { className: 'bg-warning-tint', color: 'warning' },
  danger: { className: 'bg-danger-tint', color: 'danger' },
} satisfies Record<string, { className: string; color: ColorName }>;

export type Tone = keyof typeof tones;
