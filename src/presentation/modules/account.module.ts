import { queryOptions } from '@tanstack/react-query';
import { createDeferredSignOut } from '../../data/deferredSignOut';
import type { ProfileUpdate } from '../../domain/api';
import type { Platform } from '../../infrastructure/platform';
import { createAccountService } from '../../infrastructure/services/account.service';
import type { Core } from '../container/createCore';
import { PROFILE_QUERY_KEY } from '../container/createSession';
import { resolveLanguage } from '../i18n';

/** Repeats an offline sign-out whenever the server may have become reachable. */
function startDeferredSignOut(platform: Platform) {
  const signOut = createDeferredSignOut(
    platform.serverUrl,
    platform.secureStorage,
  );
  const retryRequest = () => signOut.sendRequest().catch(() => {});

  platform.network.onConnectivityChange(retryRequest);
  platform.appLifecycle.onForegroundChange(retryRequest);
  platform.pushGateway.onMessage(retryRequest);
  void retryRequest();
  return signOut;
}

export function createAccountModule({
  client,
  i18n,
  platform,
  queryClient,
  session,
  socket,
}: Core) {
  const service = createAccountService(client);
  const deferredSignOut = startDeferredSignOut(platform);
  const profileQuery = queryOptions({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: service.getProfile,
  });
  const devicesQuery = queryOptions({
    queryKey: ['signedInDevices'],
    queryFn: service.listDevices,
    staleTime: 0,
  });
  const getLanguage = () => resolveLanguage([i18n.language]);

  async function updateProfile(changes: ProfileUpdate) {
    const profile = await service.updateProfile(changes);
    queryClient.setQueryData(profileQuery.queryKey, profile);
  }

  /** The server words emails and notifications. A failed save is repeated at the next resync. */
  async function saveLanguage() {
    const profile = queryClient.getQueryData(profileQuery.queryKey);
    if (profile && profile.language !== getLanguage()) {
      await updateProfile({ language: getLanguage() }).catch(() => {});
    }
  }

  i18n.on('languageChanged', saveLanguage);
  socket.onResync(saveLanguage);
  // A change of role or unit changes what every list holds.
  socket.on('membership:update', () => queryClient.invalidateQueries());

  return {
    profileQuery,
    devicesQuery,
    updateProfile,
    async reloadProfile() {
      queryClient.setQueryData(
        profileQuery.queryKey,
        await service.getProfile(),
      );
    },
    requestSignInCode: (email: string) =>
      service.requestSignInCode({ email, language: getLanguage() }),
    async signIn(email: string, code: string) {
      const result = await service.verifySignInCode({
        email,
        code,
        deviceName: platform.device.name,
        platform: platform.device.os,
        language: getLanguage(),
      });
      await session.startSession(result);
    },
    async signOut() {
      // The server closes the socket, and its reconnection would report an expired session.
      socket.disconnect();
      try {
        await service.signOut();
      } catch {
        await deferredSignOut.saveRequest();
      } finally {
        // An unreachable server must not keep the user's data on this phone.
        await session.endSession();
      }
    },
    async signOutDevice(sessionId: string) {
      await service.signOutDevice(sessionId);
      await queryClient.invalidateQueries(devicesQuery);
    },
  };
}
