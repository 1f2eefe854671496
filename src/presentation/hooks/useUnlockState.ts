import { useStore } from 'zustand';
import type { UnlockState } from '../../domain/unlock';
import { READY_STATE } from '../store/unlocks.store';
import { useContainer } from './useContainer';

export function useUnlockState(targetId: string): UnlockState {
  return useStore(
    useContainer().unlocks.store,
    states => states[targetId] ?? READY_STATE,
  );
}
