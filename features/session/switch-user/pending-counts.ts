import { useEffect } from 'react';
import { create } from 'zustand';

import { useWorkspace } from '@/contexts/workspace';
import { useLocalQuery } from '@/hooks/use-local-query';
import { countPendingRecords } from '@/lib/sync/pending';

/** By user id, the number of unsent records of each inactive user whose workspace is open. */
export const usePendingCounts = create<Record<string, number | undefined>>(() => ({}));

export function PendingCountReporter(): null {
  const { userId } = useWorkspace().account;
  const { data: pendingCount } = useLocalQuery(['inactivePendingCount'], countPendingRecords);

  useEffect(() => {
    usePendingCounts.setState({ [userId]: pendingCount });
    return () => usePendingCounts.setState({ [userId]: undefined });
  }, [userId, pendingCount]);

  return null;
}
