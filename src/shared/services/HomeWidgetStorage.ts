import type { Unsubscribe } from './Unsubscribe';

/** One tap that the iOS widget recorded. `content` is unvalidated JSON. */
export type HomeWidgetActionFile = { name: string; content: string };

/** The storage that the app shares with its home-screen widget. */
export interface HomeWidgetStorage {
  readSnapshot(): Promise<string | null>;
  /** Stores the JSON and redraws the widget. */
  writeSnapshot(json: string): Promise<void>;
  readActionFiles(): Promise<HomeWidgetActionFile[]>;
  deleteActionFiles(names: string[]): Promise<void>;
  /** Receives the event id of a dose that the user opened from the widget, also at launch. */
  subscribeToDoseLinks(listener: (eventId: string) => void): Unsubscribe;
}
