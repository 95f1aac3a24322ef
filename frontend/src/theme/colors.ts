export const colors = {
  background: '#0f172a',
  surface: '#1e293b',
  surfaceSelected: '#1f3055',
  border: '#334155',
  /** The outline of an unselected control: 3:1 against `surface`. */
  outline: '#64748b',
  backdrop: 'rgba(2, 6, 23, 0.72)',
  transparent: 'transparent',
  /** A fill only: it fails 4.5:1 as text, where `link` replaces it. */
  primary: '#2563eb',
  text: '#f8fafc',
  textSecondary: '#94a3b8',
  link: '#60a5fa',
  gain: '#34d399',
  error: '#f87171',
  warning: '#fbbf24',
} as const;

/** The colours that keep a contrast of 4.5:1 on `background` and `surface`. */
export type TextColor = 'text' | 'textSecondary' | 'link' | 'gain' | 'error' | 'warning';

export type Tone = 'info' | 'gain' | 'warning' | 'error' | 'neutral';

export const toneColors: Record<Tone, TextColor> = {
  info: 'link',
  gain: 'gain',
  warning: 'warning',
  error: 'error',
  neutral: 'textSecondary',
};
