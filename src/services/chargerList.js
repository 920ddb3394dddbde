import { HOUR_MS } from '../config/constants';
import { getSearchFields } from '../utils/chargerSearch';
import { sortNaturally } from '../utils/text';

const MAX_LIST_AGE_MS = HOUR_MS;

/**
 * Sorts and indexes a /chargers response once, so that a keystroke does neither.
 * `listFetchedAt` changes only here: it identifies the set of chargers and their fixed fields.
 */
export function prepareChargerList({ takenAt, chargers }) {
  return {
    takenAt,
    listFetchedAt: Date.now(),
    chargers: sortNaturally(chargers, charger => charger.name).map(charger => ({
      // Before the spread: a field added after it gives each object its own shape in V8.
      searchFields: getSearchFields(charger),
      ...charger,
    })),
  };
}

/** Returns `list` with a /live-status response applied, or null if their sets of ids differ. */
export function applyLiveStatus(list, { takenAt, chargers: statuses }) {
  const statusesById = new Map(statuses.map(status => [status.id, status]));
  const hasSameIds =
    statusesById.size === list.chargers.length &&
    list.chargers.every(charger => statusesById.has(charger.id));
  if (!hasSameIds) {
    return null;
  }
  const chargers = list.chargers.map(charger => ({ ...charger, ...statusesById.get(charger.id) }));
  return { ...list, takenAt, chargers };
}

/** Refreshes `previousList` with the small /live-status response where that is enough. */
export async function fetchChargerList(publicApi, previousList) {
  if (previousList && Date.now() - previousList.listFetchedAt < MAX_LIST_AGE_MS) {
    const refreshedList = applyLiveStatus(previousList, await publicApi.getLiveStatus());
    if (refreshedList) {
      return refreshedList;
    }
  }
  return prepareChargerList(await publicApi.listChargers());
}
