import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IfModuleEnabled } from '@/components/if-module-enabled';
import { HintRow, ListGroup, ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { QueryView } from '@/components/states';
import { useWorkspace } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { EquipmentField } from '@/features/equipment';
import { useAction } from '@/hooks/use-action';
import type { Document } from '@/lib/database/tables/documents';

import { attachDocument } from './mutations';
import { useDocumentParents } from './queries';

interface ParentsSheetProps {
  document: Document;
  onClose: () => void;
}

/** Lists the records that a document is attached to, and attaches it to more equipment. */
export function ParentsSheet({ document, onClose }: ParentsSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const query = useDocumentParents(document);
  const attach = useAction((id: string) =>
    attachDocument(workspace, document.id, { type: 'equipment', id }),
  );

  function openRecord(route: 'EquipmentDetail' | 'InterventionDetail', id: string): void {
    onClose();
    navigation.navigate(route, { id });
  }

  return (
    <Sheet title={t('documents.attachedTo')} onClose={onClose}>
      <QueryView query={query}>
        {({ equipment, interventions }) => (
          <ListGroup>
            {equipment.map(({ id, name, code }) => (
              <ListRow
                key={id}
                icon={MODULE_ICONS.equipment}
                title={name}
                code={code}
                onPress={() => openRecord('EquipmentDetail', id)}
              />
            ))}
            {interventions.map(({ id, title, number }) => (
              <ListRow
                key={id}
                icon={MODULE_ICONS.interventions}
                title={title}
                code={number ?? undefined}
                onPress={() => openRecord('InterventionDetail', id)}
              />
            ))}
            {equipment.length + interventions.length === 0 && (
              <HintRow text={t('documents.notAttached')} />
            )}
          </ListGroup>
        )}
      </QueryView>
      <IfModuleEnabled module="equipment">
        <EquipmentField
          label={t('documents.attachToEquipment')}
          value={null}
          onChange={(id) => void attach.run(id)}
          error={attach.errorMessage}
        />
      </IfModuleEnabled>
    </Sheet>
  );
}
