import { type PropsWithChildren, useContext, useEffect, useMemo, useRef, useState } from 'react';

import { ContentVisibilityContext } from '../ContentVisibilityContext';
import { Toast } from './Toast';
import { ToastHeightContext } from './ToastHeightContext';
import { ToastOverlay } from './ToastOverlay';
import { useKeyboardHeight } from './useKeyboardHeight';
import { type ToastApi, ToastContext, type ToastOptions } from './useToast';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 10_000;
const CHARACTER_DURATION_MS = 70;

function getDuration({ message, actionLabel, tone }: ToastOptions): number {
  const base = actionLabel || tone === 'error' ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
  return base + message.length * CHARACTER_DURATION_MS;
}

/** Shows one toast at a time. It belongs inside the `ContentVisibilityContext` provider. */
export function ToastProvider({ children }: PropsWithChildren) {
  const isContentVisible = useContext(ContentVisibilityContext);
  const keyboardHeight = useKeyboardHeight();
  const lastIdRef = useRef(0);
  const [toast, setToast] = useState<{ id: number; options: ToastOptions } | null>(null);
  const [height, setHeight] = useState(0);

  const api = useMemo<ToastApi>(
    () => ({
      showToast(options) {
        lastIdRef.current += 1;
        setToast({ id: lastIdRef.current, options });
      },
      hideToast: () => setToast(null),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(api.hideToast, getDuration(toast.options));
    return () => clearTimeout(timer);
  }, [api, toast]);

  const isShown = toast !== null && isContentVisible;
  return (
    <ToastContext value={api}>
      <ToastHeightContext value={isShown ? height : 0}>{children}</ToastHeightContext>
      {isShown && (
        <ToastOverlay key={toast.id} keyboardHeight={keyboardHeight}>
          <Toast {...toast.options} onDismiss={api.hideToast} onHeightChange={setHeight} />
        </ToastOverlay>
      )}
    </ToastContext>
  );
}
