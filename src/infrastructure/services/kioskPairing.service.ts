import {
  getKioskConfiguration,
  getPairingProgress,
  requestPairingCode,
  revokeKioskCredential,
} from '../../data/generated';
import type { HttpClient } from '../../data/httpClient';
import type { PairingStatus } from '../../domain/api';
import { hasErrorCode } from '../../domain/apiError';

export type KioskPairingService = ReturnType<typeof createKioskPairingService>;

/** `client` has no credentials of its own: each call names the credential that it concerns. */
export function createKioskPairingService(client: HttpClient) {
  return {
    async requestCode(identityPublicKey: string) {
      return (await requestPairingCode({ client, body: { identityPublicKey } }))
        .data;
    },
    /** A credential that the server has deleted is `expired` too. */
    async getStatus(credential: string): Promise<PairingStatus> {
      try {
        return (await getPairingProgress({ client, auth: credential })).data
          .status;
      } catch (error) {
        if (hasErrorCode(error, 'unauthorized')) {
          return 'expired';
        }
        throw error;
      }
    },
    async getConfiguration(credential: string) {
      return (await getKioskConfiguration({ client, auth: credential })).data;
    },
    /** Best effort: an unused code expires, and a manager can unpair a tablet that was offline. */
    async revokeCredential(credential: string) {
      await revokeKioskCredential({ client, auth: credential }).catch(() => {});
    },
  };
}
