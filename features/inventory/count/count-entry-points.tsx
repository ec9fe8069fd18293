import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { ListHeader } from '@/components/paged-list';
import { useLocalQuery } from '@/hooks/use-local-query';

import { listStoresBeingCounted } from './queries';
import { StorePicker } from '../stores/store-field';

export function StartCountButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <Button
        variant="primary"
        icon="pin"
        label={t('inventory.count.start')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <StorePicker
          onPick={(storeId) => navigation.navigate('StockCount', { storeId })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function OpenCountNotices(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: stores = [] } = useLocalQuery(['storesBeingCounted'], listStoresBeingCounted);

  return stores.map(({ id, name }) => (
    <ListHeader key={id}>
      <Notice
        icon="history"
        message={t('inventory.count.unfinished', { name })}
        action={{
          label: t('inventory.count.resume'),
          onPress: () => navigation.navigate('StockCount', { storeId: id }),
        }}
      />
    </ListHeader>
  ));
}
