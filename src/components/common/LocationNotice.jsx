import { useDispatch, useSelector } from 'react-redux';
import { useRuntime } from '../../hooks/useRuntime';
import { locateUser, selectLocationStatus, selectPosition } from '../../store/deviceSlice';
import { Notice } from './Notice';

/** Says why there is no position, if there is none. `consequence` is a sentence on what that affects. */
export function LocationNotice({ consequence, style }) {
  const { adapters } = useRuntime();
  const dispatch = useDispatch();
  const position = useSelector(selectPosition);
  const locationStatus = useSelector(selectLocationStatus);
  const noticesByStatus = {
    locating: { icon: 'crosshairs-gps', tone: 'neutral', message: 'Finding your location…' },
    denied: {
      icon: 'map-marker-off-outline',
      message: `Location is off. ${consequence}`,
      action: { label: 'Open settings', onPress: () => adapters.permissions.openSettings() },
    },
    failed: {
      icon: 'crosshairs-question',
      message: `Your location can't be found. ${consequence}`,
      action: { label: 'Try again', onPress: () => dispatch(locateUser()) },
    },
  };
  const notice = noticesByStatus[locationStatus];
  return !position && notice ? <Notice {...notice} style={style} /> : null;
}
