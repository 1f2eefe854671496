/**
 * A date and time without a zone, such as `2027-01-15T09:00`. Values sort as strings.
 * All arithmetic runs in UTC, so the device's time zone and zone data never affect it.
 */
export type WallClock = string;

const MINUTE_MS = 60_000;
export const MINUTES_PER_DAY = 24 * 60;
const UTC_OFFSET_PATTERN = /([+-])(\d{2}):(\d{2})$/;

/** Drops the seconds and UTC offset of an ISO 8601 `timestamp`. A date alone becomes its midnight. */
export function toWallClock(timestamp: string): WallClock {
  return timestamp.includes('T')
    ? timestamp.slice(0, 16)
    : getStartOfDay(timestamp);
}

/** Returns a Date whose UTC fields equal the wall-clock fields of `timestamp`. */
export function toUtcDate(timestamp: string): Date {
  return new Date(`${toWallClock(timestamp)}:00Z`);
}

export function getUtcOffsetMinutes(timestamp: string): number {
  const [, sign, hours = 0, minutes = 0] =
    UTC_OFFSET_PATTERN.exec(timestamp) ?? [];
  const magnitude = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? -magnitude : magnitude;
}

export function getWallClockAt(
  epochMs: number,
  utcOffsetMinutes: number,
): WallClock {
  return toWallClock(
    new Date(epochMs + utcOffsetMinutes * MINUTE_MS).toISOString(),
  );
}

export function getStartOfDay(value: WallClock): WallClock {
  return `${value.slice(0, 10)}T00:00`;
}

export function addMinutes(value: WallClock, minuteCount: number): WallClock {
  return getWallClockAt(toUtcDate(value).getTime(), minuteCount);
}

export function addDays(value: WallClock, dayCount: number): WallClock {
  return addMinutes(value, dayCount * MINUTES_PER_DAY);
}

export function countMinutesBetween(start: WallClock, end: WallClock): number {
  return (toUtcDate(end).getTime() - toUtcDate(start).getTime()) / MINUTE_MS;
}

export function countCalendarDaysBetween(
  start: WallClock,
  end: WallClock,
): number {
  return (
    countMinutesBetween(getStartOfDay(start), getStartOfDay(end)) /
    MINUTES_PER_DAY
  );
}
