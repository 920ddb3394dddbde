import { v4 as createUuid } from 'uuid';
import { getErrorCode } from '../api/errors';
import { registerDevice } from '../api/installApi';
import { createEmitter } from '../utils/emitter';
import { parseStoredJson } from '../utils/json';

const REFUSAL_CODES = ['invalid_secret', 'push_token_in_use'];

/**
 * The install's identity and access token, and the PushService whose token it registers. Nothing
 * is stored or sent before the first `getAccessToken()`.
 */
export function createInstallSession({ adapters, httpClient }) {
  const { apiUrl, secureStorage, deviceInfo, createPushService } = adapters;
  const newInstalls = createEmitter();
  const pushService = createPushService({ apiUrl, getAccessToken, discardAccessToken });
  let pushToken = null;
  let accessToken = null;
  let pendingRegistration = null;

  pushService.onToken(token => {
    pushToken = token;
    discardAccessToken();
  });

  const readIdentity = async () => parseStoredJson(await secureStorage.read());

  async function createIdentity() {
    const identity = { installId: createUuid(), secret: createUuid() };
    await secureStorage.write(JSON.stringify(identity));
    return identity;
  }

  async function registerIdentity(identity) {
    await pushService.register();
    return registerDevice(httpClient, { ...identity, ...deviceInfo, pushToken });
  }

  async function registerInstall() {
    const identity = (await readIdentity()) ?? (await createIdentity());
    const deviceSession = await registerIdentity(identity).catch(async error => {
      const errorCode = getErrorCode(error);
      if (!REFUSAL_CODES.includes(errorCode)) {
        throw error;
      }
      await pushService.unregister();
      return registerIdentity(errorCode === 'invalid_secret' ? await createIdentity() : identity);
    });
    accessToken = deviceSession.accessToken;
    if (deviceSession.isNewInstall) {
      await newInstalls.emit();
    }
    return deviceSession.accessToken;
  }

  /** Registers if there is no token. Concurrent callers share one registration. */
  async function getAccessToken() {
    if (accessToken) {
      return accessToken;
    }
    pendingRegistration ??= registerInstall().finally(() => {
      pendingRegistration = null;
    });
    return pendingRegistration;
  }

  function discardAccessToken() {
    accessToken = null;
  }

  return {
    pushService,
    getAccessToken,
    discardAccessToken,
    /** Reports a registration that the server did not know, so that it has no subscriptions. */
    onNewInstall: newInstalls.subscribe,
    hasIdentity: async () => Boolean(await readIdentity()),
    async deleteIdentity() {
      discardAccessToken();
      await pushService.unregister();
      await secureStorage.clear();
    },
  };
}
