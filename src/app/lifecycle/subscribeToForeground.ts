import type { AppLifecycle } from '../../shared/services/AppLifecycle';
import type { Unsubscribe } from '../../shared/services/Unsubscribe';

/** Includes the return from `inactive`, in which iOS shows permission prompts. */
export function subscribeToForeground(lifecycle: AppLifecycle, listener: () => void): Unsubscribe {
  return lifecycle.subscribe(state => {
    if (state === 'active') {
      listener();
    }
  });
}
