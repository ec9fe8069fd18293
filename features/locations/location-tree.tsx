import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { ExportButton } from '@/components/export-button';
import { ImportButton } from '@/components/import-button';
import { SearchListScreen } from '@/components/search-list-screen';
import { EmptyState } from '@/components/states';
import { TreeRow } from '@/components/tree-row';
import type { ListSelection } from '@/components/two-panes';
import { SPACING } from '@/constants/tokens';
import { useViewer } from '@/contexts/workspace';
import { usePagedQuery } from '@/hooks/use-local-query';
import { joinParts } from '@/lib/format';

import { exportLocations } from './spreadsheet/format';
import { listLocationTree, type LocationNode, searchLocationNodes } from './tree-queries';

/** Deeper levels are indented no further, which keeps their names legible on a small phone. */
const MAX_INDENTED_DEPTH = 5;

export function LocationTree({ selectedId, onOpen }: ListSelection): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useViewer();
  const [searchText, setSearchText] = useState('');
  const [collapsedIds, setCollapsedIds] = useState<string[]>([]);
  const query = usePagedQuery(['locationTree', searchText, collapsedIds], (orm, page) =>
    searchText
      ? searchLocationNodes(orm, searchText, page)
      : listLocationTree(orm, collapsedIds, page),
  );

  function renderNode(node: LocationNode): ReactNode {
    const { id, childCount, equipmentCount } = node;
    const isExpanded = !collapsedIds.includes(id);
    const otherIds = collapsedIds.filter((collapsedId) => collapsedId !== id);
    return (
      <View style={{ marginLeft: Math.min(node.depth, MAX_INDENTED_DEPTH) * SPACING.lg }}>
        <TreeRow
          icon="place"
          title={node.name}
          subtitle={joinParts(
            node.parentPath,
            childCount > 0 && t('locations.childCount', { count: childCount }),
            equipmentCount > 0 && t('locations.equipmentCount', { count: equipmentCount }),
          )}
          isSelected={id === selectedId}
          isExpanded={childCount > 0 ? isExpanded : null}
          onToggle={() => setCollapsedIds(isExpanded ? [...otherIds, id] : otherIds)}
          onPress={() => onOpen(id)}
        />
      </View>
    );
  }

  const addButton = isManager && (
    <Button
      variant="primary"
      icon="add"
      label={t('locations.new')}
      onPress={() => navigation.navigate('LocationForm', {})}
    />
  );
  return (
    <SearchListScreen
      title={t('shortcuts.locations')}
      actions={
        <ExportButton
          title={t('shortcuts.locations')}
          load={(orm) => exportLocations(orm, searchText)}
        />
      }
      searchLabel={t('locations.search')}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      footer={addButton}
      query={query}
      renderItem={renderNode}
      emptyState={
        <EmptyState
          icon="place"
          tagIcon="account-tree"
          title={t('locations.empty')}
          hint={t(isManager ? 'locations.emptyHint' : 'locations.emptyHintForTechnician')}
        >
          {addButton}
          <ImportButton collection="locations" />
        </EmptyState>
      }
    />
  );
}
