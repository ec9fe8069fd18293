import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TwoPanes } from '@/components/two-panes';
import { useViewer } from '@/contexts/workspace';
import { canCreateCommercial } from '@/features/commercial';
import {
  OrderReceiving,
  ReorderList,
  TRADE_KINDS,
  TradeForm,
  type TradeFormParams,
  TradeList,
  type TradeListParams,
  TradeView,
} from '@/features/trade';
import type { TradeCollection } from '@/lib/database/tables/trade';

import { NoPermissionScreen } from '../navigation/no-permission-screen';
import type { ScreenDefinition, ScreenProps } from '../navigation/types';

interface CollectionScreens {
  list: ScreenDefinition<TradeListParams | undefined>;
  detail: ScreenDefinition<{ id: string }>;
  form: ScreenDefinition<TradeFormParams>;
}

export function defineScreens(collection: TradeCollection, formPath: string): CollectionScreens {
  const { icon, detailRoute } = TRADE_KINDS[collection];

  function ListScreen({ route: { params } }: ScreenProps<TradeListParams | undefined>): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
      <TwoPanes
        opensFirstRow
        renderList={(selection) => (
          <TradeList
            collection={collection}
            isAwaited={params?.isAwaited}
            partyType={params?.partyType}
            {...selection}
          />
        )}
        renderDetail={(id) => <TradeView collection={collection} id={id} />}
        onNavigate={(id) => navigation.navigate(detailRoute, { id })}
        placeholder={{ icon, title: t(`trade.${collection}.selectOne`) }}
      />
    );
  }

  function DetailScreen({ route: { params } }: ScreenProps<{ id: string }>): ReactNode {
    return <TradeView key={params.id} collection={collection} id={params.id} />;
  }

  function FormScreen({ route: { params = {} } }: ScreenProps<TradeFormParams>): ReactNode {
    return <TradeForm key={JSON.stringify(params)} collection={collection} params={params} />;
  }

  return {
    list: { commercial: collection, component: ListScreen, path: collection },
    detail: { commercial: collection, component: DetailScreen, path: `${collection}/:id` },
    form: { commercial: collection, component: FormScreen, path: formPath },
  };
}

export function OrderReceivingScreen({ route }: ScreenProps<{ id: string }>): ReactNode {
  return <OrderReceiving key={route.params.id} orderId={route.params.id} />;
}

export function ReorderScreen(): ReactNode {
  const canOrder = canCreateCommercial(useViewer(), 'orders', 'supplier');
  return canOrder ? <ReorderList /> : <NoPermissionScreen />;
}
