import { createStore } from 'zustand/vanilla';
import type { SignOutReason } from '../../domain/signOutReason';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** Why the server ended the last session. Null after the user's own sign-out. */
  signOutReason: SignOutReason | null;
}

export function createSessionStore() {
  return createStore<SessionState>()(() => ({
    status: 'restoring',
    signOutReason: null,
  }));
}
