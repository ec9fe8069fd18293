import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { AdministrationOverview, InviteButton } from '@/features/administration';

export function AdministrationScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('administration.title')} footer={<InviteButton />} isRefreshable>
      <AdministrationOverview />
    </Screen>
  );
}
