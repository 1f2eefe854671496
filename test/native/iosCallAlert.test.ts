import CallKeep from 'react-native-callkeep';
import { RTCAudioSession } from 'react-native-webrtc';
import { createCallKitEvents } from '../../src/infrastructure/native/callKitEvents';
import { createIosCallAlert } from '../../src/infrastructure/native/iosCallAlert';

jest.mock('react-native-webrtc', () => ({
  RTCAudioSession: { audioSessionDidActivate: jest.fn() },
}));
jest.mock('react-native-callkeep', () => ({
  addEventListener: jest.fn(),
  answerIncomingCall: jest.fn(),
  clearInitialEvents: jest.fn(),
  reportEndCallWithUUID: jest.fn(),
  CONSTANTS: { END_CALL_REASONS: { REMOTE_ENDED: 2 } },
}));

const callId = 'call-1';

function createAdapters() {
  const events = createCallKitEvents();
  const callAlert = createIosCallAlert(events);
  const actionTypes: string[] = [];
  const handlePush = jest.fn();
  callAlert.onAction(action => actionTypes.push(action.type));
  events.pushes.subscribe(handlePush);
  return { callAlert, actionTypes, handlePush };
}

function emitCallKitEvent(
  eventName: string,
  payload: object = { callUUID: callId },
) {
  const listeners = new Map(jest.mocked(CallKeep.addEventListener).mock.calls);
  listeners.get(eventName)(payload);
}

beforeEach(() => jest.clearAllMocks());

test('delivers the push and the Answer from before JavaScript started', () => {
  const { actionTypes, handlePush } = createAdapters();

  emitCallKitEvent('didLoadWithEvents', [
    {
      name: 'RNCallKeepDidDisplayIncomingCall',
      data: { callUUID: callId, fromPushKit: '1', payload: { type: 'call' } },
    },
    { name: 'RNCallKeepPerformAnswerCallAction', data: { callUUID: callId } },
  ]);

  expect(handlePush).toHaveBeenCalledWith({ type: 'call', callId });
  expect(actionTypes).toEqual(['answer']);
});

test('a call that the app displayed itself is not a push', () => {
  const { handlePush } = createAdapters();

  emitCallKitEvent('didDisplayIncomingCall', {
    callUUID: callId,
    fromPushKit: '0',
    payload: '',
  });

  expect(handlePush).not.toHaveBeenCalled();
});

test('ends a call that only a push reported', async () => {
  const { callAlert } = createAdapters();

  await callAlert.reportEnded(callId);

  expect(CallKeep.reportEndCallWithUUID).toHaveBeenCalledWith(callId, 2);
});

test('the end button on a ringing call is a decline', () => {
  const { actionTypes } = createAdapters();

  emitCallKitEvent('endCall');

  expect(actionTypes).toEqual(['decline']);
});

test('the end button on an answered call ends it', () => {
  const { actionTypes } = createAdapters();
  emitCallKitEvent('answerCall');

  emitCallKitEvent('endCall');

  expect(actionTypes).toEqual(['answer', 'end']);
});

test('an answer in the app reaches CallKit without an echo', async () => {
  const { callAlert, actionTypes } = createAdapters();

  await callAlert.reportAnswered(callId);
  emitCallKitEvent('answerCall');

  expect(CallKeep.answerIncomingCall).toHaveBeenCalledWith(callId);
  expect(actionTypes).toEqual([]);
});

test('an answer in CallKit is not reported back to it', async () => {
  const { callAlert } = createAdapters();
  emitCallKitEvent('answerCall');

  await callAlert.reportAnswered(callId);

  expect(CallKeep.answerIncomingCall).not.toHaveBeenCalled();
});

test('tells WebRTC when CallKit activates the audio session', () => {
  createAdapters();

  emitCallKitEvent('didActivateAudioSession');

  expect(RTCAudioSession.audioSessionDidActivate).toHaveBeenCalled();
});

test('tells WebRTC of an audio session activated before JavaScript started', () => {
  createAdapters();

  emitCallKitEvent('didLoadWithEvents', [
    { name: 'RNCallKeepDidActivateAudioSession' },
  ]);

  expect(RTCAudioSession.audioSessionDidActivate).toHaveBeenCalled();
});
