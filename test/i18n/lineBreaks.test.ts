import { insertNoBreakSpaces } from '../../src/presentation/i18n/lineBreaks';

const NARROW_WINDOW = { width: 320, height: 640, scale: 2, fontScale: 1 };

test('a separator stays with the word before it', () => {
  expect(insertNoBreakSpaces('Offline · Garage', NARROW_WINDOW)).toBe(
    'Offline\u00A0· Garage',
  );
});

test.each([
  ['Revoke “Sofa delivery”?', 'Revoke “Sofa\u00A0delivery”?'],
  [
    'Révoquer «\u00A0Sofa delivery\u00A0»?',
    'Révoquer «\u00A0Sofa\u00A0delivery\u00A0»?',
  ],
])('the short quotation in %s stays on one line', (text, expected) => {
  expect(insertNoBreakSpaces(text, NARROW_WINDOW)).toBe(expected);
});

test('a long quotation can wrap', () => {
  const text = 'Revoke “Saturday furniture delivery”?';

  expect(insertNoBreakSpaces(text, NARROW_WINDOW)).toBe(text);
});

test('the last word stays with a short word before it', () => {
  expect(insertNoBreakSpaces('Entrée des visiteurs', NARROW_WINDOW)).toBe(
    'Entrée des\u00A0visiteurs',
  );
});

test('large text can wrap at every space', () => {
  const text = 'Revoke “Sofa delivery”?';

  expect(insertNoBreakSpaces(text, { ...NARROW_WINDOW, fontScale: 2 })).toBe(
    text,
  );
});

test('text in a window of regular width is unchanged', () => {
  const text = 'Offline · Garage';

  expect(insertNoBreakSpaces(text, { ...NARROW_WINDOW, width: 390 })).toBe(
    text,
  );
});
