import {
  addDays,
  addMinutes,
  getStartOfDay,
  type WallClock,
} from './wallClock';

export const PERIOD_PRESETS = [
  'today',
  'last7Days',
  'last30Days',
  'allTime',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

const AROUND_MINUTES = 30;

export type AccessLogPeriod =
  | { kind: PeriodPreset }
  | { kind: 'custom'; firstDay: WallClock; lastDay: WallClock }
  | { kind: 'around'; time: WallClock };

export interface AccessLogFilter {
  period: AccessLogPeriod;
  entryPointId?: string;
}

/** `start` is inclusive and `end` exclusive. */
export interface AccessLogParameters {
  start?: WallClock;
  end?: WallClock;
  entryPointId?: string;
}

function getPeriodBounds(period: AccessLogPeriod, today: WallClock) {
  switch (period.kind) {
    case 'today':
      return { start: today };
    case 'last7Days':
      return { start: addDays(today, -6) };
    case 'last30Days':
      return { start: addDays(today, -29) };
    case 'allTime':
      return {};
    case 'custom':
      return { start: period.firstDay, end: addDays(period.lastDay, 1) };
    case 'around':
      return {
        start: addMinutes(period.time, -AROUND_MINUTES),
        end: addMinutes(period.time, AROUND_MINUTES),
      };
  }
}

export function toAccessLogParameters(
  { period, entryPointId }: AccessLogFilter,
  now: WallClock,
): AccessLogParameters {
  return { ...getPeriodBounds(period, getStartOfDay(now)), entryPointId };
}
