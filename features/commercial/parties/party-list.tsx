import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ExportButton } from '@/components/export-button';
import { IconTile } from '@/components/icon-tile';
import { ImportButton } from '@/components/import-button';
import { ListCard } from '@/components/list-row';
import { SearchListScreen } from '@/components/search-list-screen';
import { EmptyState } from '@/components/states';
import type { ListSelection } from '@/components/two-panes';
import { useViewer } from '@/contexts/workspace';
import { COMMERCIAL_ICONS, PARTY_ROUTES, type PartyType } from '@/data/commercial';
import { usePagedQuery } from '@/hooks/use-local-query';
import { PARTY_COLLECTIONS } from '@/lib/database/tables/parties';

import { listParties } from './queries';
import { exportParties } from './spreadsheet';
import { canCreateCommercial } from '../rights';

export function PartyList({
  partyType,
  selectedId,
  onOpen,
}: ListSelection & { partyType: PartyType }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(['partyList', partyType, searchText], (orm, page) =>
    listParties(orm, partyType, searchText, page),
  );

  const collection = PARTY_COLLECTIONS[partyType];
  const icon = COMMERCIAL_ICONS[collection];
  const canCreate = canCreateCommercial(viewer, collection, partyType);
  const newButton = canCreate && (
    <Button
      variant="primary"
      icon="add"
      label={t(`commercial.${partyType}.new`)}
      onPress={() => navigation.navigate(PARTY_ROUTES[partyType].form, {})}
    />
  );
  const title = t(`commercial.lists.${collection}`);
  return (
    <SearchListScreen
      title={title}
      actions={
        <ExportButton title={title} load={(orm) => exportParties(orm, partyType, searchText)} />
      }
      searchLabel={t(`commercial.${partyType}.search`)}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      footer={newButton}
      query={query}
      renderItem={({ id, name, contact, phone, email }) => (
        <ListCard
          leading={<IconTile icon={icon} tone="grey" />}
          title={name}
          subtitle={[contact, phone || email].filter(Boolean).join('\n')}
          isSelected={id === selectedId}
          onPress={() => onOpen(id)}
        />
      )}
      emptyState={
        <EmptyState
          icon={icon}
          tagIcon="add"
          title={t(`commercial.${partyType}.empty`)}
          hint={t(canCreate ? `commercial.${partyType}.emptyHint` : 'commercial.readerHint')}
        >
          {newButton}
          <ImportButton collection={collection} />
        </EmptyState>
      }
    />
  );
}
