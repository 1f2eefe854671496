import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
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
    />
  );
}
