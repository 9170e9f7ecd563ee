import notifee, { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native';
import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { createFakeFlagStorage } from '../../../dev/fakes/createFakeFlagStorage';
import type { NotifierLabels, Trigger } from '../../shared/services/Notifier';
import { SOUND_IDS } from '../../shared/sounds/soundIds';
import { createNotifier } from './createNotifier';

// Only the native module is replaced, so every call passes through Notifee's validators.
jest.mock('@notifee/react-native', () => {
  const ReactNative = require('react-native');
  jest.spyOn(ReactNative.AppRegistry, 'registerHeadlessTask');
  ReactNative.NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 34,
    addListener() {},
    removeListeners() {},
  };
  return jest.requireActual('@notifee/react-native');
});

const EVENT_NAME = 'app.notifee.notification-event';
const native = NativeModules.NotifeeApiModule;
const testOn = platform => (Platform.OS === platform ? test : () => undefined);

const labels = {
  channelNames: Object.fromEntries(SOUND_IDS.map(id => [id, `Reminders (${id})`])),
  actions: { dose: [{ id: 'taken', title: 'Taken' }], doseGroup: [], privateGroup: [], notice: [] },
} as NotifierLabels;

const content = {
  id: 'reminder',
  title: 'Vitamin <b>D</b> & K',
  body: '08:00\n1 tablet',
  sound: 'harp',
  category: 'dose',
  eventIds: ['a'],
};
const trigger = { ...content, fireAt: Date.UTC(2100, 0), followUpEventIds: [] } as Trigger;

let notifier;
let settings;
let pending;
let displayed;
let blockedChannelIds;
const logger = { logError: jest.fn() };

function installNativeModule() {
  const deleteEntries = (entries, ids) => ids.forEach(id => entries.delete(id));
  Object.assign(native, {
    createChannels: jest.fn(async () => {}),
    setNotificationCategories: jest.fn(async () => {}),
    openNotificationSettings: jest.fn(async () => {}),
    getInitialNotification: async () => null,
    isBatteryOptimizationEnabled: async () => false,
    getChannels: async () => blockedChannelIds.map(id => ({ id, blocked: true })),
    getNotificationSettings: async () => settings,
    requestPermission: async () => settings,
    createTriggerNotification: async (notification, options) =>
      pending.set(notification.id, { notification, trigger: options }),
    displayNotification: async notification => displayed.set(notification.id, { notification }),
    getTriggerNotifications: async () => [...pending.values()],
    getDisplayedNotifications: async () => [...displayed.values()],
    cancelTriggerNotificationsWithIds: async ids => deleteEntries(pending, ids),
    cancelDisplayedNotificationsWithIds: async ids => deleteEntries(displayed, ids),
    cancelAllNotificationsWithIds: async (ids, type) =>
      deleteEntries(type === 1 ? displayed : pending, ids),
  });
}

async function scheduleTrigger(overrides = {}) {
  await notifier.schedule({ ...trigger, ...overrides });
  return [...pending.values()].at(-1);
}

beforeEach(async () => {
  settings = { authorizationStatus: AuthorizationStatus.AUTHORIZED, android: { alarm: 1 } };
  pending = new Map();
  displayed = new Map();
  blockedChannelIds = [];
  installNativeModule();
  notifier = createNotifier(createFakeFlagStorage(), logger);
  await notifier.configure(labels);
});

