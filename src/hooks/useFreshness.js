import { formatTimestamp, isStatusStale } from '../utils/time';
import { useNow } from './useNow';

/**
 * Describes the age of a snapshot, which may be undefined while it loads.
 * `time` is its time for display. `staleTime` is the same text once it is stale, and null before.
 */
export function useFreshness(takenAt) {
  const now = useNow();
  const time = takenAt ? formatTimestamp(takenAt, now) : null;
  return { time, staleTime: takenAt && isStatusStale(takenAt, now) ? time : null };
}
