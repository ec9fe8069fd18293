import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TwoPanes } from '@/components/two-panes';
import { LocationTree } from '@/features/locations';

import { LocationDetail } from './detail-screen';

export function LocationTreeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TwoPanes
      renderList={(selection) => <LocationTree {...selection} />}
      renderDetail={(id) => <LocationDetail id={id} />}
      onNavigate={(id) => navigation.navigate('LocationDetail', { id })}
      opensFirstRow
      placeholder={{ icon: 'place', title: t('locations.selectOne') }}
    />
  );
}
