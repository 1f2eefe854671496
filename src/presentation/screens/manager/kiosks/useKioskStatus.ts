import { useTranslation } from 'react-i18next';
import type { ManagedKiosk } from '../../../../domain/api';
import { useContainer } from '../../../hooks/useContainer';
import { useCountdown } from '../../../hooks/useCountdown';
import { useDateFormatter } from '../../../hooks/useDateFormatter';

export function useKioskStatus(kiosk: ManagedKiosk) {
  const { t } = useTranslation();
  const { socket } = useContainer();
  const { formatTimeOrDay } = useDateFormatter();
  const keypadLockSeconds = useCountdown(
    kiosk.keypadLockedUntilMs,
    socket.getServerTimeMs,
  );
  const isOnline = kiosk.status === 'active';

  return {
    isOnline,
    keypadLockSeconds,
    connectionLabel: t(
      isOnline ? 'kioskManager.online' : 'kioskManager.offline',
    ),
    lastSeenLabel:
      !isOnline && kiosk.lastSeenAt
        ? t('kioskManager.lastSeen', {
            time: formatTimeOrDay(kiosk.lastSeenAt),
          })
        : null,
  };
}
