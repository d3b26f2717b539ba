import NetInfo from '@react-native-community/netinfo';

import type { Network } from './networkTypes';

// NetInfo would otherwise poll a third party's server. Only the API's reachability matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  WebSocket,
  subscribeToChanges: (listener) => {
    // NetInfo also reports the initial state, and details such as the signal strength.
    let previousConnection: string | undefined;
    return NetInfo.addEventListener(({ type, isConnected }) => {
      const connection = isConnected ? type : 'none';
      if (previousConnection !== undefined && connection !== previousConnection) listener();
      previousConnection = connection;
    });
  },
};
