export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
};

export const CORNER_RADIUS = { control: 12, card: 16, sheet: 24, full: 999 };

export const ICON_SIZE = { xs: 16, sm: 20, md: 24, lg: 32, xl: 48 };

export const MIN_TOUCH_SIZE = { phone: 44, kiosk: 64 };

/** Height of a full-width button or a text field. */
export const CONTROL_HEIGHT = 52;

/** Horizontal padding of sheets and large headers. */
export const CONTENT_INSET = 20;

/** Keeps phone layouts readable on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
