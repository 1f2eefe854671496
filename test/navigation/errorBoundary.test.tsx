import { fireEvent, screen } from '@testing-library/react-native';
import { buildFeedUnlock } from '../factories/home';
import { registerCleanup } from '../support/cleanup';
import { renderApp } from '../support/renderApp';

const FEED_ROUTE = 'GET /buildings/:id/feed';

test('a screen that fails to render recovers with fresh data', async () => {
  // React logs every error that a boundary catches.
  const errorLog = jest.spyOn(console, 'error').mockImplementation();
  registerCleanup(() => errorLog.mockRestore());
  const app = await renderApp({
    arrange: ({ server }) =>
      server.stub(FEED_ROUTE, [buildFeedUnlock({ at: 'invalid timestamp' })]),
  });
  await screen.findByText('Something went wrong');
  app.server.stub(FEED_ROUTE, [buildFeedUnlock()]);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('You unlocked Front lobby')).toBeOnTheScreen();
});
