import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '../../src/config/constants';
import { getCounts } from '../../src/utils/charger';

const createError = (status, code) => [status, { code, message: code }];
const getTimestamp = (offsetMs = 0) => new Date(Date.now() + offsetMs).toISOString();
const getLastSegment = url => url.split('/').pop();

const createInstall = registration => ({
  ...registration,
  subscriptions: [],
  notifications: [],
  digest: { enabled: false, topics: ['newChargers', 'priceChanges'], isEmailConfirmed: false },
});

/**
 * Adds the routes of docs/alerts.md to a fake server, for one install at a time. Tests assign the
 * result's fields: a null `install` is one that the server has lost, and a null `accessToken` has expired.
 */
export function addAlertRoutes(server) {
  const alerts = {
    install: null,
    accessToken: null,
    maxSubscriptionCount: 200,
    listActive: () => alerts.install.subscriptions.filter(({ state }) => state === 'active'),
    endSubscription: (subscription, state) =>
      Object.assign(subscription, { state, endedAt: getTimestamp() }),
    /** Puts a notification in the outbox, and returns it. */
    addNotification(fields) {
      const notification = { id: randomUUID(), kind: 'notifyFree', title: 'Funan', ...fields };
      alerts.install.notifications.push(notification);
      return notification;
    },
    /** Fires the first active subscription, and returns its notification. */
    fireRequest() {
      const { chargerId } = alerts.endSubscription(alerts.listActive()[0], 'fired');
      return alerts.addNotification({ chargerId, body: 'A stall came free at 14:35.' });
    },
  };

  function addInstallRoute(method, path, reply) {
    server.addRoute(method, path, ({ url, data, headers }) =>
      alerts.install && headers.Authorization === `Bearer ${alerts.accessToken}`
        ? reply(alerts.install, data ? JSON.parse(data) : getLastSegment(url))
        : createError(401, 'unauthorized'),
    );
  }

  server.addRoute('Post', '/devices', ({ data }) => {
    const registration = JSON.parse(data);
    const isNewInstall = alerts.install?.installId !== registration.installId;
    if (!isNewInstall && alerts.install.secret !== registration.secret) {
      return createError(403, 'invalid_secret');
    }
    alerts.install = isNewInstall ? createInstall(registration) : alerts.install;
    alerts.accessToken = randomUUID();
    return [200, { accessToken: alerts.accessToken, isNewInstall }];
  });
  addInstallRoute('Delete', '/devices/me', () => {
    alerts.install = null;
    return [204];
  });
  addInstallRoute('Get', '/subscriptions', ({ subscriptions }) => [200, { subscriptions }]);
  addInstallRoute('Put', '/subscriptions', ({ subscriptions }, request) => {
    const { chargerId, kind, current, expiresAt = getTimestamp(12 * HOUR_MS) } = request;
    const charger = server.chargers.find(({ id }) => id === chargerId);
    if (!charger) {
      return createError(404, 'not_found');
    }
    if (kind === 'notifyFree' && getCounts(charger.liveStatus, current).free > 0) {
      return createError(409, 'already_free');
    }
    const active = alerts
      .listActive()
      .find(other => other.chargerId === chargerId && other.kind === kind);
    if (active) {
      return [200, Object.assign(active, { current })];
    }
    if (alerts.listActive().length >= alerts.maxSubscriptionCount) {
      return createError(409, 'subscription_limit');
    }
    subscriptions.unshift({
      id: randomUUID(),
      chargerId,
      chargerName: charger.name,
      kind,
      current,
      state: 'active',
      createdAt: getTimestamp(),
      expiresAt: kind === 'notifyFree' ? expiresAt : undefined,
    });
    return [200, subscriptions[0]];
  });
  addInstallRoute('Delete', /^\/subscriptions\//, ({ subscriptions }, id) => {
    const subscription = subscriptions.find(other => other.id === id);
    alerts.endSubscription(subscription, 'cancelled');
    return [204];
  });
  addInstallRoute('Get', '/notifications', ({ notifications }) => [200, { notifications }]);
  addInstallRoute('Delete', /^\/notifications\//, (install, id) => {
    install.notifications = install.notifications.filter(other => other.id !== id);
    return [204];
  });
  addInstallRoute('Get', '/digest', ({ digest }) => [200, digest]);
  addInstallRoute('Put', '/digest', ({ digest }, request) => [200, Object.assign(digest, request)]);
  return alerts;
}
