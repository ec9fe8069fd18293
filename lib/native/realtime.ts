import type { RealtimeServices } from '@/lib/device/realtime';

export const nativeRealtimeServices: RealtimeServices = {};
