import { useTranslation } from 'react-i18next';
import type { SignedInDevice } from '../../../domain/api';
import { IconButton, ListRow } from '../../components';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useIsOffline } from '../../hooks/useIsOffline';

interface DeviceRowProps {
  device: SignedInDevice;
  onSignOutPress(): void;
}

export function DeviceRow({ device, onSignOutPress }: DeviceRowProps) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useDateFormatter();
  const isOffline = useIsOffline();
  const name = device.deviceName;
  const icon = device.platform === 'ios' ? 'phone-iphone' : 'phone-android';

  if (device.isCurrent) {
    return (
      <ListRow
        icon={icon}
        title={name}
        subtitle={t('settings.devices.current')}
        dotColor="online"
      />
    );
  }
  return (
    <ListRow
      icon={icon}
      title={name}
      subtitle={t('settings.devices.lastActive', {
        time: formatRelativeTime(device.lastActiveAt).toLowerCase(),
      })}
      control={
        <IconButton
          icon="logout"
          label={t('settings.devices.signOutLabel', { name })}
          variant="dangerTonal"
          shape="square"
          isDisabled={isOffline}
          onPress={onSignOutPress}
        />
      }
    />
  );
}
