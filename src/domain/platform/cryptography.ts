/** ECDSA P-256 keys: an uncompressed point (88 characters) and a PKCS #8 structure. */
export interface SigningKeyPair {
  publicKey: string;
  privateKey: string;
}

/** AES-256-GCM with a random nonce, which is prepended to the ciphertext. */
export interface Cipher {
  encryptText(plaintext: string, associatedData: string): Promise<string>;
  /** Rejects when `ciphertext` or `associatedData` was altered. */
  decryptText(ciphertext: string, associatedData: string): Promise<string>;
}

/** One side of an ephemeral ECDH P-256 exchange. Its private key cannot be exported. */
export interface KeyAgreement {
  publicKey: string;
  /** Derives the key with HKDF-SHA-256, bound to `context`. */
  deriveCipher(peerPublicKey: string, context: string): Promise<Cipher>;
}

/** Keys, signatures, salts, hashes and ciphertext are standard base64. */
export interface Cryptography {
  generateUuid(): string;
  generateSigningKeyPair(): Promise<SigningKeyPair>;
  signText(privateKey: string, text: string): Promise<string>;
  verifySignature(
    publicKey: string,
    text: string,
    signature: string,
  ): Promise<boolean>;
  createKeyAgreement(): Promise<KeyAgreement>;
  /** PBKDF2-HMAC-SHA-256 with a 32-byte result. */
  derivePasswordHash(
    password: string,
    salt: string,
    iterationCount: number,
  ): Promise<string>;
}
