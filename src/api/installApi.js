import { getErrorCode } from './errors';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['DeviceRegistration']} registration
 * @returns {Promise<Schemas['DeviceSession']>}
 */
export const registerDevice = async (httpClient, registration) =>
  (await httpClient.post('/devices', registration)).data;

/** The routes that need the install's token. It is set per request, so public reads never carry it. */
export function createInstallApi(httpClient, session) {
  async function sendWithToken(config) {
    const headers = { Authorization: `Bearer ${await session.getAccessToken()}` };
    return (await httpClient.request({ ...config, headers })).data;
  }

  // The server decides when a token has expired, because the phone's clock may be wrong.
  const sendRequest = (method, url, data) =>
    sendWithToken({ method, url, data }).catch(error => {
      if (getErrorCode(error) !== 'unauthorized') {
        throw error;
      }
      session.discardAccessToken();
      return sendWithToken({ method, url, data });
    });

  return {
    deleteDevice: () => sendRequest('delete', '/devices/me'),
    /** @returns {Promise<Schemas['SubscriptionList']>} */
    listSubscriptions: () => sendRequest('get', '/subscriptions'),
    /** @returns {Promise<Schemas['Subscription']>} */
    putSubscription: ({ chargerId, kind, current, expiresAt }) =>
      sendRequest('put', '/subscriptions', {
        chargerId,
        kind,
        current: current ?? undefined,
        expiresAt,
      }),
    cancelSubscription: id => sendRequest('delete', `/subscriptions/${id}`),
    /** @returns {Promise<Schemas['NotificationList']>} */
    listNotifications: () => sendRequest('get', '/notifications'),
    acknowledgeNotification: id => sendRequest('delete', `/notifications/${id}`),
    /** @returns {Promise<Schemas['DigestPreferences']>} */
    getDigestPreferences: () => sendRequest('get', '/digest'),
    /**
     * @param {Schemas['DigestRequest']} request
     * @returns {Promise<Schemas['DigestPreferences']>}
     */
    putDigestPreferences: request => sendRequest('put', '/digest', request),
  };
}
