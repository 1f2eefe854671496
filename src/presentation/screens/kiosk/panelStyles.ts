import { StyleSheet } from 'react-native';
import { FIXED_COLORS, CORNER_RADIUS, SPACING } from '../../constants';

/** The translucent card that kiosk screens draw over their backdrop. */
export const panelStyles = StyleSheet.create({
  panel: {
    padding: SPACING.xl,
    borderWidth: 1,
    borderColor: FIXED_COLORS.overlaySubtle,
    borderRadius: CORNER_RADIUS.sheet,
    backgroundColor: FIXED_COLORS.overlaySubtle,
  },
});
