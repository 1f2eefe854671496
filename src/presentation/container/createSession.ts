import type { QueryCache } from '../../data/queryCache';
import type { SessionCredentials } from '../../data/sessionCredentials';
import type { SocketClient } from '../../data/socketClient';
import type { SignInResult } from '../../domain/api';
import { createEmitter } from '../../domain/emitter';
import {
  getSignOutReason,
  type SignOutReason,
} from '../../domain/signOutReason';
import { createSessionStore } from '../store/session.store';
import { DEFAULT_SETTINGS, type SettingsStore } from '../store/settings.store';

export const PROFILE_QUERY_KEY = ['profile'];

interface SessionDependencies {
  credentials: SessionCredentials;
  queryCache: QueryCache;
  settingsStore: SettingsStore;
  socket: SocketClient;
}

/** Starts and ends everything on this device that belongs to the signed-in user. */
export function createSession({
  credentials,
  queryCache,
  settingsStore,
  socket,
}: SessionDependencies) {
  const store = createSessionStore();
  const signIns = createEmitter();
  const signOuts = createEmitter();

  function activateSession() {
    socket.connect();
    store.setState({ status: 'signedIn', signOutReason: null });
    signIns.emit();
  }

  async function clearSettings() {
    await settingsStore.setState(DEFAULT_SETTINGS);
    await settingsStore.persist.clearStorage();
  }

  async function endSession(signOutReason: SignOutReason | null = null) {
    socket.disconnect();
    store.setState({ status: 'signedOut', signOutReason });
    // One failed step must not leave the user's other data behind.
    await Promise.allSettled([
      credentials.clearTokens(),
      queryCache.clearCache(),
      clearSettings(),
      ...signOuts.emit(),
    ]);
  }

  credentials.onRefusal(error => endSession(getSignOutReason(error)));

  return {
    store,
    endSession,
    /** Also fires for a session that is restored at launch. */
    onSignIn: signIns.subscribe,
    /** The handler removes whatever its feature holds of the user. */
    onSignOut: signOuts.subscribe,
    selectBuilding(selectedBuildingId: string) {
      settingsStore.setState({ selectedBuildingId });
    },
    async startSession({ profile, ...tokens }: SignInResult) {
      await credentials.saveTokens(tokens);
      // A request that was in flight at the last sign-out may have been cached since.
      await queryCache.clearCache();
      await queryCache.openCache();
      queryCache.queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
      // Without a selection, an invitation to another building could change the current one.
      settingsStore.setState({
        selectedBuildingId: profile.buildings[0]?.id ?? null,
      });
      activateSession();
    },
    /** Reads only local storage, so the app opens with no network. */
    async restoreSession() {
      const [hasTokens] = await Promise.all([
        // An unreadable keychain item is replaced by the next sign-in.
        credentials.restoreTokens().catch(() => false),
        queryCache.openCache(),
        settingsStore.persist.rehydrate(),
      ]);
      if (hasTokens) {
        activateSession();
      } else {
        store.setState({ status: 'signedOut' });
        // The app may have been closed partway through a sign-out.
        await queryCache.clearCache();
      }
    },
  };
}
