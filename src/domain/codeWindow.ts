import { zDurationWindow, type AccessCodeCreate } from './api';
import {
  addDays,
  addMinutes,
  countMinutesBetween,
  getStartOfDay,
  MINUTES_PER_DAY,
  type WallClock,
} from './wallClock';

export type CodeWindow = AccessCodeCreate['window'];

export const WINDOW_PRESETS = [
  'twoHours',
  'today',
  'tomorrow',
  'sevenDays',
] as const;
type WindowPreset = (typeof WINDOW_PRESETS)[number];

function getEndOfDay(value: WallClock): WallClock {
  return addMinutes(getStartOfDay(value), MINUTES_PER_DAY - 1);
}

export function getPresetWindow(
  preset: WindowPreset,
  now: WallClock,
): CodeWindow {
  const tomorrow = addDays(now, 1);
  switch (preset) {
    case 'twoHours':
      return { durationMinutes: 120 };
    case 'today':
      return { validFrom: null, validUntil: getEndOfDay(now) };
    case 'tomorrow':
      return {
        validFrom: getStartOfDay(tomorrow),
        validUntil: getEndOfDay(tomorrow),
      };
    case 'sevenDays':
      return { durationMinutes: 7 * MINUTES_PER_DAY };
  }
}

export function getWindowBounds(
  codeWindow: CodeWindow,
  now: WallClock,
): { start: WallClock; end: WallClock } {
  return 'durationMinutes' in codeWindow
    ? { start: now, end: addMinutes(now, codeWindow.durationMinutes) }
    : { start: codeWindow.validFrom ?? now, end: codeWindow.validUntil };
}

export function findWindowPreset(
  codeWindow: CodeWindow,
  now: WallClock,
): WindowPreset | undefined {
  const { start, end } = getWindowBounds(codeWindow, now);
  return WINDOW_PRESETS.find(preset => {
    const presetBounds = getWindowBounds(getPresetWindow(preset, now), now);
    return presetBounds.start === start && presetBounds.end === end;
  });
}

/** Keeps the end, unless `validFrom` passes it: the window then keeps its length. */
export function setWindowStart(
  codeWindow: CodeWindow,
  validFrom: WallClock,
  now: WallClock,
): CodeWindow {
  const { start, end } = getWindowBounds(codeWindow, now);
  const validUntil =
    validFrom < end
      ? end
      : addMinutes(validFrom, countMinutesBetween(start, end));
  return { validFrom, validUntil };
}

export function setWindowEnd(
  codeWindow: CodeWindow,
  validUntil: WallClock,
): CodeWindow {
  return {
    validFrom: 'validFrom' in codeWindow ? codeWindow.validFrom : null,
    validUntil,
  };
}

/** Returns the error code with which the server would refuse `codeWindow`, or null. */
export function findWindowError(codeWindow: CodeWindow, now: WallClock) {
  const { start, end } = getWindowBounds(codeWindow, now);
  if (end <= now) {
    return 'code_window_ended';
  }
  if (end <= start) {
    return 'code_window_reversed';
  }
  const durationMinutes = countMinutesBetween(start, end);
  return zDurationWindow.safeParse({ durationMinutes }).success
    ? null
    : 'code_window_too_long';
}
