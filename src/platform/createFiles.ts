import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';

import type { Files, PickedFile } from '../shared/services/Files';

// On Android, the file provider of react-native-share exposes the cache directory.
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/temporary-files`;
const PICKED_FILE_NAME = 'picked-file';

async function deleteIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Returns a path in `TEMPORARY_DIRECTORY` at which no file exists. */
async function prepareTemporaryPath(name: string): Promise<string> {
  const path = `${TEMPORARY_DIRECTORY}/${name}`;
  await mkdir(TEMPORARY_DIRECTORY);
  await deleteIfPresent(path);
  return path;
}

async function importDocument(): Promise<PickedFile> {
  const [document] = await pick({ mode: 'import' });
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: PICKED_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error('keepLocalCopy could not copy the picked document');
  }

  // `deleteTemporaryFiles` removes the copy only from `TEMPORARY_DIRECTORY`.
  const path = await prepareTemporaryPath(PICKED_FILE_NAME);
  await moveFile(decodeURIComponent(copy.localUri), path);
  const { size } = await stat(path);
  return {
    name: document.name ?? PICKED_FILE_NAME,
    sizeInBytes: size,
    readText: () => readFile(path, 'utf8'),
  };
}

export function createFiles(): Files {
  return {
    async createTemporaryFile({ name, mimeType }) {
      const path = await prepareTemporaryPath(name);
      await writeFile(path, '', 'utf8');
      return {
        append: text => appendFile(path, text, 'utf8'),
        async share() {
          const { success } = await Share.open({
            url: `file://${encodeURI(path)}`,
            type: mimeType,
            failOnCancel: false,
          });
          return success ? 'shared' : 'cancelled';
        },
      };
    },
    deleteTemporaryFiles: () => deleteIfPresent(TEMPORARY_DIRECTORY),
    async pickFile() {
      try {
        return await importDocument();
      } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
          return null;
        }
        throw error;
      }
    },
  };
}
