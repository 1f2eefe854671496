import {
  DARK_COLORS,
  GRADIENTS,
  LIGHT_COLORS,
  TONE_COLORS,
  type ColorPair,
} from '../../src/presentation/constants';

const WCAG_AA_TEXT_CONTRAST = 4.5;
const WCAG_AA_CONTROL_CONTRAST = 3;

function getRelativeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [foreground, background].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = [
  'text',
  'textSecondary',
  'primary',
  'success',
  'warning',
  'error',
] as const;

const COLOR_PAIRS: ColorPair[] = [
  ...TEXT_COLORS.flatMap((foreground): ColorPair[] => [
    { foreground, background: 'background' },
    { foreground, background: 'surface' },
  ]),
  ...Object.values(TONE_COLORS),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'white', background: 'danger' },
  { foreground: 'white', background: 'callBackground' },
  { foreground: 'brand', background: 'white' },
  { foreground: 'doorOpen', background: 'doorOpenSurface' },
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_themeName, colors) => {
  test.each(COLOR_PAIRS)(
    '$foreground on $background meets WCAG AA',
    ({ foreground, background }) => {
      const ratio = getContrastRatio(colors[foreground], colors[background]);

      expect(ratio).toBeGreaterThanOrEqual(WCAG_AA_TEXT_CONTRAST);
    },
  );

  test('the thumb of an off switch meets WCAG AA on its track', () => {
    const ratio = getContrastRatio(colors.textSecondary, colors.borderStrong);

    expect(ratio).toBeGreaterThanOrEqual(WCAG_AA_CONTROL_CONTRAST);
  });
});

test.each(['featured', 'success', 'kiosk', 'kioskDoorOpen'] as const)(
  'white on the lightest stop of the %s gradient meets WCAG AA',
  gradientName => {
    const ratio = getContrastRatio(
      LIGHT_COLORS.white,
      GRADIENTS[gradientName].start.color,
    );

    expect(ratio).toBeGreaterThanOrEqual(WCAG_AA_TEXT_CONTRAST);
  },
);
