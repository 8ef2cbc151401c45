export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'neutral' | 'accent';

export interface Palette {
  background: string;
  surface: string;
  border: string;
  text: string;
  secondaryText: string;
  /** The fill under white text. */
  primaryFill: string;
  chartFill: string;
  /** Lighter than the control's track in both themes. */
  selectedSegment: string;
  /** A shadow does not show in the dark theme, so this alone separates a toast from the header under it. */
  toastBorder: string;
  tones: Record<Tone, { text: string; tint: string }>;
}

export const LIGHT_PALETTE: Palette = {
  background: '#F1F5F9',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  text: '#0F172A',
  secondaryText: '#56657A',
  primaryFill: '#1E40AF',
  chartFill: '#BFD3FB',
  selectedSegment: '#FFFFFF',
  toastBorder: '#E2E8F0',
  tones: {
    primary: { text: '#1E40AF', tint: '#E8EFFD' },
    success: { text: '#047857', tint: '#D9F7E8' },
    warning: { text: '#92400E', tint: '#FEF3C7' },
    error: { text: '#B91C1C', tint: '#FEE6E6' },
    neutral: { text: '#475569', tint: '#E6EBF2' },
    accent: { text: '#6D28D9', tint: '#EFE9FE' },
  },
};

export const DARK_PALETTE: Palette = {
  background: '#0F172A',
  surface: '#1E293B',
  border: '#334155',
  text: '#F1F5F9',
  secondaryText: '#A3B1C5',
  primaryFill: '#2563EB',
  chartFill: '#2F5597',
  selectedSegment: '#56657A',
  toastBorder: '#7C8BA1',
  tones: {
    primary: { text: '#93B8FD', tint: '#1E3A5F' },
    success: { text: '#6EE7B7', tint: '#064E3B' },
    warning: { text: '#FCD34D', tint: '#5A2E0C' },
    error: { text: '#FCA5A5', tint: '#641B1B' },
    neutral: { text: '#CBD5E1', tint: '#334155' },
    accent: { text: '#C4B5FD', tint: '#3B2A6B' },
  },
};

/** The same in both themes. */
export const FIXED_COLORS = {
  white: '#FFFFFF',
  videoBackground: '#0B1120',
  videoScrim: 'rgba(11, 17, 32, 0.66)',
  videoMessageScrim: 'rgba(11, 17, 32, 0.82)',
  sheetBackdrop: 'rgba(11, 17, 32, 0.55)',
  shadow: 'rgba(15, 23, 42, 0.07)',
  toastShadow: 'rgba(2, 6, 23, 0.24)',
  successFill: '#047857',
  answerFill: '#059669',
  dangerFill: '#DC2626',
  liveDot: '#F87171',
  uncheckedTrack: '#8795A9',
  logoBackground: '#1E40AF',
  logoLight: '#FBBF24',
};
