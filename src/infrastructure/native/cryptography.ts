import QuickCrypto from 'react-native-quick-crypto';
import type { Cryptography } from '../../domain/platform/cryptography';
import { createCryptography } from '../calls/cryptography';
import type { WebCrypto } from '../calls/webCrypto';

export function createNativeCryptography(): Cryptography {
  return createCryptography({
    randomUUID: QuickCrypto.randomUUID,
    getRandomValues: QuickCrypto.getRandomValues,
    // The library types generateKey and exportKey with unions where the standard has overloads.
    subtle: QuickCrypto.subtle as WebCrypto['subtle'],
  });
}
