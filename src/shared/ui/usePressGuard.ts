import { useRef, useState } from 'react';

/** When the handler returns a promise, its control ignores presses until the promise settles. */
export type PressHandler = () => unknown;

export type LabeledAction = { label: string; onPress: PressHandler };

function isPromiseLike(value: unknown): value is PromiseLike<unknown> {
  return typeof value === 'object' && value !== null && 'then' in value;
}

export function usePressGuard(onPress: PressHandler | undefined) {
  // The ref also blocks a second press that arrives before the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function updatePending(value: boolean) {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function handlePress() {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress?.();
    if (isPromiseLike(result)) {
      updatePending(true);
      Promise.resolve(result).finally(() => updatePending(false));
    }
  }

  return { handlePress, isPending };
}
