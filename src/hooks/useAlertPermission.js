import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { requestPermission, selectPermissions } from '../store/deviceSlice';

/**
 * The permission flow that every alert control shares. Call `requestAlertPermission(name)` when
 * the user turns an alert on, and turn it on only if that resolves to true. `refusedPermission`
 * names the permission to pass to PermissionNotice, until the user grants it.
 */
export function useAlertPermission() {
  const dispatch = useDispatch();
  const permissions = useSelector(selectPermissions);
  const [refusedName, setRefusedName] = useState(null);

  async function requestAlertPermission(name) {
    const isGranted = await dispatch(requestPermission(name));
    setRefusedName(isGranted ? null : name);
    return isGranted;
  }

  return {
    requestAlertPermission,
    refusedPermission: permissions[refusedName] === 'granted' ? null : refusedName,
  };
}
