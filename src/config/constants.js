export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Live status older than this is stale. */
export const MAX_STATUS_AGE_MS = 15 * MINUTE_MS;

export const REGIONS = ['Central', 'East', 'North', 'North-East', 'West'];

/** The choices of a current switch. Null selects all connectors. */
export const CURRENT_OPTIONS = [
  { value: null, label: 'All' },
  { value: 'AC', label: 'AC' },
  { value: 'DC', label: 'DC' },
];
