import { useStore } from 'zustand';
import { useContainer } from '../../../hooks/useContainer';

export function useTestRing() {
  const state = useStore(useContainer().notifications.testRingStore);
  const { status } = state.testRing;
  return {
    ...state,
    isPending: status === 'requesting' || status === 'waiting',
  };
}

export function useIsTestRinging(): boolean {
  return useStore(
    useContainer().notifications.testRingStore,
    state => state.testRing.status === 'ringing',
  );
}
