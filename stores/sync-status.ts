import { create } from 'zustand';

import type { SyncStatus } from '@/lib/sync/engine';

export const useSyncStatus = create<SyncStatus>(() => ({
  isOnline: true,
  isSyncing: false,
  progress: null,
  error: null,
}));
