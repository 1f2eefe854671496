import {
  getKioskConfiguration,
  listDirectoryEntries,
  submitCodeEntry,
  uploadSnapshot,
} from '../../data/generated';
import type { HttpClient } from '../../data/httpClient';
import type { SocketClient } from '../../data/socketClient';
import { buildUploadOptions } from '../../data/upload';
import type { Cryptography } from '../../domain/platform/cryptography';
import type { UploadableFile } from '../../domain/platform/files';
import { UNLOCK_DEADLINE_MS } from '../../domain/unlock';

export type KioskService = ReturnType<typeof createKioskService>;

export function createKioskService(
  client: HttpClient,
  socket: SocketClient,
  cryptography: Cryptography,
) {
  return {
    async getConfiguration(signal: AbortSignal) {
      return (await getKioskConfiguration({ client, signal })).data;
    },
    async listDirectoryEntries(signal: AbortSignal) {
      return (await listDirectoryEntries({ client, signal })).data;
    },
    async submitCode(code: string) {
      const body = {
        code,
        requestId: cryptography.generateUuid(),
        deadlineMs: socket.getServerTimeMs() + UNLOCK_DEADLINE_MS,
      };
      return (await submitCodeEntry({ client, body })).data;
    },
    async uploadSnapshot(alertId: string, file: UploadableFile) {
      await uploadSnapshot({
        client,
        path: { alert_id: alertId },
        ...buildUploadOptions(file),
      });
    },
  };
}
