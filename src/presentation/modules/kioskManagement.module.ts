import { queryOptions } from '@tanstack/react-query';
import type { KioskPairing } from '../../domain/api';
import { createKioskManagementService } from '../../infrastructure/services/kioskManagement.service';
import type { Core } from '../container/createCore';

const KIOSKS_QUERY_KEY = ['kiosks'];

export function createKioskManagementModule({
  client,
  socket,
  queryClient,
}: Core) {
  const service = createKioskManagementService(client);
  const refetchKiosks = () =>
    queryClient.invalidateQueries({ queryKey: KIOSKS_QUERY_KEY });

  /** The list shows a change even when the socket's notice of it is lost. */
  async function refetchAfter<Result>(request: Promise<Result>) {
    const result = await request;
    void refetchKiosks();
    return result;
  }

  socket.on('kiosk:update', refetchKiosks);

  return {
    createConsole: (buildingId: string) => ({
      kiosksQuery: queryOptions({
        queryKey: [...KIOSKS_QUERY_KEY, buildingId],
        queryFn: () => service.listKiosks(buildingId),
      }),
      checkPairingCode: (pairingCode: string) =>
        service.checkPairingCode(buildingId, pairingCode),
      pairKiosk: (pairing: KioskPairing) =>
        refetchAfter(service.pairKiosk(buildingId, pairing)),
      renameKiosk: (kioskId: string, name: string) =>
        refetchAfter(service.renameKiosk(buildingId, kioskId, name)),
      changePin: (kioskId: string, pin: string) =>
        refetchAfter(service.changePin(buildingId, kioskId, pin)),
      clearKeypadLock: (kioskId: string) =>
        refetchAfter(service.clearKeypadLock(buildingId, kioskId)),
      unpairKiosk: (kioskId: string) =>
        refetchAfter(service.unpairKiosk(buildingId, kioskId)),
    }),
  };
}
