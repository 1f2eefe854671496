export type Bytes = Uint8Array<ArrayBuffer>;

export interface Key {
  readonly extractable: boolean;
}

interface KeyPair {
  publicKey: Key;
  privateKey: Key;
}

type KeyUsage = 'sign' | 'verify' | 'deriveBits' | 'encrypt' | 'decrypt';

interface CurveAlgorithm {
  name: 'ECDH' | 'ECDSA';
  namedCurve: 'P-256';
}

interface SignatureAlgorithm {
  name: 'ECDSA';
  hash: 'SHA-256';
}

interface CipherAlgorithm {
  name: 'AES-GCM';
  iv: Bytes;
  additionalData: Bytes;
}

type DerivationAlgorithm =
  | { name: 'ECDH'; public: Key }
  | { name: 'HKDF'; hash: 'SHA-256'; salt: Bytes; info: Bytes }
  | { name: 'PBKDF2'; hash: 'SHA-256'; salt: Bytes; iterations: number };

/** The subset of the Web Cryptography API that the app uses. */
export interface WebCrypto {
  randomUUID(): string;
  getRandomValues(bytes: Bytes): unknown;
  subtle: {
    generateKey(
      algorithm: CurveAlgorithm,
      isExtractable: boolean,
      usages: KeyUsage[],
    ): Promise<KeyPair>;
    importKey(
      format: 'raw' | 'pkcs8',
      data: Bytes,
      algorithm: CurveAlgorithm | { name: 'HKDF' | 'PBKDF2' | 'AES-GCM' },
      isExtractable: boolean,
      usages: KeyUsage[],
    ): Promise<Key>;
    exportKey(format: 'raw' | 'pkcs8', key: Key): Promise<ArrayBuffer>;
    deriveBits(
      algorithm: DerivationAlgorithm,
      key: Key,
      bitCount: number,
    ): Promise<ArrayBuffer>;
    sign(
      algorithm: SignatureAlgorithm,
      key: Key,
      data: Bytes,
    ): Promise<ArrayBuffer>;
    verify(
      algorithm: SignatureAlgorithm,
      key: Key,
      signature: Bytes,
      data: Bytes,
    ): Promise<boolean>;
    encrypt(
      algorithm: CipherAlgorithm,
      key: Key,
      data: Bytes,
    ): Promise<ArrayBuffer>;
    decrypt(
      algorithm: CipherAlgorithm,
      key: Key,
      data: Bytes,
    ): Promise<ArrayBuffer>;
  };
}