describe('scheduling', () => {
  test('returns a scheduled trigger unchanged', async () => {
    await scheduleTrigger();

    expect(await notifier.getPendingTriggers()).toEqual([trigger]);
  });

  test('accepts an empty body and a category without actions', async () => {
    await scheduleTrigger({ body: '', category: 'notice' });

    expect(pending.size).toBe(1);
  });

  test('rejects a past trigger', async () => {
    await expect(scheduleTrigger({ fireAt: 1000 })).rejects.toThrow('must be in the future');
  });

  test('omits displayed notifications that have no payload', async () => {
    displayed.set('summary', { notification: { id: 'summary' } });
    await notifier.display(content);

    expect(await notifier.getDisplayedNotifications()).toEqual([content]);
  });

  test('replaceDisplayed changes the content without alerting', async () => {
    await notifier.display(content);

    await notifier.replaceDisplayed({ ...content, title: 'Changed' });

    expect(await notifier.getDisplayedNotifications()).toEqual([{ ...content, title: 'Changed' }]);
    const { android, ios } = displayed.get(content.id).notification;
    const isSilent =
      Platform.OS === 'ios'
        ? ios.interruptionLevel === 'passive' && ios.sound === undefined
        : android.onlyAlertOnce;
    expect(isSilent).toBe(true);
  });

  test('cancel removes the triggers and notifications of one event', async () => {
    await scheduleTrigger({ id: 'shared', eventIds: ['a', 'b'] });
    await scheduleTrigger({ id: 'other', eventIds: ['b'] });
    await notifier.display(content);

    await notifier.cancel('a');

    expect([...pending.keys(), ...displayed.keys()]).toEqual(['other']);
  });

  test('cancelFollowUps keeps the first reminder', async () => {
    await scheduleTrigger({ id: 'first' });
    await scheduleTrigger({ id: 'followUp', followUpEventIds: ['a'] });

    await notifier.cancelFollowUps('a');

    expect([...pending.keys()]).toEqual(['first']);
  });

  testOn('android')('escapes markup and keeps line breaks', async () => {
    expect((await scheduleTrigger()).notification).toMatchObject({
      title: 'Vitamin &lt;b&gt;D&lt;/b&gt; &amp; K',
      body: '08:00<br>1 tablet',
      android: { style: { text: '08:00<br>1 tablet' } },
    });
  });

  testOn('android')('posts to the channel that has the sound', async () => {
    const { channelId } = (await scheduleTrigger()).notification.android;

    expect(native.createChannels.mock.calls[0][0]).toContainEqual(
      expect.objectContaining({ id: channelId, sound: 'harp' }),
    );
  });

  testOn('android')('sets an exact alarm when it has the permission', async () => {
    const { alarmManager } = (await scheduleTrigger()).trigger;

    expect(alarmManager.type).toBe(AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE);
  });

  testOn('android')('sets an inexact alarm without the permission', async () => {
    settings.android.alarm = 0;

    const { alarmManager } = (await scheduleTrigger()).trigger;

    expect(alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });

  testOn('ios')('is time-sensitive and audible, also in the foreground', async () => {
    expect((await scheduleTrigger()).notification.ios).toMatchObject({
      sound: 'harp.wav',
      interruptionLevel: 'timeSensitive',
      foregroundPresentationOptions: { banner: true, sound: true },
    });
  });

  testOn('ios')('registers actions that open the app', () => {
    expect(native.setNotificationCategories.mock.calls[0][0]).toContainEqual({
      id: 'dose',
      actions: [{ id: 'taken', title: 'Taken', foreground: true }],
    });
  });
});

describe('permission', () => {
  test('is granted when the OS authorizes notifications', async () => {
    expect(await notifier.permission()).toBe('granted');
  });

  testOn('android')('is undetermined until the first request on Android 13', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
    settings.authorizationStatus = AuthorizationStatus.DENIED;

    expect(await notifier.permission()).toBe('undetermined');
    expect(await notifier.requestPermission()).toBe('denied');
  });

  testOn('android')('stays granted when a blocked channel restricts a trigger', async () => {
    blockedChannelIds = [(await scheduleTrigger()).notification.android.channelId];

    expect(await notifier.permission()).toBe('granted');
    expect((await notifier.getRestrictions()).channel).toBe('restricted');
  });

  testOn('android')('opens the settings of the blocked channel', async () => {
    blockedChannelIds = [(await scheduleTrigger()).notification.android.channelId];

    await notifier.openSystemSettings('channel');

    expect(native.openNotificationSettings).toHaveBeenCalledWith(blockedChannelIds[0]);
  });

  testOn('android')('ignores a blocked channel that no trigger uses', async () => {
    await scheduleTrigger();
    blockedChannelIds = ['reminders-chime-v1'];

    expect((await notifier.getRestrictions()).channel).toBe('allowed');
  });
});

describe('events', () => {
  const listener = jest.fn();
  let notification;
  let unsubscribe;

  beforeEach(async () => {
    listener.mockReset();
    notification = (await scheduleTrigger()).notification;
  });

  afterEach(() => unsubscribe());

  test.each([
    [EventType.DELIVERED, [{ type: 'delivered', notification: content }]],
    [EventType.PRESS, [{ type: 'pressed', notification: content }]],
    [EventType.ACTION_PRESS, [{ type: 'action', actionId: 'taken', notification: content }]],
    [EventType.DISMISSED, []],
    [EventType.TRIGGER_NOTIFICATION_CREATED, []],
  ])('maps the foreground event type %i', (type, expectedEvents) => {
    unsubscribe = notifier.subscribe(listener);

    DeviceEventEmitter.emit(EVENT_NAME, {
      type,
      detail: { notification, pressAction: { id: 'taken' } },
    });

    expect(listener.mock.calls.flat()).toEqual(expectedEvents);
  });

  testOn('android')('awaits the listener in the headless task, and logs its error', async () => {
    const error = new Error('disk full');
    unsubscribe = notifier.subscribe(() => new Promise((_, reject) => setImmediate(reject, error)));
    const [, getTask] = jest
      .mocked(AppRegistry.registerHeadlessTask)
      .mock.calls.find(([name]) => name === EVENT_NAME);

    await getTask()({ type: EventType.DELIVERED, detail: { notification } });

    expect(logger.logError).toHaveBeenCalledWith('handleNotificationEvent', error);
  });

  testOn('android')('delivers the press that launched the app', async () => {
    jest
      .spyOn(notifee, 'getInitialNotification')
      .mockResolvedValueOnce({ notification, pressAction: { id: 'default' } });

    unsubscribe = notifier.subscribe(listener);
    await new Promise(setImmediate);

    expect(listener).toHaveBeenCalledWith({ type: 'pressed', notification: content });
  });
});
