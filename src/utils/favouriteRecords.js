/**
 * A record is a favourite, or the tombstone of one: `{ chargerId, isStarred, updatedAt }`. A
 * favourite also has `name`, `lat`, `lng`, `addedAt`, `current`, `alertLastFree`, `alertPrice` and
 * `alertArrival`. Times are milliseconds.
 */

// The keys are sorted so that two devices order the same pair of records in the same way.
const serializeRecord = record => JSON.stringify(record, Object.keys(record).sort());

function supersedes(record, other) {
  if (record.updatedAt !== other.updatedAt) {
    return record.updatedAt > other.updatedAt;
  }
  return serializeRecord(record) > serializeRecord(other);
}

/** The `records` that are missing from `recordsById`, or that win over their entry in it. */
export const findSupersedingRecords = (recordsById, records) =>
  records.filter(record => {
    const existing = recordsById[record.chargerId];
    return !existing || supersedes(record, existing);
  });

export const indexRecords = records =>
  Object.fromEntries(records.map(record => [record.chargerId, record]));

/** Per charger, the last write wins. Returns `recordsById` itself if nothing changes. */
export function mergeRecords(recordsById, records) {
  const winners = findSupersedingRecords(recordsById, records);
  return winners.length > 0 ? { ...recordsById, ...indexRecords(winners) } : recordsById;
}

export function isValidRecord(record) {
  if (typeof record?.chargerId !== 'string' || !Number.isFinite(record.updatedAt)) {
    return false;
  }
  const hasFavouriteFields =
    typeof record.name === 'string' &&
    [record.lat, record.lng, record.addedAt].every(Number.isFinite);
  return record.isStarred === false || (record.isStarred === true && hasFavouriteFields);
}
