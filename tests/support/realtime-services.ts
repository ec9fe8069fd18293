import type { RealtimeServices } from '@/lib/device/realtime';

export function createRealtimeServices(): RealtimeServices {
  return {};
}
