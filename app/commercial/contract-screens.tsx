import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '@/components/record-screen';
import { TwoPanes } from '@/components/two-panes';
import { useViewer } from '@/contexts/workspace';
import { COMMERCIAL_ICONS, PARTY_TYPES } from '@/data/commercial';
import {
  canCreateCommercial,
  canUseCommercial,
  ContractDetail,
  ContractForm,
  ContractList,
} from '@/features/commercial';
import { useRecord } from '@/hooks/use-local-query';

import type { CommercialRoutes } from './routes';
import { NoPermissionScreen } from '../navigation/no-permission-screen';
import type { ScreenProps } from '../navigation/types';

export function ContractListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TwoPanes
      opensFirstRow
      renderList={(selection) => <ContractList {...selection} />}
      renderDetail={(id) => <ContractDetail id={id} />}
      onNavigate={(id) => navigation.navigate('ContractDetail', { id })}
      placeholder={{ icon: COMMERCIAL_ICONS.contracts, title: t('contracts.selectOne') }}
    />
  );
}

export function ContractDetailScreen({
  route,
}: ScreenProps<CommercialRoutes['ContractDetail']>): ReactNode {
  return <ContractDetail key={route.params.id} id={route.params.id} />;
}

export function ContractFormScreen({
  route: { params = {} },
}: ScreenProps<CommercialRoutes['ContractForm']>): ReactNode {
  const { id, ...preset } = params;
  const viewer = useViewer();
  const query = useRecord('contracts', id);

  if (!id) {
    const partyTypes = PARTY_TYPES.filter((type) => (preset.partyType ?? type) === type);
    const canCreate = partyTypes.some((partyType) =>
      canCreateCommercial(viewer, 'contracts', partyType, preset.partyId),
    );
    return canCreate ? <ContractForm contract={null} preset={preset} /> : <NoPermissionScreen />;
  }
  return (
    <RecordScreen query={query}>
      {(contract) =>
        canUseCommercial(viewer, 'contracts', contract) ? (
          <ContractForm contract={contract} />
        ) : (
          <NoPermissionScreen />
        )
      }
    </RecordScreen>
  );
}
