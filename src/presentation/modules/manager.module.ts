import { type QueryKey, queryOptions } from '@tanstack/react-query';
import type { AccessLogParameters } from '../../domain/accessLogFilter';
import { createManagerService } from '../../infrastructure/services/manager.service';
import type { Core } from '../container/createCore';

// These lists reach megabytes, which the stored cache would have to parse at every launch.
const IN_MEMORY = { isPersisted: false };

export function createManagerModule({
  client,
  queryClient,
  refetchQueue,
  socket,
}: Core) {
  const invalidateKey = (queryKey: QueryKey) =>
    queryClient.invalidateQueries({ queryKey });

  /** Returns `action` extended to resolve only when the lists on screen show its result. */
  function addRefetch<Arguments extends unknown[], Result>(
    queryKey: QueryKey,
    action: (...args: Arguments) => Promise<Result>,
  ) {
    return async (...args: Arguments) => {
      const result = await action(...args);
      await invalidateKey(queryKey);
      return result;
    };
  }

  function createConsole(buildingId: string) {
    const service = createManagerService(client, buildingId);
    const settingsKey = ['buildingSettings', buildingId];
    const entryPointsKey = ['entryPoints', buildingId];
    const directoryKey = ['directory', buildingId];

    return {
      settingsQuery: queryOptions({
        queryKey: settingsKey,
        queryFn: service.getSettings,
      }),
      unitsQuery: queryOptions({
        queryKey: [...directoryKey, 'units'],
        queryFn: service.listUnits,
        meta: IN_MEMORY,
      }),
      residentsQuery: queryOptions({
        queryKey: [...directoryKey, 'residents'],
        queryFn: service.listResidents,
        meta: IN_MEMORY,
      }),
      getAccessLogQuery: (parameters: AccessLogParameters) => ({
        queryKey: ['accessLog', buildingId, parameters],
        fetchPage: (cursor?: string) =>
          service.listAccessLog(parameters, cursor),
        meta: IN_MEMORY,
      }),
      getEntryPointUsage: service.getEntryPointUsage,
      previewImport: service.previewImport,
      exportAccessLog: service.exportAccessLog,

      updateSettings: addRefetch(settingsKey, service.updateSettings),
      createEntryPoint: addRefetch(entryPointsKey, service.createEntryPoint),
      updateEntryPoint: addRefetch(entryPointsKey, service.updateEntryPoint),
      deleteEntryPoint: addRefetch(entryPointsKey, service.deleteEntryPoint),
      enrolController: addRefetch(entryPointsKey, service.enrolController),
      createUnit: addRefetch(directoryKey, service.createUnit),
      updateUnit: addRefetch(directoryKey, service.updateUnit),
      deleteUnit: addRefetch(directoryKey, service.deleteUnit),
      inviteResident: addRefetch(directoryKey, service.inviteResident),
      resendInvitation: addRefetch(directoryKey, service.resendInvitation),
      moveResident: addRefetch(directoryKey, service.moveResident),
      removeResident: addRefetch(directoryKey, service.removeResident),
      importResidents: addRefetch(directoryKey, service.importResidents),
    };
  }

  socket.on('membership:update', () => invalidateKey(['buildingSettings']));
  socket.on('directory:update', ({ buildingId }) =>
    invalidateKey(['directory', buildingId]),
  );
  socket.on('feed:update', ({ buildingId }) =>
    refetchQueue.requestRefetch(['accessLog', buildingId]),
  );

  return { createConsole };
}
