import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { KioskConfiguration } from '../../../domain/api';
import { AppText, Logo, Touchable } from '../../components';
import { SPACING, MIN_TOUCH_SIZE } from '../../constants';
import { ActionTile } from './ActionTile';
import { KioskBackdrop } from './KioskBackdrop';
import { KioskClock } from './KioskClock';
import { KioskHeader } from './KioskHeader';
import type { NavigateKiosk } from './kioskRoute';
import { UnavailablePanel } from './UnavailablePanel';
import { useKioskLayout } from './useKioskLayout';

/** A longer building name would wrap at the display size and push the actions off the screen. */
const MAX_DISPLAY_NAME_LENGTH = 24;

interface IdleScreenProps {
  configuration: KioskConfiguration;
  isUnavailable: boolean;
  onNavigate: NavigateKiosk;
}

export function IdleScreen({
  configuration,
  isUnavailable,
  onNavigate,
}: IdleScreenProps) {
  const { t } = useTranslation();
  const { inset, isLandscape } = useKioskLayout();
  const { buildingName, snapshotRetentionDays, utcOffsetMinutes } =
    configuration;
  const openManagerPin = () => onNavigate({ name: 'managerPin' });

  return (
    <KioskBackdrop>
      <KioskHeader>
        <View style={styles.headerContent}>
          <Touchable
            aria-label={t('kiosk.idle.managerAccess')}
            accessibilityHint={t('kiosk.idle.managerAccessHint')}
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={openManagerPin}
            onLongPress={openManagerPin}
            style={styles.logo}
          >
            <Logo size={48} />
          </Touchable>
          <View style={styles.fill}>
            <KioskClock utcOffsetMinutes={utcOffsetMinutes} />
          </View>
        </View>
      </KioskHeader>

      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, { paddingHorizontal: inset }]}
      >
        <View style={styles.welcome}>
          <AppText variant="kioskBody" color="textSecondary">
            {t('kiosk.idle.welcome')}
          </AppText>
          <AppText
            role="heading"
            variant={
              buildingName.length > MAX_DISPLAY_NAME_LENGTH
                ? 'kioskHeadline'
                : 'kioskDisplay'
            }
          >
            {buildingName}
          </AppText>
        </View>

        {isUnavailable ? (
          <UnavailablePanel />
        ) : (
          <View
            style={[styles.actions, isLandscape && styles.landscapeActions]}
          >
            <ActionTile
              isPrimary
              icon="videocam"
              title={t('kiosk.callResident')}
              hint={t('kiosk.idle.callHint')}
              onPress={() => onNavigate({ name: 'directory' })}
            />
            <ActionTile
              icon="dialpad"
              title={t('kiosk.enterCode')}
              hint={t('kiosk.idle.codeHint')}
              onPress={() => onNavigate({ name: 'keypad' })}
            />
          </View>
        )}

        <View style={styles.footer}>
          <AppText color="textSecondary" style={styles.fill}>
            {t('kiosk.idle.photoNotice', { count: snapshotRetentionDays })}
          </AppText>
          <Touchable
            onPress={() => onNavigate({ name: 'privacy' })}
            style={styles.privacyLink}
          >
            <AppText variant="headline" color="primary">
              {t('kiosk.privacy.title')}
            </AppText>
          </Touchable>
        </View>
      </ScrollView>
    </KioskBackdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  headerContent: { flexDirection: 'row', alignItems: 'center' },
  logo: {
    width: MIN_TOUCH_SIZE.kiosk,
    height: MIN_TOUCH_SIZE.kiosk,
    justifyContent: 'center',
  },
  content: { flexGrow: 1 },
  welcome: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingBottom: SPACING.xxl,
  },
  actions: { gap: SPACING.xl },
  landscapeActions: { flexDirection: 'row' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.md,
  },
  privacyLink: {
    minWidth: MIN_TOUCH_SIZE.kiosk,
    minHeight: MIN_TOUCH_SIZE.kiosk,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
