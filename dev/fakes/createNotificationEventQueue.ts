import type { NotificationEvent } from '../../src/shared/services/Notifier';
import { createEmitter } from './createEmitter';

/** Dispatches notification events. An interaction with no subscriber becomes a launch event. */
export function createNotificationEventQueue() {
  const events = createEmitter<[NotificationEvent], Promise<void>>();
  const launchEvents: NotificationEvent[] = [];
  const runningHandlers = new Set<Promise<unknown>>();

  async function emitEvent(event: NotificationEvent) {
    if (events.getListenerCount() === 0 && event.type !== 'delivered') {
      launchEvents.push(event);
      return;
    }
    const handlers = Promise.all(events.emit(event));
    runningHandlers.add(handlers);
    await handlers.finally(() => runningHandlers.delete(handlers));
  }

  function subscribe(listener: (event: NotificationEvent) => Promise<void>) {
    const unsubscribe = events.subscribe(listener);
    launchEvents.splice(0).forEach(emitEvent);
    return unsubscribe;
  }

  async function waitUntilIdle() {
    while (runningHandlers.size > 0) {
      await Promise.all(runningHandlers);
    }
  }

  return { emitEvent, subscribe, waitUntilIdle };
}
