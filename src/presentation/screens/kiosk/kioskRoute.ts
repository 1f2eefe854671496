import type { DirectoryRow } from '../../../domain/kioskDirectory';

export type KioskRoute =
  | { name: 'idle' | 'privacy' | 'directory' | 'keypad' | 'managerPin' }
  | { name: 'call'; row: DirectoryRow }
  | { name: 'doorOpen'; durationMs: number };

export type NavigateKiosk = (route: KioskRoute) => void;

export const IDLE_ROUTE: KioskRoute = { name: 'idle' };

/** A call is not listed, because its media survives a lost connection to the server. */
export function needsServer({ name }: KioskRoute): boolean {
  return name === 'directory' || name === 'keypad';
}

/** A call and an open door end by themselves, and a visitor does not touch the screen meanwhile. */
export function hasInactivityPrompt({ name }: KioskRoute): boolean {
  return name !== 'idle' && name !== 'call' && name !== 'doorOpen';
}
