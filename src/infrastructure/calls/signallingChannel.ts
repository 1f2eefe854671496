import type { EncryptedSignal } from '../../domain/api';
import type { IceCandidate } from '../../domain/platform/callMedia';
import type { SignallingKey } from './callKeys';

export type CallRole = 'kiosk' | 'resident';

/** `negotiationId` increases with each offer, so a late answer or candidate is recognized as stale. */
export type SignallingMessage =
  | { type: 'offer' | 'answer'; negotiationId: number; sdp: string }
  | { type: 'candidate'; negotiationId: number; candidate: IceCandidate }
  | { type: 'camera'; isEnabled: boolean };

export interface SignallingChannel {
  encryptMessage(message: SignallingMessage): Promise<EncryptedSignal>;
  /** Resolves null for a replayed signal. Rejects for one that was altered, renumbered or reflected. */
  decryptSignal(signal: EncryptedSignal): Promise<SignallingMessage | null>;
}

export function createSignallingChannel(
  role: CallRole,
  key: Promise<SignallingKey>,
): SignallingChannel {
  const peerRole: CallRole = role === 'kiosk' ? 'resident' : 'kiosk';
  const receivedSequences = new Set<number>();
  let nextSequence = 0;

  return {
    async encryptMessage(message) {
      const sequence = nextSequence++;
      const { publicKey, cipher } = await key;
      const ciphertext = await cipher.encryptText(
        JSON.stringify(message),
        `${role}|${sequence}`,
      );
      return { publicKey, sequence, ciphertext };
    },

    async decryptSignal({ sequence, ciphertext }) {
      const { cipher } = await key;
      const plaintext = await cipher.decryptText(
        ciphertext,
        `${peerRole}|${sequence}`,
      );
      if (receivedSequences.has(sequence)) {
        return null;
      }
      receivedSequences.add(sequence);
      return JSON.parse(plaintext);
    },
  };
}
