import moment from 'moment-timezone';

import type { NotificationContent } from '../../../src/shared/services/Notifier';
import { ButtonRow, Section, type SectionProps } from './controls';

function DeliveredNotification({
  services: { lifecycle, notifier },
  notification: { id, title, body, category },
}: SectionProps & { notification: NotificationContent }) {
  const categoryActions = notifier.getLabels()?.actions[category] ?? [];

  function openNotification() {
    lifecycle.setState('active');
    return notifier.press(id);
  }

  return (
    <li className="notification">
      <strong>{title}</strong>
      <p>{body}</p>
      <ButtonRow
        actions={{
          ...Object.fromEntries(
            categoryActions.map(action => [
              action.title,
              () => notifier.pressAction(id, action.id),
            ]),
          ),
          Open: openNotification,
          Dismiss: () => notifier.dismissNotifications([id]),
        }}
      />
    </li>
  );
}

export function NotificationsSection({ services }: SectionProps) {
  const { clock, notifier } = services;
  const displayed = [...notifier.listDisplayed()].reverse();
  const triggers = notifier.listTriggers();

  return (
    <Section title="Notifications">
      <h3>Delivered ({displayed.length})</h3>
      {displayed.length === 0 && (
        <p className="hint">Move the clock past a reminder to deliver it.</p>
      )}
      <ul className="delivered" aria-label="Delivered notifications">
        {displayed.map(notification => (
          <DeliveredNotification
            key={notification.id}
            services={services}
            notification={notification}
          />
        ))}
      </ul>
      <h3>Pending ({triggers.length})</h3>
      <ul className="pending" aria-label="Pending notifications">
        {triggers.map(({ id, fireAt, title, body }) => (
          <li key={id} title={body}>
            <time>{moment.tz(fireAt, clock.getTimeZone()).format('D MMM HH:mm')}</time>
            <span>{title}</span>
          </li>
        ))}
      </ul>
    </Section>
  );
}
