import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { IfModuleEnabled } from '@/components/if-module-enabled';
import { Screen } from '@/components/screen';
import { SideBySide } from '@/components/side-by-side';
import { TileGrid } from '@/components/tile-grid';
import { useViewer } from '@/contexts/workspace';
import { FirstSteps, useFirstStepsProgress } from '@/features/first-steps';
import { ManagerWork, MyWork, SiteWork, TeamWork } from '@/features/interventions';
import { NotificationBell } from '@/features/notifications';
import { ResponsesToValidate } from '@/features/questionnaires';
import { SearchButton } from '@/features/search';
import { CurrentUserButton } from '@/features/session';
import { SyncBadge } from '@/features/sync';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { useNow } from '@/hooks/use-now';

import { useShortcuts } from './use-shortcuts';

function TodayWork(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useViewer();
  const firstSteps = useFirstStepsProgress();

  return (
    <>
      {firstSteps && <FirstSteps progress={firstSteps} />}
      <MyWork />
      {isManager && (!firstSteps || firstSteps.openWorkId) && (
        <>
          <ManagerWork />
          <Button
            icon="add"
            label={t('interventions.new')}
            onPress={() => navigation.navigate('InterventionForm', {})}
          />
          <TeamWork />
        </>
      )}
    </>
  );
}

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatPattern } = useFormatter();
  const now = useNow();
  const { isManager } = useViewer();
  const shortcuts = useShortcuts();
  const isWide = useIsWideLayout();

  const siteWork = !isManager && <SiteWork />;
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
      isFullWidth
    >
      <SyncBadge />
      <CurrentUserButton />
      <SideBySide
        main={
          <IfModuleEnabled module="interventions">
            <TodayWork />
            {!isWide && siteWork}
          </IfModuleEnabled>
        }
        side={
          <>
            <IfModuleEnabled module="questionnaires">
              <ResponsesToValidate />
            </IfModuleEnabled>
            <TileGrid tiles={shortcuts} />
            <IfModuleEnabled module="interventions">{isWide && siteWork}</IfModuleEnabled>
          </>
        }
      />
    </Screen>
  );
}
