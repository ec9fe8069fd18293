import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TwoPanes } from '@/components/two-panes';
import { MODULE_ICONS } from '@/data/modules';
import { ItemList } from '@/features/inventory';
import { ReorderNotice } from '@/features/trade';

import { ItemDetail } from './detail-screen';

export function InventoryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TwoPanes
      renderList={(selection) => <ItemList {...selection} notice={<ReorderNotice />} />}
      renderDetail={(id) => <ItemDetail id={id} />}
      onNavigate={(id) => navigation.navigate('ItemDetail', { id })}
      opensFirstRow
      placeholder={{ icon: MODULE_ICONS.inventory, title: t('inventory.selectOne') }}
    />
  );
}
