import { DARK_COLORS, FIXED_COLORS } from './colors';

interface GradientStop {
  color: string;
  opacity?: number;
}

type GradientGeometry =
  | { type: 'linear'; endX: string; endY: string }
  | { type: 'radial'; centerX: string; centerY: string; radius: string };

interface Gradient {
  geometry: GradientGeometry;
  start: GradientStop;
  end: GradientStop;
}

export type GradientName =
  | 'featured'
  | 'success'
  | 'failure'
  | 'kiosk'
  | 'kioskDoorOpen'
  | 'callTop'
  | 'callBottom';

const DIAGONAL: GradientGeometry = {
  type: 'linear',
  endX: '100%',
  endY: '100%',
};
const VERTICAL: GradientGeometry = { type: 'linear', endX: '0%', endY: '100%' };

export const GRADIENTS: Record<GradientName, Gradient> = {
  featured: {
    geometry: DIAGONAL,
    start: { color: '#2552D0' },
    end: { color: FIXED_COLORS.brandDark },
  },
  success: {
    geometry: DIAGONAL,
    start: { color: FIXED_COLORS.doorOpen },
    end: { color: '#065F46' },
  },
  failure: {
    geometry: DIAGONAL,
    start: { color: '#B91C1C' },
    end: { color: '#7F1D1D' },
  },
  kiosk: {
    geometry: { type: 'radial', centerX: '0%', centerY: '0%', radius: '62%' },
    start: { color: FIXED_COLORS.brandDark },
    end: { color: DARK_COLORS.background },
  },
  kioskDoorOpen: {
    geometry: { type: 'radial', centerX: '50%', centerY: '38%', radius: '70%' },
    start: { color: '#05875F' },
    end: { color: '#064E3B' },
  },
  callTop: {
    geometry: VERTICAL,
    start: { color: FIXED_COLORS.callBackground, opacity: 0.9 },
    end: { color: FIXED_COLORS.callBackground, opacity: 0 },
  },
  callBottom: {
    geometry: { ...VERTICAL, endY: '75%' },
    start: { color: FIXED_COLORS.callBackground, opacity: 0 },
    end: { color: FIXED_COLORS.callBackground, opacity: 0.96 },
  },
};
