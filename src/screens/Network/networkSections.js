import { NewChargerRow, OccupancyRow, SiteSizeRow } from './ChargerRows';
import { PriceChangeRow, PriceRangeRow } from './PriceRows';

const RANKING_PENDING_TEXT = 'This ranking appears once there is enough live status.';

/** The Network tab's sections in order, keyed by their field in the /network response. */
export const NETWORK_SECTIONS = {
  newChargers: {
    title: 'New chargers',
    description: 'First seen in the last 30 days',
    emptyIcon: 'map-marker-plus-outline',
    emptyText: 'No new chargers in the last 30 days.',
    Row: NewChargerRow,
  },
  priceChanges: {
    title: 'Price changes',
    description: 'The latest per charger, in the last 30 days',
    emptyIcon: 'tag-outline',
    emptyText: 'No price changes in the last 30 days.',
    Row: PriceChangeRow,
  },
  fluctuatingPrices: {
    title: 'Rates that vary',
    description: 'These go back and forth, so they send no alerts',
    emptyIcon: 'swap-vertical',
    emptyText: 'No rate is going back and forth.',
    Row: PriceRangeRow,
  },
  busiest: {
    title: 'Busiest this week',
    description: 'Average share of connectors in use over 7 days',
    emptyIcon: 'trending-up',
    emptyText: RANKING_PENDING_TEXT,
    Row: OccupancyRow,
  },
  quietest: {
    title: 'Quietest this week',
    description: 'Sites in use, with at least 4 working connectors',
    emptyIcon: 'trending-down',
    emptyText: RANKING_PENDING_TEXT,
    Row: OccupancyRow,
  },
  biggestSites: {
    title: 'Biggest sites',
    description: 'By number of connectors',
    emptyIcon: 'ev-station',
    emptyText: 'No sites are listed yet.',
    Row: SiteSizeRow,
  },
};
