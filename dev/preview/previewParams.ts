import { z } from 'zod';

import { BILLING_OUTCOMES } from '../fakes/createFakeBilling';
import { SCENARIO_NAMES } from '../scenarios/loadScenario';

const restrictionSchema = z.enum(['allowed', 'restricted']);

const previewParamsSchema = z
  .strictObject({
    scenario: z.enum(SCENARIO_NAMES),
    now: z.string(),
    zone: z.string(),
    locale: z.string(),
    theme: z.enum(['light', 'dark']),
    fontScale: z.coerce.number().min(0.5).max(4),
    motion: z.enum(['full', 'reduced']),
    platform: z.enum(['ios', 'android']),
    permission: z.enum(['granted', 'denied', 'undetermined']),
    channel: restrictionSchema,
    exactAlarms: restrictionSchema,
    battery: restrictionSchema,
    plus: z.stringbool(),
    billing: z.enum([...BILLING_OUTCOMES, 'slow', 'paused']),
    authentication: z.enum(['success', 'cancelled', 'failed', 'paused', 'noPasscode']),
    database: z.enum(['openFailure', 'readFailure', 'writeFailure', 'slow', 'paused']),
  })
  .partial();

export type PreviewParams = z.infer<typeof previewParamsSchema>;

export function parsePreviewParams(search: string): PreviewParams {
  const result = previewParamsSchema.safeParse(Object.fromEntries(new URLSearchParams(search)));
  if (!result.success) {
    throw new Error(`Invalid URL parameters:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
