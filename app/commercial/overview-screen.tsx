import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { useViewer } from '@/contexts/workspace';
import { CommercialOverview } from '@/features/commercial';
import { isModuleEnabled } from '@/lib/viewer';

export function CommercialScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  return (
    <Screen title={t('commercial.title')} isRefreshable>
      <CommercialOverview />
      {viewer.isManager && isModuleEnabled(viewer, 'interventions') && (
        <ListCard
          icon="schedule"
          title={t('prices.rates')}
          onPress={() => navigation.navigate('HourlyRates')}
        />
      )}
    </Screen>
  );
}
