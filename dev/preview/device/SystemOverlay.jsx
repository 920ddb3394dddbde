import { useEffect, useState, useSyncExternalStore } from 'react';

import { createControlClient } from '../../controlClient.mjs';
import { DATA_SOURCE_LABELS } from '../dataSources';
import { PermissionFields } from '../PermissionFields';

const PROMPT_TITLES = {
  location: 'Allow Kosong to use your location?',
  backgroundLocation: 'Allow Kosong to use your location while it is closed?',
  notifications: 'Allow Kosong to send you notifications?',
};

function showModal(dialog) {
  dialog?.showModal();
}

function SystemDialog({ title, onCancel, children }) {
  return (
    <dialog ref={showModal} className="system-dialog" aria-label={title} onCancel={onCancel}>
      <h2>{title}</h2>
      {children}
    </dialog>
  );
}

function DataSourceBadge() {
  const [dataSource, setDataSource] = useState();
  useEffect(() => {
    createControlClient('/control')
      .getState()
      .then(
        state => setDataSource(state.dataSource),
        () => setDataSource('unavailable'),
      );
  }, []);
  return <div className="data-source-badge">{DATA_SOURCE_LABELS[dataSource]}</div>;
}

/** What the operating system draws over the app. */
export function SystemOverlay({ simulator }) {
  const { prompts, permissions, notifications, isSystemSettingsOpen } = useSyncExternalStore(
    simulator.subscribe,
    simulator.getState,
  );
  const [hiddenNotifications, setHiddenNotifications] = useState([]);
  const [prompt] = prompts;
  const banner = notifications.find(notification => !hiddenNotifications.includes(notification));

  return (
    <div id="system-overlay">
      <DataSourceBadge />
      <div className="home-indicator" />
      {banner && (
        <button
          key={banner.id}
          className="notification-banner"
          onClick={() => simulator.pressNotification(banner)}
          onAnimationEnd={() => setHiddenNotifications([...hiddenNotifications, banner])}
        >
          <small>Kosong · now</small>
          <strong>{banner.title}</strong>
          {banner.body}
        </button>
      )}
      {prompt && (
        <SystemDialog
          key={prompt.name}
          title={PROMPT_TITLES[prompt.name]}
          onCancel={() => simulator.answerPrompt('denied')}
        >
          <footer>
            <button onClick={() => simulator.answerPrompt('blocked')}>Don’t allow</button>
            <button onClick={() => simulator.answerPrompt('granted')}>Allow</button>
          </footer>
        </SystemDialog>
      )}
      {isSystemSettingsOpen && (
        <SystemDialog title="System settings" onCancel={simulator.closeSystemSettings}>
          <PermissionFields permissions={permissions} onChange={simulator.setPermission} />
          <footer>
            <button onClick={simulator.closeSystemSettings}>Back to Kosong</button>
          </footer>
        </SystemDialog>
      )}
    </div>
  );
}
