import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../domain/apiError';

function formatRetryDelay(t: TFunction, seconds: number): string {
  const minuteCount = Math.ceil(seconds / 60);
  return minuteCount < 60
    ? t('common.time.minutes', { count: minuteCount })
    : t('common.time.hours', { count: Math.ceil(minuteCount / 60) });
}

function getErrorMessage(t: TFunction, error: unknown): string {
  const defaultValue = t('errors.unexpected');
  if (!(error instanceof ApiError)) {
    return defaultValue;
  }
  const delay = formatRetryDelay(
    t,
    Number(error.details.retryAfterSeconds ?? 60),
  );
  return t(`errors.${error.code}`, {
    defaultValue,
    replace: { ...error.details, delay },
  });
}

/** Words an error by its code. A translation can interpolate the error's `details`. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(error => getErrorMessage(t, error), [t]);
}
