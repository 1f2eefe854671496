import type { TFunction } from 'i18next';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../domain/platform/subscription';
import type { Platform } from '../../infrastructure/platform';
import type { DevicesService } from '../../infrastructure/services/devices.service';

const DELIVERY_TIMEOUT_MS = 15_000;
const RING_DURATION_MS = 20_000;
const RESULT_STATUSES = ['delivered', 'timedOut', 'refused'];

type TestRing =
  | { status: 'idle' | 'requesting' | 'waiting' | 'delivered' | 'timedOut' }
  | { status: 'ringing'; callId: string }
  | { status: 'refused'; error: unknown };

interface TestRingState {
  testRing: TestRing;
  requestTest(): Promise<void>;
  startRinging(callId: string): void;
  finishTest(): void;
  cancelTest(): void;
  /** Forgets a finished test, and leaves one that is in progress running. */
  clearResult(): void;
}

export function createTestRingStore(
  service: DevicesService,
  { backgroundTimer, callAlert }: Platform,
  t: TFunction,
) {
  let cancelTimeout: Unsubscribe | undefined;

  return createStore<TestRingState>((set, get) => {
    function setTestRing(testRing: TestRing) {
      const previous = get().testRing;
      cancelTimeout?.();
      if (previous.status === 'ringing') {
        void callAlert.reportEnded(previous.callId);
      }
      set({ testRing });
    }

    function waitForDelivery(delayMs: number) {
      setTestRing({ status: 'waiting' });
      cancelTimeout = backgroundTimer.startTimeout(
        () => setTestRing({ status: 'timedOut' }),
        delayMs + DELIVERY_TIMEOUT_MS,
      );
    }

    return {
      testRing: { status: 'idle' },
      async requestTest() {
        setTestRing({ status: 'requesting' });
        try {
          const { delaySeconds } = await service.scheduleTestRing();
          if (get().testRing.status === 'requesting') {
            waitForDelivery(delaySeconds * 1000);
          }
        } catch (error) {
          setTestRing({ status: 'refused', error });
        }
      },
      startRinging(callId) {
        const current = get().testRing;
        if (current.status === 'ringing' && current.callId === callId) {
          return;
        }
        setTestRing({ status: 'ringing', callId });
        cancelTimeout = backgroundTimer.startTimeout(
          get().finishTest,
          RING_DURATION_MS,
        );
        void callAlert.startRinging({
          callId,
          title: t('notifications.test.title'),
          body: t('notifications.test.message'),
          answerLabel: t('notifications.test.answer'),
          declineLabel: t('notifications.test.end'),
          endLabel: t('notifications.test.end'),
          timeoutMs: RING_DURATION_MS,
        });
      },
      finishTest: () => setTestRing({ status: 'delivered' }),
      cancelTest: () => setTestRing({ status: 'idle' }),
      clearResult() {
        if (RESULT_STATUSES.includes(get().testRing.status)) {
          setTestRing({ status: 'idle' });
        }
      },
    };
  });
}
