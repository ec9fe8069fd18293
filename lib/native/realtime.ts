import { io } from 'socket.io-client';

import type { RealtimeServices } from '@/lib/device/realtime';

const MAX_RECONNECTION_DELAY_MS = 30_000;

export const nativeRealtimeServices: RealtimeServices = {
  createSocket({ url, loadToken, onConnect, onPull, onRefused }) {
    // Socket.IO would take a path in `url` for a namespace.
    const { origin, pathname } = new URL(url);
    const socket = io(origin, {
      path: `${pathname.replace(/\/$/, '')}/socket.io`,
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
      auth: (send) => void loadToken().then((token) => send({ token })),
    });
    socket.on('connect', onConnect);
    socket.on('pull', onPull);
    socket.on('connect_error', () => {
      if (!socket.active) onRefused();
    });
    socket.on('disconnect', (reason) => {
      if (reason === 'io server disconnect') onRefused();
    });
    return {
      connect() {
        // During a handshake it would send a second one, whose refusal leaves the socket dead.
        if (!socket.active) socket.connect();
      },
      disconnect: () => void socket.disconnect(),
    };
  },
};
