import type { ScaledSize, TextStyle } from 'react-native';

export const TEXT_VARIANTS = {
  kioskDisplay: {
    fontSize: 76,
    lineHeight: 88,
    fontWeight: '700',
    letterSpacing: -2,
  },
  kioskHeadline: {
    fontSize: 52,
    lineHeight: 60,
    fontWeight: '700',
    letterSpacing: -1,
  },
  kioskKey: { fontSize: 40, lineHeight: 48, fontWeight: '400' },
  kioskTitle: {
    fontSize: 36,
    lineHeight: 44,
    fontWeight: '700',
    letterSpacing: -0.5,
  },
  kioskBody: { fontSize: 26, lineHeight: 34, fontWeight: '400' },
  kioskBodyStrong: { fontSize: 26, lineHeight: 34, fontWeight: '500' },
  kioskCaption: { fontSize: 20, lineHeight: 27, fontWeight: '400' },
  accessCode: {
    fontSize: 52,
    lineHeight: 64,
    fontWeight: '700',
    letterSpacing: 4,
  },
  largeTitle: {
    fontSize: 30,
    lineHeight: 36,
    fontWeight: '700',
    letterSpacing: -0.5,
  },
  title: {
    fontSize: 24,
    lineHeight: 30,
    fontWeight: '700',
    letterSpacing: -0.3,
  },
  subtitle: { fontSize: 20, lineHeight: 27, fontWeight: '500' },
  headline: { fontSize: 17, lineHeight: 23, fontWeight: '500' },
  bodyLarge: { fontSize: 17, lineHeight: 23, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  pill: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '500',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Above this scale, a chip or button moves below the text that it would leave too narrow. */
export const MAX_INLINE_FONT_SCALE = 1.3;

/** A title of more characters than this needs the full width of its row or card in a narrow window. */
export const MAX_SHORT_TITLE_LENGTH = 20;

const MIN_REGULAR_WIDTH = 375;

/** Whether a line holds less text than it does at the default `fontScale` on a regular phone. */
export function isNarrowWindow({ width, fontScale }: ScaledSize): boolean {
  return width / fontScale < MIN_REGULAR_WIDTH;
}

/** Limit for a label in a bar of fixed width, such as a header, where it cannot wrap. */
export const MAX_BAR_FONT_SCALE = 1.2;

/** Titles scale less than body text, because at 200% one word would exceed a 320-point screen. */
export function getMaxFontScale(variant: TextVariant): number {
  const { fontSize } = TEXT_VARIANTS[variant];
  if (fontSize >= TEXT_VARIANTS.title.fontSize) {
    return 1.4;
  }
  return fontSize >= TEXT_VARIANTS.subtitle.fontSize ? 1.6 : 2;
}
