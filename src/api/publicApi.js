/** @typedef {import('./schema').components['schemas']} Schemas */

const getChargerPath = chargerId => `/chargers/${encodeURIComponent(chargerId)}`;

/** The routes that need no token. `current` is 'AC', 'DC', or null for all connectors. */
export function createPublicApi(httpClient) {
  const getJson = async (path, params) => (await httpClient.get(path, { params })).data;

  return {
    /** @returns {Promise<Schemas['ChargerList']>} */
    listChargers: () => getJson('/chargers'),
    /** @returns {Promise<Schemas['LiveStatusList']>} */
    getLiveStatus: () => getJson('/live-status'),
    /** @returns {Promise<Schemas['ChargerDetail']>} */
    getCharger: chargerId => getJson(getChargerPath(chargerId)),
    /** @returns {Promise<Schemas['Patterns']>} */
    getPatterns: (chargerId, current) =>
      getJson(`${getChargerPath(chargerId)}/patterns`, { current }),
    /** @returns {Promise<Schemas['Forecast']>} */
    getForecast: (chargerId, current) =>
      getJson(`${getChargerPath(chargerId)}/forecast`, { current }),
    /** @returns {Promise<Schemas['Network']>} */
    getNetwork: () => getJson('/network'),
    /** @returns {Promise<Schemas['Features']>} */
    getFeatures: () => getJson('/features'),
  };
}
