import { createControlClient } from '../../../dev/controlClient.mjs';

/** The `server` fixture: the control routes, reads of the public API, and the process. */
export function createServerDriver(backend) {
  const control = createControlClient(backend.controlUrl);
  let hasOverrides = false;

  function trackOverride(sendOverride) {
    return (...parameters) => {
      hasOverrides = true;
      return sendOverride(...parameters);
    };
  }

  async function getJson(path, headers) {
    const response = await fetch(backend.apiUrl + path, { headers });
    if (!response.ok) {
      throw new Error(`GET ${path} responded ${response.status}: ${await response.text()}`);
    }
    return response.json();
  }

  return {
    ...control,
    setFreeCount: trackOverride(control.setFreeCount),
    setRate: trackOverride(control.setRate),
    getJson,
    listChargers: async () => (await getJson('/chargers')).chargers,
    stop: backend.stopGoServer,
    start: backend.startGoServer,
    async restart() {
      await backend.stopGoServer();
      await backend.startGoServer();
    },
    async reset() {
      await backend.startGoServer();
      await control.setApiFault('none');
      await control.setPushRefusal(false);
      if (hasOverrides) {
        await control.clearOverrides();
        await control.poll();
      }
    },
  };
}
