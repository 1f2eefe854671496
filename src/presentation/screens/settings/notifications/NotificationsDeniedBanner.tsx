import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components';
import { SPACING } from '../../../constants';
import { usePermissions } from './usePermissions';

export function NotificationsDeniedBanner() {
  const { t } = useTranslation();
  const { statuses, changePermission } = usePermissions();

  if (!statuses || statuses.notifications === 'granted') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title={t('notifications.readiness.problems.notifications.title')}
      message={t('notifications.readiness.problems.notifications.message')}
      action={{
        label: t('notifications.turnOn'),
        onPress: () => changePermission('notifications'),
      }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
});
