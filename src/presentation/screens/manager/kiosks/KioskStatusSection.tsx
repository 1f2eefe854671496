import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ManagedKiosk } from '../../../../domain/api';
import {
  AppText,
  Banner,
  FieldError,
  ListGroup,
  ListRow,
  StatusChip,
} from '../../../components';
import { SPACING, type IconName } from '../../../constants';
import { formatDuration } from '../../../i18n/dateFormatter';
import { useToast } from '../../../providers/ToastProvider';
import { useKioskMutation } from './useKiosks';
import { useKioskStatus } from './useKioskStatus';

export function KioskStatusSection({ kiosk }: { kiosk: ManagedKiosk }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { isOnline, keypadLockSeconds, connectionLabel, lastSeenLabel } =
    useKioskStatus(kiosk);
  const clearing = useKioskMutation(
    (service, buildingId) => service.clearKeypadLock(buildingId, kiosk.id),
    () => showToast(t('kioskManager.keypadLock.cleared'), 'success'),
  );

  function renderPermission(
    name: 'camera' | 'microphone',
    icon: IconName,
    isAllowed: boolean | null,
  ) {
    return (
      isAllowed !== null && (
        <ListRow
          icon={icon}
          iconTone={isAllowed ? 'primary' : 'warning'}
          title={t(`kiosk.paused.${name}`)}
          subtitle={isAllowed ? undefined : t('kioskManager.permissionHint')}
          trailing={
            <StatusChip
              label={t(
                isAllowed ? 'kiosk.paused.allowed' : 'kiosk.paused.denied',
              )}
              tone={isAllowed ? 'success' : 'warning'}
            />
          }
        />
      )
    );
  }

  return (
    <View style={styles.section}>
      <View style={styles.titleLine}>
        <AppText role="heading" variant="title" style={styles.title}>
          {kiosk.name}
        </AppText>
        <StatusChip
          label={connectionLabel}
          tone={isOnline ? 'success' : 'neutral'}
        />
      </View>
      {lastSeenLabel && (
        <Banner
          tone="warning"
          icon="wifi-off"
          title={lastSeenLabel}
          message={t('kioskManager.offlineHint')}
        />
      )}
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
            onPress: () => clearing.mutate(),
          }}
        />
      )}
      <FieldError message={clearing.errorMessage} />
      <ListGroup>
        <ListRow
          icon="meeting-room"
          title={t('kioskManager.entryPoint')}
          subtitle={kiosk.entryPointName}
        />
        {kiosk.lockState && (
          <ListRow
            icon={kiosk.lockState === 'locked' ? 'lock' : 'lock-open'}
            iconTone={kiosk.lockState === 'locked' ? 'primary' : 'warning'}
            title={t(`kioskManager.lockState.${kiosk.lockState}.title`)}
            subtitle={t(`kioskManager.lockState.${kiosk.lockState}.message`)}
          />
        )}
        {renderPermission('camera', 'videocam', kiosk.cameraAllowed)}
        {renderPermission('microphone', 'mic', kiosk.microphoneAllowed)}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xs,
  },
  title: { flex: 1 },
});
