import { sortByDistance } from './distance';
import { normalizeText } from './text';

// In this file `current` is 'AC', 'DC', or null for all connectors.

/** `total` excludes connectors that are not reporting. */
export function getCounts({ free, total, dcFree, dcTotal }, current) {
  if (current === 'DC') {
    return { free: dcFree, total: dcTotal };
  }
  if (current === 'AC') {
    return { free: free - dcFree, total: total - dcTotal };
  }
  return { free, total };
}

export const getFreeCount = (charger, current) => getCounts(charger.liveStatus, current).free;

/** Returns 'free', 'full' or 'unknown', which are also the names of their theme tones. */
export function getAvailability({ free, total }) {
  if (total === 0) {
    return 'unknown';
  }
  return free > 0 ? 'free' : 'full';
}

export const countChargersWithFreeConnector = (chargers, current) =>
  chargers.filter(charger => getFreeCount(charger, current) > 0).length;

export const hasBothCurrents = charger =>
  charger.hasDC && charger.connectors.some(connector => connector.current === 'AC');

/** A choice of current applies only to a charger that has both. */
export const getSelectableCurrent = (charger, current) =>
  hasBothCurrents(charger) ? current : null;

export const filterByCurrent = (items, current) =>
  current ? items.filter(item => item.current === current) : items;

/** Returns the lowest rate as `{ current, price }`, or null if none is published. */
export function getLowestRate({ minAcPrice, minDcPrice }, current) {
  const rates = [
    { current: 'AC', price: minAcPrice },
    { current: 'DC', price: minDcPrice },
  ].filter(rate => rate.price !== null);
  return (
    filterByCurrent(rates, current).sort((first, second) => first.price - second.price)[0] ?? null
  );
}

/** Returns 0 if the charger lists no connector of `current`. */
export const getMaxPowerKw = (charger, current) =>
  Math.max(0, ...filterByCurrent(charger.connectors, current).map(connector => connector.powerKw));

export const getStreetAddress = ({ address }) => address.replace(/, Singapore \d{6}$/, '');

export const isNamedAfterAddress = charger =>
  normalizeText(charger.name).includes(normalizeText(getStreetAddress(charger)));

/** The other chargers with a free connector of `current`, nearest to `charger` first. */
export function findFreeAlternatives(chargers, charger, current) {
  const alternatives = chargers.filter(
    other => other.id !== charger.id && getFreeCount(other, current) > 0,
  );
  return sortByDistance(alternatives, charger);
}

/** Returns `{ charger, takenAt }` from the newer of the list and the detail; each may be undefined. */
export function getNewestCharger(chargerId, list, detail) {
  const listEntry = list?.chargers.find(charger => charger.id === chargerId);
  if (listEntry && (!detail || Date.parse(list.takenAt) > Date.parse(detail.takenAt))) {
    return { charger: listEntry, takenAt: list.takenAt };
  }
  return { charger: detail, takenAt: detail?.takenAt };
}
