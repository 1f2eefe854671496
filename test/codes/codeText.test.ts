import type { AccessCodeDetail } from '../../src/domain/api';
import { createI18n } from '../../src/presentation/i18n';
import {
  buildShareMessage,
  describeTiming,
} from '../../src/presentation/screens/codes/codeText';
import { buildAccessCode, CODES_SERVER_TIME } from '../factories/accessCodes';

const TIME = { now: '2027-01-09T18:00', nowMs: Date.parse(CODES_SERVER_TIME) };
const english = createI18n('en').t;
const french = createI18n('fr').t;

const replaceNoBreakSpaces = (text: string) => text.replace(/\u00A0/g, ' ');

test.each<[Partial<AccessCodeDetail>, string]>([
  [{ validUntil: '2027-01-09T20:00:00-05:00' }, 'Until 8 p.m.'],
  [{ validUntil: '2027-01-15T20:00:00-05:00' }, 'Until Friday'],
  [{ validUntil: '2027-01-16T18:00:00-05:00' }, 'Until Jan 16'],
  [{ validFrom: '2027-01-10T00:00:00-05:00' }, 'Starts tomorrow'],
  [
    { status: 'expired', validUntil: '2027-01-06T12:00:00-05:00' },
    'Ended Jan 6',
  ],
])('a code with %j reads "%s"', (overrides, expectedText) => {
  const text = describeTiming(english, buildAccessCode(overrides), TIME);

  expect(replaceNoBreakSpaces(text)).toBe(expectedText);
});

test('a new code has started even if the estimate of server time lags', () => {
  const text = describeTiming(english, buildAccessCode(), {
    ...TIME,
    nowMs: TIME.nowMs - 500,
  });

  expect(text).toMatch(/^Until/);
});

test('the shared message gives the code, building, entry points, window and instructions', () => {
  const message = buildShareMessage(
    english,
    { code: '004217', accessCode: buildAccessCode() },
    'The Alder',
  );

  expect(replaceNoBreakSpaces(message).split('\n')).toEqual([
    'Your access code for The Alder: 004 217',
    'Opens: Front lobby',
    'Valid: Saturday, January 9, from 6 p.m. to 8 p.m.',
    'At the entrance, tap “Enter code” and type the 6 digits. It works once.',
  ]);
});

test('a French message for several days gives both dates', () => {
  const accessCode = buildAccessCode({
    validUntil: '2027-01-11T09:30:00-05:00',
  });

  const message = buildShareMessage(
    french,
    { code: '004217', accessCode },
    'The Alder',
  );

  expect(replaceNoBreakSpaces(message)).toContain(
    'Valide du samedi 9 janvier à 18 h au lundi 11 janvier à 9 h 30',
  );
});
