import { useDispatch, useSelector } from 'react-redux';
import { ALERT_ICONS } from '../../components/alert/alertIcons';
import {
  enableFavouriteAlert,
  FAVOURITE_FIELDS_BY_KIND,
  getAlertKey,
  selectStatusesByKey,
} from '../../store/alertsSlice';
import { selectIsConnected } from '../../store/deviceSlice';
import { updateFavourite } from '../../store/favouritesSlice';
import { AlertToggle } from './AlertToggle';

/** `kind` is 'lastFree' or 'price'. */
export function ServerAlertToggle({
  favourite,
  kind,
  label,
  description,
  pauseMessage,
  requestAlertPermission,
}) {
  const dispatch = useDispatch();
  const { chargerId } = favourite;
  const field = FAVOURITE_FIELDS_BY_KIND[kind];
  const status = useSelector(selectStatusesByKey)[getAlertKey({ kind, chargerId })];
  const isConnected = useSelector(selectIsConnected);
  const isQueued = favourite[field] && !pauseMessage && !status && !isConnected;

  async function enableAlert() {
    if (await requestAlertPermission('notifications')) {
      dispatch(enableFavouriteAlert(chargerId, kind));
    }
  }

  return (
    <AlertToggle
      icon={ALERT_ICONS[kind]}
      label={label}
      description={isQueued ? "Starts when you're back online" : description}
      isOn={Boolean(favourite[field])}
      pauseMessage={pauseMessage}
      onTurnOn={enableAlert}
      onTurnOff={() => dispatch(updateFavourite(chargerId, { [field]: false }))}
    />
  );
}
