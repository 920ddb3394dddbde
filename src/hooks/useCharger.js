import { useQuery } from '@tanstack/react-query';
import { getNewestCharger } from '../utils/charger';
import { useChargerList } from './useChargerList';
import { useRuntime } from './useRuntime';

/**
 * Returns the detail query, and in `charger` and `takenAt` the newer of the detail and the list's
 * entry, so that a screen has a name and counts at once and when the detail cannot be loaded.
 */
export function useCharger(chargerId) {
  const { queries } = useRuntime();
  const query = useQuery(queries.chargerDetail(chargerId));
  const list = useChargerList().query.data;
  return { query, ...getNewestCharger(chargerId, list, query.data) };
}
