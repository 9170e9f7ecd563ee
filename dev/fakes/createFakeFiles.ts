import type { Files } from '../../src/shared/services/Files';
import { createFaultInjector, type FaultControls } from './createFaultInjector';
import { createLatency, type LatencyControls } from './createLatency';

export type SharedFile = { name: string; mimeType: string; text: string };

type FileOperation = keyof Files | 'append' | 'share' | 'readText';

/** The latency controls apply to `append` and `readText`. */
export type FakeFiles = Files &
  FaultControls<FileOperation> &
  LatencyControls & {
    getSharedFiles(): SharedFile[];
    getTemporaryFileNames(): string[];
    setShareResult(result: 'shared' | 'cancelled'): void;
    /** Sets what the user picks. Null cancels the picker. */
    setPickedFile(file: { name: string; text: string; sizeInBytes?: number } | null): void;
  };

export function createFakeFiles(onShare?: (file: SharedFile) => void): FakeFiles {
  const { faultControls, throwInjectedFault } = createFaultInjector<FileOperation>();
  const { latencyControls, applyLatency } = createLatency();
  const temporaryFiles = new Map<string, string[]>();
  const sharedFiles: SharedFile[] = [];
  let shareResult: 'shared' | 'cancelled' = 'shared';
  let pickedFile: Parameters<FakeFiles['setPickedFile']>[0] = null;

  function getChunks(name: string): string[] {
    const chunks = temporaryFiles.get(name);
    if (!chunks) {
      throw new Error(`Temporary file "${name}" was deleted`);
    }
    return chunks;
  }

  return {
    ...faultControls,
    ...latencyControls,
    async createTemporaryFile({ name, mimeType }) {
      throwInjectedFault('createTemporaryFile');
      temporaryFiles.set(name, []);
      return {
        async append(text) {
          await applyLatency();
          throwInjectedFault('append');
          getChunks(name).push(text);
        },
        async share() {
          throwInjectedFault('share');
          if (shareResult === 'shared') {
            const file = { name, mimeType, text: getChunks(name).join('') };
            sharedFiles.push(file);
            onShare?.(file);
          }
          return shareResult;
        },
      };
    },
    async deleteTemporaryFiles() {
      throwInjectedFault('deleteTemporaryFiles');
      temporaryFiles.clear();
    },
    async pickFile() {
      throwInjectedFault('pickFile');
      if (!pickedFile) {
        return null;
      }
      const { name, text, sizeInBytes = new TextEncoder().encode(text).length } = pickedFile;
      return {
        name,
        sizeInBytes,
        async readText() {
          await applyLatency();
          throwInjectedFault('readText');
          return text;
        },
      };
    },

    getSharedFiles: () => [...sharedFiles],
    getTemporaryFileNames: () => [...temporaryFiles.keys()],
    setShareResult(result) {
      shareResult = result;
    },
    setPickedFile(file) {
      pickedFile = file;
    },
  };
}
