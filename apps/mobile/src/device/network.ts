import type NetInfo from '@react-native-community/netinfo';
import type { Network } from '../lib/services/base';

export function createNetwork(
  netInfo: Pick<typeof NetInfo, 'configure' | 'addEventListener'>,
  apiUrl: string,
): Network {
  // Left alone, NetInfo probes a Google address. The sync's own requests show whether our server can be reached.
  netInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  return {
    fetch: (url, init) => fetch(url, init),
    watch: (listener) => netInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
