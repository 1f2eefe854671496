import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SignedInDevice } from '../../../domain/api';
import {
  AppText,
  BackHeader,
  Confirmation,
  ListGroup,
  OfflineBanner,
  QueryPlaceholder,
  Screen,
} from '../../components';
import { SPACING } from '../../constants';
import { useContainer } from '../../hooks/useContainer';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { RootScreenProps } from '../../navigation/rootStack';
import { useToast } from '../../providers/ToastProvider';
import { DeviceRow } from './DeviceRow';

export function DevicesScreen({ navigation }: RootScreenProps<'Devices'>) {
  const { t } = useTranslation();
  const { account } = useContainer();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const devices = useQuery(account.devicesQuery);
  const [selectedDevice, setSelectedDevice] = useState<SignedInDevice | null>(
    null,
  );
  const signOut = useMutation({
    mutationFn: account.signOutDevice,
    onSuccess() {
      setSelectedDevice(null);
      showToast(t('settings.devices.signedOut'));
    },
  });

  function selectDevice(device: SignedInDevice) {
    signOut.reset();
    setSelectedDevice(device);
  }

  return (
    <Screen
      header={
        <BackHeader
          title={t('settings.devices.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <OfflineBanner updatedAtMs={devices.dataUpdatedAt} />
      {devices.data ? (
        <>
          <ListGroup>
            {devices.data.map(device => (
              <DeviceRow
                key={device.sessionId}
                device={device}
                onSignOutPress={() => selectDevice(device)}
              />
            ))}
          </ListGroup>
          <AppText variant="caption" color="textSecondary" style={styles.note}>
            {t('settings.devices.note')}
          </AppText>
        </>
      ) : (
        <QueryPlaceholder query={devices} />
      )}
      <Confirmation
        isVisible={selectedDevice !== null}
        isDestructive
        icon="phonelink-erase"
        title={t('settings.devices.confirmTitle', {
          name: selectedDevice?.deviceName,
        })}
        message={t('settings.devices.confirmMessage')}
        confirmLabel={t('settings.devices.signOut')}
        isLoading={signOut.isPending}
        error={signOut.error && getErrorMessage(signOut.error)}
        onConfirm={() =>
          selectedDevice && signOut.mutate(selectedDevice.sessionId)
        }
        onCancel={() => setSelectedDevice(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: SPACING.md, paddingHorizontal: SPACING.xs },
});
