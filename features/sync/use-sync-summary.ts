import { useTranslation } from 'react-i18next';

import type { IconName } from '@/data/icons';
import { useFormatter } from '@/hooks/use-formatter';
import { joinParts } from '@/lib/format';
import { useSyncStatus } from '@/stores/sync-status';

import { useSyncCounts } from './queries';

export interface SyncSummaryText {
  icon: IconName;
  headline: string;
  lastSync: string;
  attentionCount: number;
}

export function useSyncSummary(): SyncSummaryText {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const { isOnline, isSyncing, progress, error } = useSyncStatus();
  const { pendingCount = 0, attentionCount = 0, lastSyncedAt } = useSyncCounts().data ?? {};

  function describeState(): Pick<SyncSummaryText, 'icon' | 'headline'> {
    const pending = pendingCount > 0 && t('sync.pending', { count: pendingCount });
    if (!isOnline) return { icon: 'cloud-off', headline: joinParts(t('sync.offline'), pending) };
    if (progress !== null) {
      const percent = Math.floor(progress * 100);
      return { icon: 'cloud-download', headline: t('sync.downloading', { percent }) };
    }
    if (isSyncing) return { icon: 'sync', headline: joinParts(t('sync.syncing'), pending) };
    if (error) return { icon: 'sync-problem', headline: joinParts(t('sync.willRetry'), pending) };
    if (pending) return { icon: 'cloud-upload', headline: pending };
    return { icon: 'cloud-done', headline: t('sync.upToDate') };
  }

  const lastSync = lastSyncedAt ? t('sync.syncedAt', { time: formatTimestamp(lastSyncedAt) }) : '';
  return { ...describeState(), lastSync, attentionCount };
}
