/** Returns undefined for text that is missing or is not JSON. */
export function parseStoredJson(text) {
  try {
    return JSON.parse(text) ?? undefined;
  } catch {
    return undefined;
  }
}
