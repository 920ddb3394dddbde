import { filterByCurrent, getCounts, getNewestCharger } from '../utils/charger';
import { getChargerUrl } from '../utils/links';
import { sortNaturally } from '../utils/text';
import { formatClockTime, isStatusStale } from '../utils/time';

const MAX_POSITION_COUNT = 3;

function describeCounts({ charger, takenAt }, current, now) {
  if (!charger || isStatusStale(takenAt, now)) {
    return null;
  }
  const { free, total } = getCounts(charger.liveStatus, current);
  const counts = [`${free} of ${total}`, current, 'free'].filter(Boolean).join(' ');
  return total > 0 ? `${counts} at ${formatClockTime(takenAt)}.` : null;
}

function describePositions(detail, current) {
  const connectors = filterByCurrent(detail?.connectors ?? [], current);
  const positions = sortNaturally([...new Set(connectors.map(({ position }) => position))]).filter(
    Boolean,
  );
  if (positions.length === 0) {
    return null;
  }
  const hiddenCount = positions.length - MAX_POSITION_COUNT;
  const shownPositions = positions.slice(0, MAX_POSITION_COUNT).join('; ');
  return hiddenCount > 0 ? `${shownPositions} and ${hiddenCount} more.` : `${shownPositions}.`;
}

/** Builds the notification from the cached `list` and `detail`, either of which may be undefined. */
export function createArrivalNotification({ favourite, list, detail, now }) {
  const { chargerId, current } = favourite;
  const newest = getNewestCharger(chargerId, list, detail);
  const sentences = [describePositions(detail, current), describeCounts(newest, current, now)];
  return {
    id: `arrival-${chargerId}`,
    title: `You're near ${newest.charger?.name ?? favourite.name}`,
    body: sentences.filter(Boolean).join(' ') || 'Tap to see its stalls.',
    url: getChargerUrl(chargerId),
  };
}
