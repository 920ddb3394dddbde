import { SECOND_MS } from '../config/constants';
import { selectIsConnected, selectIsForeground } from '../store/deviceSlice';
import { mergeFavouriteRecords, selectRecordsById, setSyncStatus } from '../store/favouritesSlice';
import { observeState } from '../store/observeState';
import { findSupersedingRecords, indexRecords, isValidRecord } from '../utils/favouriteRecords';
import { parseStoredJson } from '../utils/json';
import { createSerialTask } from '../utils/serialTask';

const FORMAT_VERSION = 1;
const RETRY_DELAY_MS = 30 * SECOND_MS;

/**
 * Keeps the store's favourites and the cloud document merged. The cloud keeps only the last
 * document written, so a device writes again whenever it finds its own records missing.
 */
export function startFavouriteSync({ adapters: { favouriteStore }, store }) {
  let retryTimeoutId;

  async function mergeWithCloud() {
    const document = parseStoredJson(await favouriteStore.read());
    if (document?.version > FORMAT_VERSION) {
      return 'newerFormat';
    }
    const cloudRecords = Array.isArray(document?.records)
      ? document.records.filter(isValidRecord)
      : [];
    store.dispatch(mergeFavouriteRecords(cloudRecords));
    const records = Object.values(selectRecordsById(store.getState()));
    if (findSupersedingRecords(indexRecords(cloudRecords), records).length > 0) {
      await favouriteStore.write(JSON.stringify({ version: FORMAT_VERSION, records }));
    }
    return 'synced';
  }

  const requestSync = createSerialTask(async () => {
    clearTimeout(retryTimeoutId);
    const syncStatus = await mergeWithCloud().catch(() => 'unavailable');
    store.dispatch(setSyncStatus(syncStatus));
    if (syncStatus === 'unavailable') {
      retryTimeoutId = setTimeout(requestSync, RETRY_DELAY_MS);
    }
  });

  favouriteStore.onChange(requestSync);
  for (const selectValue of [selectRecordsById, selectIsForeground, selectIsConnected]) {
    observeState(store, selectValue, requestSync);
  }
  requestSync();
}
