import { queryOptions } from '@tanstack/react-query';
import type { ServerEvents } from '../../domain/api';
import { createHomeService } from '../../infrastructure/services/home.service';
import type { Core } from '../container/createCore';

export function createHomeModule({
  client,
  queryClient,
  refetchQueue,
  settingsStore,
  socket,
}: Core) {
  const service = createHomeService(client);

  const getEntryPointsQuery = (buildingId: string) =>
    queryOptions({
      queryKey: ['entryPoints', buildingId],
      queryFn: () => service.listEntryPoints(buildingId),
    });
  const getFeedQuery = (buildingId: string) =>
    queryOptions({
      queryKey: ['feed', buildingId],
      queryFn: () => service.listFeedItems(buildingId),
    });
  const refetchFeeds = () => refetchQueue.requestRefetch(['feed']);

  function applyEntryUpdate({
    buildingId,
    entryPointId,
    status,
  }: ServerEvents['entry:update']) {
    const { queryKey } = getEntryPointsQuery(buildingId);
    const queryState = queryClient.getQueryState(queryKey);
    // A patch marks a stale list as fresh, and a response in flight overwrites it.
    if (
      !status ||
      queryState?.isInvalidated ||
      queryState?.fetchStatus !== 'idle'
    ) {
      void queryClient.invalidateQueries({ queryKey });
      return;
    }
    queryClient.setQueryData(queryKey, entryPoints =>
      entryPoints?.map(entryPoint =>
        entryPoint.id === entryPointId
          ? { ...entryPoint, ...status }
          : entryPoint,
      ),
    );
  }

  socket.on('entry:update', applyEntryUpdate);
  socket.on('feed:update', refetchFeeds);
  socket.on('alert:new', refetchFeeds);
  socket.on('alert:update', refetchFeeds);

  return {
    getEntryPointsQuery,
    getFeedQuery,
    setFeaturedEntryPoint(buildingId: string, entryPointId: string) {
      settingsStore.setState(({ featuredEntryPointIds }) => ({
        featuredEntryPointIds: {
          ...featuredEntryPointIds,
          [buildingId]: entryPointId,
        },
      }));
    },
  };
}
