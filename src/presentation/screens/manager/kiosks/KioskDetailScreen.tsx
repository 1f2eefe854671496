import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHeader,
  Confirmation,
  EmptyState,
  OfflineBanner,
  QueryPlaceholder,
  Screen,
} from '../../../components';
import { useLastVisibleValue } from '../../../hooks/useLastVisibleValue';
import type { RootScreenProps } from '../../../navigation/rootStack';
import { useToast } from '../../../providers/ToastProvider';
import { KioskActions } from './KioskActions';
import { KioskStatusSection } from './KioskStatusSection';
import { useKioskMutation, useKiosks } from './useKiosks';

export function KioskDetailScreen({
  navigation,
  route,
}: RootScreenProps<'KioskDetail'>) {
  const { kioskId } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const query = useKiosks();
  const [isConfirmingUnpair, setIsConfirmingUnpair] = useState(false);
  const unpairing = useKioskMutation(
    (service, buildingId) => service.unpairKiosk(buildingId, kioskId),
    () => {
      setIsConfirmingUnpair(false);
      showToast(t('kioskManager.unpair.done'), 'success');
      navigation.goBack();
    },
  );
  // The kiosk leaves the list before this screen has finished closing.
  const kiosk = useLastVisibleValue(
    query.data?.find(({ id }) => id === kioskId),
    !unpairing.isPending && !unpairing.isSuccess,
  );

  function requestUnpair() {
    unpairing.reset();
    setIsConfirmingUnpair(true);
  }

  return (
    <Screen
      header={
        <BackHeader
          title={t('kioskManager.kiosk')}
          onBack={navigation.goBack}
        />
      }
    >
      <OfflineBanner updatedAtMs={query.dataUpdatedAt} />
      {!query.data && <QueryPlaceholder query={query} />}
      {query.data && !kiosk && (
        <EmptyState
          icon="link-off"
          title={t('kiosk.pairing.unpaired.title')}
          message={t('kioskManager.unpair.pairAgain')}
        />
      )}
      {kiosk && (
        <>
          <KioskStatusSection kiosk={kiosk} />
          <KioskActions kiosk={kiosk} onUnpair={requestUnpair} />
          <Confirmation
            isVisible={isConfirmingUnpair}
            icon="link-off"
            title={t('kioskManager.unpair.title', { name: kiosk.name })}
            message={t('kioskManager.unpair.message')}
            confirmLabel={t('kiosk.paused.unpair.confirm')}
            isDestructive
            isLoading={unpairing.isPending}
            error={unpairing.errorMessage}
            onConfirm={unpairing.mutate}
            onCancel={() => setIsConfirmingUnpair(false)}
          />
        </>
      )}
    </Screen>
  );
}
