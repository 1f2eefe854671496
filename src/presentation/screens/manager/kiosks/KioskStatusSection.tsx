import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ManagedKiosk } from '../../../../domain/api';
import { Banner, ListGroup, ListRow, Chip } from '../../../components';
import { SPACING, type IconName } from '../../../constants';
import { formatDuration } from '../../../i18n/dateFormatter';
import { useToast } from '../../../providers/ToastProvider';
import { useErrorToast } from '../useErrorToast';
import { useKioskConsole } from './useKioskConsole';
import { useKioskStatus } from './useKioskStatus';

export function KioskStatusSection({ kiosk }: { kiosk: ManagedKiosk }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { clearKeypadLock } = useKioskConsole();
  const { isOnline, keypadLockSeconds, connectionLabel } =
    useKioskStatus(kiosk);
  const clearing = useMutation({
    mutationFn: clearKeypadLock,
    onSuccess: () => showToast(t('kioskManager.keypadLock.cleared'), 'success'),
    onError: useErrorToast(),
  });

  return (
    <View style={styles.section}>
      {keypadLockSeconds > 0 && (
        <Banner
          tone="warning"
          icon="lock-clock"
          title={t('kioskManager.problem.keypadLocked')}
          message={t('kioskManager.keypadLock.message', {
            time: formatDuration(keypadLockSeconds),
          })}
          action={{
            label: t('kioskManager.keypadLock.clear'),
            onPress: () => clearing.mutate(kiosk.id),
          }}
        />
      )}
      <ListGroup>
        <ListRow
          icon={isOnline ? 'wifi' : 'wifi-off'}
          iconTone={isOnline ? 'success' : 'warning'}
          title={connectionLabel}
          subtitle={t(
            isOnline ? 'kioskManager.onlineHint' : 'kioskManager.offlineHint',
          )}
        />
        {kiosk.lockState && (
          <ListRow
            icon={kiosk.lockState === 'locked' ? 'lock' : 'lock-open'}
            iconTone={kiosk.lockState === 'locked' ? 'primary' : 'warning'}
            title={t(`kioskManager.lockState.${kiosk.lockState}.title`)}
            subtitle={t(`kioskManager.lockState.${kiosk.lockState}.message`)}
          />
        )}
        {kiosk.cameraAllowed !== null && (
          <PermissionRow
            name="camera"
            icon="videocam"
            isAllowed={kiosk.cameraAllowed}
          />
        )}
        {kiosk.microphoneAllowed !== null && (
          <PermissionRow
            name="microphone"
            icon="mic"
            isAllowed={kiosk.microphoneAllowed}
          />
        )}
      </ListGroup>
    </View>
  );
}

interface PermissionRowProps {
  name: 'camera' | 'microphone';
  icon: IconName;
  isAllowed: boolean;
}

function PermissionRow({ name, icon, isAllowed }: PermissionRowProps) {
  const { t } = useTranslation();
  return isAllowed ? (
    <ListRow
      icon={icon}
      title={t(`kiosk.status.${name}`)}
      trailing={<Chip label={t('kiosk.status.allowed')} tone="success" />}
    />
  ) : (
    <ListRow
      icon={icon}
      iconTone="warning"
      title={t(`kioskManager.problem.${name}Off`)}
      subtitle={t('kioskManager.permissionHint')}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
