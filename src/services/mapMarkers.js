import { getAvailability, getCounts } from '../utils/charger';
import { formatQuantity } from '../utils/format';

function describePin(members, { current, staleTime, selectedId }) {
  const counts = { free: 0, total: 0 };
  for (const member of members) {
    const { free, total } = getCounts(member.liveStatus, current);
    counts.free += free;
    counts.total += total;
  }
  const hasDC = members.some(member => member.hasDC);
  const label = [
    members.length > 1 ? `${members.length} chargers at ${members[0].name}` : members[0].name,
    counts.total > 0 ? `${counts.free} free` : 'no live status',
    hasDC && 'DC',
    staleTime && `stale since ${staleTime}`,
  ];
  return {
    label: label.filter(Boolean).join(', '),
    appearance: {
      kind: 'pin',
      availability: getAvailability(counts),
      freeCount: counts.free,
      chargerCount: members.length,
      hasDC,
      isStale: Boolean(staleTime),
      isSelected: members.some(member => member.id === selectedId),
    },
  };
}

function describeCluster(members, { current, staleTime }) {
  const chargerCounts = { free: 0, full: 0, unknown: 0 };
  for (const member of members) {
    const counts = getCounts(member.liveStatus, current);
    chargerCounts[staleTime ? 'unknown' : getAvailability(counts)] += 1;
  }
  const status = staleTime ? `stale since ${staleTime}` : `${chargerCounts.free} with a free stall`;
  return {
    label: `Cluster of ${formatQuantity(members.length, 'charger')}, ${status}`,
    appearance: {
      kind: 'cluster',
      chargerCount: members.length,
      freeChargerCount: chargerCounts.free,
      fullChargerCount: chargerCounts.full,
    },
  };
}

/**
 * Turns the groups of a cluster index into markers with live status. `appearance` holds the props
 * of MarkerGraphic. Two markers with the same `key` look the same and hold the same chargers.
 */
export function createMarkers(groups, chargers, options) {
  return groups.map(({ lat, lng, indexes, expansionZoom }) => {
    const members = indexes.map(index => chargers[index]);
    const isPin = expansionZoom === null;
    const { label, appearance } = (isPin ? describePin : describeCluster)(members, options);
    const key = [
      members[0].id,
      lat,
      lng,
      expansionZoom,
      label,
      ...Object.values(appearance),
    ].join();
    const chargerIds = isPin ? members.map(member => member.id) : null;
    return { key, lat, lng, label, appearance, expansionZoom, chargerIds };
  });
}
