/** Returns `values` without `value` if it is present, and with it otherwise. */
export const toggleValue = (values, value) =>
  values.includes(value) ? values.filter(other => other !== value) : [...values, value];

/** Returns `[key, items]` pairs in order of first appearance. Node 20 has no Map.groupBy. */
export function groupBy(items, getKey) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!itemsByKey.has(key)) {
      itemsByKey.set(key, []);
    }
    itemsByKey.get(key).push(item);
  }
  return [...itemsByKey];
}
