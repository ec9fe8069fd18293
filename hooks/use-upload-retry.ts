import { useSyncEngine, useWorkspace } from '@/contexts/workspace';
import { resetFailedUpload } from '@/lib/media/uploads';

import { type Action, useAction } from './use-action';

export function useUploadRetry(fileKey: string): Action<[]> {
  const workspace = useWorkspace();
  const engine = useSyncEngine();
  return useAction(async () => {
    await resetFailedUpload(workspace, fileKey);
    void engine.syncNow();
  });
}
