import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IfModuleEnabled } from '@/components/if-module-enabled';
import { Screen } from '@/components/screen';
import { TileGrid } from '@/components/tile-grid';
import { MyWork, SiteWork } from '@/features/interventions';
import { SyncBadge } from '@/features/sync';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useShortcuts } from '@/hooks/use-shortcuts';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatPattern } = useFormatter();
  const now = useNow();
  const shortcuts = useShortcuts();

  return (
    <Screen title={t('tabs.Today')} overline={formatPattern(now, 'EEEE d MMMM')} isRefreshable>
      <SyncBadge />
      <IfModuleEnabled module="interventions">
        <MyWork />
        <SiteWork />
      </IfModuleEnabled>
      <TileGrid tiles={shortcuts} />
    </Screen>
  );
}
