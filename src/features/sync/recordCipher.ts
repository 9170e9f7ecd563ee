import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { base64, utf8 } from '@scure/base';

import type { EncryptedRecord } from '../../shared/services/SyncApi';

/** Every dose event fits one block, so a payload's size reveals neither status nor amount. */
const PADDING_BLOCK_BYTES = 384;

const SPACE_BYTE = 0x20;

/** The fields that the server can read. They are the cipher's associated data. */
export type Envelope = Omit<EncryptedRecord, 'payload'>;

/** Prepends a random nonce to the ciphertext. */
const createManagedCipher = managedNonce(xchacha20poly1305);

function createCipher(key: Uint8Array, { id, type, updatedAt }: Envelope) {
  return createManagedCipher(key, utf8.decode(JSON.stringify([id, type, updatedAt])));
}

/** `json` is padded with trailing spaces. */
export function encryptPayload(key: Uint8Array, envelope: Envelope, json: string): EncryptedRecord {
  const bytes = utf8.decode(json);
  const blockCount = Math.ceil(bytes.length / PADDING_BLOCK_BYTES);
  const plaintext = new Uint8Array(blockCount * PADDING_BLOCK_BYTES).fill(SPACE_BYTE);
  plaintext.set(bytes);
  return { ...envelope, payload: base64.encode(createCipher(key, envelope).encrypt(plaintext)) };
}

/** Returns null when the payload or its envelope was altered, or `key` did not encrypt it. */
export function decryptPayload(key: Uint8Array, record: EncryptedRecord): string | null {
  try {
    return utf8.encode(createCipher(key, record).decrypt(base64.decode(record.payload))).trimEnd();
  } catch {
    return null;
  }
}
