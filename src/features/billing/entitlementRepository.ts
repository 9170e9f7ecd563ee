import { readSettings, writeSettings } from '../../shared/database/settingsRepository';
import type { Entitlement } from '../../shared/services/Billing';
import type { SqlExecutor } from '../../shared/services/Database';

/** Resolves true when `plus` changed. `lapsedAt` keeps the first check that found Plus ended. */
export async function writeEntitlement(
  tx: SqlExecutor,
  { plus, checkedAt }: Entitlement,
): Promise<boolean> {
  const hasChanged = (await readSettings(tx)).plus !== plus;
  await writeSettings(tx, { plusCheckedAt: checkedAt });
  if (hasChanged) {
    await writeSettings(tx, { plus, lapsedAt: plus ? null : checkedAt });
  }
  return hasChanged;
}
