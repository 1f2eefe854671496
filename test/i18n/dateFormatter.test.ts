import { createI18n } from '../../src/presentation/i18n';
import {
  createDateFormatter,
  formatDuration,
} from '../../src/presentation/i18n/dateFormatter';

const english = createDateFormatter(createI18n('en').t);
const french = createDateFormatter(createI18n('fr').t);

beforeEach(() => {
  // Already January 10 in UTC.
  jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.parse('2027-01-09T20:41:00-07:00'));
});

afterEach(() => {
  jest.mocked(Date.now).mockRestore();
});

test.each(['-07:00', '-03:30', 'Z'])(
  'a time with offset %s is shown as written',
  offset => {
    expect(english.formatTime(`2027-01-15T09:00:00${offset}`)).toMatch(
      /^9:00\sa\.m\.$/,
    );
  },
);

test('French times use the 24-hour Canadian format', () => {
  expect(french.formatTime('2027-01-15T20:41:00-05:00')).toMatch(/^20\sh\s41$/);
});

test('the short time omits the minutes on the hour', () => {
  expect(english.formatShortTime('2027-01-15T20:00:00-05:00')).toMatch(
    /^8\sp\.m\.$/,
  );
});

test.each([
  ['2027-01-08T23:59:00-07:00', 'Yesterday'],
  ['2027-01-09T00:00:00-07:00', 'Today'],
  ['2027-01-10T00:00:00-07:00', 'Tomorrow'],
  ['2027-01-06T12:00:00-07:00', 'Jan 6'],
  ['2026-12-24T12:00:00-07:00', 'Dec 24, 2026'],
])('the day of %s is %s at the building', (timestamp, expectedDay) => {
  expect(english.formatDay(timestamp)).toBe(expectedDay);
});

test.each([
  ['2027-01-09T20:42:00-07:00', 'Just now'],
  ['2027-01-09T20:40:00-07:00', '1 minute ago'],
  ['2027-01-09T18:18:00-07:00', '2 hours ago'],
  ['2027-01-06T12:00:00-07:00', '3 days ago'],
])('the relative time of %s is %s', (timestamp, expectedText) => {
  expect(english.formatRelativeTime(timestamp)).toBe(expectedText);
});

test('a short French time has no leading zero', () => {
  expect(french.formatShortTime('2027-01-15T08:00:00-05:00')).toMatch(/^8\sh$/);
});

test('the first day of a month is an ordinal in French', () => {
  expect(french.formatLongDate('2027-02-01T08:00:00-05:00')).toBe(
    'lundi 1er février',
  );
});

test('a duration pads its seconds', () => {
  expect(formatDuration(905)).toBe('15:05');
});
