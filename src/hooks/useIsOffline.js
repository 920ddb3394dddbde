import { useSelector } from 'react-redux';
import { isUnreachableError } from '../api/errors';
import { selectIsConnected } from '../store/deviceSlice';

/** The phone has no connection, or the last request of `query` reached no server. */
export function useIsOffline(query) {
  const isConnected = useSelector(selectIsConnected);
  return !isConnected || isUnreachableError(query.error);
}
