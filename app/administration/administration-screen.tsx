import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { SideBySide } from '@/components/side-by-side';
import { AdministrationOverview, InviteButton, ModuleSwitches } from '@/features/administration';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';

export function AdministrationScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();

  const moduleSection = isWide && (
    <Section title={t('administration.modules')}>
      <ModuleSwitches />
    </Section>
  );
  return (
    <Screen title={t('administration.title')} footer={<InviteButton />} isRefreshable isFullWidth>
      <SideBySide main={<AdministrationOverview />} side={moduleSection} />
    </Screen>
  );
}
