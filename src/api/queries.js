import { QueryClient } from '@tanstack/react-query';
import { HOUR_MS, MINUTE_MS } from '../config/constants';
import { fetchChargerList } from '../services/chargerList';

/** The key prefix of the queries whose data changes with each snapshot. */
export const LIVE_QUERY_KEY = ['live'];

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // A failure shows at once as a retry row or the offline banner; it is not retried or paused.
      queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
}

/** The options of each public query. A persisted query's `initialData()` reads its stored response. */
export function createQueries(publicApi, responseCache) {
  function definePersistedQuery(queryKey, staleTime, fetchData) {
    return {
      queryKey,
      staleTime,
      async queryFn({ client }) {
        const data = await fetchData(client.getQueryData(queryKey));
        responseCache.write(queryKey, data);
        return data;
      },
      initialData: () => responseCache.read(queryKey),
      initialDataUpdatedAt: () => responseCache.readUpdatedAt(queryKey),
    };
  }

  return {
    chargerList: () =>
      definePersistedQuery([...LIVE_QUERY_KEY, 'chargers'], MINUTE_MS, previousList =>
        fetchChargerList(publicApi, previousList),
      ),
    chargerDetail: chargerId =>
      definePersistedQuery([...LIVE_QUERY_KEY, 'charger', chargerId], MINUTE_MS, () =>
        publicApi.getCharger(chargerId),
      ),
    forecast: (chargerId, current) => ({
      queryKey: [...LIVE_QUERY_KEY, 'forecast', chargerId, current],
      staleTime: MINUTE_MS,
      queryFn: () => publicApi.getForecast(chargerId, current),
    }),
    patterns: (chargerId, current) =>
      definePersistedQuery(['patterns', chargerId, current], HOUR_MS, () =>
        publicApi.getPatterns(chargerId, current),
      ),
    network: () =>
      definePersistedQuery([...LIVE_QUERY_KEY, 'network'], MINUTE_MS, publicApi.getNetwork),
    features: () => definePersistedQuery(['features'], HOUR_MS, publicApi.getFeatures),
  };
}
