// Rates have four decimals. Rounding their integer form avoids toFixed's binary error at a half.
export const formatPrice = price =>
  `$${(Math.round(Math.round(price * 10_000) / 10) / 1000).toFixed(3)}`;

export const formatCount = count => count.toLocaleString('en-SG');

/** "1 stall", "2,800 chargers". */
export const formatQuantity = (count, noun) =>
  `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;

export function formatDistance(meters) {
  const roundedMeters = Math.round(meters / 10) * 10;
  if (roundedMeters < 1000) {
    return `${roundedMeters} m`;
  }
  const kilometers = meters / 1000;
  return `${kilometers < 10 ? kilometers.toFixed(1) : formatCount(Math.round(kilometers))} km`;
}

/** "2 of 3 have a free stall". */
export const formatFreeChargerCount = (freeCount, chargerCount) =>
  `${formatCount(freeCount)} of ${formatCount(chargerCount)} ${freeCount === 1 ? 'has' : 'have'} a free stall`;

/** Joins the non-empty parts with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

export const formatPriceRange = ({ minPrice, maxPrice }) =>
  `${formatPrice(minPrice)}–${formatPrice(maxPrice)}`;

/** In steps of 5, and never 0 or 100, because the model is never certain. */
export const roundProbabilityPct = probability =>
  Math.min(Math.max(Math.round(probability * 20) * 5, 5), 95);
