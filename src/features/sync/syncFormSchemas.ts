import { z } from 'zod';

import { i18n } from '../localization/i18n';
import { parseServerUrl } from './parseServerUrl';
import { parseRecoveryCode, RECOVERY_CODE_LENGTH } from './recoveryCode';

const serverUrlSchema = z.string().transform((text, context) => {
  const result = parseServerUrl(text);
  if (result.ok) {
    return result.url;
  }
  context.addIssue(i18n.t(`sync:server.errors.${result.reason}`));
  return z.NEVER;
});

/** Transforms the typed recovery code into its secret. */
const recoveryCodeSchema = z.string().transform((text, context) => {
  const result = parseRecoveryCode(text);
  if (result.ok) {
    return result.secret;
  }
  const values = { ...result, expectedLength: RECOVERY_CODE_LENGTH };
  context.addIssue(i18n.t(`sync:join.errors.${result.reason}`, values));
  return z.NEVER;
});

export const serverFormSchema = z.object({ serverUrl: serverUrlSchema });

export const joinFormSchema = z
  .object({ code: recoveryCodeSchema, serverUrl: serverUrlSchema })
  .transform(({ code, serverUrl }) => ({ secret: code, serverUrl }));
