const SORT_KEY_DIGIT_COUNT = 8;

/** Lower case, with curly apostrophes made straight. */
export const normalizeText = text => text.toLowerCase().replace(/[‘’`]/g, "'");

export const splitIntoWords = text =>
  normalizeText(text)
    .split(/[\s,]+/)
    .filter(Boolean);

// An indexed loop, because this runs for every field of every charger on each keystroke.
export function includesAllWords(normalizedText, words) {
  for (let index = 0; index < words.length; index++) {
    if (!normalizedText.includes(words[index])) {
      return false;
    }
  }
  return true;
}

// Zero-padded keys, because Intl.Collator on Android crosses into Java for every comparison.
const getNaturalSortKey = text =>
  text.toLowerCase().replace(/\d+/g, digits => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));

/** Returns a copy of `items` in natural order: "Blk 2" before "Blk 10". */
export function sortNaturally(items, getText = item => item) {
  return items
    .map(item => ({ item, key: getNaturalSortKey(getText(item)) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(entry => entry.item);
}
