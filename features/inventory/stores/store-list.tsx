import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { ExportButton } from '@/components/export-button';
import { type MenuItems, MenuSheet } from '@/components/menu';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useWorkspace } from '@/contexts/workspace';
import { usePagedQuery } from '@/hooks/use-local-query';
import type { Store } from '@/lib/database/tables/inventory';

import { deleteStore } from './mutations';
import { searchStores } from './queries';
import { StoreCard } from './store-card';
import { StoreSheet } from './store-sheet';
import { exportStores } from '../spreadsheet/exports';

type OpenSheet = { name: 'menu' | 'delete'; store: Store } | { name: 'form'; store: Store | null };

export function StoreList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const query = usePagedQuery(['storeList'], (orm, page) => searchStores(orm, '', page));

  const closeSheet = (): void => setSheet(null);
  const buildMenuItems = (store: Store): MenuItems => [
    {
      label: t('inventory.count.thisStore'),
      icon: 'pin',
      onPress: () => navigation.navigate('StockCount', { storeId: store.id }),
    },
    { label: t('common.edit'), icon: 'edit', onPress: () => setSheet({ name: 'form', store }) },
    {
      label: t('common.delete'),
      icon: 'delete',
      isDestructive: true,
      onPress: () => setSheet({ name: 'delete', store }),
    },
  ];
  const addButton = (
    <Button
      variant="primary"
      icon="add"
      label={t('inventory.newStore')}
      onPress={() => setSheet({ name: 'form', store: null })}
    />
  );
  const exportButton = <ExportButton title={t('inventory.stores')} load={exportStores} />;
  return (
    <Screen
      title={t('inventory.stores')}
      actions={!!query.data?.length && exportButton}
      body="fill"
      footer={!!query.data?.length && addButton}
    >
      <PagedList
        query={query}
        gap="lg"
        renderItem={(store) => (
          <StoreCard store={store} onOpenMenu={() => setSheet({ name: 'menu', store })} />
        )}
        emptyState={
          <EmptyState
            icon="warehouse"
            title={t('inventory.noStores')}
            hint={t('inventory.noStoresHint')}
          >
            {addButton}
          </EmptyState>
        }
      />
      {sheet?.name === 'menu' && (
        <MenuSheet
          title={sheet.store.name}
          items={buildMenuItems(sheet.store)}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'form' && (
        <StoreSheet store={sheet.store} onSaved={closeSheet} onClose={closeSheet} />
      )}
      {sheet?.name === 'delete' && (
        <ConfirmSheet
          title={t('inventory.deleteStoreTitle')}
          message={t('inventory.deleteMessage', { name: sheet.store.name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteStore(workspace, sheet.store)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
