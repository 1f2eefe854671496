import type { TFunction } from 'i18next';
import { isScheduled, joinEntryPointNames } from '../../../domain/accessCodes';
import type { AccessCodeDetail, CreatedAccessCode } from '../../../domain/api';
import { formatDigitCode } from '../../../domain/digitCode';
import {
  countCalendarDaysBetween,
  type WallClock,
} from '../../../domain/wallClock';
import { createDateFormatter } from '../../i18n/dateFormatter';
import type { BuildingTime } from './useBuildingTime';

const DAYS_PER_WEEK = 7;

function describeUpcomingTime(
  t: TFunction,
  kind: 'starts' | 'until',
  timestamp: string,
  now: WallClock,
): string {
  const { formatShortTime, formatWeekday, formatDate } = createDateFormatter(t);
  const dayCount = countCalendarDaysBetween(now, timestamp);
  if (dayCount === 0) {
    return t(`codes.timing.${kind}.today`, {
      time: formatShortTime(timestamp),
    });
  }
  if (dayCount === 1) {
    return t(`codes.timing.${kind}.tomorrow`);
  }
  return dayCount < DAYS_PER_WEEK
    ? t(`codes.timing.${kind}.weekday`, { weekday: formatWeekday(timestamp) })
    : t(`codes.timing.${kind}.date`, { date: formatDate(timestamp, now) });
}

/** The one time that matters for the code's status: `Until 8 p.m.`, `Ended Jan 6`. */
export function describeTiming(
  t: TFunction,
  accessCode: AccessCodeDetail,
  { now, nowMs }: BuildingTime,
): string {
  const { formatDate, formatDay, formatDayAndTime } = createDateFormatter(t);
  const { validFrom, validUntil, revokedAt, useHistory } = accessCode;
  switch (accessCode.status) {
    case 'active':
      return isScheduled(accessCode, nowMs)
        ? describeUpcomingTime(t, 'starts', validFrom, now)
        : describeUpcomingTime(t, 'until', validUntil, now);
    case 'used':
      return formatDayAndTime(useHistory[0]?.at ?? now, now);
    case 'expired':
      return t('codes.timing.ended', { date: formatDate(validUntil, now) });
    case 'revoked':
      return formatDay(revokedAt ?? now, now);
  }
}

export function describeUses(
  t: TFunction,
  { uses, maxUses }: AccessCodeDetail,
): string {
  return t('codes.usesSpent', { uses, count: maxUses });
}

/** Uses full dates, because the guest may read the message on another day. */
export function buildShareMessage(
  t: TFunction,
  { code, accessCode }: CreatedAccessCode,
  buildingName: string,
): string {
  const { formatLongDate, formatShortTime } = createDateFormatter(t);
  const { validFrom, validUntil } = accessCode;
  const isSingleDay = countCalendarDaysBetween(validFrom, validUntil) === 0;
  return [
    t('codes.share.code', {
      building: buildingName,
      code: formatDigitCode(code),
    }),
    t('codes.share.entryPoints', { names: joinEntryPointNames(accessCode) }),
    t(isSingleDay ? 'codes.share.singleDay' : 'codes.share.severalDays', {
      startDate: formatLongDate(validFrom),
      startTime: formatShortTime(validFrom),
      endDate: formatLongDate(validUntil),
      endTime: formatShortTime(validUntil),
    }),
    t('codes.share.instructions', { count: accessCode.maxUses }),
  ].join('\n');
}
