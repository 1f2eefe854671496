import CallKeep, { CONSTANTS } from 'react-native-callkeep';
import type {
  CallAlert,
  CallAlertAction,
} from '../../domain/platform/callAlert';
import { createBufferedEmitter } from './bufferedEmitter';
import type { CallKitEvents } from './callKitEvents';

const CALL_HANDLE = 'Perron';

const CALL_OPTIONS = {
  ios: {
    hasVideo: true,
    supportsHolding: false,
    supportsDTMF: false,
    supportsGrouping: false,
    supportsUngrouping: false,
  },
};

export function createIosCallAlert(events: CallKitEvents): CallAlert {
  const actions = createBufferedEmitter<CallAlertAction>();
  const answeredCallIds = new Set<string>();

  events.actions.subscribe(({ type, callId }) => {
    const isAnswered = answeredCallIds.has(callId);
    // CallKit echoes an answer that the app itself requested.
    if (type === 'answer' && isAnswered) {
      return;
    }
    if (type === 'answer') {
      answeredCallIds.add(callId);
    }
    const isDecline = type === 'end' && !isAnswered;
    actions.emit({ type: isDecline ? 'decline' : type, callId });
  });

  return {
    async startRinging({ callId, title }) {
      // If a push has already reported this id, CallKit refuses the duplicate and takes only the name.
      CallKeep.displayIncomingCall(
        callId,
        CALL_HANDLE,
        title,
        'generic',
        true,
        CALL_OPTIONS,
      );
      CallKeep.updateDisplay(callId, title, CALL_HANDLE, CALL_OPTIONS);
    },
    async reportAnswered(callId) {
      if (!answeredCallIds.has(callId)) {
        answeredCallIds.add(callId);
        CallKeep.answerIncomingCall(callId);
      }
    },
    async reportEnded(callId) {
      answeredCallIds.delete(callId);
      CallKeep.reportEndCallWithUUID(
        callId,
        CONSTANTS.END_CALL_REASONS.REMOTE_ENDED,
      );
    },
    onAction: actions.subscribe,
  };
}
