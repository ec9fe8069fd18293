import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IfModuleEnabled } from '@/components/if-module-enabled';
import { Screen } from '@/components/screen';
import { TileGrid } from '@/components/tile-grid';
import { useViewer } from '@/contexts/workspace';
import { ManagerWork, MyWork, SiteWork } from '@/features/interventions';
import { NotificationBell } from '@/features/notifications';
import { ResponsesToValidate } from '@/features/questionnaires';
import { SearchButton } from '@/features/search';
import { CurrentUserButton } from '@/features/session';
import { SyncBadge } from '@/features/sync';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';

import { useShortcuts } from './use-shortcuts';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatPattern } = useFormatter();
  const { isManager } = useViewer();
  const now = useNow();
  const shortcuts = useShortcuts();

  return (
    <Screen
      title={t('tabs.Today')}
      overline={formatPattern(now, 'EEEE d MMMM')}
      actions={
        <>
          <SearchButton />
          <NotificationBell />
        </>
      }
      isRefreshable
    >
      <SyncBadge />
      <CurrentUserButton />
      <IfModuleEnabled module="interventions">
        <MyWork />
        {isManager ? <ManagerWork /> : <SiteWork />}
      </IfModuleEnabled>
      <IfModuleEnabled module="questionnaires">
        <ResponsesToValidate />
      </IfModuleEnabled>
      <TileGrid tiles={shortcuts} />
    </Screen>
  );
}
