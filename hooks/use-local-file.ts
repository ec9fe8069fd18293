import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useWorkspace } from '@/contexts/workspace';
import { ensureLocalFile, type FileReference } from '@/lib/media/files';
import { useSyncStatus } from '@/stores/sync-status';

const RETRY_INTERVAL_MS = 10_000;

/** The URI of a record's file. A missing file is downloaded as soon as that is possible. */
export function useLocalFile(
  file: FileReference,
  onProgress?: (fraction: number) => void,
): UseQueryResult<string | null> {
  const workspace = useWorkspace();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const query = useQuery({
    queryKey: ['fileUri', file.fileKey],
    queryFn: async () =>
      workspace.services.files.getUri(await ensureLocalFile(workspace, file, onProgress)),
    refetchInterval: ({ state }) => (isOnline && state.error ? RETRY_INTERVAL_MS : false),
    // The file can be deleted while no view shows it.
    gcTime: 0,
  });
  const retryFailedDownload = useEffectEvent(() => {
    if (query.isError) void query.refetch();
  });

  useEffect(() => {
    if (isOnline) retryFailedDownload();
  }, [isOnline]);

  return query;
}
