import { act, screen } from '@testing-library/react-native';
import { buildRegisteredDevice } from '../factories/devices';
import { pressButton } from '../support/interactions';
import { renderSettings } from './renderSettings';

const callId = 'test-call';

async function renderPendingTest() {
  const app = await renderSettings(({ server }) =>
    server.stub('POST /me/device/test-ring', { delaySeconds: 5 }),
  );
  await pressButton('Test');
  await screen.findByText('Ringing in a few seconds');
  return app;
}

async function renderRingingTest() {
  const app = await renderPendingTest();
  app.server.emit('call:test', { callId });
  await screen.findByRole('heading', { name: 'Test call' });
  return app;
}

test.each([
  ['notifications', 'Notifications are off'],
  ['fullScreenAlerts', 'Full-screen alerts are off'],
  ['microphone', 'Microphone is off'],
] as const)('blocked %s links to its system settings', async (name, title) => {
  const app = await renderSettings(({ platform }) => {
    platform.permissions.statuses[name] = 'blocked';
  });
  await pressButton(/This phone may miss calls/);

  await pressButton(`Open settings, ${title}`);

  expect(app.platform.permissions.openSettings).toHaveBeenCalledWith(name);
});

test('the phone is ready once the battery exemption is granted', async () => {
  await renderSettings(({ platform }) => {
    platform.permissions.statuses.batteryExemption = 'requestable';
  });
  await pressButton(/This phone may miss calls/);

  await pressButton('Allow, Background activity is limited');

  expect(
    await screen.findByRole('heading', {
      name: 'This phone is ready for calls',
    }),
  ).toBeOnTheScreen();
});

test('an iPhone without a relay is told that it rings only while open', async () => {
  await renderSettings(({ server }) =>
    server.stub('PUT /me/device', {
      ...buildRegisteredDevice(),
      deliveryStatus: 'no_relay',
    }),
  );

  await pressButton(/This phone may miss calls/);

  expect(screen.getByText('Rings only while Perron is open')).toBeOnTheScreen();
});

describe('a test call', () => {
  test('does not ring before the server delivers it', async () => {
    const { platform } = await renderPendingTest();

    expect(platform.callAlert.startRinging).not.toHaveBeenCalled();
  });

  test('rings through the system call alert', async () => {
    const { platform } = await renderRingingTest();

    expect(platform.callAlert.startRinging).toHaveBeenCalledWith(
      expect.objectContaining({ callId }),
    );
  });

  test('ends as delivered when the system alert is answered', async () => {
    const { platform } = await renderRingingTest();

    act(() => {
      platform.callAlert.emitAction({ type: 'answer', callId });
    });

    expect(platform.callAlert.reportEnded).toHaveBeenCalledWith(callId);
    expect(await screen.findByText('The test call arrived')).toBeOnTheScreen();
  });

  test('rings on a push that launched the app', async () => {
    const { platform } = await renderSettings();

    act(() => {
      platform.pushGateway.deliverMessage({ type: 'test_ring', callId });
    });

    expect(
      screen.getByRole('heading', { name: 'Test call' }),
    ).toBeOnTheScreen();
  });

  test('stops ringing by itself', async () => {
    const { platform } = await renderRingingTest();

    act(() => platform.backgroundTimer.advanceTime(20_000));

    expect(platform.callAlert.reportEnded).toHaveBeenCalledWith(callId);
  });

  test('is reported when it never arrives', async () => {
    const { platform } = await renderPendingTest();

    act(() => platform.backgroundTimer.advanceTime(20_000));

    expect(screen.getByText("The test call didn't arrive")).toBeOnTheScreen();
  });
});
