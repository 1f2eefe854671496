import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

function renderWithStatuses(statuses: object) {
  return renderApp({
    arrange: ({ platform }) =>
      Object.assign(platform.permissions.statuses, statuses),
  });
}

test('each reason is shown before any system prompt', async () => {
  const { platform } = await renderWithStatuses({ microphone: 'requestable' });

  expect(await screen.findByText('So visitors can hear you')).toBeOnTheScreen();
  expect(platform.permissions.requestPermission).not.toHaveBeenCalled();
});

test('Continue requests only the permissions that can be requested', async () => {
  const { platform } = await renderWithStatuses({
    notifications: 'requestable',
    microphone: 'requestable',
    camera: 'blocked',
  });

  await pressButton('Continue');

  await screen.findByRole('tab', { name: 'Home' });
  expect(platform.permissions.requestPermission.mock.calls).toEqual([
    ['notifications'],
    ['microphone'],
  ]);
});

test('Home warns of missed calls after Not now', async () => {
  await renderWithStatuses({ notifications: 'requestable' });

  await pressButton('Not now');

  expect(
    await screen.findByText('You may miss calls from visitors.'),
  ).toBeOnTheScreen();
});

test('the warning clears on return from system settings', async () => {
  const { platform } = await renderWithStatuses({ notifications: 'blocked' });
  await screen.findByText('Notifications are off');

  platform.permissions.statuses.notifications = 'granted';
  act(() => platform.appLifecycle.setForeground(true));

  await waitFor(() =>
    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen(),
  );
});
