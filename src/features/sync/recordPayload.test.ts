import { hkdfSync } from 'node:crypto';

import { getDoseEventId } from '../doses/doseEvent';
import { encryptPayload } from './recordCipher';
import { decryptRecord, encryptRecord } from './recordPayload';
import { createSecret, deriveStoreKeys } from './storeKeys';

const SECRET = '000102030405060708090a0b0c0d0e0f';
const { storeKey, encryptionKey } = deriveStoreKeys(SECRET);

const slot = {
  medicationId: '5b7e1c0a-3f52-4d8e-9a61-0c2d4e6f8a1b',
  scheduledAt: '2027-06-10T08:00',
};
const data = {
  ...slot,
  id: getDoseEventId(slot),
  recordedStatus: 'taken',
  actionAt: '2027-06-10T08:05',
  amount: 500,
  unit: 'µg 💊',
  placebo: false,
  updatedAt: Date.UTC(2027, 5, 10, 6, 5),
};
const record = { type: 'doseEvent', data };
const envelope = { id: data.id, type: 'doseEvent', updatedAt: '2027-06-10T06:05:00.000Z' };

function decodePayload(payload, envelopeChanges = {}) {
  const json = JSON.stringify({ version: 1, ...record, ...payload });
  const encrypted = encryptPayload(encryptionKey, { ...envelope, ...envelopeChanges }, json);
  return decryptRecord(encryptionKey, encrypted);
}

test("the keys match Node's HKDF-SHA256 with the documented info strings", () => {
  const deriveKey = info =>
    Buffer.from(hkdfSync('sha256', Buffer.from(SECRET, 'hex'), '', info, 32));
  expect(storeKey).toBe(deriveKey('doseday/v1/store-key').toString('hex'));
  expect([...encryptionKey]).toEqual([...deriveKey('doseday/v1/encryption-key')]);
});

test('a record survives encryption and decryption', () => {
  const encrypted = encryptRecord(encryptionKey, record);
  expect(decryptRecord(encryptionKey, encrypted)).toEqual({ kind: 'valid', id: data.id, record });
});

test('each encryption uses a new nonce', () => {
  const encrypt = () => encryptRecord(encryptionKey, record).payload.slice(0, 32);
  expect(encrypt()).not.toBe(encrypt());
});

test("a dose event's payload size depends on neither status nor amount", () => {
  const sizes = [
    { recordedStatus: 'missed', actionAt: null, amount: 1, unit: 'g', updatedAt: 1 },
    { recordedStatus: 'skipped', amount: 9999999.9999, unit: '錠'.repeat(24) },
  ].map(changes => encryptRecord(encryptionKey, { ...record, data: { ...data, ...changes } }));
  expect(sizes[0].payload).toHaveLength(sizes[1].payload.length);
});

test.each([
  ['payload', ({ payload }) => ({ payload: (payload[0] === 'A' ? 'B' : 'A') + payload.slice(1) })],
  ['payload length', ({ payload }) => ({ payload: payload.slice(0, 8) })],
  ['payload encoding', () => ({ payload: '<html>' })],
  ['id', () => ({ id: slot.medicationId })],
  ['type', () => ({ type: 'note' })],
  ['updatedAt', () => ({ updatedAt: '2030-01-01T00:00:00.000Z' })],
])('a record with a tampered %s is unreadable', (_name, getChanges) => {
  const encrypted = encryptRecord(encryptionKey, record);
  const tampered = { ...encrypted, ...getChanges(encrypted) };
  expect(decryptRecord(encryptionKey, tampered).kind).toBe('unreadable');
});

test("another store's key cannot decrypt a record", () => {
  const otherKey = deriveStoreKeys(createSecret()).encryptionKey;
  expect(decryptRecord(otherKey, encryptRecord(encryptionKey, record)).kind).toBe('unreadable');
});

test.each([
  ['an id that does not match its slot', { scheduledAt: '2027-06-10T09:00' }],
  ["an updatedAt that is not the envelope's", { updatedAt: 5 }],
  ['a negative amount', { amount: -1 }],
])('an authentic record with %s is unreadable', (_name, changes) => {
  expect(decodePayload({ data: { ...data, ...changes } }).kind).toBe('unreadable');
});

test('unknown fields are dropped and missing optional fields get defaults', () => {
  const decoded = decodePayload({
    origin: 'watch',
    data: { ...data, mood: 3, placebo: undefined },
  });
  expect(decoded.record).toEqual(record);
});

test('a newer version and an unknown type are deferred', () => {
  expect(decodePayload({ version: 2, data: {} }).kind).toBe('deferred');
  expect(decodePayload({ type: 'note' }, { type: 'note' }).kind).toBe('deferred');
});
