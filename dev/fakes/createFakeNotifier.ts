import type { AppInfo } from '../../src/shared/services/AppInfo';
import type { Clock } from '../../src/shared/services/Clock';
import type {
  NotificationContent,
  NotificationPermission,
  NotifierLabels,
  Trigger,
} from '../../src/shared/services/Notifier';
import { createEmitter } from './createEmitter';
import { createFaultInjector } from './createFaultInjector';
import { createNotificationEventQueue } from './createNotificationEventQueue';
import type {
  Delivery,
  FakeNotifier,
  FakeNotifierState,
  NotifierCall,
  NotifierMethod,
} from './fakeNotifierTypes';

/** iOS silently discards all but the last 64 pending notifications added. */
const TRIGGER_LIMIT = 64;

type FakeNotifierOptions = {
  clock: Clock;
  platform: AppInfo['platform'];
  permission?: NotificationPermission;
};

function getContent(source: NotificationContent): NotificationContent {
  const { id, title, body, sound, category, eventIds } = source;
  return { id, title, body, sound, category, eventIds };
}

export function createFakeNotifier(options: FakeNotifierOptions): FakeNotifier {
  const { clock, platform, permission = 'granted' } = options;
  const { faultControls, throwInjectedFault } = createFaultInjector<NotifierMethod>();
  const eventQueue = createNotificationEventQueue();
  const stateChanges = createEmitter();
  const deliveries: Delivery[] = [];
  const restriction = platform === 'android' ? 'allowed' : 'unsupported';
  let calls: NotifierCall[] = [];
  let labels: NotifierLabels | null = null;
  let permissionResponse: NotificationPermission = 'granted';
  let deliveryDelayMs = 0;
  let state: FakeNotifierState = {
    permission,
    restrictions: { channel: restriction, exactAlarms: restriction, battery: restriction },
    triggers: [],
    wipedTriggerIds: [],
    displayed: [],
  };

  function updateState(changes: Partial<FakeNotifierState>) {
    state = { ...state, ...changes };
    stateChanges.emit();
  }

  const listTriggers = () => [...state.triggers].sort((left, right) => left.fireAt - right.fireAt);

  const removeTriggers = (isRemoved: (trigger: Trigger) => boolean) =>
    updateState({ triggers: state.triggers.filter(trigger => !isRemoved(trigger)) });

  const removeDisplayed = (isRemoved: (notification: NotificationContent) => boolean) =>
    updateState({ displayed: state.displayed.filter(notification => !isRemoved(notification)) });

  function deliverNotification(source: NotificationContent, deliveredAt: number) {
    if (state.permission !== 'granted' || state.restrictions.channel === 'restricted') {
      return;
    }
    const notification = getContent(source);
    deliveries.push({ ...notification, deliveredAt });
    updateState({
      displayed: [...state.displayed.filter(({ id }) => id !== notification.id), notification],
    });
    if (platform === 'android') {
      eventQueue.emitEvent({ type: 'delivered', notification });
    }
  }

  function deliverDueTriggers() {
    const dueTriggers = listTriggers().filter(
      ({ id, fireAt }) =>
        fireAt + deliveryDelayMs <= clock.getNow() && !state.wipedTriggerIds.includes(id),
    );
    for (const trigger of dueTriggers) {
      removeTriggers(({ id }) => id === trigger.id);
      deliverNotification(trigger, trigger.fireAt + deliveryDelayMs);
    }
  }

  function takeDisplayed(notificationId: string): NotificationContent {
    const notification = state.displayed.find(({ id }) => id === notificationId);
    if (!notification) {
      throw new Error(`notificationId "${notificationId}" is not displayed`);
    }
    removeDisplayed(({ id }) => id === notificationId);
    return notification;
  }

  function assertConfigured() {
    if (!labels) {
      throw new Error('configure must resolve before schedule or display');
    }
  }

  function defineMethod<Args extends unknown[], Result>(
    method: NotifierMethod,
    run: (...args: Args) => Result,
  ) {
    return async (...args: Args) => {
      calls.push({ method, args });
      throwInjectedFault(method);
      return run(...args);
    };
  }

  clock.subscribe(deliverDueTriggers);

  return {
    ...faultControls,
    ...eventQueue,
    configure: defineMethod('configure', nextLabels => {
      labels = nextLabels;
      stateChanges.emit();
    }),
    schedule: defineMethod('schedule', trigger => {
      assertConfigured();
      if (!(trigger.fireAt > clock.getNow())) {
        throw new RangeError(`fireAt ${trigger.fireAt} is not after now, ${clock.getNow()}`);
      }
      const otherTriggers = state.triggers.filter(({ id }) => id !== trigger.id);
      updateState({
        triggers: [...otherTriggers, trigger].slice(-TRIGGER_LIMIT),
        wipedTriggerIds: state.wipedTriggerIds.filter(id => id !== trigger.id),
      });
    }),
    display: defineMethod('display', notification => {
      assertConfigured();
      deliverNotification(notification, clock.getNow());
    }),
    replaceDisplayed: defineMethod('replaceDisplayed', notification => {
      assertConfigured();
      updateState({
        displayed: state.displayed.map(item => (item.id === notification.id ? notification : item)),
      });
      if (platform === 'android') {
        eventQueue.emitEvent({ type: 'delivered', notification });
      }
    }),
    cancel: defineMethod('cancel', eventId => {
      removeTriggers(({ eventIds }) => eventIds.includes(eventId));
      removeDisplayed(({ eventIds }) => eventIds.includes(eventId));
    }),
    cancelFollowUps: defineMethod('cancelFollowUps', eventId =>
      removeTriggers(({ followUpEventIds }) => followUpEventIds.includes(eventId)),
    ),
    cancelTriggers: defineMethod('cancelTriggers', triggerIds =>
      removeTriggers(({ id }) => triggerIds.includes(id)),
    ),
    dismissNotifications: defineMethod('dismissNotifications', notificationIds =>
      removeDisplayed(({ id }) => notificationIds.includes(id)),
    ),
    getPendingTriggers: defineMethod('getPendingTriggers', () => [...state.triggers]),
    getDisplayedNotifications: defineMethod('getDisplayedNotifications', () => [
      ...state.displayed,
    ]),
    permission: defineMethod('permission', () => state.permission),
    requestPermission: defineMethod('requestPermission', () => {
      // The OS prompts only once.
      if (state.permission === 'undetermined') {
        updateState({ permission: permissionResponse });
      }
      return state.permission;
    }),
    getRestrictions: defineMethod('getRestrictions', () => state.restrictions),
    openSystemSettings: defineMethod('openSystemSettings', _page => undefined),

    getCalls: method => calls.filter(call => !method || call.method === method),
    clearCalls() {
      calls = [];
    },
    getLabels: () => labels,
    listTriggers,
    listDisplayed: () => state.displayed,
    getDeliveries: () => [...deliveries],
    setPermission: nextPermission => updateState({ permission: nextPermission }),
    setPermissionResponse(response) {
      permissionResponse = response;
    },
    setRestrictions: changes =>
      updateState({ restrictions: { ...state.restrictions, ...changes } }),
    setDeliveryDelayMinutes(minuteCount) {
      deliveryDelayMs = minuteCount * 60_000;
      deliverDueTriggers();
    },
    deliverDueTriggers,
    wipeAlarms: () => updateState({ wipedTriggerIds: state.triggers.map(({ id }) => id) }),
    press: async notificationId =>
      eventQueue.emitEvent({ type: 'pressed', notification: takeDisplayed(notificationId) }),
    async pressAction(notificationId, actionId) {
      const notification = takeDisplayed(notificationId);
      if (!labels?.actions[notification.category].some(({ id }) => id === actionId)) {
        throw new Error(`category "${notification.category}" has no action "${actionId}"`);
      }
      await eventQueue.emitEvent({ type: 'action', actionId, notification });
    },
    getState: () => state,
    setState(nextState) {
      updateState(nextState);
      deliverDueTriggers();
    },
    subscribeToState: stateChanges.subscribe,
  };
}
