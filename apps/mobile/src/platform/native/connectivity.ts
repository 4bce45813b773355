import NetInfo from "@react-native-community/netinfo";
import type { Connectivity } from "../connectivity";

export function createNetInfoConnectivity(apiUrl: string): Connectivity {
  // By default NetInfo polls Google, and Android ignores the URL unless native reachability is off.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, useNativeReachability: false });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        if (isConnected === false) listener(false);
        // Null means that a check is in progress.
        else if (isInternetReachable !== null) listener(isInternetReachable);
      }),
    checkNow: () => void NetInfo.refresh()
  };
}
