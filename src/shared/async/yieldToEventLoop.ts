import type { AppLifecycle } from '../services/AppLifecycle';

/**
 * Lets input and rendering run between two slices of long work. Android pauses timers in the
 * background, so the promise does not depend on one there.
 */
export function yieldToEventLoop(lifecycle: AppLifecycle): Promise<void> {
  if (lifecycle.getState() === 'background') {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const timer = setTimeout(resume, 0);
    const unsubscribe = lifecycle.subscribe(resume);
    function resume() {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}
