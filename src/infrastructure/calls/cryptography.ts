import { Buffer } from 'buffer';
import type {
  Cipher,
  Cryptography,
  KeyAgreement,
} from '../../domain/platform/cryptography';
import type { Bytes, Key, WebCrypto } from './webCrypto';

const ECDH = { name: 'ECDH', namedCurve: 'P-256' } as const;
const ECDSA = { name: 'ECDSA', namedCurve: 'P-256' } as const;
const SIGNATURE = { name: 'ECDSA', hash: 'SHA-256' } as const;
const HKDF_SALT = 'perron';
const KEY_BIT_COUNT = 256;
const NONCE_BYTE_COUNT = 12;

function encodeUtf8(text: string): Bytes {
  return new Uint8Array(Buffer.from(text, 'utf8'));
}

function decodeBase64(text: string): Bytes {
  return new Uint8Array(Buffer.from(text, 'base64'));
}

function encodeBase64(...parts: ArrayBuffer[]): string {
  return Buffer.concat(parts.map(part => Buffer.from(part))).toString('base64');
}

function createCipher(webCrypto: WebCrypto, key: Key): Cipher {
  return {
    async encryptText(plaintext, associatedData) {
      const iv = new Uint8Array(NONCE_BYTE_COUNT);
      webCrypto.getRandomValues(iv);
      const ciphertext = await webCrypto.subtle.encrypt(
        { name: 'AES-GCM', iv, additionalData: encodeUtf8(associatedData) },
        key,
        encodeUtf8(plaintext),
      );
      return encodeBase64(iv.buffer, ciphertext);
    },

    async decryptText(ciphertext, associatedData) {
      const bytes = decodeBase64(ciphertext);
      const iv = bytes.slice(0, NONCE_BYTE_COUNT);
      const plaintext = await webCrypto.subtle.decrypt(
        { name: 'AES-GCM', iv, additionalData: encodeUtf8(associatedData) },
        key,
        bytes.slice(NONCE_BYTE_COUNT),
      );
      return Buffer.from(plaintext).toString('utf8');
    },
  };
}

async function createKeyAgreement(webCrypto: WebCrypto): Promise<KeyAgreement> {
  const { subtle } = webCrypto;
  const keyPair = await subtle.generateKey(ECDH, false, ['deriveBits']);

  async function deriveSharedSecret(peerPublicKey: string): Promise<Key> {
    const peerKey = await subtle.importKey(
      'raw',
      decodeBase64(peerPublicKey),
      ECDH,
      true,
      [],
    );
    const secret = await subtle.deriveBits(
      { name: 'ECDH', public: peerKey },
      keyPair.privateKey,
      KEY_BIT_COUNT,
    );
    return subtle.importKey(
      'raw',
      new Uint8Array(secret),
      { name: 'HKDF' },
      false,
      ['deriveBits'],
    );
  }

  return {
    publicKey: encodeBase64(await subtle.exportKey('raw', keyPair.publicKey)),

    async deriveCipher(peerPublicKey, context) {
      const keyBits = await subtle.deriveBits(
        {
          name: 'HKDF',
          hash: 'SHA-256',
          salt: encodeUtf8(HKDF_SALT),
          info: encodeUtf8(context),
        },
        await deriveSharedSecret(peerPublicKey),
        KEY_BIT_COUNT,
      );
      const key = await subtle.importKey(
        'raw',
        new Uint8Array(keyBits),
        { name: 'AES-GCM' },
        false,
        ['encrypt', 'decrypt'],
      );
      return createCipher(webCrypto, key);
    },
  };
}

export function createCryptography(webCrypto: WebCrypto): Cryptography {
  const { subtle } = webCrypto;

  return {
    generateUuid: () => webCrypto.randomUUID(),

    createKeyAgreement: () => createKeyAgreement(webCrypto),

    async generateSigningKeyPair() {
      const { publicKey, privateKey } = await subtle.generateKey(ECDSA, true, [
        'sign',
        'verify',
      ]);
      return {
        publicKey: encodeBase64(await subtle.exportKey('raw', publicKey)),
        privateKey: encodeBase64(await subtle.exportKey('pkcs8', privateKey)),
      };
    },

    async signText(privateKey, text) {
      const key = await subtle.importKey(
        'pkcs8',
        decodeBase64(privateKey),
        ECDSA,
        false,
        ['sign'],
      );
      return encodeBase64(await subtle.sign(SIGNATURE, key, encodeUtf8(text)));
    },

    async verifySignature(publicKey, text, signature) {
      const key = await subtle.importKey(
        'raw',
        decodeBase64(publicKey),
        ECDSA,
        true,
        ['verify'],
      );
      return subtle.verify(
        SIGNATURE,
        key,
        decodeBase64(signature),
        encodeUtf8(text),
      );
    },

    async derivePasswordHash(password, salt, iterationCount) {
      const key = await subtle.importKey(
        'raw',
        encodeUtf8(password),
        { name: 'PBKDF2' },
        false,
        ['deriveBits'],
      );
      const hash = await subtle.deriveBits(
        {
          name: 'PBKDF2',
          hash: 'SHA-256',
          salt: decodeBase64(salt),
          iterations: iterationCount,
        },
        key,
        KEY_BIT_COUNT,
      );
      return encodeBase64(hash);
    },
  };
}
