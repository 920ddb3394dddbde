import { Platform } from 'react-native';

export const APP_URL_PREFIX = 'kosong://';

export const getChargerUrl = chargerId =>
  `${APP_URL_PREFIX}chargers/${encodeURIComponent(chargerId)}`;

/** A link that any phone or browser opens. */
export const getWebMapUrl = ({ lat, lng }) =>
  `https://www.google.com/maps/search/?api=1&query=${lat},${lng}`;

/** The link that the system's map app handles. */
export function getSystemMapUrl({ lat, lng, name }) {
  // encodeURIComponent keeps parentheses, which delimit the label of a geo: link.
  const label = encodeURIComponent(name).replace(/\(/g, '%28').replace(/\)/g, '%29');
  return Platform.OS === 'android'
    ? `geo:${lat},${lng}?q=${lat},${lng}(${label})`
    : `https://maps.apple.com/?ll=${lat},${lng}&q=${label}`;
}
