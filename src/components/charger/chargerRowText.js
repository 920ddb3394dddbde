import {
  getCounts,
  getLowestRate,
  getMaxPowerKw,
  getStreetAddress,
  hasBothCurrents,
  isNamedAfterAddress,
} from '../../utils/charger';
import { getDistanceMeters } from '../../utils/distance';
import { formatDistance, formatPrice, joinDetails } from '../../utils/format';

const describeCounts = ({ free, total }) =>
  total === 0 ? 'no live status' : `${free} of ${total} free`;

function getPowerTag(charger, current) {
  const tagCurrent = current ?? (charger.hasDC ? 'DC' : 'AC');
  const powerKw = getMaxPowerKw(charger, tagCurrent);
  const { dcFree, dcTotal } = charger.liveStatus;
  // The tile counts both currents, and one is often free while the other is full.
  const hasDcCount = !current && dcTotal > 0 && hasBothCurrents(charger);
  return {
    label: joinDetails(
      powerKw > 0 ? `${tagCurrent} ${powerKw} kW` : tagCurrent,
      hasDcCount && `${dcFree}/${dcTotal} free`,
    ),
    tone: tagCurrent === 'DC' ? 'primary' : 'neutral',
  };
}

/** What a ChargerRow shows, and the same as one sentence for screen readers. */
export function getChargerRowText({ charger, current, origin, staleTime, isStarred }) {
  const counts = getCounts(charger.liveStatus, current);
  const rate = getLowestRate(charger, current);
  const isRateLabelled = !current && hasBothCurrents(charger);
  const powerTag = getPowerTag(charger, current);
  const streetAddress = isNamedAfterAddress(charger) ? null : getStreetAddress(charger);
  const distance = origin && formatDistance(getDistanceMeters(origin, charger));
  const accessibilityLabel = [
    charger.name,
    isStarred && 'starred',
    describeCounts(counts),
    staleTime && `stale since ${staleTime}`,
    streetAddress,
    distance,
    charger.district,
    powerTag.label,
    charger.operator,
    rate ? `${rate.current} ${formatPrice(rate.price)} per kWh` : 'rate n/a',
  ]
    .filter(Boolean)
    .join(', ');
  return {
    counts,
    rate: { price: rate?.price ?? null, current: isRateLabelled ? rate?.current : null },
    powerTag,
    streetAddress,
    area: joinDetails(distance, charger.district, staleTime && `as of ${staleTime}`),
    accessibilityLabel,
  };
}
