import { useStore } from 'zustand';
import { useContainer } from '../../hooks/useContainer';

export function useHasCall(): boolean {
  return useStore(useContainer().calls.store, state => state.call !== null);
}
