import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { KioskConfiguration } from '../../../domain/api';
import { AppText, IconTile } from '../../components';
import { SPACING, type IconName } from '../../constants';
import { KioskBackdrop } from './KioskBackdrop';
import { KioskHeader } from './KioskHeader';
import { IDLE_ROUTE, type NavigateKiosk } from './kioskRoute';
import { panelStyles } from './panelStyles';
import { useKioskLayout } from './useKioskLayout';

interface PrivacyScreenProps {
  configuration: KioskConfiguration;
  onNavigate: NavigateKiosk;
}

export function PrivacyScreen({
  configuration,
  onNavigate,
}: PrivacyScreenProps) {
  const { t } = useTranslation();
  const { inset } = useKioskLayout();
  const { logRetentionDays, privacyContact, snapshotRetentionDays } =
    configuration;
  const formatDays = (count: number) => t('kiosk.privacy.days', { count });

  return (
    <KioskBackdrop>
      <KioskHeader
        title={t('kiosk.privacy.title')}
        onBack={() => onNavigate(IDLE_ROUTE)}
      />
      <ScrollView
        contentContainerStyle={[styles.sections, { paddingHorizontal: inset }]}
      >
        <PrivacySection
          icon="photo-camera"
          title={t('kiosk.privacy.photos.title')}
          message={t('kiosk.privacy.photos.message', {
            duration: formatDays(snapshotRetentionDays),
          })}
        />
        <PrivacySection
          icon="lock"
          title={t('kiosk.privacy.calls.title')}
          message={t('kiosk.privacy.calls.message')}
        />
        <PrivacySection
          icon="history"
          title={t('kiosk.privacy.log.title')}
          message={t('kiosk.privacy.log.message', {
            duration: formatDays(logRetentionDays),
          })}
        />
        <PrivacySection
          icon="mail"
          title={t('kiosk.privacy.contact.title')}
          message={
            privacyContact
              ? t('kiosk.privacy.contact.message', { contact: privacyContact })
              : t('kiosk.privacy.contact.defaultMessage')
          }
        />
      </ScrollView>
    </KioskBackdrop>
  );
}

interface PrivacySectionProps {
  icon: IconName;
  title: string;
  message: string;
}

function PrivacySection({ icon, title, message }: PrivacySectionProps) {
  const { isLandscape } = useKioskLayout();
  return (
    <View
      style={[
        panelStyles.panel,
        styles.section,
        isLandscape && styles.halfSection,
      ]}
    >
      <View style={styles.sectionHeader}>
        <IconTile icon={icon} size={52} />
        <AppText role="heading" variant="kioskBodyStrong" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="kioskCaption" color="textSecondary">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
  section: { width: '100%', gap: SPACING.lg },
  halfSection: { width: '45%', flexGrow: 1 },
  sectionHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
  },
  title: { flex: 1 },
});
