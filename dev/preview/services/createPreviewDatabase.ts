import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import { createSqlJsDatabase, type SqlJsDatabase } from '../../fakes/createSqlJsDatabase';

const MAX_BLOCKING_MS = 30;

/** sql.js resolves within the current task, so a long series of transactions would block the page. */
export function createPreviewDatabase(): SqlJsDatabase {
  const database = createSqlJsDatabase({
    loadSqlJs: () => initSqlJs({ locateFile: () => sqlWasmUrl }),
  });
  let currentTask: { startedAt: number; end: Promise<void> } | null = null;

  async function yieldIfBlocking(): Promise<void> {
    currentTask ??= {
      startedAt: performance.now(),
      end: new Promise(resolve => setTimeout(resolve)).then(() => {
        currentTask = null;
      }),
    };
    if (performance.now() - currentTask.startedAt > MAX_BLOCKING_MS) {
      await currentTask.end;
    }
  }

  return { ...database, transaction: work => database.transaction(work).finally(yieldIfBlocking) };
}
