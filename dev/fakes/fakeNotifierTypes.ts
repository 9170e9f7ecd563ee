import type {
  DeliveryRestrictions,
  NotificationActionId,
  NotificationContent,
  NotificationEvent,
  NotificationPermission,
  Notifier,
  NotifierLabels,
  Trigger,
} from '../../src/shared/services/Notifier';
import type { Unsubscribe } from '../../src/shared/services/Unsubscribe';
import type { FaultControls } from './createFaultInjector';

export type NotifierMethod = Exclude<keyof Notifier, 'subscribe'>;

export type NotifierCall = { method: NotifierMethod; args: unknown[] };

/** `deliveredAt` is in epoch milliseconds. */
export type Delivery = NotificationContent & { deliveredAt: number };

/** What the OS retains while the app is not running. */
export type FakeNotifierState = {
  permission: NotificationPermission;
  restrictions: DeliveryRestrictions;
  /** In the order of scheduling. */
  triggers: Trigger[];
  /** Triggers that are still listed, but whose alarms a force-stop removed. */
  wipedTriggerIds: string[];
  displayed: NotificationContent[];
};

export type FakeNotifier = Notifier &
  FaultControls<NotifierMethod> & {
    getCalls(method?: NotifierMethod): NotifierCall[];
    clearCalls(): void;
    getLabels(): NotifierLabels | null;
    /** The pending triggers, sorted by `fireAt`. Records no call. */
    listTriggers(): Trigger[];
    listDisplayed(): NotificationContent[];
    /** Every notification that was ever shown, in order. */
    getDeliveries(): Delivery[];
    setPermission(permission: NotificationPermission): void;
    /** Sets the user's answer to `requestPermission`. */
    setPermissionResponse(response: 'granted' | 'denied'): void;
    setRestrictions(restrictions: Partial<DeliveryRestrictions>): void;
    /** Delivers each trigger `minuteCount` minutes late, as an inexact alarm can be. */
    setDeliveryDelayMinutes(minuteCount: number): void;
    /** Runs on each clock change. A running clock needs it between two minutes as well. */
    deliverDueTriggers(): void;
    /** Simulates a force-stop: triggers stay listed, but fire only once scheduled again. */
    wipeAlarms(): void;
    /** Taps a displayed notification. With no subscriber, the next one receives the event. */
    press(notificationId: string): Promise<void>;
    pressAction(notificationId: string, actionId: NotificationActionId): Promise<void>;
    /** Sends any event, such as a duplicate or a stale one. */
    emitEvent(event: NotificationEvent): Promise<void>;
    /** Resolves when the listeners have handled every event so far. */
    waitUntilIdle(): Promise<void>;
    getState(): FakeNotifierState;
    setState(state: FakeNotifierState): void;
    subscribeToState(listener: () => void): Unsubscribe;
  };
