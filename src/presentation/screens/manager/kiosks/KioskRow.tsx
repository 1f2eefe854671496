import { useTranslation } from 'react-i18next';
import type { ManagedKiosk } from '../../../../domain/api';
import { ListRow, type RowPosition } from '../../../components';
import { useKioskStatus } from './useKioskStatus';

/** Returns the problem that affects visitors most, or null. */
function findProblem(kiosk: ManagedKiosk, isKeypadLocked: boolean) {
  if (isKeypadLocked) {
    return 'keypadLocked';
  }
  if (kiosk.cameraAllowed === false) {
    return 'cameraOff';
  }
  if (kiosk.microphoneAllowed === false) {
    return 'microphoneOff';
  }
  if (kiosk.lockState === 'pinned' || kiosk.lockState === 'unlocked') {
    return 'notLocked';
  }
  return null;
}

interface KioskRowProps {
  kiosk: ManagedKiosk;
  position: RowPosition;
  onPress(): void;
}

export function KioskRow({ kiosk, position, onPress }: KioskRowProps) {
  const { t } = useTranslation();
  const { isOnline, keypadLockSeconds, connectionLabel } =
    useKioskStatus(kiosk);
  const problem = findProblem(kiosk, keypadLockSeconds > 0);
  const onlineDetail = problem
    ? t(`kioskManager.problem.${problem}`)
    : kiosk.entryPointName;

  return (
    <ListRow
      title={kiosk.name}
      subtitle={
        isOnline ? `${connectionLabel} · ${onlineDetail}` : connectionLabel
      }
      dotColor={isOnline ? 'online' : 'offline'}
      icon="tablet-mac"
      iconTone={isOnline && !problem ? 'primary' : 'warning'}
      hasChevron
      position={position}
      onPress={onPress}
    />
  );
}
