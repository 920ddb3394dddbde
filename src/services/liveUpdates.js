import { LIVE_QUERY_KEY } from '../api/queries';
import { MINUTE_MS } from '../config/constants';
import { selectIsConnected, selectIsForeground } from '../store/deviceSlice';
import { observeState } from '../store/observeState';
import { openReconnectingSocket } from './reconnectingSocket';

const POLL_INTERVAL_MS = MINUTE_MS;

const selectShouldListen = state => selectIsForeground(state) && selectIsConnected(state);

/** Refetches the live queries that are on screen for each snapshot. Returns a function that stops. */
function listenForSnapshots(apiUrl, queryClient) {
  const refreshLiveQueries = options =>
    queryClient.invalidateQueries({ queryKey: LIVE_QUERY_KEY }, options);
  const socket = openReconnectingSocket({
    apiUrl,
    // A snapshot may have been announced while the socket was down.
    onOpen: () => refreshLiveQueries({ cancelRefetch: false }),
    onMessage: message => message.type === 'snapshot' && refreshLiveQueries(),
  });
  const intervalId = setInterval(() => {
    if (socket.isOpen()) {
      queryClient.refetchQueries({
        type: 'active',
        predicate: query => Boolean(query.state.error),
      });
    } else {
      refreshLiveQueries();
    }
  }, POLL_INTERVAL_MS);
  return () => {
    clearInterval(intervalId);
    socket.close();
  };
}

/** Keeps live data current while the app is in the foreground. The socket is anonymous. */
export function startLiveUpdates({ adapters, store, queryClient }) {
  let stopListening;
  function setListening(shouldListen) {
    stopListening?.();
    stopListening = shouldListen ? listenForSnapshots(adapters.apiUrl, queryClient) : null;
  }
  observeState(store, selectShouldListen, setListening);
  setListening(selectShouldListen(store.getState()));
}
