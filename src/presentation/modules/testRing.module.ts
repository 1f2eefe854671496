import type { DevicesService } from '../../infrastructure/services/devices.service';
import type { Core } from '../container/createCore';
import { createTestRingStore } from '../store/testRing.store';

export function createTestRingModule(
  { i18n, platform, session, socket }: Core,
  service: DevicesService,
) {
  const store = createTestRingStore(service, platform, i18n.t);
  const { startRinging, finishTest, cancelTest } = store.getState();

  socket.on('call:test', ({ callId }) => {
    if (store.getState().testRing.status !== 'idle') {
      startRinging(callId);
    }
  });
  // A push also rings when the status is idle, because it may have launched the app.
  platform.pushGateway.onMessage(({ type, callId }) => {
    if (type === 'test_ring') {
      startRinging(callId);
    }
  });
  platform.callAlert.onAction(({ callId }) => {
    const { testRing } = store.getState();
    if (testRing.status === 'ringing' && testRing.callId === callId) {
      finishTest();
    }
  });
  socket.on('call:ring', cancelTest);
  session.onSignOut(cancelTest);

  return { store };
}
