import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';
import { hex, utf8 } from '@scure/base';

export const SECRET_BYTE_COUNT = 16;

const KEY_BYTE_COUNT = 32;

export type StoreKeys = {
  /** The bearer token, as 64 hex digits. */
  storeKey: string;
  encryptionKey: Uint8Array;
};

/** A secret is 32 hex digits, as the keychain stores it. */
export function createSecret(): string {
  return hex.encode(randomBytes(SECRET_BYTE_COUNT));
}

/** The `info` strings are part of the data format: changing one orphans every store. */
export function deriveStoreKeys(secret: string): StoreKeys {
  const deriveKey = (info: string) =>
    hkdf(sha256, hex.decode(secret), undefined, utf8.decode(info), KEY_BYTE_COUNT);
  return {
    storeKey: hex.encode(deriveKey('doseday/v1/store-key')),
    encryptionKey: deriveKey('doseday/v1/encryption-key'),
  };
}
