import {
  applyNotificationAction,
  openNotification,
  reportActionFailure,
  reportActionSuccess,
} from '../../features/reminders/notificationThunks';
import type { NotificationEvent } from '../../shared/services/Notifier';
import type { RuntimeContext, StartFeature } from './RuntimeContext';

type ActionEvent = Extract<NotificationEvent, { type: 'action' }>;

/** The OS reports a duplicate at once. After this long, the same action is a new tap. */
const DUPLICATE_WINDOW_MS = 30_000;

/** Resolves false when nothing could be written, also because the database did not open. */
async function runAction(context: RuntimeContext, { actionId, notification }: ActionEvent) {
  const { store, services, runTask } = context;
  let isSaved = false;
  await runTask('apply notification action', async () => {
    const changedEventIds = await store.dispatch(applyNotificationAction(actionId, notification));
    isSaved = true;
    await store.dispatch(reportActionSuccess(actionId, notification, changedEventIds));
  });
  if (!isSaved) {
    await store
      .dispatch(reportActionFailure(actionId, notification))
      .catch(error => services.logger.logError('report failed notification action', error));
  }
  return isSaved;
}

export const startReminders: StartFeature = context => {
  const { services, store, refresh, runTask } = context;
  let lastAction: { key: string; receivedAt: number; result: Promise<boolean> } | null = null;

  /** A duplicate would replace the first result on screen, or revert an Undo. */
  async function handleAction(event: ActionEvent): Promise<void> {
    const key = `${event.notification.id}/${event.actionId}`;
    const receivedAt = services.clock.getElapsedRealtime();
    const isRecent =
      lastAction?.key === key && receivedAt - lastAction.receivedAt < DUPLICATE_WINDOW_MS;
    if (isRecent && (await lastAction?.result)) {
      return;
    }
    lastAction = { key, receivedAt, result: runAction(context, event) };
    await lastAction.result;
  }

  // Each branch awaits a refresh, which keeps a headless process alive until the triggers are set.
  async function handleEvent(event: NotificationEvent): Promise<void> {
    if (event.type === 'action') {
      await handleAction(event);
    }
    await refresh();
    if (event.type === 'pressed') {
      await runTask('open notification', () =>
        store.dispatch(openNotification(event.notification)),
      );
    }
  }

  return [services.notifier.subscribe(handleEvent)];
};
