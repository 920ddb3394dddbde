import { groupBy } from './array';
import { getFreeCount } from './charger';
import { sortByDistance } from './distance';
import { includesAllWords, normalizeText, splitIntoWords } from './text';

const FIELD_SEPARATOR = '\n';

export function getSearchText({ name, aliases = [], address, district, region, operator }) {
  return normalizeText(
    [name, ...aliases, address, district, region, operator].join(FIELD_SEPARATOR),
  );
}

// The words must share one field: "Jurong West" is not Jurong East in the West region.
// The first test rejects most chargers without splitting their text.
const matchesWords = ({ searchText }, words) =>
  includesAllWords(searchText, words) &&
  (words.length < 2 ||
    searchText.split(FIELD_SEPARATOR).some(field => includesAllWords(field, words)));

const matchesSelection = (selectedValues, value) =>
  selectedValues.length === 0 || selectedValues.includes(value);

export function filterChargers(chargers, { searchQuery, isDcOnly, regions, districts, operators }) {
  const words = splitIntoWords(searchQuery);
  return chargers.filter(
    charger =>
      (!isDcOnly || charger.hasDC) &&
      matchesSelection(regions, charger.region) &&
      matchesSelection(districts, charger.district) &&
      matchesSelection(operators, charger.operator) &&
      matchesWords(charger, words),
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
