import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { AlertRead } from '../../../domain/api';
import { ListGroup, ListRow } from '../../components';
import { useCurrentBuilding } from '../../hooks/useCurrentBuilding';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useAlertBuilding } from './useAlertBuilding';

const CLOCK_INTERVAL_MS = 30_000;

function formatOpenDuration(totalSeconds: number, t: TFunction): string {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  return minutes === 0
    ? t('alerts.detail.closedAfterSeconds', { seconds })
    : t('alerts.detail.closedAfterMinutes', { minutes, seconds });
}

export function AlertFacts({ alert }: { alert: AlertRead }) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatRelativeTime } = useDateFormatter();
  const navigation = useNavigation();
  const building = useAlertBuilding(alert);
  const currentBuilding = useCurrentBuilding();
  const nowMs = useCurrentTime(CLOCK_INTERVAL_MS);
  // The manager console always shows the current building.
  const canOpenAccessLog =
    currentBuilding.isManager && currentBuilding.id === alert.buildingId;

  function openAccessLog() {
    navigation.navigate('Manager', {
      screen: 'AccessLog',
      params: { around: alert.at, entryPointId: alert.entryPointId },
    });
  }

  return (
    <ListGroup>
      <ListRow
        icon="door-front"
        title={alert.entryPointName}
        subtitle={
          alert.durationSeconds === null
            ? building?.name
            : formatOpenDuration(alert.durationSeconds, t)
        }
      />
      <ListRow
        icon="schedule"
        title={formatDayAndTime(alert.at)}
        subtitle={formatRelativeTime(alert.at, nowMs)}
      />
      {alert.state !== 'open' && alert.reviewedAt && (
        <ListRow
          icon={alert.state === 'acknowledged' ? 'check' : 'close'}
          iconTone={alert.state === 'acknowledged' ? 'success' : 'neutral'}
          title={t(`alerts.review.${alert.state}By`, {
            name: alert.reviewerName ?? t('alerts.review.unnamedManager'),
          })}
          subtitle={formatDayAndTime(alert.reviewedAt)}
        />
      )}
      {canOpenAccessLog && (
        <ListRow
          icon="history"
          title={t('alerts.detail.accessLog')}
          subtitle={t('alerts.detail.accessLogHint')}
          hasChevron
          onPress={openAccessLog}
        />
      )}
    </ListGroup>
  );
}
