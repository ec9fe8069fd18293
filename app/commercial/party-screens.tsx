import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '@/components/record-screen';
import { TwoPanes } from '@/components/two-panes';
import { useViewer } from '@/contexts/workspace';
import { COMMERCIAL_ICONS, PARTY_ROUTES, type PartyType } from '@/data/commercial';
import {
  canCreateCommercial,
  PartyContracts,
  PartyDetail,
  PartyForm,
  PartyList,
} from '@/features/commercial';
import { PartyTradeSection } from '@/features/trade';
import { useRecord } from '@/hooks/use-local-query';
import { PARTY_COLLECTIONS } from '@/lib/database/tables/parties';

import { NoPermissionScreen } from '../navigation/no-permission-screen';
import type { ScreenProps } from '../navigation/types';

interface PartyScreens {
  ListScreen: ComponentType<ScreenProps<undefined>>;
  DetailScreen: ComponentType<ScreenProps<{ id: string }>>;
  FormScreen: ComponentType<ScreenProps<{ id?: string }>>;
}

/** Customers and suppliers have the same three screens. */
export function createPartyScreens(partyType: PartyType): PartyScreens {
  const collection = PARTY_COLLECTIONS[partyType];

  function renderDetail(id: string): ReactNode {
    return (
      <PartyDetail key={id} partyType={partyType} id={id}>
        <PartyTradeSection partyType={partyType} partyId={id} />
        <PartyContracts partyType={partyType} partyId={id} />
      </PartyDetail>
    );
  }

  function ListScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
      <TwoPanes
        opensFirstRow
        renderList={(selection) => <PartyList partyType={partyType} {...selection} />}
        renderDetail={renderDetail}
        onNavigate={(id) => navigation.navigate(PARTY_ROUTES[partyType].detail, { id })}
        placeholder={{
          icon: COMMERCIAL_ICONS[collection],
          title: t(`commercial.${partyType}.selectOne`),
        }}
      />
    );
  }

  function DetailScreen({ route }: ScreenProps<{ id: string }>): ReactNode {
    return renderDetail(route.params.id);
  }

  function FormScreen({ route: { params = {} } }: ScreenProps<{ id?: string }>): ReactNode {
    const viewer = useViewer();
    const query = useRecord(collection, params.id);

    if (!canCreateCommercial(viewer, collection, partyType, params.id)) {
      return <NoPermissionScreen />;
    }
    if (!params.id) return <PartyForm partyType={partyType} party={null} />;
    return (
      <RecordScreen query={query}>
        {(party) => <PartyForm partyType={partyType} party={party} />}
      </RecordScreen>
    );
  }

  return { ListScreen, DetailScreen, FormScreen };
}
