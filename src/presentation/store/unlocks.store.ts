import { createStore } from 'zustand/vanilla';
import type { UnlockState } from '../../domain/unlock';

/** Unlock states by the id of the entry point, or of the call, that they belong to. */
export function createUnlocksStore() {
  return createStore<Record<string, UnlockState>>()(() => ({}));
}

export const READY_STATE: UnlockState = { status: 'ready' };
