import { createKioskManagementService } from '../../infrastructure/services/kioskManagement.service';
import type { Core } from '../container/createCore';

export const KIOSKS_QUERY_KEY = ['kiosks'];

export function createKioskManagementModule({
  client,
  socket,
  queryClient,
}: Core) {
  const refetchKiosks = () =>
    queryClient.invalidateQueries({ queryKey: KIOSKS_QUERY_KEY });
  socket.on('kiosk:update', refetchKiosks);

  return { service: createKioskManagementService(client), refetchKiosks };
}
