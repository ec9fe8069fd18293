import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { AttentionList, SyncNowButton, SyncSummary, WaitingList } from '@/features/sync';

export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('sync.title')} footer={<SyncNowButton variant="primary" />} isRefreshable>
      <SyncSummary />
      <AttentionList />
      <WaitingList />
    </Screen>
  );
}
