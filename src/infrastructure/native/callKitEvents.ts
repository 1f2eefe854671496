import CallKeep, { type EventsPayload } from 'react-native-callkeep';
import { RTCAudioSession } from 'react-native-webrtc';
import type { CallAlertAction } from '../../domain/platform/callAlert';
import type { PushMessage } from '../../domain/platform/pushGateway';
import { createBufferedEmitter, type BufferedEmitter } from './bufferedEmitter';

export interface CallKitEvents {
  /** CallKit reports Decline as `end`. */
  actions: BufferedEmitter<CallAlertAction>;
  /** VoIP pushes, which VoipPushHandler.swift has already reported to CallKit. */
  pushes: BufferedEmitter<PushMessage>;
}

export function createCallKitEvents(): CallKitEvents {
  const actions = createBufferedEmitter<CallAlertAction>();
  const pushes = createBufferedEmitter<PushMessage>();

  function handleDisplay(event: EventsPayload['didDisplayIncomingCall']) {
    if (event.fromPushKit === '1') {
      const isTestRing =
        'type' in event.payload && event.payload.type === 'test_ring';
      pushes.emit({
        type: isTestRing ? 'test_ring' : 'call',
        callId: event.callUUID,
      });
    }
  }

  function handleAnswer({ callUUID }: EventsPayload['answerCall']) {
    actions.emit({ type: 'answer', callId: callUUID });
  }

  function handleEnd({ callUUID }: EventsPayload['endCall']) {
    actions.emit({ type: 'end', callId: callUUID });
  }

  // Must be the first listener: adding any listener releases the events from before JavaScript started.
  CallKeep.addEventListener('didLoadWithEvents', events => {
    CallKeep.clearInitialEvents();
    for (const event of events) {
      if (event.name === 'RNCallKeepDidDisplayIncomingCall') {
        handleDisplay(event.data);
      } else if (event.name === 'RNCallKeepPerformAnswerCallAction') {
        handleAnswer(event.data);
      } else if (event.name === 'RNCallKeepPerformEndCallAction') {
        handleEnd(event.data);
      } else if (event.name === 'RNCallKeepDidActivateAudioSession') {
        RTCAudioSession.audioSessionDidActivate();
      }
    }
  });
  CallKeep.addEventListener('didDisplayIncomingCall', handleDisplay);
  CallKeep.addEventListener('answerCall', handleAnswer);
  CallKeep.addEventListener('endCall', handleEnd);
  CallKeep.addEventListener('didPerformSetMutedCallAction', event =>
    actions.emit({
      type: event.muted ? 'mute' : 'unmute',
      callId: event.callUUID,
    }),
  );

  // CallKit owns the audio session. Unless WebRTC is told of its state, a call has no audio.
  CallKeep.addEventListener('didActivateAudioSession', () =>
    RTCAudioSession.audioSessionDidActivate(),
  );
  CallKeep.addEventListener('didDeactivateAudioSession', () =>
    RTCAudioSession.audioSessionDidDeactivate(),
  );

  return { actions, pushes };
}
