import { useSelector } from 'react-redux';
import { useRuntime } from '../../hooks/useRuntime';
import { selectSyncErrorMessage } from '../../store/alertsSlice';
import { selectIsConnected } from '../../store/deviceSlice';
import { Notice } from '../common/Notice';

/** Says why the alerts could not be saved to the server. Offline, the screen's own banner does. */
export function AlertSyncNotice() {
  const { serverAlerts } = useRuntime();
  const errorMessage = useSelector(selectSyncErrorMessage);
  const isConnected = useSelector(selectIsConnected);
  if (!errorMessage || !isConnected) {
    return null;
  }
  return (
    <Notice
      icon="alert-circle-outline"
      tone="full"
      message={`Your alerts couldn't be updated. ${errorMessage}`}
      action={{ label: 'Retry', onPress: serverAlerts.requestSync }}
    />
  );
}
