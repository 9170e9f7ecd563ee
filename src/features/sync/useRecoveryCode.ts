import { defineQuery } from '../../shared/store/defineQuery';
import { formatRecoveryCode } from './recoveryCode';

/** The code leaves the store when its screen unmounts. */
export const useRecoveryCode = defineQuery('recoveryCode', async ({ keychain }) => {
  const secret = await keychain.getSecret();
  if (!secret) {
    throw new Error('The keychain holds no secret');
  }
  return formatRecoveryCode(secret);
});
