import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TwoPanes } from '@/components/two-panes';
import { MODULE_ICONS } from '@/data/modules';
import {
  Dashboard,
  DEFAULT_PERIOD,
  IndicatorDetail,
  type IndicatorFilters,
} from '@/features/indicators';

export function IndicatorsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filters, setFilters] = useState<IndicatorFilters>({ period: DEFAULT_PERIOD });
  return (
    <TwoPanes
      renderList={(selection) => (
        <Dashboard filters={filters} onChange={setFilters} {...selection} />
      )}
      renderDetail={(subjectId) => <IndicatorDetail subjectId={subjectId} filters={filters} />}
      onNavigate={(subjectId) => navigation.navigate('IndicatorDetail', { ...filters, subjectId })}
      placeholder={{ icon: MODULE_ICONS.indicators, title: t('indicators.selectOne') }}
    />
  );
}
