import { groupBy } from './array';
import { getFreeCount } from './charger';
import { sortByDistance } from './distance';
import { includesAllWords, normalizeText, splitIntoWords } from './text';

export const getSearchFields = ({ name, aliases = [], address, district, region, operator }) =>
  [name, ...aliases, address, district, region, operator].map(normalizeText);

const matchesSelection = (selectedValues, value) =>
  selectedValues.length === 0 || selectedValues.includes(value);

export function filterChargers(chargers, { searchQuery, isDcOnly, regions, districts, operators }) {
  const words = splitIntoWords(searchQuery);
  // The words must share one field: "Jurong West" is not Jurong East in the West region.
  const matchesWords = field => includesAllWords(field, words);
  return chargers.filter(
    charger =>
      (!isDcOnly || charger.hasDC) &&
      matchesSelection(regions, charger.region) &&
      matchesSelection(districts, charger.district) &&
      matchesSelection(operators, charger.operator) &&
      (words.length === 0 || charger.searchFields.some(matchesWords)),
  );
}

/** `chargers` must be in name order, which then breaks every tie. `origin` may be null. */
export function sortChargers(chargers, { sortMode, origin, current }) {
  if (sortMode === 'name') {
    return chargers;
  }
  const nearestFirst = origin ? sortByDistance(chargers, origin) : chargers;
  if (sortMode === 'nearMe') {
    return nearestFirst;
  }
  const free = [];
  const notFree = [];
  for (const charger of nearestFirst) {
    (getFreeCount(charger, current) > 0 ? free : notFree).push(charger);
  }
  return free.concat(notFree);
}

/** The distinct values of one charger field, the most frequent first. */
export function listFieldValues(chargers, fieldName) {
  return groupBy(chargers, charger => charger[fieldName])
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([value]) => value);
}
