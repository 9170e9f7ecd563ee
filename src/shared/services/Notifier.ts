import type { SoundId } from '../sounds/soundIds';
import type { Unsubscribe } from './Unsubscribe';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationActionId = 'taken' | 'skip' | 'snooze';

/** A category fixes the set of action buttons. */
export type NotificationCategory = 'dose' | 'doseGroup' | 'privateGroup' | 'notice';

export type NotificationContent = {
  id: string;
  /** Plain text. The adapter escapes it where the OS parses markup. */
  title: string;
  /** Plain text, possibly empty or of several lines. */
  body: string;
  sound: SoundId;
  category: NotificationCategory;
  /** The dose events that the notification covers. */
  eventIds: string[];
};

export type Trigger = NotificationContent & {
  /** Epoch milliseconds. */
  fireAt: number;
  /** The subset of `eventIds` for which this trigger is a follow-up or a snooze. */
  followUpEventIds: string[];
};

export type NotificationEvent =
  | { type: 'delivered'; notification: NotificationContent }
  | { type: 'pressed'; notification: NotificationContent }
  | { type: 'action'; actionId: NotificationActionId; notification: NotificationContent };

/** `unsupported` means that the platform has no such restriction. */
export type RestrictionStatus = 'allowed' | 'restricted' | 'unsupported';

export type DeliveryRestrictions = {
  /** Restricted when the user turned off an Android channel that a pending trigger uses. */
  channel: RestrictionStatus;
  exactAlarms: RestrictionStatus;
  battery: RestrictionStatus;
};

export type SystemSettingsPage = 'notifications' | keyof DeliveryRestrictions;

/** The localized names that the OS shows for channels and action buttons. */
export type NotifierLabels = {
  channelNames: Record<SoundId, string>;
  actions: Record<NotificationCategory, { id: NotificationActionId; title: string }[]>;
};

export interface Notifier {
  /** Registers channels and categories. Must resolve before `schedule` or `display`. */
  configure(labels: NotifierLabels): Promise<void>;
  /** Creates or replaces the trigger with this id. Rejects when `fireAt` is not in the future. */
  schedule(trigger: Trigger): Promise<void>;
  /** Shows a notification at once. */
  display(notification: NotificationContent): Promise<void>;
  /** Changes the displayed notification with this id, without a sound or a banner. */
  replaceDisplayed(notification: NotificationContent): Promise<void>;
  /** Removes the pending triggers and displayed notifications whose `eventIds` hold `eventId`. */
  cancel(eventId: string): Promise<void>;
  /** Removes the pending triggers whose `followUpEventIds` hold `eventId`. */
  cancelFollowUps(eventId: string): Promise<void>;
  cancelTriggers(triggerIds: string[]): Promise<void>;
  dismissNotifications(notificationIds: string[]): Promise<void>;
  getPendingTriggers(): Promise<Trigger[]>;
  getDisplayedNotifications(): Promise<NotificationContent[]>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getRestrictions(): Promise<DeliveryRestrictions>;
  openSystemSettings(page: SystemSettingsPage): Promise<void>;
  /**
   * Receives foreground, background and launch events. A background event keeps the process alive
   * until the listener resolves. An event can arrive twice.
   */
  subscribe(listener: (event: NotificationEvent) => Promise<void>): Unsubscribe;
}
