import { useTranslation } from 'react-i18next';
import type { ManagedKiosk } from '../../../../domain/api';
import { useContainer } from '../../../hooks/useContainer';
import { useCountdown } from '../../../hooks/useCountdown';
import { describeOutage } from '../entryPoints/entryPointStatus';

export function useKioskStatus(kiosk: ManagedKiosk) {
  const { t } = useTranslation();
  const { socket } = useContainer();
  const keypadLockSeconds = useCountdown(
    kiosk.keypadLockedUntilMs,
    socket.getServerTimeMs,
  );
  const isOnline = kiosk.status === 'active';

  return {
    isOnline,
    keypadLockSeconds,
    connectionLabel: isOnline
      ? t('kiosk.status.online')
      : describeOutage(t, kiosk.lastSeenAt),
  };
}
