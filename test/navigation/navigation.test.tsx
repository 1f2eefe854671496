import { render, screen } from '@testing-library/react-native';
import { buildManagerProfile, buildProfile } from '../factories/account';
import { pressButton } from '../support/interactions';
import { renderApp, startApp } from '../support/renderApp';

test('a screen that is requested before the app is rendered opens afterwards', async () => {
  const { App, container } = await startApp();
  container.navigation.navigate('Devices');

  render(<App />);

  expect(
    await screen.findByRole('heading', { name: 'Your devices' }),
  ).toBeOnTheScreen();
});

test('the console closes when the user stops being a manager', async () => {
  const { server } = await renderApp({ me: buildManagerProfile() });
  await pressButton(/Manage building/);
  await screen.findByRole('tab', { name: 'Residents' });

  server.stub('GET /me', buildProfile());
  server.emit('membership:update', {});

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a profile that fails to load can be requested again', async () => {
  const app = await renderApp({
    arrange: ({ server }) =>
      server.stubError('GET /me', 503, 'service_unavailable'),
  });
  await screen.findByText(/Perron is unavailable/);
  app.server.stub('GET /me', buildProfile());

  await pressButton('Try again');

  expect(await screen.findByText('Front lobby')).toBeOnTheScreen();
});
