import { CallDispatcher } from '../../infrastructure/calls/callDispatcher';
import { createKioskKeyPins } from '../../infrastructure/calls/kioskKeyPins';
import { createCallsService } from '../../infrastructure/services/calls.service';
import type { Core } from '../container/createCore';
import { createCallStore } from '../store/call.store';

function waitUntilRestored({ store }: Core['session']): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(resolveIfRestored);

    function resolveIfRestored() {
      if (store.getState().status !== 'restoring') {
        unsubscribe();
        resolve();
      }
    }

    resolveIfRestored();
  });
}

export function createCallsModule(
  { platform, client, socket, session, i18n, refetchQueue, onStop }: Core,
  isRingingEnabled: () => boolean,
) {
  const service = createCallsService(client, socket);
  const store = createCallStore(platform.backgroundTimer);
  const keyPins = createKioskKeyPins(platform.secureStorage);
  const isSignedIn = () => session.store.getState().status === 'signedIn';
  const dispatcher = new CallDispatcher({
    platform,
    service,
    keyPins,
    waitForSession: () => waitUntilRestored(session).then(isSignedIn),
    isRingingEnabled: () => isSignedIn() && isRingingEnabled(),
    onChange(call) {
      // The call screen covers the lists, and refetching them would delay its video and audio.
      refetchQueue.setPaused(call.phase !== 'ended');
      store.getState().showCall(call);
    },
    buildAlert: call => ({
      callId: call.callId,
      title: call.kioskName,
      body: i18n.t('calls.visitorAt', { building: call.buildingName }),
      answerLabel: i18n.t('calls.actions.answer'),
      declineLabel: i18n.t('calls.actions.decline'),
      endLabel: i18n.t('calls.actions.end'),
      timeoutMs: call.remainingMs,
    }),
  });

  function closeCall() {
    dispatcher.activeCall?.finishCall('access_revoked');
    store.setState({ call: null });
  }

  socket.on('call:ring', ({ call }) => dispatcher.presentCall(call));
  socket.on('call:taken', ({ callId }) => dispatcher.handleTakenEvent(callId));
  socket.on('call:ended', ({ callId, reason }) =>
    dispatcher.handleEndedEvent(callId, reason),
  );
  socket.on('call:signal', ({ callId, signal }) =>
    dispatcher.findCall(callId)?.media.receiveSignal(signal),
  );
  socket.onResync(() => {
    dispatcher.activeCall?.media.renegotiateIfDisconnected();
    return dispatcher.syncCalls();
  });

  platform.callAlert.onAction(action => dispatcher.handleAlertAction(action));
  platform.pushGateway.onMessage(async ({ type, callId }) => {
    if (type === 'call') {
      await dispatcher.confirmAlert(callId);
    }
  });
  platform.appLifecycle.onForegroundChange(isForeground => {
    if (isForeground) {
      void dispatcher.activeCall?.media.handleForeground();
    }
  });

  session.onSignIn(() => dispatcher.syncCalls());
  session.onSignOut(closeCall);
  session.onSignOut(keyPins.clearPins);
  onStop(closeCall);

  return { service, store, getActiveCall: () => dispatcher.activeCall };
}
