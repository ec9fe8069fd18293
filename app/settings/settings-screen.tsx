import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { SideBySide } from '@/components/side-by-side';
import { AccountCard, ChangePinRow, SignOutButton, SwitchUserRow } from '@/features/session';
import { LanguageChoice, StorageSection, ThemeChoice, VersionSection } from '@/features/settings';
import { SyncBadge, SyncNowButton } from '@/features/sync';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')} footer={<SyncNowButton variant="primary" />} isFullWidth>
      <SideBySide
        main={
          <>
            <AccountCard />
            <SyncBadge />
            <LanguageChoice />
            <ThemeChoice />
            <Section title={t('switchUser.sharedDevice')}>
              <ListGroup>
                <SwitchUserRow />
                <ChangePinRow />
              </ListGroup>
            </Section>
          </>
        }
        side={
          <>
            <StorageSection />
            <VersionSection />
            <SignOutButton />
          </>
        }
      />
    </Screen>
  );
}
