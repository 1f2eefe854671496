import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import type { KioskCallStore } from '../../store/kioskCall.store';
import { DoorOpenView } from '../kiosk/DoorOpenView';
import { KioskCallOutcome } from './KioskCallOutcome';
import { KioskCallView } from './KioskCallView';

interface KioskCallScreenProps {
  store: KioskCallStore;
  unitId: string;
  /** What the visitor chose in the directory: a name, or a unit whose name stays hidden until it answers. */
  title: string;
  onClose(): void;
  onEnterCode(): void;
}

/** Calls `unitId` while mounted. */
export function KioskCallScreen({
  store,
  unitId,
  title,
  onClose,
  onEnterCode,
}: KioskCallScreenProps) {
  const { call, doorOpenDurationMs, startCall, closeCall, dismissDoorOpen } =
    useStore(store);

  // A layout effect sends the ring without waiting for this screen to be painted.
  useLayoutEffect(() => {
    void startCall(unitId);
    return closeCall;
  }, [startCall, closeCall, unitId]);

  const isEnded = call.phase === 'ended';
  if (doorOpenDurationMs !== null) {
    return (
      <DoorOpenView
        durationMs={doorOpenDurationMs}
        onDone={isEnded ? onClose : dismissDoorOpen}
      />
    );
  }
  if (isEnded) {
    return (
      <KioskCallOutcome
        call={call}
        onCallAgain={() => startCall(unitId)}
        onEnterCode={onEnterCode}
        onClose={onClose}
      />
    );
  }
  return <KioskCallView call={call} title={title} onHangUp={onClose} />;
}
