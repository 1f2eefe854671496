import {
  findWindowError,
  findWindowPreset,
  getPresetWindow,
  getWindowBounds,
  setWindowEnd,
  setWindowStart,
} from '../../src/domain/codeWindow';

const NOW = '2027-01-31T18:41';

test.each([
  ['twoHours', NOW, '2027-01-31T20:41'],
  ['today', NOW, '2027-01-31T23:59'],
  ['tomorrow', '2027-02-01T00:00', '2027-02-01T23:59'],
  ['sevenDays', NOW, '2027-02-07T18:41'],
] as const)('the %s preset runs from %s to %s', (preset, start, end) => {
  expect(getWindowBounds(getPresetWindow(preset, NOW), NOW)).toEqual({
    start,
    end,
  });
});

test('a window with an edited end matches no preset', () => {
  const codeWindow = setWindowEnd(
    getPresetWindow('today', NOW),
    '2027-01-31T22:00',
  );

  expect(findWindowPreset(codeWindow, NOW)).toBeUndefined();
});

test('a start before the end keeps the end', () => {
  const codeWindow = setWindowStart(
    getPresetWindow('tomorrow', NOW),
    '2027-02-01T09:00',
    NOW,
  );

  expect(codeWindow).toEqual({
    validFrom: '2027-02-01T09:00',
    validUntil: '2027-02-01T23:59',
  });
});

test("a start after the end keeps the window's length", () => {
  const codeWindow = setWindowStart(
    getPresetWindow('twoHours', NOW),
    '2027-02-03T09:00',
    NOW,
  );

  expect(codeWindow).toEqual({
    validFrom: '2027-02-03T09:00',
    validUntil: '2027-02-03T11:00',
  });
});

test.each([
  [null, NOW, 'code_window_ended'],
  ['2027-02-02T09:00', '2027-02-02T09:00', 'code_window_reversed'],
  ['2027-02-01T09:00', '2027-02-08T09:01', 'code_window_too_long'],
  ['2027-02-01T09:00', '2027-02-08T09:00', null],
])(
  'the window from %s to %s has error %s',
  (validFrom, validUntil, expectedError) => {
    expect(findWindowError({ validFrom, validUntil }, NOW)).toBe(expectedError);
  },
);
