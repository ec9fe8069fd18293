import { type ReactNode, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useSyncEngine } from '@/contexts/workspace';
import { usePalette } from '@/hooks/use-palette';

/** Pull to refresh. On Android, the scroll view passes itself in through `props`. */
export function SyncRefreshControl(props: Partial<RefreshControlProps>): ReactNode {
  const engine = useSyncEngine();
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await engine.syncNow();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[palette.primary]}
      tintColor={palette.link}
    />
  );
}
