import { sha256 } from '@noble/hashes/sha2.js';
import { base32crockford, hex } from '@scure/base';

import { SECRET_BYTE_COUNT } from './storeKeys';

/** 16 secret bytes and 4 checksum bytes, at 5 bits a character. */
export const RECOVERY_CODE_LENGTH = 32;

const CHECKSUM_BYTE_COUNT = 4;

// Keyboards and word processors turn hyphens into dashes, and copied text has invisible spaces.
const SEPARATOR_PATTERN = /[\s\-\u00ad\u200b-\u2015\u2060\u2212]/g;

export type RecoveryCodeError =
  | { reason: 'empty' | 'checksum' }
  | { reason: 'invalidCharacter'; character: string }
  | { reason: 'wrongLength'; length: number };

export type RecoveryCodeResult = { ok: true; secret: string } | ({ ok: false } & RecoveryCodeError);

function encodeSecret(secret: string): string {
  const bytes = hex.decode(secret);
  const checksum = sha256(bytes).subarray(0, CHECKSUM_BYTE_COUNT);
  return base32crockford.encode(Uint8Array.of(...bytes, ...checksum));
}

/** Eight groups of four characters, joined by hyphens. */
export function formatRecoveryCode(secret: string): string {
  return encodeSecret(secret).replace(/.{4}(?!$)/g, '$&-');
}

/** Ignores case, spaces and hyphens, and reads O as 0, and I and L as 1. */
export function parseRecoveryCode(text: string): RecoveryCodeResult {
  const code = text
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  if (code === '') {
    return { ok: false, reason: 'empty' };
  }
  const character = [...code].find(item => !/[0-9A-TV-Z]/.test(item));
  if (character) {
    return { ok: false, reason: 'invalidCharacter', character };
  }
  if (code.length !== RECOVERY_CODE_LENGTH) {
    return { ok: false, reason: 'wrongLength', length: code.length };
  }
  const secret = hex.encode(base32crockford.decode(code).subarray(0, SECRET_BYTE_COUNT));
  return encodeSecret(secret) === code ? { ok: true, secret } : { ok: false, reason: 'checksum' };
}
