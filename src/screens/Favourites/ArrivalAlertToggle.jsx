import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { selectPermissions } from '../../store/deviceSlice';
import { updateFavourite } from '../../store/favouritesSlice';
import { AlertToggle } from './AlertToggle';

export function ArrivalAlertToggle({ favourite, pauseMessage, requestAlertPermission }) {
  const dispatch = useDispatch();
  const { backgroundLocation } = useSelector(selectPermissions);
  const [isExplaining, setIsExplaining] = useState(false);
  const setAlert = alertArrival => dispatch(updateFavourite(favourite.chargerId, { alertArrival }));

  async function requestBackgroundLocation() {
    setIsExplaining(false);
    if (await requestAlertPermission('backgroundLocation')) {
      setAlert(true);
    }
  }

  async function enableAlert() {
    if (!(await requestAlertPermission('notifications'))) {
      return;
    }
    if (backgroundLocation === 'granted') {
      await requestBackgroundLocation();
    } else {
      setIsExplaining(true);
    }
  }

  return (
    <>
      <AlertToggle
        icon="map-marker-radius-outline"
        label="When I arrive nearby"
        isOn={favourite.alertArrival}
        pauseMessage={pauseMessage}
        onTurnOn={enableAlert}
        onTurnOff={() => setAlert(false)}
      />
      <ConfirmDialog
        isVisible={isExplaining}
        icon="map-marker-radius-outline"
        title="Get the level and lot as you arrive"
        message="Kosong uses your location to tell when you are within 300 m of this charger, even when the app is closed or not in use. Your location never leaves this phone."
        confirmAction={{ label: 'Continue', onPress: requestBackgroundLocation }}
        onCancel={() => setIsExplaining(false)}
      />
    </>
  );
}
