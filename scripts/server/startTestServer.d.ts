export interface TestServer {
  /** For example `http://127.0.0.1:41234`. Constant across restarts. */
  url: string;
  databaseUrl: string;
  /** Stops the process, awaits `whileStopped`, and starts a new process on the same database. */
  restart(whileStopped?: () => Promise<unknown>): Promise<void>;
  /** Restarts on an empty database, so that every earlier cursor gets 409. */
  wipeDatabase(): Promise<void>;
  /** Stops the process and drops the database. */
  stop(): Promise<void>;
}

/**
 * Starts the real sync server on a free loopback port, with a temporary database. The rate limits
 * are raised; `env` sets these and any other settings. The first call compiles the server, so allow
 * it a timeout of minutes.
 */
export function startTestServer(options?: { env?: Record<string, string> }): Promise<TestServer>;
