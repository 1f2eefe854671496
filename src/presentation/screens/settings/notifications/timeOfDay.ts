import type { WallClock } from '../../../../domain/wallClock';

// The picker and the formatter need a date. No time zone changes its offset on this one.
const REFERENCE_DATE = '2020-01-15';

/** `timeOfDay` is `HH:MM`. */
export function toReferenceWallClock(timeOfDay: string): WallClock {
  return `${REFERENCE_DATE}T${timeOfDay}`;
}

export function getTimeOfDay(wallClock: WallClock): string {
  return wallClock.slice(11, 16);
}
