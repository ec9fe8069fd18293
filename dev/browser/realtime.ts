import type { RealtimeServices } from '@/lib/device/realtime';
import { nativeRealtimeServices } from '@/lib/native/realtime';

import { useControls } from '../preview/controls';

/** The phone's socket, which cannot connect in airplane mode. */
export const browserRealtimeServices: RealtimeServices = {
  createSocket(options) {
    const socket = nativeRealtimeServices.createSocket(options);
    return {
      connect() {
        if (!useControls.getState().isAirplaneMode) socket.connect();
      },
      disconnect: () => socket.disconnect(),
    };
  },
};
