/** Identical in both themes: used on gradients, over video and on the kiosk. */
export const FIXED_COLORS = {
  white: '#FFFFFF',
  transparent: 'transparent',
  brand: '#1E40AF',
  brandDark: '#1E3A8A',
  brandAccent: '#FBBF24',
  danger: '#DC2626',
  answer: '#059669',
  doorOpen: '#047857',
  doorOpenSurface: '#D1FAE5',
  online: '#10B981',
  onlineOnGradient: '#6EE7B7',
  offline: '#94A3B8',
  live: '#F87171',
  callBackground: '#0B0F1A',
  overlaySubtle: 'rgba(255, 255, 255, 0.09)',
  overlay: 'rgba(255, 255, 255, 0.16)',
  overlayStrong: 'rgba(255, 255, 255, 0.36)',
  scrim: 'rgba(15, 23, 42, 0.56)',
  scrimStrong: 'rgba(15, 23, 42, 0.92)',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  primary: '#1E40AF',
  onPrimary: '#FFFFFF',
  primarySurface: '#EFF6FF',
  primarySurfaceStrong: '#DBEAFE',
  background: '#F1F5F9',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  text: '#0F172A',
  textSecondary: '#526077',
  neutralSurface: '#E2E8F0',
  success: '#047857',
  successSurface: '#D1FAE5',
  error: '#B91C1C',
  errorSurface: '#FEE2E2',
  warning: '#92400E',
  warningSurface: '#FEF3C7',
  backdrop: 'rgba(15, 23, 42, 0.52)',
  shadow: 'rgba(15, 23, 42, 0.07)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...FIXED_COLORS,
  primary: '#7DB4FC',
  onPrimary: '#0F172A',
  primarySurface: '#1E3A5F',
  primarySurfaceStrong: '#1E3A5F',
  background: '#0F172A',
  surface: '#1E293B',
  border: '#334155',
  borderStrong: '#475569',
  text: '#F1F5F9',
  textSecondary: '#A8B5C8',
  neutralSurface: '#334155',
  success: '#6EE7B7',
  successSurface: '#064E3B',
  error: '#FCA5A5',
  errorSurface: '#7F1D1D',
  warning: '#FCD34D',
  warningSurface: '#78350F',
  backdrop: 'rgba(2, 6, 23, 0.72)',
  shadow: 'rgba(2, 6, 23, 0.3)',
};

export type Tone = 'primary' | 'neutral' | 'success' | 'warning' | 'error';

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export const TONE_COLORS: Record<Tone, ColorPair> = {
  primary: { foreground: 'primary', background: 'primarySurface' },
  neutral: { foreground: 'textSecondary', background: 'neutralSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  error: { foreground: 'error', background: 'errorSurface' },
};
