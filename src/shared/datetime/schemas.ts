import { z } from 'zod';

export const localDateSchema = z.iso.date().regex(/^(19|20|21)/);

export const localTimeSchema = z.iso.time({ precision: -1 });

export const localDateTimeSchema = z.iso
  .datetime({ local: true, precision: -1 })
  .regex(/^(19|20|21).{14}$/);
