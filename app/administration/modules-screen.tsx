import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { ModuleSwitches } from '@/features/administration';

export function ModulesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('administration.modules')} isRefreshable>
      <ModuleSwitches />
    </Screen>
  );
}
