import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Dashboard, DEFAULT_PERIOD, type IndicatorFilters } from '@/features/indicators';

export function IndicatorsScreen(): ReactNode {
  const navigation = useNavigation();
  const [filters, setFilters] = useState<IndicatorFilters>({ period: DEFAULT_PERIOD });
  return (
    <Dashboard
      filters={filters}
      onChange={setFilters}
      onOpen={(subjectId) => navigation.navigate('IndicatorDetail', { ...filters, subjectId })}
    />
  );
}
