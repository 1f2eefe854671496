import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, LargeHeader, OfflineBanner, Screen } from '../../components';
import { SPACING } from '../../constants';
import { usePlatform } from '../../hooks/usePlatform';
import { AccountSection } from './AccountSection';
import { DisplaySection } from './DisplaySection';
import { CallReadinessCard } from './notifications/CallReadinessCard';
import { NotificationSection } from './notifications/NotificationSection';
import { PermissionsSection } from './notifications/PermissionsSection';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { appVersion } = usePlatform().device;

  return (
    <Screen header={<LargeHeader title={t('settings.title')} />}>
      <OfflineBanner />
      <CallReadinessCard />
      <NotificationSection />
      <PermissionsSection />
      <AccountSection />
      <DisplaySection />
      <View style={styles.footer}>
        <SignOutButton />
        <AppText variant="caption" color="textSecondary" align="center">
          {`${t('common.appName')} ${appVersion}\n${t('auth.privacyNote')}`}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.lg, marginTop: SPACING.xl },
});
