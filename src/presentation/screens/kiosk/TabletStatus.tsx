import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { readDeviceReport } from '../../../infrastructure/kiosk/heartbeat';
import { AppText, Button, IconTile } from '../../components';
import { SPACING, type IconName } from '../../constants';
import { usePlatform } from '../../hooks/usePlatform';
import { panelStyles } from './panelStyles';
import { useIsKioskOffline } from './useIsKioskOffline';

const REFETCH_INTERVAL_MS = 1000;

/** What a manager checks at the tablet: its connection, camera and microphone. */
export function TabletStatus() {
  const { t } = useTranslation();
  const platform = usePlatform();
  const isOffline = useIsKioskOffline();
  const { data: report } = useQuery({
    queryKey: ['deviceReport'],
    queryFn: () => readDeviceReport(platform),
    refetchInterval: REFETCH_INTERVAL_MS,
  });

  function renderPermission(
    name: 'camera' | 'microphone',
    icon: IconName,
    isAllowed: boolean,
  ) {
    return (
      <StatusRow
        icon={icon}
        title={t(`kiosk.status.${name}`)}
        value={t(isAllowed ? 'kiosk.status.allowed' : 'kiosk.status.denied')}
        isHealthy={isAllowed}
        onOpenSettings={
          isAllowed ? undefined : () => platform.permissions.openSettings(name)
        }
      />
    );
  }

  return (
    <View style={[panelStyles.panel, styles.panel]}>
      <StatusRow
        icon={isOffline ? 'wifi-off' : 'wifi'}
        title={t('kiosk.status.connection')}
        value={t(isOffline ? 'kiosk.status.offline' : 'kiosk.status.online')}
        isHealthy={!isOffline}
      />
      {report && renderPermission('camera', 'videocam', report.cameraAllowed)}
      {report &&
        renderPermission('microphone', 'mic', report.microphoneAllowed)}
    </View>
  );
}

interface StatusRowProps {
  icon: IconName;
  title: string;
  value: string;
  isHealthy: boolean;
  onOpenSettings?(): void;
}

function StatusRow({
  icon,
  title,
  value,
  isHealthy,
  onOpenSettings,
}: StatusRowProps) {
  const { t } = useTranslation();
  const tone = isHealthy ? 'success' : 'warning';
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} size={56} />
      <View accessible style={styles.text}>
        <AppText variant="subtitle">{title}</AppText>
        <AppText variant="bodyLarge" color={tone}>
          {value}
        </AppText>
      </View>
      {onOpenSettings && (
        <Button
          label={t('kiosk.paused.openSettings')}
          variant="overlay"
          size="large"
          onPress={onOpenSettings}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.lg,
  },
  text: { flexGrow: 1 },
});
