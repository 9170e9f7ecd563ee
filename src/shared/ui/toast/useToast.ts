import { createContext, useContext } from 'react';

export type ToastOptions = {
  message: string;
  tone?: 'neutral' | 'success' | 'error';
  actionLabel?: string;
  onAction?: () => unknown;
};

export type ToastApi = {
  /** Replaces the visible toast. */
  showToast(options: ToastOptions): void;
  hideToast(): void;
};

export const ToastContext = createContext<ToastApi | null>(null);

export function useToast(): ToastApi {
  const api = useContext(ToastContext);
  if (!api) {
    throw new Error('useToast requires a ToastProvider');
  }
  return api;
}
