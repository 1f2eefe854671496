/** Length of sign-in codes, access codes, pairing codes and the kiosk PIN. */
export const DIGIT_CODE_LENGTH = 6;

/** Keeps the first six digits of typed or pasted `text`: `004 217` becomes `004217`. */
export function normalizeDigitCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, DIGIT_CODE_LENGTH);
}

/** Groups `code` for reading: `004217` becomes `004 217`. */
export function formatDigitCode(code: string): string {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}

/** Separates the digits, so that a screen reader does not read `code` as one number. */
export function spellDigitCode(code: string): string {
  return code.split('').join(' ');
}
