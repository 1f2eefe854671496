import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import {
  countCalendarDaysBetween,
  getWallClockAt,
} from '../../domain/wallClock';
import { SPACING } from '../constants';
import { useCurrentBuilding } from '../hooks/useCurrentBuilding';
import { useDateFormatter } from '../hooks/useDateFormatter';
import { useIsOffline } from '../hooks/useIsOffline';
import { Banner } from './Banner';

interface OfflineBannerProps {
  /** The `dataUpdatedAt` of the query on screen, which is 0 when nothing is cached. */
  updatedAtMs?: number;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the server is reachable. */
export function OfflineBanner({ updatedAtMs, style }: OfflineBannerProps) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useDateFormatter();
  const { utcOffsetMinutes } = useCurrentBuilding();
  const isOffline = useIsOffline();

  function getMessage() {
    if (!updatedAtMs) {
      return t('common.offline.reconnecting');
    }
    const now = getWallClockAt(Date.now(), utcOffsetMinutes);
    const updatedAt = getWallClockAt(updatedAtMs, utcOffsetMinutes);
    return countCalendarDaysBetween(updatedAt, now) === 0
      ? t('common.offline.cachedAtTime', { time: formatTime(updatedAt) })
      : t('common.offline.cachedOnDate', { date: formatDate(updatedAt, now) });
  }

  return isOffline ? (
    <Banner
      tone="warning"
      icon="cloud-off"
      title={t('common.offline.title')}
      message={getMessage()}
      style={[styles.banner, style]}
    />
  ) : null;
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
});
