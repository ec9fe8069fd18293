import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkService } from '@/lib/device/types';

// An unknown state counts as online: the request itself then finds out.
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNativeNetwork(): NetworkService {
  // The server may be on a plant network without internet, and the default probe calls Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => isConnected(await NetInfo.refresh()),

    subscribe(listener) {
      // NetInfo also reports changes of signal strength, which are not reconnections.
      let previousKey: string | undefined;
      return NetInfo.addEventListener((state) => {
        const key = `${state.type}/${state.isConnected}`;
        if (key !== previousKey) listener(isConnected(state));
        previousKey = key;
      });
    },
  };
}
