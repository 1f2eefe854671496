import {
  changeKioskPin,
  checkPairingCode,
  clearKeypadLock,
  listKiosks,
  pairKiosk,
  renameKiosk,
  unpairKiosk,
} from '../../data/generated';
import type { HttpClient } from '../../data/httpClient';
import type { KioskPairing } from '../../domain/api';

export function createKioskManagementService(client: HttpClient) {
  const getKioskPath = (buildingId: string, kioskId: string) => ({
    building_id: buildingId,
    kiosk_id: kioskId,
  });

  return {
    async listKiosks(buildingId: string) {
      return (await listKiosks({ client, path: { building_id: buildingId } }))
        .data;
    },
    async checkPairingCode(buildingId: string, pairingCode: string) {
      await checkPairingCode({
        client,
        path: { building_id: buildingId },
        body: { pairingCode },
      });
    },
    async pairKiosk(buildingId: string, body: KioskPairing) {
      return (
        await pairKiosk({ client, path: { building_id: buildingId }, body })
      ).data;
    },
    async renameKiosk(buildingId: string, kioskId: string, name: string) {
      await renameKiosk({
        client,
        path: getKioskPath(buildingId, kioskId),
        body: { name },
      });
    },
    async changePin(buildingId: string, kioskId: string, pin: string) {
      await changeKioskPin({
        client,
        path: getKioskPath(buildingId, kioskId),
        body: { pin },
      });
    },
    async clearKeypadLock(buildingId: string, kioskId: string) {
      await clearKeypadLock({
        client,
        path: getKioskPath(buildingId, kioskId),
      });
    },
    async unpairKiosk(buildingId: string, kioskId: string) {
      await unpairKiosk({ client, path: getKioskPath(buildingId, kioskId) });
    },
  };
}
