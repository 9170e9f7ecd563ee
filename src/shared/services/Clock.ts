import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  /** Epoch milliseconds. */
  getNow(): number;
  /** The current IANA zone. */
  getTimeZone(): string;
  /** Monotonic milliseconds, which include device sleep and ignore changes to the system time. */
  getElapsedRealtime(): number;
  /** Calls `listener` at the start of every minute and when the system time or zone changes. */
  subscribe(listener: () => void): Unsubscribe;
}
