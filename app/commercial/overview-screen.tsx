import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/icon-tile';
import { ListCard } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { SideBySide } from '@/components/side-by-side';
import { useViewer } from '@/contexts/workspace';
import { CommercialOverview } from '@/features/commercial';
import { AwaitedTrade, InvoiceBalances } from '@/features/trade';
import { isModuleEnabled } from '@/lib/viewer';

export function CommercialScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();

  const directory = (
    <>
      <InvoiceBalances />
      <CommercialOverview />
      {viewer.isManager && isModuleEnabled(viewer, 'interventions') && (
        <ListCard
          leading={<IconTile icon="schedule" tone="grey" />}
          title={t('prices.rates')}
          onPress={() => navigation.navigate('HourlyRates')}
        />
      )}
    </>
  );
  return (
    <Screen title={t('commercial.title')} isRefreshable isFullWidth>
      <SideBySide main={directory} side={<AwaitedTrade />} />
    </Screen>
  );
}
