import { type PropsWithChildren, useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ErrorState, Screen } from '../components';
import { useContainer } from '../hooks/useContainer';

const KIOSK_RECOVERY_DELAY_MS = 5000;

export function AppErrorBoundary({ children }: PropsWithChildren) {
  const { queryClient } = useContainer();
  return (
    <ErrorBoundary
      FallbackComponent={RecoveryScreen}
      // Cached data that caused the error would cause it again, at every launch too.
      onReset={() => queryClient.clear()}
    >
      {children}
    </ErrorBoundary>
  );
}

function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const { kiosk } = useContainer();
  const isKioskMode = useStore(kiosk.modeStore, state => state.isKioskMode);

  // A kiosk is unattended, so it does not wait for a press.
  useEffect(() => {
    if (!isKioskMode) {
      return undefined;
    }
    const timer = setTimeout(resetErrorBoundary, KIOSK_RECOVERY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isKioskMode, resetErrorBoundary]);

  return (
    <Screen>
      <ErrorState
        title={t('common.crash.title')}
        message={t(
          isKioskMode ? 'common.crash.kioskMessage' : 'common.crash.message',
        )}
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
