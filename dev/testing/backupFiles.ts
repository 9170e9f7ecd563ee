import { readBackupFile } from '../../src/features/backup/readBackupFile';
import { restoreBackup } from '../../src/features/backup/restoreBackup';
import { writeBackupFile } from '../../src/features/backup/writeBackupFile';
import type { FakeServices } from '../fakes/createFakeServices';
import type { TestApp } from './createTestApp';

export async function exportBackupText(services: FakeServices): Promise<string> {
  await (await writeBackupFile(services)).share();
  return services.files.getSharedFiles().pop()?.text ?? '';
}

export function readBackupText(services: FakeServices, text: string, sizeInBytes = text.length) {
  const file = { name: 'backup.json', sizeInBytes, readText: async () => text };
  return readBackupFile(file, services.lifecycle);
}

/** Resolves the number of records stored. */
export async function restoreBackupText(app: TestApp, text: string): Promise<number> {
  return app.run(restoreBackup((await readBackupText(app.services, text)).records));
}
