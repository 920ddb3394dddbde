import { createSlice } from '@reduxjs/toolkit';
import { toggleValue } from '../utils/array';

const EMPTY_FILTERS = { isDcOnly: false, regions: [], districts: [], operators: [] };

/** The search and filters that the list and the map share, and the list's sort mode. */
export const filtersSlice = createSlice({
  name: 'filters',
  initialState: { searchQuery: '', sortMode: 'name', ...EMPTY_FILTERS },
  reducers: {
    setSearchQuery(state, { payload }) {
      state.searchQuery = payload;
    },
    /** The payload is 'name', 'nearMe' or 'freeNow'. */
    setSortMode(state, { payload }) {
      state.sortMode = payload;
    },
    toggleDcOnly(state) {
      state.isDcOnly = !state.isDcOnly;
    },
    /** `filterName` is 'regions', 'districts' or 'operators'. */
    toggleFilterValue(state, { payload: { filterName, value } }) {
      state[filterName] = toggleValue(state[filterName], value);
    },
    clearFilters: state => ({ ...state, ...EMPTY_FILTERS }),
    clearSearchAndFilters: state => ({ ...state, ...EMPTY_FILTERS, searchQuery: '' }),
  },
  selectors: {
    selectFilters: state => state,
    selectFilterCurrent: state => (state.isDcOnly ? 'DC' : null),
    selectActiveFilterCount: ({ isDcOnly, regions, districts, operators }) =>
      Number(isDcOnly) + regions.length + districts.length + operators.length,
  },
});

export const {
  setSearchQuery,
  setSortMode,
  toggleDcOnly,
  toggleFilterValue,
  clearFilters,
  clearSearchAndFilters,
} = filtersSlice.actions;
export const { selectFilters, selectFilterCurrent, selectActiveFilterCount } =
  filtersSlice.selectors;
