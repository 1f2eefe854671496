import { useQuery } from '@tanstack/react-query';
import { type PropsWithChildren, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Profile } from '../../../domain/api';
import { ErrorState, Screen } from '../../components';
import { useContainer } from '../../hooks/useContainer';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { AccountContext } from '../../providers/AccountContext';
import { DisplayNameScreen } from './DisplayNameScreen';
import { LaunchScreen } from './LaunchScreen';
import { NoBuildingScreen } from './NoBuildingScreen';
import { SignOutLink } from './SignOutLink';

/** Falls back to the first building when the user has left the selected one. */
function buildAccount(profile: Profile, selectedBuildingId: string | null) {
  const currentBuilding =
    profile.buildings.find(({ id }) => id === selectedBuildingId) ??
    profile.buildings[0];
  return currentBuilding && { profile, currentBuilding };
}

/** Renders `children` once the user has a profile, a building and a display name. */
export function AccountGate({ children }: PropsWithChildren) {
  const { account, queryClient, settingsStore } = useContainer();
  const getErrorMessage = useErrorMessage();
  const { data: profile, failureReason } = useQuery(account.profileQuery);
  const selectedBuildingId = useStore(
    settingsStore,
    state => state.selectedBuildingId,
  );
  const contextValue = useMemo(
    () => profile && buildAccount(profile, selectedBuildingId),
    [profile, selectedBuildingId],
  );

  if (!profile && failureReason) {
    return (
      <Screen footer={<SignOutLink />}>
        <ErrorState
          message={getErrorMessage(failureReason)}
          onRetry={() => queryClient.resetQueries(account.profileQuery)}
        />
      </Screen>
    );
  }
  if (!profile) {
    return <LaunchScreen />;
  }
  if (!contextValue) {
    return <NoBuildingScreen email={profile.email} />;
  }
  if (!profile.displayName) {
    return <DisplayNameScreen />;
  }
  return <AccountContext value={contextValue}>{children}</AccountContext>;
}
