import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { ScanPanel } from '@/features/scan';

export function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.Scan')} isFullWidth>
      <ScanPanel />
    </Screen>
  );
}
