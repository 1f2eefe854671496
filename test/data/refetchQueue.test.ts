import { QueryClient } from '@tanstack/react-query';
import { createRefetchQueue } from '../../src/data/refetchQueue';

function createPausedQueue() {
  const queryClient = new QueryClient();
  const queue = createRefetchQueue(queryClient);
  queue.setPaused(true);
  return {
    queue,
    invalidateQueries: jest.spyOn(queryClient, 'invalidateQueries'),
  };
}

test('a key requested twice during a pause is refetched once', () => {
  const { queue, invalidateQueries } = createPausedQueue();
  queue.requestRefetch(['feed']);
  queue.requestRefetch(['feed']);

  queue.setPaused(false);

  expect(invalidateQueries).toHaveBeenCalledTimes(1);
});

test('a refetched key is not refetched after the next pause', () => {
  const { queue, invalidateQueries } = createPausedQueue();
  queue.requestRefetch(['feed']);
  queue.setPaused(false);

  queue.setPaused(true);
  queue.setPaused(false);

  expect(invalidateQueries).toHaveBeenCalledTimes(1);
});
