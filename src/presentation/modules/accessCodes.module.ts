import {
  infiniteQueryOptions,
  queryOptions,
  type InfiniteData,
} from '@tanstack/react-query';
import type { AccessCodePage, AccessCodeStatus } from '../../domain/api';
import { createAccessCodesService } from '../../infrastructure/services/accessCodes.service';
import type { Core } from '../container/createCore';

const getBuildingKey = (buildingId: string) => ['accessCodes', buildingId];
const getListsKey = (buildingId: string) => [
  ...getBuildingKey(buildingId),
  'list',
];

export function createAccessCodesModule({ client, socket, queryClient }: Core) {
  const service = createAccessCodesService(client);

  function invalidateCodes(buildingId: string) {
    return queryClient.invalidateQueries({
      queryKey: getBuildingKey(buildingId),
    });
  }

  function getListOptions(buildingId: string, status?: AccessCodeStatus) {
    return infiniteQueryOptions({
      queryKey: [...getListsKey(buildingId), status ?? 'all'],
      queryFn: ({ pageParam }) =>
        service.listCodes(buildingId, { status, cursor: pageParam }),
      initialPageParam: null as string | null,
      getNextPageParam: page => page.nextCursor,
    });
  }

  function findListedCode(buildingId: string, codeId: string) {
    return queryClient
      .getQueriesData<InfiniteData<AccessCodePage>>({
        queryKey: getListsKey(buildingId),
      })
      .flatMap(([, data]) => data?.pages ?? [])
      .flatMap(page => page.items)
      .find(accessCode => accessCode.id === codeId);
  }

  /** Starts from the list's copy of the code, so that its detail opens offline too. */
  function getDetailOptions(buildingId: string, codeId: string) {
    return queryOptions({
      queryKey: [...getBuildingKey(buildingId), 'detail', codeId],
      queryFn: () => service.getCode(buildingId, codeId),
      initialData: () => findListedCode(buildingId, codeId),
      initialDataUpdatedAt: 0,
      gcTime: 0,
      meta: { isPersisted: false },
    });
  }

  socket.on('code:update', ({ buildingId }) => invalidateCodes(buildingId));

  return { service, getListOptions, getDetailOptions, invalidateCodes };
}
