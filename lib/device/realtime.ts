import type { LiveRecords } from '@/lib/sync/provisional';

/** The server's request that the device pull. */
export interface PullEvent {
  /** The device waits a random part of this first. */
  maxDelayMs: number;
  /** New messages and notifications, to show without waiting for the pull. */
  records?: LiveRecords;
}

export interface SocketOptions {
  url: string;
  /** Called for every connection attempt. It must not throw. */
  loadToken(): Promise<string | null>;
  onConnect(): void;
  onPull(event: PullEvent): void;
  /** The server refused or dropped the socket. After any other failure, it retries by itself. */
  onRefused(): void;
}

export interface LiveSocket {
  connect(): void;
  disconnect(): void;
}

export interface RealtimeServices {
  /** The socket starts disconnected. */
  createSocket(options: SocketOptions): LiveSocket;
}
