import type { ScaledSize } from 'react-native';
import { isNarrowWindow, MAX_INLINE_FONT_SCALE } from '../constants';

const NO_BREAK_SPACE = '\u00A0';

// The length limits keep each joined run narrower than a line at 320 points.
const SHORT_QUOTATION_PATTERN = /[«“][^»”]{1,15}[»”]/g;
const SHORT_ENDING_PATTERN = / (\S{1,3}) (\S{1,9})$/;

/**
 * In a narrow window, prevents a line break before a `·`, inside a short quotation, and
 * between the last word and a short word before it. At a large `fontScale`, joined words
 * could exceed a line and break mid-word, so `text` is returned unchanged.
 */
export function insertNoBreakSpaces(
  text: string,
  windowSize: ScaledSize,
): string {
  if (
    !isNarrowWindow(windowSize) ||
    windowSize.fontScale > MAX_INLINE_FONT_SCALE
  ) {
    return text;
  }
  return text
    .replace(/ ·/g, `${NO_BREAK_SPACE}·`)
    .replace(SHORT_QUOTATION_PATTERN, quotation =>
      quotation.replace(/ /g, NO_BREAK_SPACE),
    )
    .replace(SHORT_ENDING_PATTERN, ` $1${NO_BREAK_SPACE}$2`);
}
