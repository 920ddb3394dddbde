import { DAY_MS } from '../config/constants';

// The server lists an ended subscription for as long.
const ENDED_RETENTION_MS = DAY_MS;

function mergeRequest(local, listed) {
  if (local.state === 'active') {
    // The server cancels a subscription by itself only when its push is refused.
    return listed.state === 'cancelled' ? { ...listed, state: 'refused' } : listed;
  }
  // A request can fire before its expiry and be synced only afterwards.
  return local.state === 'expired' && listed.state === 'fired' ? listed : local;
}

/**
 * Merges the phone's Notify me requests with the server's, newest first. A request that only the
 * phone has stays while it is active, so that it can be restored, and for a day after it ended.
 */
export function mergeRequestRecords(localRequests, serverRequests, now) {
  const listedRequests = serverRequests.map(request => {
    const local = localRequests.find(({ id }) => id === request.id);
    return local ? mergeRequest(local, request) : request;
  });
  const unlistedRequests = localRequests
    .filter(local => !serverRequests.some(({ id }) => id === local.id))
    .filter(
      ({ state, endedAt }) => state === 'active' || now - Date.parse(endedAt) < ENDED_RETENTION_MS,
    );
  return [...listedRequests, ...unlistedRequests].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
