import { useWindowDimensions } from 'react-native';
import { SPACING } from '../../constants';

const MIN_REGULAR_SIDE = 640;
const MIN_TABLET_WIDTH = 480;
const REGULAR_INSET = 44;

/** `isCompact` is true on a 7-inch tablet or a phone. `inset` is the horizontal screen padding. */
export function useKioskLayout() {
  const { width, height } = useWindowDimensions();
  const isCompact = Math.min(width, height) < MIN_REGULAR_SIDE;
  return {
    isLandscape: width > height,
    isCompact,
    isPhoneWidth: width < MIN_TABLET_WIDTH,
    inset: isCompact ? SPACING.xl : REGULAR_INSET,
  };
}
