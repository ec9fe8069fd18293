export type RealtimeServices = object;
