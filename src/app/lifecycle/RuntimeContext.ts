import type { Services } from '../../shared/services/Services';
import type { Unsubscribe } from '../../shared/services/Unsubscribe';
import type { AppStore } from '../createStore';

/** What the runtime offers to the code that connects a feature to the app's lifecycle. */
export interface RuntimeContext {
  services: Services;
  store: AppStore;
  /** Resolves after a refresh that started after this call. */
  refresh(): Promise<void>;
  /**
   * Runs `task` once the database is migrated, and logs a failure under `operation`.
   * `waitUntilIdle` waits for it. It never rejects.
   */
  runTask(operation: string, task: () => Promise<unknown>): Promise<void>;
  /** Calls `listener` after every refresh. The refresh does not wait for it. */
  subscribeToRefresh(listener: () => void): Unsubscribe;
  /** Calls `listener` when the app returns from the background. */
  subscribeToForeground(listener: () => void): Unsubscribe;
}

/** Runs synchronously at launch, also in a headless process. Returns what `stop` must undo. */
export type StartFeature = (context: RuntimeContext) => Unsubscribe[];
