import { useSyncExternalStore } from 'react';

import { Section } from './Section';

export function NotificationSection({ simulator }) {
  const { notifications } = useSyncExternalStore(simulator.subscribe, simulator.getState);
  return (
    <Section title="Notifications">
      {notifications.length === 0 && <p>The phone’s notifications stay here until pressed.</p>}
      {notifications.map(notification => (
        <button
          key={notification.id}
          className="notification"
          onClick={() => simulator.pressNotification(notification)}
        >
          <strong>{notification.title}</strong>
          {notification.body}
        </button>
      ))}
    </Section>
  );
}
