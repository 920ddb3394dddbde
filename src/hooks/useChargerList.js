import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectFilters } from '../store/filtersSlice';
import { filterChargers } from '../utils/chargerSearch';
import { useRuntime } from './useRuntime';

const NO_CHARGERS = [];

/** Every listed charger, in name order. `query.data` is undefined until there is a list. */
export function useChargerList() {
  const { queries } = useRuntime();
  const query = useQuery(queries.chargerList());
  return { query, chargers: query.data?.chargers ?? NO_CHARGERS, takenAt: query.data?.takenAt };
}

/** As useChargerList, narrowed by the shared search and filters. */
export function useFilteredChargerList() {
  const list = useChargerList();
  const filters = useSelector(selectFilters);
  const chargers = useMemo(() => filterChargers(list.chargers, filters), [list.chargers, filters]);
  return { ...list, chargers };
}
