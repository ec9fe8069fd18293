import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ListCard } from '@/components/list-row';
import { ListHeader, PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { SearchField } from '@/components/text-field';
import type { ListSelection } from '@/components/two-panes';
import { MODULE_ICONS } from '@/data/modules';
import { usePagedQuery } from '@/hooks/use-local-query';
import { matchSearchText } from '@/lib/database/search';

import { listEquipment } from './queries';

export function EquipmentList({ selectedId, onOpen }: ListSelection): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(['equipmentList', searchText], (orm, page) =>
    listEquipment(orm, matchSearchText('equipment', searchText), page),
  );

  const isEmpty = query.data?.length === 0 && !searchText && !query.isPlaceholderData;
  const addButton = (
    <Button
      variant="primary"
      icon="add"
      label={t('equipment.add')}
      onPress={() => navigation.navigate('EquipmentForm', {})}
    />
  );
  return (
    <Screen title={t('tabs.Equipment')} body="fill" footer={!isEmpty && addButton}>
      {!isEmpty && (
        <ListHeader>
          <SearchField
            label={t('equipment.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </ListHeader>
      )}
      <PagedList
        query={query}
        gap="sm"
        renderItem={(item) => (
          <ListCard
            icon={MODULE_ICONS.equipment}
            title={item.name}
            subtitle={item.locationName ?? undefined}
            code={item.code}
            isSelected={item.id === selectedId}
            onPress={() => onOpen(item.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon={MODULE_ICONS.equipment}
            tagIcon="qr-code-2"
            title={t('equipment.empty')}
            hint={t('equipment.emptyHint')}
          >
            {addButton}
          </EmptyState>
        }
        onClearFilters={searchText ? () => setSearchText('') : undefined}
      />
    </Screen>
  );
}
