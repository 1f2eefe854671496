import { SCREEN_SIZES } from '../../dev/browser/deviceOptions';
import type { Language } from '../../src/presentation/i18n';

/** The system settings and screen sizes of every device in a Playwright project. */
export interface Variant {
  /** Subdirectory of build/screenshots. */
  name: string;
  language: Language;
  colorScheme: 'light' | 'dark';
  screenSizes: typeof SCREEN_SIZES;
}

export const VARIANTS = {
  light: {
    name: 'light-en',
    language: 'en',
    colorScheme: 'light',
    screenSizes: SCREEN_SIZES,
  },
  dark: {
    name: 'dark-fr',
    language: 'fr',
    colorScheme: 'dark',
    screenSizes: SCREEN_SIZES,
  },
  // French has the longer texts, so it is the language of the narrowest screens.
  narrow: {
    name: 'narrow-fr',
    language: 'fr',
    colorScheme: 'light',
    screenSizes: {
      phone: { width: 320, height: 640 },
      tablet: { width: 700, height: 1024 },
    },
  },
} satisfies Record<string, Variant>;
