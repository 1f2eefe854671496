import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconTile } from '../../components';
import { SPACING, MIN_TOUCH_SIZE } from '../../constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { panelStyles } from './panelStyles';
import { useKioskLayout } from './useKioskLayout';

export function UnavailablePanel() {
  const { t } = useTranslation();
  const { isCompact } = useKioskLayout();
  useAnnouncement(t('kiosk.unavailable.title'));

  return (
    <View
      accessible
      role="alert"
      style={[
        panelStyles.panel,
        styles.panel,
        !isCompact && styles.regularPanel,
      ]}
    >
      <View style={styles.status}>
        <IconTile
          icon="cloud-off"
          tone="warning"
          shape="circle"
          size={MIN_TOUCH_SIZE.kiosk}
        />
        <AppText variant="subtitle" color="warning">
          {t('kiosk.unavailable.reconnecting')}
        </AppText>
      </View>
      <AppText variant={isCompact ? 'largeTitle' : 'kioskTitle'}>
        {t('kiosk.unavailable.title')}
      </AppText>
      <AppText variant="kioskCaption" color="textSecondary">
        {t('kiosk.unavailable.message')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
  regularPanel: { padding: SPACING.xxl },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    marginBottom: SPACING.xl,
  },
});
