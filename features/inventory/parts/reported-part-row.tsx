import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Column, Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { type MenuItems, MenuSheet } from '@/components/menu';
import { Text } from '@/components/text';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { useUserNames } from '@/hooks/use-user-names';
import type { ReportedIssue } from '@/lib/database/tables/inventory';

import { removeReportedIssue } from './mutations';
import type { UsedPart } from './queries';
import { canManageInventory } from '../rules';
import { useQuantityFormat } from '../use-quantity-format';

interface ReportedPartRowProps {
  part: UsedPart;
  issue: ReportedIssue;
}

/** A part whose issue the server refused, on a device that cannot send it again. */
export function ReportedPartRow({ part, issue }: ReportedPartRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useQuantityFormat();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const viewer = useViewer();
  const getUserName = useUserNames();
  const [sheet, setSheet] = useState<'menu' | 'remove' | null>(null);

  const { item } = part;
  const canRemove = canManageInventory(viewer) || issue.userId === viewer.user.id;
  const closeSheet = (): void => setSheet(null);
  const openItem = (): void => navigation.navigate('ItemDetail', { id: item.id });
  const menuItems: MenuItems = [
    { label: t('inventory.openItem'), icon: MODULE_ICONS.inventory, onPress: openItem },
    {
      label: t('inventory.removeFromJob'),
      icon: 'delete',
      isDestructive: true,
      onPress: () => setSheet('remove'),
    },
  ];
  return (
    <>
      <ListRow
        title={item.name}
        code={`× ${formatQuantity(part.qty, item.unit)}`}
        onPress={canRemove ? () => setSheet('menu') : openItem}
      >
        <Column gap="xs">
          <Text variant="secondary">
            {t('inventory.reportedHint', { name: getUserName(issue.userId) })}
          </Text>
          <Row>
            <Badge tone="yellow" label={t('inventory.awaitingRecount')} />
          </Row>
        </Column>
      </ListRow>
      {sheet === 'menu' && <MenuSheet title={item.name} items={menuItems} onClose={closeSheet} />}
      {sheet === 'remove' && (
        <ConfirmSheet
          title={item.name}
          message={t('inventory.removeFromJobMessage')}
          confirmLabel={t('inventory.removeFromJob')}
          onConfirm={() => removeReportedIssue(workspace, issue, item.name)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
