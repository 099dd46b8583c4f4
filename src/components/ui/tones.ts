export const TONES = {
  neutral: { color: 'muted', surface: 'bg-fill' },
  success: { color: 'success', surface: 'bg-success-surface' },
  warning: { color: 'warning', surface: 'bg-warning-surface' },
  info: { color: 'info', surface: 'bg-info-surface' },
  secondary: { color: 'secondary', surface: 'bg-secondary-surface' },
  danger: { color: 'danger', surface: 'bg-danger-surface' },
} as const;

/** A tinted surface and the text colour that keeps 4.5:1 contrast on it. */
export type Tone = keyof typeof TONES;
