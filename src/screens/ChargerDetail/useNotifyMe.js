import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { describeError, getErrorCode } from '../../api/errors';
import { LIVE_QUERY_KEY } from '../../api/queries';
import { useAlertPermission } from '../../hooks/useAlertPermission';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import { selectRequests } from '../../store/alertsSlice';
import { selectPermissions } from '../../store/deviceSlice';

/** The charger's latest Notify me request, if it has one, and `createRequest(current)`. */
export function useNotifyMe(chargerId) {
  const { serverAlerts } = useRuntime();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const { requestAlertPermission, refusedPermission } = useAlertPermission();
  const isPermitted = useSelector(selectPermissions).notifications === 'granted';
  const request = useSelector(selectRequests).find(other => other.chargerId === chargerId);
  const mutation = useMutation({
    async mutationFn(current) {
      if (await requestAlertPermission('notifications')) {
        await serverAlerts.createRequest(chargerId, current);
      }
    },
    onError(error) {
      if (getErrorCode(error) === 'already_free') {
        showSnackbar({ message: describeError(error) });
        queryClient.invalidateQueries({ queryKey: LIVE_QUERY_KEY });
      } else {
        showSnackbar({ message: `The alert wasn't set. ${describeError(error)}` });
      }
    },
  });
  const isRevoked = request?.state === 'active' && !isPermitted;
  return {
    request,
    createRequest: mutation.mutate,
    isCreating: mutation.isPending,
    missingPermission: isRevoked ? 'notifications' : refusedPermission,
  };
}
