import type { UnlockOutcome } from '../../domain/unlock';
import {
  createUnlocksService,
  type SendUnlock,
} from '../../infrastructure/services/unlocks.service';
import type { Core } from '../container/createCore';
import { createUnlocksStore, READY_STATE } from '../store/unlocks.store';

const FAILURE_DISPLAY_MS = 30_000;

export function createUnlocksModule({ platform, session, socket }: Core) {
  const { backgroundTimer, cryptography, haptics, lockScreen } = platform;
  const service = createUnlocksService(socket, cryptography);
  const store = createUnlocksStore();

  function showOutcome(targetId: string, outcome: UnlockOutcome) {
    const isOpen = outcome.status === 'open';
    store.setState({ [targetId]: outcome });
    haptics.playPattern(isOpen ? 'success' : 'error');
    backgroundTimer.startTimeout(
      () => {
        // A retry may have replaced this outcome.
        if (store.getState()[targetId] === outcome) {
          store.setState({ [targetId]: READY_STATE });
        }
      },
      isOpen ? outcome.openDurationMs : FAILURE_DISPLAY_MS,
    );
  }

  /** Runs one unlock and keeps its state in the store under `targetId`. */
  async function runUnlock(targetId: string, sendUnlock: SendUnlock) {
    const isDeviceUnlocked = await lockScreen.requestDeviceUnlock();
    if (
      !isDeviceUnlocked ||
      store.getState()[targetId]?.status === 'unlocking'
    ) {
      return;
    }
    store.setState({ [targetId]: { status: 'unlocking' } });
    showOutcome(targetId, await service.requestUnlock(sendUnlock));
  }

  session.onSignOut(() => store.setState({}, true));

  return {
    store,
    runUnlock,
    unlockEntryPoint: (entryPointId: string) =>
      runUnlock(entryPointId, request =>
        socket.request('unlock', { ...request, entryPointId }),
      ),
  };
}
