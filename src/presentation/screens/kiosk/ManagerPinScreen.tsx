import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { KioskConfiguration } from '../../../domain/api';
import { MAX_PIN_ATTEMPTS } from '../../../domain/managerPin';
import { useContainer } from '../../hooks/useContainer';
import { useCountdown } from '../../hooks/useCountdown';
import { selectPinAttempts } from '../../store/kioskPin.store';
import { DigitEntry } from './DigitEntry';
import type { EntryFailure } from './EntryNotice';
import { KioskBackdrop } from './KioskBackdrop';
import { KioskHeader } from './KioskHeader';
import { IDLE_ROUTE, type NavigateKiosk } from './kioskRoute';

interface ManagerPinScreenProps {
  configuration: KioskConfiguration;
  onNavigate: NavigateKiosk;
  onInput(): void;
}

export function ManagerPinScreen({
  configuration: { pinVerifier },
  onNavigate,
  onInput,
}: ManagerPinScreenProps) {
  const { t } = useTranslation();
  const { pinStore, pauseMode } = useContainer().kiosk;
  const { failureCount, lockedUntilMs } = useStore(pinStore, state =>
    selectPinAttempts(state, pinVerifier),
  );
  const remainingSeconds = useCountdown(lockedUntilMs, () => performance.now());
  const verification = useMutation({
    mutationFn: (pin: string) =>
      pinStore.getState().verifyPin(pin, pinVerifier),
    onSuccess: isMatch => isMatch && pauseMode(),
  });

  function handleInput() {
    verification.reset();
    onInput();
  }

  function getFailure(): EntryFailure | null {
    if (verification.isError) {
      return {
        icon: 'error-outline',
        tone: 'warning',
        title: t('errors.unexpected'),
      };
    }
    if (
      verification.data !== false ||
      failureCount === 0 ||
      failureCount >= MAX_PIN_ATTEMPTS
    ) {
      return null;
    }
    return {
      icon: 'close',
      tone: 'error',
      title: t('kiosk.pin.wrong.title'),
      message: t('kiosk.pin.wrong.message', {
        count: MAX_PIN_ATTEMPTS - failureCount,
      }),
    };
  }

  return (
    <KioskBackdrop>
      <KioskHeader
        title={t('kiosk.pin.title')}
        onBack={() => onNavigate(IDLE_ROUTE)}
      />
      <DigitEntry
        label={t('kiosk.pin.title')}
        instruction={t('kiosk.pin.instruction')}
        failure={getFailure()}
        lock={{
          title: t('kiosk.pin.locked.title'),
          message: t('kiosk.pin.locked.message'),
          remainingSeconds,
        }}
        isChecking={verification.isPending}
        onInput={handleInput}
        onSubmit={verification.mutate}
      />
    </KioskBackdrop>
  );
}
