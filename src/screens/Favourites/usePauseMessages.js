import { useSelector } from 'react-redux';
import { getAlertKey, selectCanDeliver, selectStatusesByKey } from '../../store/alertsSlice';
import { selectHasGeofencingFailed, selectPermissions } from '../../store/deviceSlice';

const PHONE_MESSAGE = 'Paused on this phone';
const MESSAGES_BY_STATUS = {
  refused: "Paused: an alert couldn't be delivered",
  overLimit: 'Paused: too many alerts are on',
  rejected: "Paused: the server can't follow this charger",
};

/** Per alert of the favourite, why it is on but cannot be delivered. Otherwise the value is null. */
export function usePauseMessages({ chargerId, alertLastFree, alertPrice, alertArrival }) {
  const canDeliver = useSelector(selectCanDeliver);
  const statusesByKey = useSelector(selectStatusesByKey);
  const { notifications, backgroundLocation } = useSelector(selectPermissions);
  const hasGeofencingFailed = useSelector(selectHasGeofencingFailed);
  const canDetectArrival =
    notifications === 'granted' && backgroundLocation === 'granted' && !hasGeofencingFailed;

  function getServerMessage(kind) {
    const status = statusesByKey[getAlertKey({ kind, chargerId })];
    return canDeliver ? (MESSAGES_BY_STATUS[status] ?? null) : PHONE_MESSAGE;
  }

  return {
    lastFree: alertLastFree ? getServerMessage('lastFree') : null,
    price: alertPrice ? getServerMessage('price') : null,
    arrival: alertArrival && !canDetectArrival ? PHONE_MESSAGE : null,
  };
}
