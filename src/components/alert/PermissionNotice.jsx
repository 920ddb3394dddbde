import { useRuntime } from '../../hooks/useRuntime';
import { Notice } from '../common/Notice';

const NOTICES_BY_PERMISSION = {
  notifications: {
    icon: 'bell-off-outline',
    message: 'Allow notifications for Kosong to get alerts.',
  },
  backgroundLocation: {
    icon: 'map-marker-off-outline',
    message: 'Allow precise location all the time to get arrival alerts.',
  },
};

/** The hint after a refused permission. It shows nothing while `permissionName` is null. */
export function PermissionNotice({ permissionName, style }) {
  const { permissions } = useRuntime().adapters;
  if (!permissionName) {
    return null;
  }
  return (
    <Notice
      {...NOTICES_BY_PERMISSION[permissionName]}
      action={{ label: 'Open settings', onPress: () => permissions.openSettings() }}
      style={style}
    />
  );
}
