import { screen } from '@testing-library/react-native';
import { BUILDING_ID } from '../factories/account';
import { buildFeedUnlock } from '../factories/home';
import { renderRingingPhone } from '../support/calls';
import { pressButton } from '../support/interactions';

const FEED_ROUTE = 'GET /buildings/:id/feed';

async function answerCall() {
  await pressButton('Answer');
  await screen.findByRole('button', { name: 'Unlock' });
}

test('the feed is not refetched during a call', async () => {
  const { server } = await renderRingingPhone();
  const requestCount = server.getRequests(FEED_ROUTE).length;

  server.emit('feed:update', { buildingId: BUILDING_ID });
  await answerCall();

  expect(server.getRequests(FEED_ROUTE)).toHaveLength(requestCount);
});

test('a feed change during a call shows after it', async () => {
  const { server } = await renderRingingPhone();
  server.stub(FEED_ROUTE, [buildFeedUnlock()]);
  server.emit('feed:update', { buildingId: BUILDING_ID });
  await answerCall();

  await pressButton('End');
  await pressButton('Close');

  expect(await screen.findByText('You unlocked Front lobby')).toBeVisible();
});
