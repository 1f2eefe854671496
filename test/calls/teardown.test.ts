import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  CURRENT_CALLS_ROUTE,
  renderConnectedPhone,
  type TestPhone,
} from '../support/calls';
import { pressButton } from '../support/interactions';

const FORGED_SIGNAL = {
  publicKey: 'AAAA',
  sequence: 99,
  ciphertext: 'A'.repeat(64),
};

const END_ACTIONS: Record<string, (phone: TestPhone) => unknown> = {
  'the resident hangs up': () => pressButton('End'),
  'the resident ends it from the system alert': ({ platform, callId }) =>
    platform.callAlert.emitAction({ type: 'end', callId }),
  'the visitor hangs up': ({ server, callId }) =>
    server.emit('call:ended', { callId, reason: 'hung_up' }),
  'the time limit passes': ({ platform }) =>
    platform.backgroundTimer.advanceTime(300_000),
  'the peer is lost for 15 s': ({ server, platform, connection }) => {
    server.stubEvent('call:signal', {});
    connection.handlers.onStateChange('failed');
    platform.backgroundTimer.advanceTime(15_000);
  },
  'a signal is forged': ({ server, callId }) =>
    server.emit('call:signal', {
      callId,
      peerId: 'phone',
      signal: FORGED_SIGNAL,
    }),
  'it ends while the socket is down': ({ server }) => {
    server.stub(CURRENT_CALLS_ROUTE, []);
    server.disconnectSockets();
  },
  'the resident is signed out': ({ container }) =>
    container.session.endSession(),
};

test.each(Object.entries(END_ACTIONS))(
  'a call releases everything when %s',
  async (_name, endCall) => {
    const phone = await renderConnectedPhone();
    const { callAlert, callAudio, callMedia } = phone.platform;
    fireEvent.press(screen.getByRole('switch', { name: 'Camera' }));
    await waitFor(() =>
      expect(callMedia.getOpenKinds()).toEqual(['audio', 'video']),
    );

    endCall(phone);

    await waitFor(() => expect(callMedia.getOpenKinds()).toEqual([]));
    expect(phone.connection.isClosed).toBe(true);
    expect(callAudio.stopSession).toHaveBeenCalledTimes(1);
    expect(callAlert.reportEnded).toHaveBeenCalledWith(phone.callId);
  },
);
