/** The icon of each kind of notification. */
export const ALERT_ICONS = {
  notifyFree: 'bell-ring-outline',
  lastFree: 'numeric-1-circle-outline',
  price: 'tag-outline',
  digest: 'calendar-week-outline',
};
