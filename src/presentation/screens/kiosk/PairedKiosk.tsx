import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useContainer } from '../../hooks/useContainer';
import { PausedScreen } from './PausedScreen';
import { SnapshotViews } from './SnapshotViews';
import { VisitorFlow } from './VisitorFlow';

export function PairedKiosk() {
  const { kiosk } = useContainer();
  const isPaused = useStore(kiosk.modeStore, state => state.isPaused);
  const { data: configuration } = useQuery(kiosk.queries.configuration);

  if (!configuration) {
    return null;
  }
  return (
    <>
      <SnapshotViews />
      {isPaused ? (
        <PausedScreen configuration={configuration} />
      ) : (
        <VisitorFlow configuration={configuration} />
      )}
    </>
  );
}
