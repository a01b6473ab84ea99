import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { create } from 'zustand';

/** The app is online while both hold. The offline feature maintains `isServerReachable`. */
export const useConnectivity = create(() => ({ hasNetwork: true, isServerReachable: true }));

// NetInfo's own reachability test would call a third party's server.
configureNetInfo({ reachabilityShouldRun: () => false });

addNetworkListener((network) => {
  const hasNetwork = network.isConnected !== false;
  if (hasNetwork !== useConnectivity.getState().hasNetwork) {
    useConnectivity.setState({ hasNetwork, isServerReachable: true });
  }
});
