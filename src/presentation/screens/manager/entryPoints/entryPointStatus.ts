import type { TFunction } from 'i18next';
import type { EntryPointSummary } from '../../../../domain/api';
import type { ColorName, Tone } from '../../../constants';
import { createDateFormatter } from '../../../i18n/dateFormatter';

/** The ListRow props that show a status. */
interface StatusProps {
  subtitle: string;
  iconTone: Tone;
  dotColor?: ColorName;
}

export function describeOutage(t: TFunction, lastSeenAt: string | null) {
  if (lastSeenAt === null) {
    return t('manager.entryPoints.status.neverConnected');
  }
  const { formatDate, formatDay, formatTime } = createDateFormatter(t);
  return formatDay(lastSeenAt) === t('common.time.today')
    ? t('manager.entryPoints.status.offlineSinceTime', {
        time: formatTime(lastSeenAt),
      })
    : t('manager.entryPoints.status.offlineSinceDate', {
        date: formatDate(lastSeenAt),
      });
}

export function getControllerStatus(
  t: TFunction,
  entryPoint: EntryPointSummary,
): StatusProps {
  if (!entryPoint.hasController) {
    return {
      subtitle: t('manager.entryPoints.status.noController'),
      iconTone: 'neutral',
    };
  }
  if (!entryPoint.online) {
    return {
      subtitle: describeOutage(t, entryPoint.lastSeenAt),
      iconTone: 'warning',
      dotColor: 'offline',
    };
  }
  return {
    subtitle: t(`manager.entryPoints.status.online.${entryPoint.doorPosition}`),
    iconTone: 'primary',
    dotColor: 'online',
  };
}

export function getEntryPointStatus(
  t: TFunction,
  entryPoint: EntryPointSummary,
): StatusProps {
  return entryPoint.enabled
    ? getControllerStatus(t, entryPoint)
    : {
        subtitle: t('manager.entryPoints.status.disabled'),
        iconTone: 'neutral',
      };
}
