import type { LiveSocket, RealtimeServices, SocketOptions } from '@/lib/device/realtime';

/** A socket that reaches no server. A test plays the server through `options`. */
export class FakeSocket implements LiveSocket {
  isOpen = false;

  constructor(readonly options: SocketOptions) {}

  connect() {
    this.isOpen = true;
  }

  disconnect() {
    this.isOpen = false;
  }

  refuse() {
    this.isOpen = false;
    this.options.onRefused();
  }
}

export function createRealtimeServices(): RealtimeServices {
  return { createSocket: (options) => new FakeSocket(options) };
}
