import NetInfo from '@react-native-community/netinfo';

export function createConnectivity() {
  // The default reachability check sends a request to a Google host every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // isConnected is null while unknown, which must not show the offline banner.
    onChange: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
