import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/layout';
import { HintRow, ListCard, ListGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { ShowMoreButton } from '@/components/show-more-button';
import { QueryView } from '@/components/states';
import { TreeRow } from '@/components/tree-row';
import { OUTLINE_WIDTH, SPACING } from '@/constants/tokens';
import { MODULE_ICONS } from '@/data/modules';
import { usePagedQuery } from '@/hooks/use-local-query';
import { usePalette } from '@/hooks/use-palette';
import { usePushScreen } from '@/hooks/use-push-screen';
import type { Equipment } from '@/lib/database/tables/equipment';
import { joinParts } from '@/lib/format';

import { type EquipmentDetails, type EquipmentNode, listChildNodes } from './queries';

/** Renders the spare parts of one node. It is absent while the stock module is off. */
type PartsRenderer = ((equipment: Equipment, canEdit: boolean) => ReactNode) | undefined;

interface BranchProps {
  renderParts: PartsRenderer;
  isTopLevel?: boolean;
}

function Branch({
  node,
  renderParts,
  isTopLevel,
}: BranchProps & { node: EquipmentNode }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const pushScreen = usePushScreen();
  // Deeper levels load on request, which also bounds a cycle that the server has yet to reject.
  const [isExpanded, setIsExpanded] = useState(!!isTopLevel);

  const { childCount } = node;
  const partCount = renderParts ? node.parts.length : 0;
  const isLeaf = childCount + partCount === 0;
  return (
    <Column gap="sm">
      <TreeRow
        icon={MODULE_ICONS.equipment}
        title={node.name}
        subtitle={joinParts(
          node.code,
          partCount > 0 && t('equipment.tree.partCount', { count: partCount }),
          childCount > 0 && t('equipment.tree.childCount', { count: childCount }),
        )}
        isExpanded={isLeaf ? null : isExpanded}
        onToggle={() => setIsExpanded(!isExpanded)}
        onPress={() => pushScreen('EquipmentDetail', { id: node.id })}
      />
      {isExpanded && !isLeaf && (
        <Column gap="sm" style={[styles.branch, { borderColor: palette.outline }]}>
          {partCount > 0 && renderParts?.(node, false)}
          {childCount > 0 && <Branches parentId={node.id} renderParts={renderParts} />}
        </Column>
      )}
    </Column>
  );
}

function Branches({ parentId, ...branchProps }: BranchProps & { parentId: string }): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(['equipmentChildren', parentId], (orm, page) =>
    listChildNodes(orm, parentId, page),
  );

  return (
    <>
      <QueryView query={query}>
        {(nodes) =>
          nodes.length === 0 ? (
            <ListGroup>
              <HintRow text={t('equipment.tree.empty')} />
            </ListGroup>
          ) : (
            nodes.map((node) => <Branch key={node.id} node={node} {...branchProps} />)
          )
        }
      </QueryView>
      <ShowMoreButton query={query} />
    </>
  );
}

interface NomenclatureProps {
  details: EquipmentDetails;
  renderParts: PartsRenderer;
}

/** The breakdown of a machine: what it is part of, its spare parts, and its sub-assemblies. */
export function Nomenclature({ details, renderParts }: NomenclatureProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pushScreen = usePushScreen();

  const { equipment, parent, canUse } = details;
  const addAction = {
    icon: 'add',
    label: t('equipment.tree.add'),
    onPress: () => navigation.navigate('EquipmentForm', { parentId: equipment.id }),
  } as const;
  return (
    <>
      {parent && (
        <Section title={t('equipment.parent')}>
          <ListCard
            icon={MODULE_ICONS.equipment}
            title={parent.name}
            code={parent.code}
            onPress={() => pushScreen('EquipmentDetail', { id: parent.id })}
          />
        </Section>
      )}
      {renderParts?.(equipment, canUse)}
      <Section title={t('equipment.tree.title')} action={canUse ? addAction : undefined}>
        <Branches parentId={equipment.id} renderParts={renderParts} isTopLevel />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  branch: { marginLeft: SPACING.sm, paddingLeft: SPACING.sm, borderLeftWidth: OUTLINE_WIDTH },
});
