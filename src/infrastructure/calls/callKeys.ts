import type { KioskCallKey } from '../../domain/api';
import type {
  Cipher,
  Cryptography,
  SigningKeyPair,
} from '../../domain/platform/cryptography';

const PROTOCOL = 'perron-call-v1';

/** One side's view of the key that a kiosk shares with one device for one call. */
export interface SignallingKey {
  /** This side's ephemeral public key. */
  publicKey: string;
  cipher: Cipher;
}

export interface KioskKeyExchange {
  callId: string;
  publicKey: string;
  signature: string;
  deriveSignallingKey(residentPublicKey: string): Promise<SignallingKey>;
}

function buildTranscript(callId: string, ...publicKeys: string[]): string {
  return [PROTOCOL, callId, ...publicKeys].join('|');
}

/** Generates the call id too, because the signature must not be valid for any other call. */
export async function createKioskKeyExchange(
  cryptography: Cryptography,
  identity: SigningKeyPair,
): Promise<KioskKeyExchange> {
  const callId = cryptography.generateUuid();
  const agreement = await cryptography.createKeyAgreement();
  const { publicKey } = agreement;

  return {
    callId,
    publicKey,
    signature: await cryptography.signText(
      identity.privateKey,
      buildTranscript(callId, publicKey),
    ),
    async deriveSignallingKey(residentPublicKey) {
      const transcript = buildTranscript(callId, publicKey, residentPublicKey);
      const cipher = await agreement.deriveCipher(
        residentPublicKey,
        transcript,
      );
      return { publicKey, cipher };
    },
  };
}

/** Rejects when the kiosk's half of the exchange is not signed by its identity key. */
export async function deriveResidentSignallingKey(
  cryptography: Cryptography,
  callId: string,
  kioskKey: KioskCallKey,
): Promise<SignallingKey> {
  const [agreement, isSignatureValid] = await Promise.all([
    cryptography.createKeyAgreement(),
    cryptography.verifySignature(
      kioskKey.identityKey,
      buildTranscript(callId, kioskKey.publicKey),
      kioskKey.signature,
    ),
  ]);
  if (!isSignatureValid) {
    throw new Error(`The kiosk's signature for call ${callId} is invalid.`);
  }
  const { publicKey } = agreement;
  const transcript = buildTranscript(callId, kioskKey.publicKey, publicKey);
  const cipher = await agreement.deriveCipher(kioskKey.publicKey, transcript);
  return { publicKey, cipher };
}
