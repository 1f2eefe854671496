import type { TFunction } from 'i18next';
import {
  countCalendarDaysBetween,
  getUtcOffsetMinutes,
  getWallClockAt,
  MINUTES_PER_DAY,
  toUtcDate,
  type WallClock,
} from '../../domain/wallClock';

const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'long' },
  date: { month: 'short', day: 'numeric' },
  dateWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  longDate: { weekday: 'long', month: 'long', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;

// Constructing an Intl.DateTimeFormat for each list row drops frames on Hermes.
const formatCache = new Map<string, Intl.DateTimeFormat>();

function getIntlFormat(locale: string, name: FormatName): Intl.DateTimeFormat {
  const cacheKey = `${locale}:${name}`;
  const intlFormat =
    formatCache.get(cacheKey) ??
    new Intl.DateTimeFormat(locale, {
      ...FORMAT_OPTIONS[name],
      timeZone: 'UTC',
    });
  formatCache.set(cacheKey, intlFormat);
  return intlFormat;
}

function getNowAtOffsetOf(timestamp: string): WallClock {
  return getWallClockAt(Date.now(), getUtcOffsetMinutes(timestamp));
}

/**
 * Each function shows the wall-clock part of `value` as written, never converted to the
 * device's zone. `now` defaults to the current time at the UTC offset of `value`, so a
 * value without an offset needs it passed.
 */
export function createDateFormatter(t: TFunction) {
  function applyFormat(name: FormatName, value: string): string {
    return getIntlFormat(t('common.locale'), name).format(toUtcDate(value));
  }

  /** Intl writes `1 février`, where French needs `1er février`. */
  function applyDateFormat(name: FormatName, value: string): string {
    return applyFormat(name, value).replace(
      /\b1\b/,
      t('common.time.firstDayOfMonth'),
    );
  }

  /** `8:00 p.m.`, with no-break spaces so that `p.m.` never wraps alone. */
  function formatTime(value: string): string {
    return applyFormat('time', value).replace(/\s/g, '\u00A0');
  }

  /** `8 p.m.` on the hour, otherwise `8:41 p.m.` Intl's hour format would give `08 h` in French. */
  function formatShortTime(value: string): string {
    return formatTime(value).replace(/[:\s]00\b/, '');
  }

  /** `Friday` */
  function formatWeekday(value: string): string {
    return applyFormat('weekday', value);
  }

  /** `Saturday, January 9` */
  function formatLongDate(value: string): string {
    return applyDateFormat('longDate', value);
  }

  /** `Jan 6`, with the year when it is not the current one. */
  function formatDate(value: string, now = getNowAtOffsetOf(value)): string {
    const isCurrentYear = value.slice(0, 4) === now.slice(0, 4);
    return applyDateFormat(isCurrentYear ? 'date' : 'dateWithYear', value);
  }

  /** `Today`, `Yesterday`, `Tomorrow` or `Jan 6` */
  function formatDay(value: string, now = getNowAtOffsetOf(value)): string {
    switch (countCalendarDaysBetween(now, value)) {
      case -1:
        return t('common.time.yesterday');
      case 0:
        return t('common.time.today');
      case 1:
        return t('common.time.tomorrow');
      default:
        return formatDate(value, now);
    }
  }

  /** `Today, 4:18 p.m.` */
  function formatDayAndTime(
    value: string,
    now = getNowAtOffsetOf(value),
  ): string {
    return t('common.time.dayAndTime', {
      day: formatDay(value, now),
      time: formatTime(value),
    });
  }

  /** The time for today, otherwise the day. */
  function formatTimeOrDay(
    value: string,
    now = getNowAtOffsetOf(value),
  ): string {
    return countCalendarDaysBetween(now, value) === 0
      ? formatTime(value)
      : formatDay(value, now);
  }

  /** `2 hours ago`. Worded through i18next because Hermes has no Intl.RelativeTimeFormat. */
  function formatRelativeTime(timestamp: string, nowMs = Date.now()): string {
    const minuteCount = Math.floor((nowMs - Date.parse(timestamp)) / 60_000);
    if (minuteCount < 1) {
      return t('common.time.justNow');
    }
    if (minuteCount < 60) {
      return t('common.time.minutesAgo', { count: minuteCount });
    }
    if (minuteCount < MINUTES_PER_DAY) {
      return t('common.time.hoursAgo', { count: Math.floor(minuteCount / 60) });
    }
    return t('common.time.daysAgo', {
      count: Math.floor(minuteCount / MINUTES_PER_DAY),
    });
  }

  return {
    formatTime,
    formatShortTime,
    formatWeekday,
    formatLongDate,
    formatDate,
    formatDay,
    formatDayAndTime,
    formatTimeOrDay,
    formatRelativeTime,
  };
}

export type DateFormatter = ReturnType<typeof createDateFormatter>;

/** `0:24` */
export function formatDuration(totalSeconds: number): string {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
