import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components';
import { useBackButton } from '../../hooks/useBackButton';
import { useContainer } from '../../hooks/useContainer';
import { useCountdown } from '../../hooks/useCountdown';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { KioskBackdrop } from './KioskBackdrop';
import { KioskHeader } from './KioskHeader';
import { KioskMessage } from './KioskMessage';
import { PairingCode } from './PairingCode';
import { PairingInstructions } from './PairingInstructions';

export function PairingScreen() {
  const { t } = useTranslation();
  const { kiosk } = useContainer();
  const getErrorMessage = useErrorMessage();
  const { pairing, requestCode } = useStore(kiosk.pairingStore);
  const isWaiting = pairing.status === 'waiting';
  const remainingSeconds = useCountdown(
    isWaiting ? pairing.expiresAtMs : null,
    () => performance.now(),
  );
  // An offline tablet receives no reply saying that its code has expired.
  const status =
    isWaiting && remainingSeconds === 0 ? 'expired' : pairing.status;
  useBackButton(kiosk.cancelSetup);

  function renderContent() {
    const newCodeButton = (
      <Button
        label={t('kiosk.pairing.newCode')}
        icon="refresh"
        variant="inverse"
        size="large"
        onPress={() => requestCode()}
      />
    );
    if (pairing.status === 'failed') {
      return (
        <KioskMessage
          icon="cloud-off"
          tone="warning"
          title={t('kiosk.pairing.failed.title')}
          message={getErrorMessage(pairing.error)}
        >
          {newCodeButton}
        </KioskMessage>
      );
    }
    if (status === 'expired' || status === 'unpaired') {
      return (
        <KioskMessage
          icon={status === 'expired' ? 'timer-off' : 'link-off'}
          title={t(`kiosk.pairing.${status}.title`)}
          message={t(`kiosk.pairing.${status}.message`)}
        >
          {newCodeButton}
        </KioskMessage>
      );
    }
    return (
      <PairingInstructions>
        <PairingCode
          code={isWaiting ? pairing.code : null}
          remainingSeconds={remainingSeconds}
        />
      </PairingInstructions>
    );
  }

  return (
    <KioskBackdrop>
      <KioskHeader
        title={t('kiosk.pairing.title')}
        onBack={kiosk.cancelSetup}
      />
      {renderContent()}
    </KioskBackdrop>
  );
}
