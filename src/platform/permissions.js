import { openSettings } from 'react-native-permissions';
import { backgroundLocationPermission, foregroundLocationPermission } from './locationPermissions';
import { notificationPermission } from './notificationPermission';

const PERMISSIONS_BY_NAME = {
  location: foregroundLocationPermission,
  backgroundLocation: backgroundLocationPermission,
  notifications: notificationPermission,
};

export const permissions = {
  check: name => PERMISSIONS_BY_NAME[name].check(),
  request: name => PERMISSIONS_BY_NAME[name].request(),
  openSettings: () => openSettings('application'),
};
