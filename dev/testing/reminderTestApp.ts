import { getDoseEventId } from '../../src/features/doses/doseEvent';
import { toLocalDateTime } from '../../src/shared/datetime/resolveInstant';
import type { LocalDateTime } from '../../src/shared/datetime/types';
import type { NotificationActionId } from '../../src/shared/services/Notifier';
import type { FakeServices } from '../fakes/createFakeServices';
import { createTestApp, launchTestApp, type TestApp, type TestAppOptions } from './createTestApp';

export function getEventId(medicationId: string, scheduledAt = '2027-06-10T08:00'): string {
  return getDoseEventId({ medicationId, scheduledAt });
}

/** Advances the clock one trigger at a time, so that a running app handles each delivery. */
export async function advanceThroughTriggers(
  { clock, notifier }: FakeServices,
  endAt: number,
  waitUntilIdle: () => Promise<void>,
): Promise<void> {
  while (clock.getNow() < endAt) {
    const next = notifier.listTriggers().find(({ fireAt }) => fireAt > clock.getNow());
    clock.setNow(Math.min(endAt, next?.fireAt ?? endAt));
    await notifier.waitUntilIdle();
    await waitUntilIdle();
  }
}

function addReminderControls(app: TestApp) {
  const { services, runtime } = app;
  const { notifier, clock, lifecycle } = services;
  const toLocalTime = (instant: number) => toLocalDateTime(instant, clock.getTimeZone());

  async function waitUntilIdle(): Promise<void> {
    await runtime.waitUntilIdle();
    await notifier.waitUntilIdle();
    await runtime.waitUntilIdle();
  }

  function getLatestDisplayedId(): string {
    return notifier.listDisplayed().at(-1)?.id ?? 'none';
  }

  return {
    ...app,
    notifier,
    waitUntilIdle,
    /** The local times of the pending triggers, or of those that carry `eventId`. */
    listTriggerTimes: (eventId?: string): LocalDateTime[] =>
      notifier
        .listTriggers()
        .filter(({ eventIds }) => !eventId || eventIds.includes(eventId))
        .map(({ fireAt }) => toLocalTime(fireAt)),
    listDeliveryTimes: (eventId?: string): LocalDateTime[] =>
      notifier
        .getDeliveries()
        .filter(({ eventIds }) => !eventId || eventIds.includes(eventId))
        .map(({ deliveredAt }) => toLocalTime(deliveredAt)),
    findTrigger: (dateTime: LocalDateTime) =>
      notifier.listTriggers().find(({ fireAt }) => toLocalTime(fireAt) === dateTime),
    advanceMinutes: (minuteCount: number) =>
      advanceThroughTriggers(services, clock.getNow() + minuteCount * 60_000, waitUntilIdle),
    async pressLatest(actionId?: NotificationActionId): Promise<void> {
      const id = getLatestDisplayedId();
      await (actionId ? notifier.pressAction(id, actionId) : notifier.press(id));
      await waitUntilIdle();
    },
    /** Leaves the app, runs `whileAway`, and returns to it. */
    async leaveAndReturn(whileAway?: () => unknown): Promise<void> {
      lifecycle.setState('background');
      await whileAway?.();
      lifecycle.setState('active');
      await waitUntilIdle();
    },
  };
}

export type ReminderTestApp = ReturnType<typeof addReminderControls>;

export async function createReminderTestApp(options?: TestAppOptions): Promise<ReminderTestApp> {
  return addReminderControls(await createTestApp(options));
}

/** Ends the process, runs `whileStopped`, and starts a new one on the same services. */
export async function restartApp(app: ReminderTestApp, whileStopped?: () => unknown) {
  app.runtime.stop();
  await whileStopped?.();
  const restartedApp = addReminderControls(await launchTestApp(app.services));
  await restartedApp.waitUntilIdle();
  return restartedApp;
}
