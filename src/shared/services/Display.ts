import type { Unsubscribe } from './Unsubscribe';

export type DisplaySettings = {
  colorScheme: 'light' | 'dark';
  /** The OS applies this factor to text. Components read it only to choose a layout. */
  fontScale: number;
  isReducedMotion: boolean;
};

export interface Display {
  /** Returns the same object until a setting changes. */
  getSettings(): DisplaySettings;
  subscribe(listener: () => void): Unsubscribe;
}
