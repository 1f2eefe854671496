import { useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import type { PermissionStatuses } from '../../../../domain/callReadiness';
import { useContainer } from '../../../hooks/useContainer';
import { LaunchScreen } from '../../auth/LaunchScreen';
import { PermissionOnboardingScreen } from './PermissionOnboardingScreen';
import { usePermissions } from './usePermissions';

function canPromptForCalls(statuses: PermissionStatuses): boolean {
  return [statuses.notifications, statuses.microphone].includes('requestable');
}

/** Explains the permissions once after sign-in, before the system asks for them. */
export function PermissionOnboardingGate({ children }: PropsWithChildren) {
  const { settingsStore } = useContainer();
  const hasOnboarded = useStore(settingsStore, state => state.hasOnboarded);
  const { statuses } = usePermissions();
  const [isRequesting, setIsRequesting] = useState(false);

  if (hasOnboarded) {
    return children;
  }
  if (!statuses) {
    return <LaunchScreen />;
  }
  if (!isRequesting && !canPromptForCalls(statuses)) {
    return children;
  }
  return (
    <PermissionOnboardingScreen
      statuses={statuses}
      isRequesting={isRequesting}
      onRequestStart={() => setIsRequesting(true)}
      onFinish={() => settingsStore.setState({ hasOnboarded: true })}
    />
  );
}
