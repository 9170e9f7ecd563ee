import { z } from 'zod';

import { DEFAULT_SETTINGS } from '../../shared/database/settingsRepository';
import type { RecordType, SyncQueueEntry } from '../../shared/database/syncQueue';
import { localDateTimeSchema } from '../../shared/datetime/schemas';
import { DOSE_STATUSES, getDoseEventId } from '../doses/doseEvent';
import { extraDoseSchema } from '../doses/extraDoseRepository';
import { medicationRecordSchema } from '../medications/medicationSchema';
import { getTimeAmounts } from '../schedules/generateSlots';
import { amountSchema, scheduleRevisionSchema, unitSchema } from '../schedules/scheduleSchema';
import { supplyCountSchema } from '../supply/supplyCountRepository';

/** Raise it for a change that an older app would misread. An added optional field needs none. */
export const RECORD_FORMAT_VERSION = 1;

/** Parents come before their children. */
export const RECORD_TYPES = [
  'medication',
  'schedule',
  'doseEvent',
  'extraDose',
  'supplyCount',
] as const satisfies readonly RecordType[];

// The sync API accepts only lowercase ids, four-digit years and payloads of up to 16 KiB. One
// record outside these limits would block the queue.
const idSchema = z.uuid().lowercase();
const instantSchema = z.int().nonnegative().max(Date.UTC(9000, 0));
const MAX_TIME_AMOUNT_COUNT = 100;

const childFields = { id: idSchema, medicationId: idSchema };

const medicationDataSchema = medicationRecordSchema.extend({
  id: idSchema,
  notes: medicationRecordSchema.shape.notes.default(''),
  sound: medicationRecordSchema.shape.sound.catch(DEFAULT_SETTINGS.defaultSound),
  privateWording: z.boolean().default(false),
  supply: medicationRecordSchema.shape.supply.default(null),
  updatedAt: instantSchema,
});

const scheduleDataSchema = scheduleRevisionSchema.extend({
  ...childFields,
  rule: scheduleRevisionSchema.shape.rule.refine(
    rule => Object.keys(getTimeAmounts(rule) ?? {}).length <= MAX_TIME_AMOUNT_COUNT,
  ),
  repeatMinutes: scheduleRevisionSchema.shape.repeatMinutes.default(null),
  repeatMax: scheduleRevisionSchema.shape.repeatMax.default(0),
  suspended: z.boolean().default(false),
  createdAt: instantSchema,
});

/** What the user recorded. The clock-derived status and the snooze stay on the device. */
const doseEventDataSchema = z
  .object({
    ...childFields,
    scheduledAt: localDateTimeSchema,
    recordedStatus: z.enum(DOSE_STATUSES),
    actionAt: localDateTimeSchema.nullable().default(null),
    amount: amountSchema,
    unit: unitSchema,
    placebo: z.boolean().default(false),
    updatedAt: instantSchema,
  })
  .refine(event => event.id === getDoseEventId(event), {
    path: ['id'],
    error: 'id is not the UUIDv5 of medicationId and scheduledAt',
  });

const extraDoseDataSchema = extraDoseSchema.extend({
  ...childFields,
  updatedAt: instantSchema,
  deleted: z.boolean().default(false),
});

const supplyCountDataSchema = supplyCountSchema.extend({
  ...childFields,
  updatedAt: instantSchema,
});

/** Unknown fields are dropped, and missing optional fields get their defaults. */
export const liveRecordSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('medication'), data: medicationDataSchema }),
  z.object({ type: z.literal('schedule'), data: scheduleDataSchema }),
  z.object({ type: z.literal('doseEvent'), data: doseEventDataSchema }),
  z.object({ type: z.literal('extraDose'), data: extraDoseDataSchema }),
  z.object({ type: z.literal('supplyCount'), data: supplyCountDataSchema }),
]);

/** Replaces a record of `data.type` whose medication was deleted. */
const tombstoneSchema = z.object({
  type: z.literal('tombstone'),
  data: z
    .object({ ...childFields, type: z.enum(RECORD_TYPES), updatedAt: instantSchema })
    .refine(({ type, id, medicationId }) => (type === 'medication') === (id === medicationId)),
});

export const dataRecordSchema = z.discriminatedUnion('type', [liveRecordSchema, tombstoneSchema]);

export type LiveRecord = z.infer<typeof liveRecordSchema>;
export type DataRecord = z.infer<typeof dataRecordSchema>;
export type RecordData = { [Item in LiveRecord as Item['type']]: Item['data'] };

/** What identifies and orders the versions of a record. */
export type RecordHeader = Required<SyncQueueEntry>;

export function isRecordType(type: string): type is RecordType {
  return RECORD_TYPES.some(recordType => recordType === type);
}

export function getRecordHeader({ type, data }: DataRecord): RecordHeader {
  if (type === 'tombstone') {
    return { ...data, tombstone: true };
  }
  return {
    id: data.id,
    type,
    medicationId: type === 'medication' ? data.id : data.medicationId,
    updatedAt: type === 'schedule' ? data.createdAt : data.updatedAt,
    tombstone: false,
  };
}
