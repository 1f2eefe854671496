import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDateFormatter, type DateFormatter } from '../i18n/dateFormatter';

export function useDateFormatter(): DateFormatter {
  const { t } = useTranslation();
  return useMemo(() => createDateFormatter(t), [t]);
}
