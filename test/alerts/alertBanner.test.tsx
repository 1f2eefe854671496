import { act, screen } from '@testing-library/react-native';
import type { AlertRead } from '../../src/domain/api';
import { BANNER_DURATION_MS } from '../../src/presentation/store/alertBanner.store';
import { buildAnomaly } from '../factories/alerts';
import { startApp, type TestApp } from '../support/renderApp';
import { pressByRole, renderWithAlerts } from './alertSteps';

/** Resolves once the app has received the event. */
function notifyOfAlert({ container, server }: TestApp, alert: AlertRead) {
  server.emit('notification:show', {
    isPushed: false,
    notification: {
      id: alert.id,
      alertId: alert.id,
      buildingId: alert.buildingId,
      category: 'anomalies',
      title: 'Unusual activity',
      body: 'A door was forced open.',
    },
  });
  return new Promise(resolve =>
    container.socket.on('notification:show', resolve),
  );
}

async function showBanner() {
  const alert = buildAnomaly();
  const app = await renderWithAlerts([alert]);
  await screen.findByRole('tab', { name: 'Alerts' });
  await act(() => notifyOfAlert(app, alert));
  await screen.findByText('Door forced open');
  return app;
}

describe('the alert banner', () => {
  test('opens its alert', async () => {
    await showBanner();

    await pressByRole('button', /Door forced open/);

    expect(
      await screen.findByRole('heading', { name: 'Door forced open' }),
    ).toBeOnTheScreen();
  });

  test('closes on request', async () => {
    await showBanner();

    await pressByRole('button', 'Close alert');

    expect(screen.queryByText('Door forced open')).toBeNull();
  });

  test('closes after its duration', async () => {
    const { platform } = await showBanner();

    await act(async () =>
      platform.backgroundTimer.advanceTime(BANNER_DURATION_MS),
    );

    expect(screen.queryByText('Door forced open')).toBeNull();
  });

  test('is not raised while the app is in the background', async () => {
    const app = await startApp();
    app.platform.appLifecycle.setForeground(false);

    await notifyOfAlert(app, buildAnomaly());

    expect(app.container.alerts.bannerStore.getState().reference).toBeNull();
  });
});
